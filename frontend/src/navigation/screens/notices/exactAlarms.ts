import { t, type Member } from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { syncDeviceAfresh } from "../../../context/deviceSync";
import { notifier } from "../../../device/notifier";
import { distrustSetReminders } from "../../../device/reminders";

/** Does nothing where reminders are exact anyway. */
export function offerExactAlarms(me: Member): void {
  const ask = notifier.askForExactAlarms;
  if (!ask) return;
  const run = async (): Promise<void> => {
    await ask();
    // The reminders that were set before this are inexact.
    distrustSetReminders();
    await syncDeviceAfresh(me);
  };
  confirm({
    title: t("notices.onTime"),
    intro: t("notices.onTimeWhy"),
    choices: [{ label: t("notices.allowAlarms"), run }],
  });
}
