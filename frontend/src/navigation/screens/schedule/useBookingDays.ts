import { api, mondayOf, type BookingDay } from "@gym/contract";
import { useServer } from "../../../hooks/useServer";

/** What the server says of the member's means on each day of one week. Undefined until it has answered. */
export function useBookingDays(
  dayInWeek: string,
): (day: string) => BookingDay | undefined {
  const days = useServer(api.bookingDays, {
    query: { weekOf: mondayOf(dayInWeek) },
  }).data?.items;
  return (day) => days?.find(({ date }) => date === day);
}
