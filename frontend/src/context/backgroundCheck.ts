import { api } from "@gym/contract";
import { takeNewNotices } from "../api/alerts";
import { call, signInEnded } from "../api/call";
import { notifier } from "../device/notifier";
import { hasStoredMember, signOut } from "./account";
import { syncDeviceAfresh } from "./deviceSync";

/** What a closed app does when the system gives it a moment. */
export async function checkInBackground(): Promise<void> {
  if (!(await hasStoredMember())) return;
  let leaving: Promise<void> | undefined;
  const stopListening = signInEnded.add(
    (failure) => (leaving = signOut(failure.message)),
  );
  try {
    const member = await call(api.me);
    // Without permission they stay new, and are shown when the app opens.
    if ((await notifier.permission()) === "granted") {
      for (const notice of await takeNewNotices("missed"))
        await notifier.schedule(notice);
    }
    await syncDeviceAfresh(member);
  } finally {
    stopListening();
    await leaving;
  }
}
