import { api, sayMinutes } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { confirm } from "../../../components/Confirmation";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { updateMember } from "../../../context/account";
import { syncDevice } from "../../../context/deviceSync";
import { notifier } from "../../../device/notifier";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";

const LEAD_MINUTES = [0, 15, 30, 60, 120, 1440];

/** Does nothing where reminders are exact anyway. */
export function offerExactAlarms(): void {
  const ask = notifier.askForExactAlarms;
  if (!ask) return;
  const run = async (): Promise<void> => {
    await ask();
    // Reminders set before this are inexact. Dropped here, they are set again by the refresh that follows.
    await syncDevice({ reminderMinutes: 0, calendarSync: false }, []);
  };
  confirm({
    title: "Get reminders on time",
    intro:
      "Android can hold a reminder back for up to an hour, unless you allow this app to set alarms.",
    choices: [{ label: "Allow alarms", run }],
  });
}

export function ReminderSection(): ReactElement {
  const { reminderMinutes } = useMe();
  const save = useWrite(async (minutes: number) =>
    updateMember(
      await call(api.changePreferences, { body: { reminderMinutes: minutes } }),
    ),
  );
  const options = [...new Set([...LEAD_MINUTES, reminderMinutes])].map(
    (minutes) => [minutes, minutes ? sayMinutes(minutes) : "Off"] as const,
  );
  return (
    <>
      <Pills
        label="Remind me before a class"
        options={options}
        value={save.pendingWith ?? reminderMinutes}
        onChange={save.run}
      />
      {notifier.askForExactAlarms && (
        <Section label="Reminder timing">
          <RowGroup>
            <Row label="Get reminders on time" onPress={offerExactAlarms} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
