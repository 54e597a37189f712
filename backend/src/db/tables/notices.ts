import type { AppPlatform, NoticeType } from "@gym/contract";
import type { Generated } from "kysely";
import type { Flag, StoredWording } from "../columns";
import type { Signals } from "./signals";

/** What a lock screen shows, and what a tap on it opens. */
export interface PushContent {
  type: NoticeType;
  title: StoredWording;
  body: StoredWording;
  sessionId: string | null;
  requestId: string | null;
  creditId: string | null;
}

export interface NoticesTables {
  notice: PushContent & {
    seq: Generated<number>;
    id: string;
    memberId: string;
    /** Shown only inside the app. */
    detail: StoredWording | null;
    seen: Flag;
    at: string;
  };
  deviceToken: {
    id: string;
    memberId: string;
    signInId: string;
    /** A phone's push token, or the endpoint of a browser's subscription. */
    token: string;
    platform: AppPlatform;
    /** A browser's keys, which its pushes are encrypted for. */
    p256dh: string | null;
    auth: string | null;
    /** The https site that a browser subscribed from, which its push service is given as the sender. */
    site: string | null;
    /** Its push service has asked for nothing more until then. */
    pausedUntil: string | null;
    updatedAt: string;
  };
  pushJob: PushContent & {
    id: string;
    /** Null for a reminder or a test, which Alerts does not list. */
    noticeId: string | null;
    deviceTokenId: string;
    attempts: number;
    dueAt: string;
    /** Null for a push that is worth sending however late. */
    expiresAt: string | null;
  };
  /** Apple or Google accepted this notice for this phone, so the app need not show it itself. */
  pushReceipt: { noticeId: string; deviceTokenId: string };
  /** The server's Web Push (VAPID) keys. There is at most one row. */
  pushKey: { publicKey: string; privateKey: string };
  /** A class that moves has another `startsAt`, and so gets another reminder. */
  sentReminder: { memberId: string; sessionId: string; startsAt: string };
}

export const noticesTables: Signals<NoticesTables> = {
  notice: { topic: "notices", member: "memberId" },
  deviceToken: { topic: "devices", member: "memberId" },
  pushJob: null,
  pushReceipt: null,
  pushKey: null,
  sentReminder: null,
};
