import { api } from "@gym/contract";
import { create } from "zustand";
import { call } from "../api/call";
import { installedApp } from "../device/installedApp";
import type { PushGateway } from "../device/pushGateway";
import { personalValue } from "../device/storage";

/** Whether the server can push to this device. Undefined until that is known. */
export const usePushReaches = create<boolean | undefined>(() => undefined);

const registered = personalValue<boolean>("pushRegistered");

async function tellServer(gateway: PushGateway): Promise<boolean> {
  const token = await gateway.register();
  if (!token) {
    // Notifications were turned off since, and staff should know that this device hears nothing.
    if (await registered.read()) await call(api.removePushToken);
    await registered.remove();
    return false;
  }
  const { relayed } = await call(api.registerPushToken, {
    body:
      typeof token === "string"
        ? { platform: installedApp.platform, token }
        : { platform: "web", subscription: token },
  });
  await registered.write(true);
  return relayed;
}

/** Harmless to repeat. A failure is made good at the next launch or reconnection. */
export async function registerForPush(gateway: PushGateway): Promise<void> {
  usePushReaches.setState(await tellServer(gateway).catch(() => false));
}
