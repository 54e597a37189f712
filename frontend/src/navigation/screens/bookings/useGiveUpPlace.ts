import {
  api,
  say,
  sayClass,
  t,
  type CancelledBooking,
  type GymClass,
} from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { confirmFacts } from "../../../components/ConfirmFacts";
import type { ToastMessage } from "../../../context/toasts";
import { useMe } from "../../../hooks/useMe";
import { sayUseBy } from "../recovery/phrases";
import { sayCancelTerms } from "./phrases";

export interface GiveUpPlace {
  cancel: (bookingId: string) => void;
  leave: (entryId: string, gymClass: GymClass) => void;
}

function leave(id: string, gymClass: GymClass): void {
  confirm({
    title: t("booking.leave.title"),
    intro: t("booking.leave.intro", { gymClass }),
    keep: t("booking.leave.keep"),
    choices: [
      {
        label: t("booking.leave.action"),
        look: "danger",
        run: async (send) => {
          await send(api.leaveWaitlist, { params: { id } });
          return t("booking.leave.done");
        },
      },
    ],
  });
}

/** Both ask first, and a cancel says beforehand what it will give back. */
export function useGiveUpPlace(): GiveUpPlace {
  const { membership } = useMe();

  const report = ({
    refund,
    paidWith,
    credit,
  }: CancelledBooking): ToastMessage => ({
    title: t("booking.cancel.done"),
    body: say([
      refund === "new_credit" ? t("booking.cancel.gotMakeUp") : "",
      refund === "session" || refund === "same_credit"
        ? t(`booking.refunded.${paidWith}`)
        : "",
      credit ? `${sayUseBy(credit.expiresOn, membership)}.` : "",
    ]),
  });

  const cancel = (id: string): void =>
    confirmFacts({
      route: api.cancelBooking,
      input: { params: { id } },
      title: t("booking.cancel.title"),
      intro: (facts) =>
        `${sayClass(facts.session)}. ${sayCancelTerms(facts, membership)}`,
      action: t("booking.cancel.action"),
      look: "danger",
      keep: t("booking.cancel.keep"),
      onDone: report,
    });

  return { cancel, leave };
}
