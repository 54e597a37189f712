import {
  api,
  cancelOutcome,
  isLateCancel,
  lateCreditExpiry,
  sayClass,
  sayMinutes,
  type Booking,
  type CancelledBooking,
  type GymClass,
} from "@gym/contract";
import { call } from "../../../api/call";
import { confirm } from "../../../components/Confirmation";
import type { ToastMessage } from "../../../context/toasts";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { sayUseBy } from "../recovery/phrases";

export interface GiveUpPlace {
  cancel: (
    booking: Pick<Booking, "id" | "paidWith">,
    gymClass: GymClass,
  ) => void;
  leave: (entryId: string, gymClass: GymClass) => void;
}

/** Both ask first, and a cancel says beforehand what it will give back. */
export function useGiveUpPlace(): GiveUpPlace {
  const { membership } = useMe();
  const { readNow } = useGymClock();
  const cutoff = useServer(api.gym, {}).data?.cancelCutoffMinutes ?? 0;

  const report = ({ refund, credit }: CancelledBooking): ToastMessage => ({
    title: "Booking cancelled",
    body: credit
      ? `${refund === "new_credit" ? "You have a make-up" : "Your make-up is back"}. ${sayUseBy(credit.expiresOn, membership)}.`
      : "Your session is back.",
  });

  return {
    cancel: ({ id, paidWith }, gymClass) => {
      const promise = {
        none: "",
        session: "You get your session back.",
        same_credit: "You get your make-up back, with the same use-by date.",
        new_credit: `It starts in less than ${sayMinutes(cutoff)}, so the session is not refunded. You get a make-up instead. ${sayUseBy(lateCreditExpiry(gymClass.localDate), membership)}.`,
      }[
        cancelOutcome(
          paidWith,
          isLateCancel(gymClass.startsAt, readNow(), cutoff)
            ? "late"
            : "refunded",
        )
      ];
      confirm({
        title: "Cancel this booking?",
        intro: `${sayClass(gymClass)}. ${promise}`,
        keep: "Keep booking",
        choices: [
          {
            label: "Cancel booking",
            look: "danger",
            run: async () =>
              report(await call(api.cancelBooking, { params: { id } })),
          },
        ],
      });
    },
    leave: (id, gymClass) =>
      confirm({
        title: "Leave this waitlist?",
        intro: `${sayClass(gymClass)}. You lose your turn in the queue.`,
        keep: "Keep waiting",
        choices: [
          {
            label: "Leave waitlist",
            look: "danger",
            run: () =>
              call(api.leaveWaitlist, { params: { id } }).then(
                () => "You left the waitlist",
              ),
          },
        ],
      }),
  };
}
