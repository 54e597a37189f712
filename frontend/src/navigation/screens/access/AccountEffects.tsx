import { api } from "@gym/contract";
import { useEffect } from "react";
import { updateMember } from "../../../context/account";
import { openSheet } from "../../../context/sheets";
import { useAppMode } from "../../../hooks/useAppMode";
import { useLiveUpdates } from "../../../hooks/useLiveUpdates";
import { useMe } from "../../../hooks/useMe";
import { useOnline, useServer } from "../../../hooks/useServer";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { PasswordSheet } from "./PasswordForm";

/** Runs for anyone signed in: keeps their record fresh, and asks once a launch for a password of their own. */
export function AccountEffects(): null {
  const me = useMe();
  const online = useOnline();
  const mode = useAppMode();
  const { data, isFetchedAfterMount } = useServer(api.me, {}, { staleTime: 0 });
  useEffect(
    () => void (data && isFetchedAfterMount && updateMember(data)),
    [data, isFetchedAfterMount],
  );
  useLiveUpdates(mode !== "passwordExpired");
  useWhenQuiet(
    online &&
      (mode === "member" || mode === "desk") &&
      !!me.temporaryUntil &&
      me.role,
    0,
    () => openSheet(<PasswordSheet />),
  );
  return null;
}
