import { z } from "zod";
import {
  id,
  listOf,
  nothing,
  momentSchema,
  pageQuery,
  platformSchema,
  requiredLine,
} from "../fields";
import { problem } from "../messages/message";
import type { MessageKey } from "../messages/types";
import { defineRoutes } from "../route";

type NoticeTypeIn<K> = K extends `notice.${infer Type}` ? Type : never;

/** Each kind of alert is declared by its usual title, the message `notice.TYPE`. */
export type NoticeType = NoticeTypeIn<MessageKey>;

/** What a push carries: enough to show a notice and open its subject. */
export const pushedNoticeSchema = z.object({
  id: z.string(),
  // Not an enum: an installed app must be able to show a newer server's notices.
  type: z.string(),
  title: z.string(),
  body: z.string(),
  sessionId: z.string().nullable(),
  requestId: z.string().nullable(),
  creditId: z.string().nullable(),
});
export type PushedNotice = z.infer<typeof pushedNoticeSchema>;

const noticeSchema = pushedNoticeSchema.extend({
  ...momentSchema.shape,
  detail: z
    .string()
    .nullable()
    .default(null)
    .describe("What is shown only inside the app, never on a lock screen"),
  seen: z
    .boolean()
    .default(true)
    .describe("Whether the reader has seen it in Alerts, or opened it"),
  pushed: z
    .boolean()
    .default(false)
    .describe("Whether the relay has handed it over for the calling phone"),
});
export type Notice = z.infer<typeof noticeSchema>;

/** The Android channel of reminders and pushes. frontend/app.config.ts names it too. */
export const ANDROID_CHANNEL = "classes";

/** What a browser's `PushSubscription.toJSON()` gives. */
const subscriptionSchema = z.object({
  endpoint: requiredLine(2000),
  keys: z.object({ p256dh: requiredLine(100), auth: requiredLine(30) }),
});
export type WebSubscription = z.infer<typeof subscriptionSchema>;

const pushDeviceSchema = z
  .object({
    platform: platformSchema,
    token: requiredLine(1000).optional(),
    subscription: subscriptionSchema.optional(),
  })
  .refine(
    ({ platform, token, subscription }) =>
      subscription ? platform === "web" : !!token,
    { path: ["token"], ...problem("notices.tokenOrSubscription") },
  );
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const noticeRoutes = defineRoutes({
  notices: {
    method: "GET",
    url: "/me/notices",
    access: "ownAccount",
    follows: ["notices"],
    summary: "The caller's notices, newest first",
    query: pageQuery,
    reply: listOf(noticeSchema),
  },
  markNoticesSeen: {
    method: "PUT",
    url: "/me/notices/seen",
    access: "ownAccount",
    whenOutdated: true,
    summary:
      "Mark some of the caller's notices as seen. Answers with those that were new",
    body: z.object({ ids: z.array(id).max(200) }),
    reply: z.object({ ids: z.array(z.string()) }),
  },
  pushKey: {
    method: "GET",
    url: "/push-key",
    access: "public",
    follows: [],
    summary: "The key that a browser subscribes to Web Push with",
    reply: z.object({ publicKey: z.string() }),
  },
  registerPushToken: {
    method: "PUT",
    url: "/me/device-token",
    access: "ownAccount",
    whenOutdated: true,
    summary: "Claim a phone's push token, or a browser's subscription",
    body: pushDeviceSchema,
    reply: z.object({
      relayed: z
        .boolean()
        .describe("Whether this server can push to this device"),
    }),
  },
  removePushToken: {
    method: "DELETE",
    url: "/me/device-token",
    access: "ownAccount",
    whenOutdated: true,
    summary: "Stop pushes to this device",
    reply: nothing,
  },
  sendTestAlert: {
    method: "POST",
    url: "/me/test-alert",
    access: "ownAccount",
    summary: "Push a test to this device. `sent` is false if none can reach it",
    body: nothing,
    reply: z.object({ sent: z.boolean() }),
  },
});
