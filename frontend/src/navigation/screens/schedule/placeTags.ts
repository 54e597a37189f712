import { t, type Booking, type MyClass } from "@gym/contract";
import type { TagProps } from "../../../components/Tag";
import { hasEnded, hasStarted } from "../../../utils/classTimes";

const LOOKS: Record<Booking["status"], Omit<TagProps, "label">> = {
  booked: { tone: "good", icon: "checkmark" },
  attended: { tone: "good" },
  no_show: {},
  cancelled: { tone: "danger" },
};

export function bookingTag(status: Booking["status"]): TagProps {
  return { label: t(`booking.tag.${status}`), ...LOOKS[status] };
}

/** The member's booking or turn in a class, or why it is past booking. Undefined where they are free to book it. */
export function placeTag(
  gymClass: MyClass,
  nowMs: number,
): TagProps | undefined {
  const { status, booking, waitlistEntry } = gymClass;
  if (status === "cancelled") return bookingTag("cancelled");
  if (booking) return bookingTag(booking.status);
  if (hasEnded(gymClass, nowMs)) return { label: t("booking.tag.ended") };
  if (hasStarted(gymClass, nowMs)) return { label: t("booking.tag.started") };
  return waitlistEntry
    ? { label: t("booking.tag.waitlisted", waitlistEntry) }
    : undefined;
}
