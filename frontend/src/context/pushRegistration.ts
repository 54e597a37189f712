import { api } from "@gym/contract";
import { create } from "zustand";
import { call } from "../api/call";
import { installedApp } from "../device/installedApp";
import type { PushGateway } from "../device/pushGateway";
import { personalValue } from "../device/storage";

/** Whether the server can push to this device. Undefined until that is known. */
export const usePushReaches = create<boolean | undefined>(() => undefined);

/** The server's last answer, or null if it holds no token of this device. */
const registered = personalValue<boolean>("relayed");

async function tellServer(gateway: PushGateway): Promise<boolean> {
  const token = await gateway.register();
  if (!token) {
    // Notifications were turned off since, and staff should know that this device hears nothing.
    if ((await registered.read()) !== null) await call(api.removePushToken);
    await registered.remove();
    return false;
  }
  const { relayed } = await call(api.registerPushToken, {
    body:
      typeof token === "string"
        ? { platform: installedApp.platform, token }
        : { platform: "web", subscription: token },
  });
  await registered.write(relayed);
  return relayed;
}

/** Harmless to repeat. Offline or after a failure, the last answer stands until the next launch or reconnection. */
export async function registerForPush(
  gateway: PushGateway,
  online: boolean,
): Promise<void> {
  const answer = online
    ? await tellServer(gateway).catch(() => undefined)
    : undefined;
  usePushReaches.setState(answer ?? (await registered.read()) ?? false);
}
