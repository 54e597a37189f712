import { can, t } from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { notifier } from "../../../device/notifier";
import { useMe } from "../../../hooks/useMe";
import { offerExactAlarms } from "./exactAlarms";
import { useNotifyPermission } from "./useNotifyPermission";

/** `turnOn` is the next step towards getting alerts on this device, where the app can offer one. */
export function useTurnOnAlerts(): {
  ask: () => Promise<void>;
  turnOn?: () => unknown;
} {
  const me = useMe();
  const { permission, ask: askSystem } = useNotifyPermission();
  const ask = async (): Promise<void> => {
    const answer = permission === "askable" ? await askSystem() : permission;
    useDeviceMemory.setState({ askedForNotifications: true });
    if (answer === "granted" && can(me.role, "holdPlaces"))
      offerExactAlarms(me);
  };
  // The Home Screen app shares no storage with the browser, so it signs in afresh.
  const explainHomeScreen = (): void =>
    confirm({
      title: t("notices.homeScreenTitle"),
      intro: t("notices.homeScreenSteps"),
      warning: me.temporaryUntil ? t("notices.homeScreenPassword") : undefined,
      keep: t("common.close"),
      choices: [],
    });
  const steps = {
    askable: ask,
    denied: notifier.openSettings,
    needsHomeScreen: explainHomeScreen,
    granted: undefined,
    unavailable: undefined,
  };
  return { ask, turnOn: permission && steps[permission] };
}
