// "Online" means that the gym's server answers. react-query's onlineManager holds it.
import { api } from "@gym/contract";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { installedApp } from "../device/installedApp";
import { failureOf } from "./failure";
import { http } from "./http";

const PROBE_EVERY_MS = 2000;
const PROBE_TIMEOUT_MS = 5000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

async function probe(): Promise<void> {
  nextProbe = undefined;
  // The next return to the foreground probes again.
  if (!focusManager.isFocused()) return;
  const healthy = await http
    .get(api.health.url, { timeout: PROBE_TIMEOUT_MS })
    .then(
      ({ data }) => api.health.reply.safeParse(data).success,
      (error: unknown) => !failureOf(error).unreachable,
    );
  setReachable(healthy);
}

export function setReachable(reachable: boolean): void {
  onlineManager.setOnline(reachable);
  if (!reachable) nextProbe ??= setTimeout(probe, PROBE_EVERY_MS);
}

function probeNow(): void {
  if (onlineManager.isOnline()) return;
  clearTimeout(nextProbe);
  void probe();
}

export function watchConnection(): void {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: installedApp.serverUrl + api.health.url,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? setReachable(false) : probeNow(),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    // The system may have started the app for its background check, and then reports no change.
    setFocused(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state !== "background");
      probeNow();
    });
    return () => subscription.remove();
  });
}
