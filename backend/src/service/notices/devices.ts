// The phones and browsers that pushes go to.
import { ECDH } from "node:crypto";
import {
  MINUTE_MS,
  msg,
  type PushDevice,
  type WebSubscription,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import {
  devicesWithTokenOrSignIn,
  pushableDevices,
  type PushableDevice,
} from "../../repository/pushDevices";
import { deleteRow, insertRow, newId, updateRow } from "../../repository/rows";
import { hasLapsed, type Caller } from "../../security/tokens";
import { isoOf } from "../../utils/clock";
import { invalidField } from "../../utils/refusal";
import { queuePushes } from "./pushQueue";
import { isPushService } from "./webPush";

type Device = Pick<
  Row<"deviceToken">,
  "platform" | "token" | "p256dh" | "auth" | "site"
>;

const PUBLIC_KEY_BYTES = 65;
const SECRET_BYTES = 16;
const TEST_LIFE_MS = 10 * MINUTE_MS;

/** RFC 8291 asks for an uncompressed point on P-256, and a secret of 16 bytes. */
function canEncryptFor({ p256dh, auth }: WebSubscription["keys"]): boolean {
  const point = Buffer.from(p256dh, "base64url");
  try {
    ECDH.convertKey(point, "prime256v1");
  } catch {
    return false;
  }
  return (
    point.length === PUBLIC_KEY_BYTES &&
    Buffer.from(auth, "base64url").length === SECRET_BYTES
  );
}

/** Refuses a subscription that this server must not post to, or could not encrypt for. */
export function checkedDevice(
  { platform, token = "", subscription }: PushDevice,
  { site = "", extraOrigins }: { site?: string; extraOrigins: string[] },
): Device {
  if (!subscription)
    return { platform, token, p256dh: null, auth: null, site: null };
  if (!isPushService(subscription.endpoint, extraOrigins))
    throw invalidField(
      "subscription.endpoint",
      msg("notices.unknownPushService"),
    );
  if (!canEncryptFor(subscription.keys))
    throw invalidField("subscription.keys", msg("notices.unusableKeys"));
  return {
    platform,
    token: subscription.endpoint,
    ...subscription.keys,
    site:
      /^https:\/\/[\w.:-]{1,255}$/.test(site) && URL.canParse(site)
        ? site
        : null,
  };
}

/** A token belongs to the last sign-in that claimed it. Pushes that wait for an earlier owner are deleted with that owner's row. */
export async function claimDevice(
  tx: Tx,
  { memberId, signInId }: Caller,
  device: Device,
): Promise<{ relayed: boolean }> {
  const earlier = await devicesWithTokenOrSignIn(tx, device.token, signInId);
  const own = earlier.find(
    (row) => row.token === device.token && row.signInId === signInId,
  );
  const claim = { ...device, updatedAt: tx.now };
  if (!own) {
    for (const row of earlier) await deleteRow(tx, "deviceToken", row.id);
    await insertRow(tx, "deviceToken", {
      id: newId(),
      memberId,
      signInId,
      ...claim,
      pausedUntil: null,
    });
  } else if (
    Object.entries(device).some(
      ([column, value]) => own[column as keyof Device] !== value,
    )
  )
    await updateRow(tx, "deviceToken", own.id, claim);
  return { relayed: device.platform === "web" ? !!device.p256dh : tx.relaying };
}

/** The devices that a push can reach. One whose sign-in has lapsed is signed out, though its rows may still be there. */
export async function reachableDevices(
  scope: Scope,
  memberIds: string[],
  withPhones = scope.relaying,
): Promise<PushableDevice[]> {
  const devices = await pushableDevices(scope, memberIds, withPhones);
  return devices.filter((device) => !hasLapsed(device, scope.nowMs));
}

/** Goes only to the calling device, and is not listed in Alerts. */
export async function queueTest(
  tx: Tx,
  { memberId, signInId }: Caller,
): Promise<{ sent: boolean }> {
  const devices = await reachableDevices(tx, [memberId]);
  const device = devices.find((each) => each.signInId === signInId);
  if (!device) return { sent: false };
  await queuePushes(tx, [
    {
      type: "test",
      body: msg("notices.testBody"),
      deviceTokenId: device.id,
      expiresAt: isoOf(tx.nowMs + TEST_LIFE_MS),
    },
  ]);
  return { sent: true };
}
