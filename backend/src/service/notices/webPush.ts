// Standard Web Push (RFC 8030, 8291 and 8292), to whichever push service a browser names.
import { setImmediate as nextTurn } from "node:timers/promises";
import { HOUR_MS } from "@gym/contract";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { encrypt, generateVAPIDKeys, getVapidHeaders } from "web-push";
import type { Store } from "../../db/store";
import type { Row } from "../../db/tables";
import { findPushKeys } from "../../repository/pushDevices";
import { LONGEST_PAUSE_MS } from "../../repository/pushJobs";
import { insertRow } from "../../repository/rows";
import type { Carrier, Delivery } from "./carrier";

/** Those of Chrome and its relatives, Firefox, Safari and Edge. */
const BROWSER_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[a-z\d.-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

/** RFC 8292 wants a contact. A page on localhost has no address to give. */
const NO_SITE = "mailto:gym-booking@example.com";
const ENCODING = "aes128gcm";

/** A member chooses the endpoint, so without this the server would post wherever it was told to. */
export function isPushService(
  endpoint: string,
  extraOrigins: string[],
): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { href, origin } = new URL(endpoint);
  return (
    // This rules out a user name, and a scheme such as blob: that borrows another's origin.
    href.startsWith(`${origin}/`) &&
    (BROWSER_SERVICES.test(origin) || extraOrigins.includes(origin))
  );
}

/** Made when first needed, and kept in the database so that backups and other servers have the same. */
export async function pushKeys(store: Store): Promise<Row<"pushKey">> {
  return (
    (await findPushKeys(store.engine)) ??
    store.write(
      null,
      async (tx) =>
        (await findPushKeys(tx)) ??
        insertRow(tx, "pushKey", generateVAPIDKeys()),
    )
  );
}

/** Retry-After is a number of seconds, or a date. */
function retryInstant(
  header: string | null,
  nowMs: number,
): number | undefined {
  if (!header) return undefined;
  const instant = /^\d+$/.test(header)
    ? nowMs + Number(header) * 1000
    : Date.parse(header);
  return Number.isNaN(instant)
    ? undefined
    : Math.min(instant, nowMs + LONGEST_PAUSE_MS);
}

function deliveryOf(
  { ok, status, headers, url }: Response,
  nowMs: number,
): Delivery {
  if (ok) return { outcome: "accepted" };
  if (status === 404 || status === 410) return { outcome: "deviceGone" };
  const reason = `${new URL(url).host} answered ${status}`;
  if (status < 500 && status !== 408 && status !== 429)
    return { outcome: "refused", reason };
  return {
    outcome: "tryLater",
    reason,
    notBeforeMs: retryInstant(headers.get("retry-after"), nowMs),
  };
}

export function webPushCarrier(store: Store, extraOrigins: string[]): Carrier {
  // Signing costs more than encrypting, and one signature serves a push service for hours.
  const signatures = new LRUCache<string, string>({ max: 100, ttl: HOUR_MS });
  const authorization = async (
    service: string,
    site: string,
  ): Promise<string> => {
    const { publicKey, privateKey } = await pushKeys(store);
    const key = [service, site, publicKey].join(" ");
    const known = signatures.get(key);
    if (known) return known;
    const { Authorization } = getVapidHeaders(
      service,
      site,
      publicKey,
      privateKey,
      ENCODING,
    );
    signatures.set(key, Authorization);
    return Authorization;
  };
  // One push is encrypted in each turn of the event loop, so that requests are served in between.
  const inTurn = pLimit(1);

  return async ({ device, notice, nowMs, ttlSeconds, signal }) => {
    const { token: endpoint, p256dh, auth, site } = device;
    // The allowed services may have changed since the browser subscribed.
    if (!p256dh || !auth || !isPushService(endpoint, extraOrigins))
      return { outcome: "deviceGone" };
    const request = await inTurn(async () => {
      await nextTurn();
      const { cipherText } = encrypt(
        p256dh,
        auth,
        JSON.stringify(notice),
        ENCODING,
      );
      return {
        body: new Uint8Array(cipherText),
        headers: {
          authorization: await authorization(
            new URL(endpoint).origin,
            site ?? NO_SITE,
          ),
          "content-type": "application/octet-stream",
          "content-encoding": ENCODING,
          ttl: String(ttlSeconds),
          urgency: "high",
        },
      };
    });
    const response = await fetch(endpoint, {
      ...request,
      method: "POST",
      redirect: "manual",
      signal,
    });
    await response.body?.cancel();
    return deliveryOf(response, nowMs);
  };
}
