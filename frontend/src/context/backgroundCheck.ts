import { api, can } from "@gym/contract";
import { NEWEST_NOTICES, takeNewNotices } from "../api/alerts";
import { call, signInEnded } from "../api/call";
import { notifier } from "../device/notifier";
import { hasStoredMember, signOut } from "./account";
import { syncDeviceAfresh } from "./deviceSync";
import { resumeLanguage } from "./language";

/** Shows the alerts that no push has brought. */
async function showMissedAlerts(): Promise<void> {
  // Without permission they stay new, and are shown when the app opens.
  if ((await notifier.permission()) !== "granted") return;
  const { items } = await call(api.notices, NEWEST_NOTICES);
  // One that was pushed may still have been lost on its way, so it stays new for when the app opens.
  const missed = items.filter(({ pushed }) => !pushed);
  for (const notice of await takeNewNotices(missed))
    await notifier.schedule(notice);
}

/** What a closed app does when the system gives it a moment. */
export async function checkInBackground(): Promise<void> {
  if (!(await hasStoredMember())) return;
  let leaving: Promise<void> | undefined;
  const stopListening = signInEnded.add(
    (failure) => (leaving = signOut(failure.message)),
  );
  try {
    await resumeLanguage();
    const member = await call(api.me);
    await showMissedAlerts();
    if (can(member.role, "holdPlaces")) await syncDeviceAfresh(member);
  } finally {
    stopListening();
    await leaving;
  }
}
