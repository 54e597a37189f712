import { api, MINUTE_MS, mondayOf } from "@gym/contract";
import { useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { routeQuery } from "../../api/caches";
import { bookedClasses, syncDevice, UPCOMING } from "../../context/deviceSync";
import { useGymClock } from "../../hooks/useGymClock";
import { useMe } from "../../hooks/useMe";
import { useServer, useServerPages } from "../../hooks/useServer";
import { useAlerts } from "../screens/notices/useAlerts";
import { useNotifyPermission } from "../screens/notices/useNotifyPermission";

const WEEKS_KEPT_OFFLINE = 3;

/** Reads what must be there offline, whether or not its screen has been opened. */
function useOfflineCopy(): void {
  const thisMonday = mondayOf(useGymClock().today);
  const weeks = useServer(api.weeks, { query: {} }).data?.items ?? [];
  const coming = weeks
    .filter(({ startDate }) => startDate >= thisMonday)
    .slice(0, WEEKS_KEPT_OFFLINE);
  useQueries({
    queries: coming.map(({ id }) =>
      routeQuery(api.weekClasses, { params: { id } }),
    ),
  });
  useServer(api.balance, {});
  useServerPages(api.myRecoveries, { query: {} });
}

/** Runs while a member is signed in. */
export function MemberEffects(): null {
  const { reminderMinutes, calendarSync } = useMe();
  const { permission } = useNotifyPermission();
  // A hidden tab has no live stream, and must not remind of a class that has been cancelled.
  const { data, dataUpdatedAt } = useServer(api.myBookings, UPCOMING, {
    refetchInterval: 5 * MINUTE_MS,
    refetchIntervalInBackground: true,
  });
  useEffect(() => {
    if (data)
      void syncDevice({ reminderMinutes, calendarSync }, bookedClasses(data));
  }, [data, dataUpdatedAt, reminderMinutes, calendarSync, permission]);
  useOfflineCopy();
  useAlerts();
  return null;
}
