import { type PushedNotice } from "@gym/contract";
import { useContext, useEffect, useEffectEvent } from "react";
import { registerForPush } from "../../../api/alerts";
import { personalCache } from "../../../api/caches";
import { GatewayContext } from "../../../context/gateway";
import { showToast } from "../../../context/toasts";
import { setBackgroundCheck } from "../../../device/backgroundTask";
import { useAppMode } from "../../../hooks/useAppMode";
import { useOnline } from "../../../hooks/useServer";
import { useNotifyPermission } from "./useNotifyPermission";
import { useOpenNotice } from "./useOpenNotice";

const NO_SUBJECT = {
  type: "several",
  sessionId: null,
  requestId: null,
  creditId: null,
};

export function useAlerts(): void {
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
