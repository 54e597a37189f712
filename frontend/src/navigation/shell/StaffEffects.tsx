import { api, DESK_IDLE_HOURS, HOUR_MS, t } from "@gym/contract";
import { useEffect } from "react";
import { signOut } from "../../context/account";
import { openSheet } from "../../context/sheets";
import { appEvents } from "../../device/appEvents";
import { useAppMode } from "../../hooks/useAppMode";
import { useCan } from "../../hooks/useCan";
import { useServer } from "../../hooks/useServer";
import { useWhenQuiet } from "../../hooks/useWhenQuiet";
import { readFirstPage } from "../screens/members/useMemberPages";
import { USUAL_SORTING } from "../screens/members/views";
import { useAlerts } from "../screens/notices/useAlerts";
import { GymIdentitySheet } from "../screens/planning/GymIdentitySheet";

export function StaffEffects(): null {
  const settings = useServer(
    api.settings,
    {},
    { enabled: useCan("manageSettings") },
  ).data;
  const atDesk = useAppMode() === "desk";
  const listsMembers = useCan("manageMembers") && atDesk;
  // So that Members opens with its rows.
  useEffect(() => {
    if (listsMembers) void readFirstPage(USUAL_SORTING);
  }, [listsMembers]);
  const unconfirmed = atDesk && settings?.confirmed === false;
  useWhenQuiet(
    unconfirmed && "gym",
    250,
    () => settings && openSheet(<GymIdentitySheet settings={settings} />),
  );
  // The server has the same limit, but cannot tell an open tab from a person at it.
  useEffect(
    () =>
      appEvents.onUntouchedFor?.(
        DESK_IDLE_HOURS * HOUR_MS,
        () => void signOut(t("common.idleSignOut", { hours: DESK_IDLE_HOURS })),
      ),
    [],
  );
  useAlerts();
  return null;
}
