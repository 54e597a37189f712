import type { GymClass, MyClass } from "@gym/contract";
import type { TagProps } from "../../../components/Tag";
import { useGymClock } from "../../../hooks/useGymClock";
import { hasStarted } from "../../../utils/classTimes";
import { useOverlap } from "../bookings/useUpcoming";
import { placeTag } from "./placeTags";
import { useWaitlistTerms } from "./useWaitlistTerms";

/** Where the member stands with one class, and what a tap on it would meet. */
export interface Prospect {
  /** Neither cancelled nor started. */
  open: boolean;
  tag: TagProps | undefined;
  /** The member is waiting, and a free place goes to the first who books it. */
  offered: boolean;
  /** A class that the member has booked for the same time. */
  overlapped: GymClass | undefined;
  waitlistTerms: string;
}

/** A list calls this once, so that its cards need no reads or clocks of their own. */
export function useProspect(): (gymClass: MyClass) => Prospect {
  const { nowMs } = useGymClock();
  const overlapWith = useOverlap();
  const terms = useWaitlistTerms();
  return (gymClass) => {
    const open =
      gymClass.status !== "cancelled" && !hasStarted(gymClass, nowMs);
    return {
      open,
      tag: placeTag(gymClass, nowMs),
      offered: open && !!gymClass.waitlistEntry && terms.placeOffered(gymClass),
      overlapped: open ? overlapWith(gymClass) : undefined,
      waitlistTerms: terms.say(gymClass),
    };
  };
}
