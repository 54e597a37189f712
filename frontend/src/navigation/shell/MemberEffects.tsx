import { api, MINUTE_MS, mondayOf } from "@gym/contract";
import { useEffect } from "react";
import { personalCache, routeQuery } from "../../api/caches";
import { bookedClasses, syncDevice, UPCOMING } from "../../context/deviceSync";
import { useLocaleKey } from "../../context/language";
import { useGymClock } from "../../hooks/useGymClock";
import { useForeground } from "../../hooks/useLiveUpdates";
import { useMe } from "../../hooks/useMe";
import { pagesQuery, useOnline, useServer } from "../../hooks/useServer";
import { useAlerts } from "../screens/notices/useAlerts";
import { useNotifyPermission } from "../screens/notices/useNotifyPermission";

const WEEKS_KEPT_OFFLINE = 3;

/** Reads what must be there offline, whether or not its screen has been opened. Live changes alone do not read it again. */
function useOfflineCopy(): void {
  const thisMonday = mondayOf(useGymClock().today);
  const [online, foreground] = [useOnline(), useForeground()];
  const weekIds = (useServer(api.weeks, { query: {} }).data?.items ?? [])
    .filter(({ startDate }) => startDate >= thisMonday)
    .slice(0, WEEKS_KEPT_OFFLINE)
    .map(({ id }) => id)
    .join();
  // Also as the app leaves the foreground, so that the copy is as new as it can be.
  useEffect(() => {
    if (!online) return;
    for (const id of weekIds.split(",").filter(Boolean))
      void personalCache.prefetchQuery(
        routeQuery(api.weekClasses, { params: { id } }),
      );
  }, [weekIds, online, foreground]);
  useEffect(() => {
    if (!online) return;
    void personalCache.prefetchQuery(routeQuery(api.balance, {}));
    void personalCache.prefetchInfiniteQuery(
      pagesQuery(api.myRecoveries, { query: {} }),
    );
  }, [online, foreground]);
}

/** Runs while a member is signed in. */
export function MemberEffects(): null {
  const { reminderMinutes, calendarSync } = useMe();
  const { permission } = useNotifyPermission();
  const locale = useLocaleKey();
  // A hidden tab has no live stream, and must not remind of a class that has been cancelled.
  const { data, dataUpdatedAt } = useServer(api.myBookings, UPCOMING, {
    refetchInterval: 5 * MINUTE_MS,
    refetchIntervalInBackground: true,
  });
  useEffect(() => {
    if (data)
      void syncDevice({ reminderMinutes, calendarSync }, bookedClasses(data));
  }, [data, dataUpdatedAt, reminderMinutes, calendarSync, permission, locale]);
  useOfflineCopy();
  useAlerts();
  return null;
}
