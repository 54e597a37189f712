import {
  api,
  pastWaitlistCutoff,
  say,
  waitlistTerms,
  type GymClass,
} from "@gym/contract";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";

export interface WaitlistTerms {
  /** Until when a place can be given and charged: in one class, or in any. */
  say: (gymClass?: GymClass) => string;
  /** Whether a class has a place that goes to the first who books it, and not to the first who waits. */
  placeOffered: (gymClass: GymClass) => boolean;
}

export function useWaitlistTerms(): WaitlistTerms {
  const { nowMs } = useGymClock();
  const cutoff = useServer(api.gym, {}).data?.waitlistCutoffMinutes ?? null;
  const past = ({ startsAt }: GymClass): boolean =>
    pastWaitlistCutoff(startsAt, nowMs, cutoff);
  return {
    say: (gymClass) => say(waitlistTerms(cutoff, !!gymClass && past(gymClass))),
    placeOffered: (gymClass) => gymClass.freePlaces > 0 && past(gymClass),
  };
}
