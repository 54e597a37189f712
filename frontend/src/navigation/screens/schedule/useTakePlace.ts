import { api, sayClass, type GymClass } from "@gym/contract";
import { call } from "../../../api/call";
import { failureOf } from "../../../api/failure";
import type { ToastMessage } from "../../../context/toasts";
import { useWrite, type Write } from "../../../hooks/useWrite";

async function bookOrQueue(
  gymClass: GymClass,
  creditId: string | undefined,
): Promise<ToastMessage> {
  const input = { body: { sessionId: gymClass.id, creditId } };
  const body = sayClass(gymClass);
  const booked = { title: creditId ? "Booked with a make-up" : "Booked", body };
  if (gymClass.freePlaces > 0) {
    try {
      await call(api.book, input);
      return booked;
    } catch (error) {
      if (!failureOf(error).is("CLASS_FULL")) throw error;
    }
  }
  const { waitlistEntry } = await call(api.joinWaitlist, input);
  if (!waitlistEntry) return booked;
  return {
    title: "Class full – added to waitlist",
    body: `You are #${waitlistEntry.position} for ${body}`,
    tone: "news",
  };
}

/** The one tap: books the class, or queues if it is full. It takes the credit to pay with, if any. */
export function useTakePlace(
  gymClass: GymClass,
  onTaken?: () => void,
): Write<string | undefined> {
  return useWrite(async (creditId: string | undefined) => {
    const outcome = await bookOrQueue(gymClass, creditId);
    onTaken?.();
    return outcome;
  });
}
