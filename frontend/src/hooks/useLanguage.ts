import { api } from "@gym/contract";
import { useEffect } from "react";
import { refreshScreens } from "../api/caches";
import { useAccount } from "../context/account";
import { deviceLanguage, speak } from "../context/language";
import { useOnline, useServer } from "./useServer";

/** Keeps the app in the person's language, or else the gym's. Before sign-in the device's comes first. */
export function useLanguage(): void {
  const gym = useServer(api.gym, {}).data;
  const member = useAccount((account) => account.member);
  const online = useOnline();
  const language =
    (member ? member.language : deviceLanguage()) ?? gym?.language;
  const clock = gym?.clock;
  useEffect(() => {
    if (!language || !clock) return;
    // The server words some of what it sends. Offline, a new language waits for the connection.
    speak({ language, clock }).then(
      (changed) => changed && void refreshScreens(),
      () => {},
    );
  }, [language, clock, online]);
}
