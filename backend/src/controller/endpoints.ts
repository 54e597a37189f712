import { accessEndpoints } from "./access";
import { balanceEndpoints } from "./balance";
import { bookingEndpoints } from "./bookings";
import { fixedSlotEndpoints } from "./fixedSlots";
import { gymEndpoints } from "./gym";
import { healthEndpoints } from "./health";
import { liveEndpoints } from "./live";
import { insightEndpoints } from "./insights";
import { memberListEndpoints } from "./memberLists";
import { memberEndpoints } from "./members";
import { noticeEndpoints } from "./notices";
import { releaseEndpoints } from "./releases";
import { requestEndpoints } from "./requests";
import { scheduleEndpoints } from "./schedule";

export const ALL_ENDPOINTS = [
  ...accessEndpoints,
  ...balanceEndpoints,
  ...bookingEndpoints,
  ...fixedSlotEndpoints,
  ...gymEndpoints,
  ...healthEndpoints,
  ...liveEndpoints,
  ...insightEndpoints,
  ...memberEndpoints,
  ...memberListEndpoints,
  ...noticeEndpoints,
  ...releaseEndpoints,
  ...requestEndpoints,
  ...scheduleEndpoints,
];
