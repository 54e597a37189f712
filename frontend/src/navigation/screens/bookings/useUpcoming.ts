import {
  api,
  classesOverlap,
  type GymClass,
  type ReplyOf,
} from "@gym/contract";
import { UPCOMING } from "../../../context/deviceSync";
import { useServer, type Loadable } from "../../../hooks/useServer";

export type Upcoming = ReplyOf<typeof api.myBookings>;

/** The same read that feeds reminders, so it costs no further request. */
export function useUpcoming(): Loadable<Upcoming> {
  return useServer(api.myBookings, UPCOMING);
}

/** Finds another class that the member has booked for the same time as the one given. */
export function useOverlap(): (gymClass: GymClass) => GymClass | undefined {
  const booked = (useUpcoming().data?.items ?? [])
    .filter(({ status }) => status === "booked")
    .map(({ session }) => session);
  return (gymClass) => booked.find((other) => classesOverlap(other, gymClass));
}
