// What the sender asks of each way to reach a device.
import type { PushedNotice } from "@gym/contract";
import type { DuePush } from "../../repository/pushJobs";

export interface OutgoingPush {
  device: Pick<DuePush, "token" | "platform" | "p256dh" | "auth" | "site">;
  notice: PushedNotice;
  nowMs: number;
  /** How long the push service may keep it for a device that is off. */
  ttlSeconds: number;
  signal: AbortSignal;
}

export type Delivery =
  | { outcome: "accepted" }
  /** The token or subscription will never work again. */
  | { outcome: "deviceGone" }
  /** This one push will never be taken. */
  | { outcome: "refused"; reason: string }
  | { outcome: "tryLater"; reason: string; notBeforeMs?: number };

/** A carrier that throws is tried again later. */
export type Carrier = (push: OutgoingPush) => Promise<Delivery>;
