import {
  api,
  MINUTE_MS,
  mondayOf,
  offlineCopyDelayMs,
  WEEKS_KEPT_OFFLINE,
} from "@gym/contract";
import { useEffect, useEffectEvent } from "react";
import { personalCache, readAhead } from "../../api/caches";
import { bookedClasses, syncDevice, UPCOMING } from "../../context/deviceSync";
import { useLocaleKey } from "../../context/language";
import { useGymClock } from "../../hooks/useGymClock";
import { useForeground } from "../../hooks/useLiveUpdates";
import { useMe } from "../../hooks/useMe";
import { pagesQuery, useOnline, useServer } from "../../hooks/useServer";
import { useAlerts } from "../screens/notices/useAlerts";
import { useNotifyPermission } from "../screens/notices/useNotifyPermission";

/** Reads what must be there offline, whether or not its screen has been opened. Live changes alone do not read it again. */
function useOfflineCopy(): void {
  const thisMonday = mondayOf(useGymClock().today);
  const [online, foreground] = [useOnline(), useForeground()];
  const weeks = useServer(api.weeks, { query: {} }).data?.items;
  const weekIds = (weeks ?? [])
    .filter(({ startDate }) => startDate >= thisMonday)
    .slice(0, WEEKS_KEPT_OFFLINE)
    .map(({ id }) => id);
  const keepWeeks = useEffectEvent((options?: { staleTime: "static" }) => {
    for (const id of online ? weekIds : [])
      void readAhead(api.weekClasses, { params: { id } }, options);
  });
  const [listed, list] = [!!weeks, weekIds.join()];
  // Also as the app leaves the foreground, so that the copy is as new as it can be.
  useEffect(() => keepWeeks(), [listed, online, foreground]);
  useEffect(() => {
    const onlyMissing = () => keepWeeks({ staleTime: "static" });
    const timer = setTimeout(onlyMissing, offlineCopyDelayMs());
    return () => clearTimeout(timer);
  }, [list]);
  useEffect(() => {
    if (!online) return;
    void readAhead(api.balance, {});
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
