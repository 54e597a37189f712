import { api, REMINDER_LEADS, sayMinutes, t } from "@gym/contract";
import type { ReactElement } from "react";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { updateMember } from "../../../context/account";
import { notifier } from "../../../device/notifier";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { DeviceAlertsSection } from "./DeviceAlerts";
import { offerExactAlarms } from "./exactAlarms";

export function ReminderSection(): ReactElement {
  const me = useMe();
  const { reminderMinutes } = me;
  const save = useWrite(async (minutes: number, send) =>
    updateMember(
      await send(api.changePreferences, { body: { reminderMinutes: minutes } }),
    ),
  );
  const options = [...new Set([0, ...REMINDER_LEADS, reminderMinutes])].map(
    (minutes) =>
      [minutes, minutes ? sayMinutes(minutes) : t("notices.off")] as const,
  );
  return (
    <>
      <DeviceAlertsSection />
      <Pills
        label={t("notices.remindMe")}
        options={options}
        value={save.pendingWith ?? reminderMinutes}
        onChange={save.run}
      />
      {notifier.askForExactAlarms && (
        <Section label={t("notices.timing")}>
          <RowGroup>
            <Row
              label={t("notices.onTime")}
              onPress={() => offerExactAlarms(me)}
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
