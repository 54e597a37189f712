import { accessRoutes } from "./api/access";
import { balanceRoutes } from "./api/balance";
import { bookingRoutes } from "./api/bookings";
import { fixedSlotRoutes } from "./api/fixedSlots";
import { crashRoutes, gymRoutes } from "./api/gym";
import { healthRoutes } from "./api/health";
import { liveRoutes } from "./api/live";
import { insightRoutes } from "./api/insights";
import { memberListRoutes } from "./api/memberLists";
import { memberRoutes } from "./api/members";
import { noticeRoutes } from "./api/notices";
import { pauseRoutes } from "./api/pauses";
import { planRoutes } from "./api/plans";
import { releaseRoutes } from "./api/releases";
import { requestRoutes } from "./api/requests";
import { scheduleRoutes } from "./api/schedule";

export * from "./api/access";
export * from "./api/balance";
export * from "./api/bookings";
export * from "./api/credits";
export * from "./api/fixedSlots";
export * from "./api/gym";
export * from "./api/health";
export * from "./api/live";
export * from "./api/insights";
export * from "./api/memberImport";
export * from "./api/memberLists";
export * from "./api/members";
export * from "./api/memberships";
export * from "./api/notices";
export * from "./api/pauses";
export * from "./api/plans";
export * from "./api/releases";
export * from "./api/requests";
export * from "./api/schedule";
export * from "./collections";
export * from "./facts";
export * from "./fields";
export * from "./live";
export * from "./messages/formats";
export * from "./messages/locale";
export * from "./messages/message";
export * from "./messages/types";
export * from "./permissions";
export * from "./refusals";
export * from "./route";
export * from "./rules/cancelling";
export * from "./rules/classChanges";
export * from "./rules/credits";
export * from "./rules/days";
export * from "./rules/passwords";
export * from "./rules/paying";
export * from "./rules/privacy";
export * from "./rules/recovery";
export * from "./rules/reminders";
export * from "./rules/scrubbing";
export * from "./rules/versions";

/** Every route of the server, by name. */
export const api = {
  ...accessRoutes,
  ...balanceRoutes,
  ...bookingRoutes,
  ...crashRoutes,
  ...fixedSlotRoutes,
  ...gymRoutes,
  ...healthRoutes,
  ...liveRoutes,
  ...insightRoutes,
  ...memberListRoutes,
  ...memberRoutes,
  ...noticeRoutes,
  ...pauseRoutes,
  ...planRoutes,
  ...releaseRoutes,
  ...requestRoutes,
  ...scheduleRoutes,
};
