import { PRIVACY_TOPICS, t } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Page } from "../../../components/Page";
import { RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { useAccount } from "../../../context/account";
import { useGymName } from "../../../hooks/useGymName";
import { DeletionRow } from "./DeletionRow";

/** Opens signed in or out. The server has the same words as a plain page. */
export function Privacy(): ReactElement {
  const signedIn = useAccount(({ member }) => member !== null);
  return (
    <Page label={t("privacy.label")} title={t("privacy.title")}>
      <AppText>{t("privacy.intro", { gym: useGymName() })}</AppText>
      {PRIVACY_TOPICS.map((topic) => (
        <Section
          key={topic}
          label={t(`privacy.${topic}.what`)}
          footnote={t(`privacy.${topic}.kept`)}
        >
          <AppText>{t(`privacy.${topic}.detail`)}</AppText>
        </Section>
      ))}
      <Section label={t("privacy.rightsTitle")}>
        <AppText>{t("privacy.rights")}</AppText>
        {signedIn && (
          <RowGroup>
            <DeletionRow />
          </RowGroup>
        )}
      </Section>
    </Page>
  );
}
