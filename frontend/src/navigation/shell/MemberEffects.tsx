import { api, MINUTE_MS, mondayOf, type PushedNotice } from "@gym/contract";
import { useQueries } from "@tanstack/react-query";
import { useContext, useEffect, useEffectEvent } from "react";
import { registerForPush } from "../../api/alerts";
import { personalCache, routeQuery } from "../../api/caches";
import { bookedClasses, syncDevice, UPCOMING } from "../../context/deviceSync";
import { GatewayContext } from "../../context/gateway";
import { setBackgroundCheck } from "../../device/backgroundTask";
import { showToast } from "../../context/toasts";
import { useAppMode } from "../../hooks/useAppMode";
import { useGymClock } from "../../hooks/useGymClock";
import { useMe } from "../../hooks/useMe";
import { useNotifyPermission } from "../screens/notices/useNotifyPermission";
import { useOpenNotice } from "../screens/notices/useOpenNotice";
import { useOnline, useServer, useServerPages } from "../../hooks/useServer";

const WEEKS_KEPT_OFFLINE = 3;
const NO_SUBJECT = {
  type: "several",
  sessionId: null,
  requestId: null,
  creditId: null,
};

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

function useAlerts(): void {
  const gateway = useContext(GatewayContext);
  const openNotice = useOpenNotice();
  const canOpen = useAppMode() === "member";
  const online = useOnline();
  const { permission } = useNotifyPermission();
  const open = useEffectEvent(
    (notice: PushedNotice) => canOpen && openNotice(notice),
  );

  useEffect(() => {
    // Notices that come together share one toast, which leads to the list.
    let together: PushedNotice[] = [];
    const stops = [
      gateway.onOpen((notice) => setTimeout(() => open(notice))),
      gateway.onReceive((notice) => {
        if (together.push(notice) === 1) {
          setTimeout(() => (together = []));
          // The live stream has usually begun this already.
          void personalCache.invalidateQueries(undefined, {
            cancelRefetch: false,
          });
        }
        const lead =
          together.find(({ type }) => type === "class_cancelled") ?? notice;
        const shown =
          together.length > 1
            ? {
                ...lead,
                ...NO_SUBJECT,
                title: `${lead.title}, and ${together.length - 1} more`,
              }
            : notice;
        showToast({
          title: shown.title,
          body: shown.body,
          tone: "news",
          action: { label: "View", run: () => open(shown) },
        });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [gateway]);

  useEffect(() => {
    if (online) registerForPush(gateway).catch(() => {});
  }, [gateway, online, permission]);
  useEffect(() => void setBackgroundCheck(true).catch(() => {}), []);
}

/** Runs while a member is signed in. */
export function MemberKeeper(): null {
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
