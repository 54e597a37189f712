import { z } from "zod";
import {
  listOf,
  momentSchema,
  pageQuery,
  platformSchema,
  requiredLine,
} from "../fields";
import { defineRoutes } from "../route";

export type NoticeType =
  | "waitlist_promoted"
  | "waitlist_expired"
  | "waitlisted_at_publish"
  | "fixed_slots_booked"
  | "class_cancelled"
  | "class_changed"
  | "booked_by_staff"
  | "removed_by_staff"
  | "membership_changed"
  | "recovery_decided"
  | "recovery_revoked"
  | "renewal_decided"
  | "credit_ending"
  | "credit_week_published";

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

const noticeSchema = pushedNoticeSchema.extend(momentSchema.shape);
export type Notice = z.infer<typeof noticeSchema>;

/** The live stream names what has changed, and the app then reads it. */
export type LiveTopic = "ready" | "notices" | "data" | "app-version" | "access";

export const STREAM_HEARTBEAT_MS = 20_000;

export const noticeRoutes = defineRoutes({
  notices: {
    method: "GET",
    url: "/me/notices",
    summary: "The caller's notices, newest first",
    query: pageQuery,
    reply: listOf(noticeSchema),
  },
  stream: {
    method: "GET",
    url: "/me/stream",
    summary:
      "Server-sent events. The data of each is ready, notices, data, app-version or access",
    produces: "text/event-stream",
    reply: z.string(),
  },
  registerPushToken: {
    method: "PUT",
    url: "/me/device-token",
    summary: "Claim this device's push token",
    body: z.object({ token: requiredLine(1000), platform: platformSchema }),
    reply: z.object({
      relayed: z
        .boolean()
        .describe("Whether this server pushes through a relay"),
    }),
  },
});
