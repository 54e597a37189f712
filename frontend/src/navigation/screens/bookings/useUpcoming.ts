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

/** The other classes that the member has booked for the same time as this one. */
export function useOverlapping(gymClass: GymClass): GymClass[] {
  return (useUpcoming().data?.items ?? [])
    .filter(({ status }) => status === "booked")
    .map(({ session }) => session)
    .filter((other) => classesOverlap(other, gymClass));
}
