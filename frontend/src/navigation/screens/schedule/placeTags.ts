import type { Booking, MyClass } from "@gym/contract";
import type { TagProps } from "../../../components/Tag";
import { hasEnded, hasStarted } from "../../../utils/classTimes";

export const BOOKING_TAGS: Record<Booking["status"], TagProps> = {
  booked: { label: "Booked", tone: "good", icon: "checkmark" },
  attended: { label: "Attended", tone: "good" },
  no_show: { label: "No-show" },
  cancelled: { label: "Cancelled by gym", tone: "danger" },
};

/** Where the member stands in a class. Undefined where they are free to book it. */
export function placeTag(
  gymClass: MyClass,
  nowMs: number,
): TagProps | undefined {
  if (gymClass.status === "cancelled") return BOOKING_TAGS.cancelled;
  if (gymClass.booking) return BOOKING_TAGS[gymClass.booking.status];
  if (hasStarted(gymClass, nowMs))
    return {
      label: hasEnded(gymClass, nowMs) ? "Ended" : "Started",
    };
  return gymClass.waitlistEntry
    ? { label: `Waitlisted #${gymClass.waitlistEntry.position}` }
    : undefined;
}
