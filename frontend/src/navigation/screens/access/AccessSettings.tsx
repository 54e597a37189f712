import { api, t, type GymSettings } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { useMe } from "../../../hooks/useMe";
import { requireRecentPassword } from "./AskPasswordSheet";
import { confirmSignEveryoneOut } from "./confirmations";
import { setUpSecondFactor } from "./SecondFactorSheets";

function confirmRequirement(required: boolean, hasOwn: boolean): void {
  const change = required ? "require" : "unrequire";
  confirmFacts({
    route: api.changeSettings,
    input: { body: { staffNeedSecondFactor: required } },
    title: t(`factor.${change}Title`),
    intro: () =>
      required && !hasOwn
        ? t("factor.requireIntroWithoutOwn")
        : t(`factor.${change}Intro`),
    action: t(`factor.${change}`),
    before: requireRecentPassword,
    onDone: () => t("settings.saved"),
  });
}

/** Urges a second factor on staff who have none. */
export function SecondFactorAdvice(): ReactElement {
  return (
    <Callout tone="news" text={!useMe().secondFactor && t("factor.urge")}>
      <Button
        compact
        needsServer
        look="outline"
        label={t("factor.setUp")}
        onPress={setUpSecondFactor}
      />
    </Callout>
  );
}

/** The gym-wide settings of access. */
export function AccessSettings({
  settings,
}: {
  settings: GymSettings;
}): ReactElement {
  const { secondFactor } = useMe();
  return (
    <Section label={t("access.section")}>
      <RowGroup>
        <SwitchRow
          label={t("factor.requireRow")}
          value={settings.staffNeedSecondFactor}
          onChange={(required) => confirmRequirement(required, secondFactor)}
        />
        <Row
          danger
          label={t("everyone.action")}
          onPress={confirmSignEveryoneOut}
        />
      </RowGroup>
    </Section>
  );
}
