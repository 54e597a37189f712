import type { Booking, GymClass, MyClass } from "@gym/contract";
import type { TagProps } from "../../../../components/Tag";

export const BOOKING_TAGS: Record<Booking["status"], TagProps> = {
  booked: { label: "Booked", tone: "good", glyph: "checkmark" },
  attended: { label: "Attended", tone: "good" },
  no_show: { label: "No-show" },
  cancelled: { label: "Cancelled by gym", tone: "danger" },
};

export const hasStarted = (gymClass: GymClass, nowMs: number): boolean =>
  Date.parse(gymClass.startsAt) <= nowMs;

/** Where the member stands in a class. Undefined where they are free to book it. */
export function standingTag(
  gymClass: MyClass,
  nowMs: number,
): TagProps | undefined {
  if (gymClass.status === "cancelled") return BOOKING_TAGS.cancelled;
  if (gymClass.booking) return BOOKING_TAGS[gymClass.booking.status];
  if (hasStarted(gymClass, nowMs))
    return {
      label: Date.parse(gymClass.endsAt) <= nowMs ? "Ended" : "Started",
    };
  return gymClass.waitlistEntry
    ? { label: `Waitlisted #${gymClass.waitlistEntry.position}` }
    : undefined;
}
