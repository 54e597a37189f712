import {
  api,
  sayClass,
  t,
  type GymClass,
  type WaitlistEntry,
} from "@gym/contract";
import { failureOf } from "../../../api/failure";
import type { Send } from "../../../api/intent";
import { confirm } from "../../../components/Confirmation";
import type { ToastMessage } from "../../../context/toasts";
import { useWrite } from "../../../hooks/useWrite";
import type { Prospect } from "./useProspect";

/** Resolves to the waitlist entry, or to nothing if the member is booked. */
async function bookOrQueue(
  send: Send,
  gymClass: GymClass,
  creditId: string | undefined,
): Promise<WaitlistEntry | undefined> {
  const input = { body: { sessionId: gymClass.id, creditId } };
  if (gymClass.freePlaces > 0) {
    try {
      await send(api.book, input);
      return undefined;
    } catch (error) {
      // A retry finds the member waiting if only the second call's reply was lost. That call then repeats its answer.
      if (!failureOf(error).is("CLASS_FULL", "ALREADY_WAITLISTED")) throw error;
    }
  }
  return (await send(api.joinWaitlist, input)).waitlistEntry;
}

export interface TakePlace {
  /** Takes the make-up to pay with, if any. */
  run: (creditId: string | undefined) => void;
  pending: boolean;
}

/** The one tap: books the class, or queues if it is full. It asks first only where the class overlaps a booking. */
export function useTakePlace(
  gymClass: GymClass,
  { overlapped, waitlistTerms }: Prospect,
  onTaken?: () => void,
): TakePlace {
  async function take(
    creditId: string | undefined,
    send: Send,
  ): Promise<ToastMessage> {
    const entry = await bookOrQueue(send, gymClass, creditId);
    onTaken?.();
    if (!entry)
      return {
        title: t(creditId ? "booking.bookedWithMakeUp" : "booking.tag.booked"),
        body: sayClass(gymClass),
      };
    const turn = t("booking.queuedAt", { position: entry.position, gymClass });
    return {
      title: t("booking.queued"),
      body: `${turn} ${waitlistTerms}`,
      tone: "news",
    };
  }

  const write = useWrite(take);
  const askFirst = (creditId: string | undefined, other: GymClass): void =>
    confirm({
      title: t("booking.overlap.title"),
      intro: t("booking.overlap.intro", { gymClass, other }),
      choices: [
        {
          label: t(
            gymClass.freePlaces > 0
              ? "booking.overlap.book"
              : "booking.overlap.queue",
          ),
          run: (send) => take(creditId, send),
        },
      ],
    });

  return {
    run: (creditId) =>
      overlapped ? askFirst(creditId, overlapped) : write.run(creditId),
    pending: write.pending,
  };
}
