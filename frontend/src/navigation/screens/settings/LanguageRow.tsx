import { api, LANGUAGES, t, type Language } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { Row } from "../../../components/Rows";
import { updateMember } from "../../../context/account";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";

/** Each in itself, so that it can be found by someone who reads no other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  it: "Italiano",
};

export function LanguageRow(): ReactElement {
  const { language } = useMe();
  const gyms = LANGUAGE_NAMES[useServer(api.gym, {}).data?.language ?? "en"];
  const choose = (): void =>
    confirm({
      title: t("settings.language"),
      keep: t("common.cancel"),
      choices: [null, ...LANGUAGES].map((choice) => ({
        label: choice
          ? LANGUAGE_NAMES[choice]
          : t("settings.gymsLanguage", { language: gyms }),
        look: choice === language ? "main" : "outline",
        run: async (send) =>
          updateMember(
            await send(api.changePreferences, { body: { language: choice } }),
          ),
      })),
    });
  return (
    <Row
      label={t("settings.language")}
      value={language ? LANGUAGE_NAMES[language] : gyms}
      onPress={choose}
    />
  );
}
