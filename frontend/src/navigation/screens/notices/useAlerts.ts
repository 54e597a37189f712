import { id as idSchema, t, type PushedNotice } from "@gym/contract";
import { useContext, useEffect, useEffectEvent } from "react";
import { markSeen } from "../../../api/alerts";
import { GatewayContext } from "../../../context/gateway";
import { registerForPush } from "../../../context/pushRegistration";
import { showToast, type ToastMessage } from "../../../context/toasts";
import { setBackgroundCheck } from "../../../device/backgroundTask";
import { useAppMode } from "../../../hooks/useAppMode";
import { useOnline } from "../../../hooks/useServer";
import { shortcutFor } from "./shortcuts";
import { useNotifyPermission } from "./useNotifyPermission";
import { useOpenNotice } from "./useOpenNotice";

/** Several notices as one, which leads to the list. A cancelled class matters most. */
function summaryOf(latest: PushedNotice, all: PushedNotice[]): PushedNotice {
  if (all.length === 1) return latest;
  const { title, body } =
    all.find(({ type }) => type === "class_cancelled") ?? latest;
  return {
    id: "several",
    type: "several",
    title: t("notices.andMore", { title, others: all.length - 1 }),
    body,
    sessionId: null,
    requestId: null,
    creditId: null,
  };
}

function toastFor(
  notice: PushedNotice & { detail?: string | null },
  open: () => void,
): ToastMessage {
  return {
    title: notice.title,
    body: [notice.body, notice.detail].filter(Boolean).join(" "),
    tone: "news",
    action: shortcutFor(notice) ?? { label: t("notices.view"), run: open },
  };
}

/** Runs while anyone is signed in. It shows alerts as they come, opens those that are tapped, and registers for push. */
export function useAlerts(): void {
  const gateway = useContext(GatewayContext);
  const openNotice = useOpenNotice();
  const canOpen = ["member", "desk"].includes(useAppMode());
  const online = useOnline();
  const { permission } = useNotifyPermission();
  const open = useEffectEvent((notice: PushedNotice) => {
    if (!canOpen) return;
    // A reminder is no stored notice, and has an id of another shape.
    if (idSchema.safeParse(notice.id).success) void markSeen([notice.id]);
    openNotice(notice);
  });

  useEffect(() => {
    let together: PushedNotice[] = [];
    const stops = [
      // The tap that started the app comes before the navigator is ready.
      gateway.onOpen((notice) => setTimeout(() => open(notice))),
      gateway.onReceive((notice) => {
        if (together.push(notice) === 1) setTimeout(() => (together = []));
        const shown = summaryOf(notice, together);
        showToast(toastFor(shown, () => open(shown)));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [gateway]);

  useEffect(() => {
    if (permission) void registerForPush(gateway, online);
  }, [gateway, online, permission]);
  useEffect(() => void setBackgroundCheck(true).catch(() => {}), []);
}
