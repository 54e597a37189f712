import { t } from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { signOut, useAccount } from "../../../context/account";
import { openSheet } from "../../../context/sheets";
import { PasswordSheet } from "./PasswordForm";

const leave = (): void => void signOut();

/** Signing out makes a slip a key again, and its owner may have scanned it and thrown it away. So they are offered a password first. */
export function signOutByChoice(): void {
  if (!useAccount.getState().member?.temporaryUntil) return leave();
  confirm({
    title: t("access.passwordFirstTitle"),
    intro: t("access.passwordFirstIntro"),
    choices: [
      {
        label: t("access.passwordFirst"),
        run: () => openSheet(<PasswordSheet onSaved={leave} />),
      },
      { label: t("access.signOutAnyway"), look: "caution", run: leave },
    ],
  });
}
