import { z } from "zod";
import { byId, day, listOf, nothing, prose } from "../../fields";
import { problem } from "../../messages/message";
import { defineRoutes } from "../../route";
import { planner } from "./fields";

const announcementSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** The last day on which it shows. */
  until: z.string(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementRoutes = defineRoutes({
  announcements: {
    method: "GET",
    url: "/announcements",
    access: "viewSchedule",
    follows: ["gym"],
    summary: "The announcements that still show, newest first",
    reply: listOf(announcementSchema),
  },
  announce: {
    ...planner,
    method: "POST",
    url: "/announcements",
    follows: ["account"],
    summary: "Alert every member, and show a line on Schedule until a day",
    body: z.object({
      text: prose(500).min(1, problem("field.required")),
      until: day,
    }),
    facts: z.object({ alerted: z.number() }),
    reply: announcementSchema,
  },
  withdrawAnnouncement: {
    ...planner,
    method: "DELETE",
    url: "/announcements/:id",
    params: byId,
    summary: "Take an announcement off Schedule",
    reply: nothing,
  },
});
