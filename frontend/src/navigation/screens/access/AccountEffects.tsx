import { api, t, type Member } from "@gym/contract";
import { useEffect } from "react";
import { confirm } from "../../../components/Confirmation";
import { signIn, updateMember } from "../../../context/account";
import { openSheet } from "../../../context/sheets";
import { showToast } from "../../../context/toasts";
import { useAppMode } from "../../../hooks/useAppMode";
import { useLiveUpdates } from "../../../hooks/useLiveUpdates";
import { useMe } from "../../../hooks/useMe";
import { useOnline, useServer } from "../../../hooks/useServer";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { PasswordSheet } from "./PasswordForm";
import { useShowRecoveryCodes } from "./RecoveryCodesSheet";
import {
  dropOpenedLink,
  useOpenedLink,
  type LinkedCredentials,
} from "./signInLink";

/** Anyone can send a link, so one never replaces the account on this device unasked. */
function offerToSwitch(me: Member, link: LinkedCredentials): void {
  dropOpenedLink();
  if (link.email === me.email)
    return showToast({ title: t("signIn.alreadyIn") });
  confirm({
    title: t("signIn.switchTitle"),
    intro: t("signIn.switchIntro", { email: link.email, name: me.fullName }),
    keep: t("signIn.stay"),
    choices: [{ label: t("signIn.switch"), run: () => signIn(link) }],
  });
}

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
  useLiveUpdates(!me.firstStep);
  useShowRecoveryCodes(mode);

  // It waits for the server's answer: after a reset this sign-in is over, and the sign-in screen takes the link.
  const link = useOpenedLink((state) => state.link);
  const answered = isFetchedAfterMount || !online;
  useEffect(() => {
    if (link && answered) offerToSwitch(me, link);
  }, [link, answered, me]);

  useWhenQuiet(
    online && mode === "member" && !!me.temporaryUntil && !link && me.id,
    0,
    () => openSheet(<PasswordSheet />),
  );
  return null;
}
