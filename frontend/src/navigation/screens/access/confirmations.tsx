// The questions asked before an account's access changes. Each shows the server's own preview.
import { api, t, worksAtGym, type Member } from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { openSheet } from "../../../context/sheets";
import { requireRecentPassword } from "./AskPasswordSheet";
import { CommitmentRows } from "./CommitmentRows";
import { HandoverSheet } from "./HandoverSheet";

const about = ({ id }: Member) => ({ params: { id } });

export function confirmReset(member: Member): void {
  confirmFacts({
    route: api.resetPassword,
    input: about(member),
    title: t("reset.title", { name: member.fullName }),
    intro: ({ secondFactor }) =>
      t(secondFactor ? "reset.introWithFactor" : "reset.intro"),
    children: ({ devices }) => <CommitmentRows devices={devices} />,
    action: t("reset.action"),
    // Otherwise anyone at an unattended desk could take a colleague's account.
    before: worksAtGym(member.role) ? requireRecentPassword : undefined,
    onDone: (credentials) => openSheet(<HandoverSheet {...credentials} />),
  });
}

export function confirmSignOut(member: Member, self: boolean): void {
  const name = member.fullName;
  confirmFacts({
    route: api.signOutEverywhere,
    input: about(member),
    title: self ? t("everywhere.ownTitle") : t("everywhere.title", { name }),
    intro: () => t(self ? "everywhere.ownIntro" : "everywhere.intro"),
    children: (facts) => <CommitmentRows {...facts} />,
    action: t("everywhere.action"),
    onDone: () => (self ? undefined : t("devices.isSignedOut", { name })),
  });
}

export function confirmDeactivation(member: Member, self: boolean): void {
  const name = member.fullName;
  confirmFacts({
    route: api.deactivate,
    input: about(member),
    title: self ? t("deactivate.ownTitle") : t("deactivate.title", { name }),
    intro: () => t(self ? "deactivate.ownIntro" : "deactivate.intro"),
    children: (facts) => <CommitmentRows {...facts} />,
    action: t("deactivate.action"),
    look: "danger",
    onDone: () => (self ? undefined : t("deactivate.done", { name })),
  });
}

export function confirmReactivation(member: Member): void {
  const name = member.fullName;
  confirmFacts({
    route: api.reactivate,
    input: about(member),
    title: t("reactivate.title", { name }),
    intro: ({ hasSignIn, passwordExpired }) => {
      if (passwordExpired) return t("reactivate.introExpired");
      return t(hasSignIn ? "reactivate.intro" : "reactivate.introNoSignIn");
    },
    action: t("reactivate.action"),
    onDone: (reactivated, { hasSignIn, passwordExpired }) => {
      if (passwordExpired) return confirmReset(reactivated);
      return t(hasSignIn ? "reactivate.canSignIn" : "reactivate.done", {
        name,
      });
    },
  });
}

export function confirmErasure(member: Member): void {
  confirmFacts({
    route: api.erase,
    input: about(member),
    title: t("erase.title", { name: member.fullName }),
    intro: () => t("erase.intro"),
    action: t("erase.action"),
    look: "danger",
    onDone: () => t("history.erased"),
  });
}

export function confirmClosingDeletion(member: Member): void {
  confirm({
    title: t("deletion.closeTitle"),
    intro: t("deletion.closeIntro", { name: member.fullName }),
    choices: [
      {
        label: t("deletion.close"),
        run: (send) =>
          send(api.closeDeletionRequest, about(member)).then(() =>
            t("history.deletion_dropped"),
          ),
      },
    ],
  });
}

export function confirmSignEveryoneOut(): void {
  confirmFacts({
    route: api.signEveryoneOut,
    input: {},
    title: t("everyone.title"),
    intro: ({ people }) => t("everyone.intro", { count: people }),
    children: ({ devices }) => <CommitmentRows devices={devices} />,
    action: t("everyone.action"),
    look: "danger",
    before: requireRecentPassword,
    onDone: ({ devices }) => t("commitments.devices", { count: devices }),
  });
}
