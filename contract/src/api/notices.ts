import { z } from "zod";
import {
  listOf,
  momentSchema,
  pageQuery,
  platformSchema,
  requiredLine,
} from "../fields";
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
});
export type Notice = z.infer<typeof noticeSchema>;

/** The live stream names what has changed, and the app then reads it. */
export type LiveTopic = "ready" | "notices" | "data" | "app-version" | "access";

export const STREAM_HEARTBEAT_MS = 20_000;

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
  stream: {
    method: "GET",
    url: "/me/stream",
    access: "ownAccount",
    follows: [],
    summary:
      "Server-sent events. The data of each is ready, notices, data, app-version or access",
    produces: "text/event-stream",
    reply: z.string(),
  },
  registerPushToken: {
    method: "PUT",
    url: "/me/device-token",
    access: "ownAccount",
    summary: "Claim this device's push token",
    body: z.object({ token: requiredLine(1000), platform: platformSchema }),
    reply: z.object({
      relayed: z
        .boolean()
        .describe("Whether this server pushes through a relay"),
    }),
  },
});
