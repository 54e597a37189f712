import { api, t } from "@gym/contract";
import { openURL } from "expo-linking";
import { type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { CopyBox } from "../../../components/CopyBox";
import { FormSheet } from "../../../components/FormSheet";
import { updateMember } from "../../../context/account";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { showToast } from "../../../context/toasts";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useForm } from "../../../hooks/useForm";
import { AskPasswordSheet } from "./AskPasswordSheet";
import { CodeField } from "./CodeField";
import { QrCode } from "./QrCode";
import { showRecoveryCodes } from "./RecoveryCodesSheet";

/** The key in groups of four, for typing into an authenticator that cannot scan. */
const keyOf = (uri: string): string =>
  (/secret=(\w+)/.exec(uri)?.[1] ?? "").replace(/(.{4})(?=.)/g, "$1 ");

function LinkAuthenticatorSheet({ uri }: { uri: string }): ReactElement {
  const close = useCloseSheet();
  const { wide } = useBreakpoints();
  const form = useForm({
    initial: { code: "" },
    schema: api.turnOnSecondFactor.body,
    submit: async (body, send) => {
      const { recoveryCodes } = await send(api.turnOnSecondFactor, { body });
      close();
      showRecoveryCodes(recoveryCodes);
    },
  });
  const openAuthenticator = (): void =>
    void openURL(uri).catch(() =>
      showToast({ title: t("factor.noApp"), tone: "danger" }),
    );
  return (
    <FormSheet
      form={form}
      title={t("factor.linkTitle")}
      intro={t("factor.linkIntro")}
      action={t("factor.turnOn")}
    >
      <QrCode text={uri} label={t("factor.qr")} />

      {/* A phone cannot scan its own screen. */}
      {!wide && (
        <Button
          compact
          look="outline"
          label={t("factor.openApp")}
          onPress={openAuthenticator}
        />
      )}
      <CopyBox label={t("factor.key")} kind="detail" text={keyOf(uri)} />
      <CodeField onSubmitEditing={form.submit} {...form.field("code")} />
    </FormSheet>
  );
}

export function setUpSecondFactor(): void {
  openSheet(
    <AskPasswordSheet
      title={t("factor.title")}
      intro={t("factor.intro")}
      action={t("access.continue")}
      run={async (body, send) => {
        const { uri } = await send(api.beginSecondFactor, { body });
        openSheet(<LinkAuthenticatorSheet uri={uri} />);
      }}
    />,
  );
}

function replaceRecoveryCodes(): void {
  openSheet(
    <AskPasswordSheet
      title={t("factor.newCodes")}
      intro={t("factor.newCodesIntro")}
      action={t("access.continue")}
      run={async (body, send) =>
        showRecoveryCodes(
          (await send(api.replaceRecoveryCodes, { body })).recoveryCodes,
        )
      }
    />,
  );
}

function turnOff(): void {
  openSheet(
    <AskPasswordSheet
      title={t("factor.turnOffTitle")}
      intro={t("factor.turnOffIntro")}
      action={t("factor.turnOff")}
      look="danger"
      run={async (body, send) => {
        updateMember(await send(api.turnOffSecondFactor, { body }));
        return t("factor.isOff");
      }}
    />,
  );
}

export function manageSecondFactor(codesLeft: number): void {
  confirm({
    title: t("factor.isOn"),
    intro: t("factor.codesLeft", { count: codesLeft }),
    keep: t("common.close"),
    choices: [
      {
        label: t("factor.newCodes"),
        look: "outline",
        run: replaceRecoveryCodes,
      },
      { label: t("factor.turnOff"), look: "caution", run: turnOff },
    ],
  });
}
