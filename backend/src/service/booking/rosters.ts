// What the desk and coaches do to a class's people.
import {
  can,
  CHECK_IN_MINUTES,
  MINUTE_MS,
  msg,
  pastWaitlistCutoff,
  waitlistTerms,
  type api,
  type AttendanceMark,
  type BodyOf,
  type Booking,
  type CancelledBooking,
  type PlaceOrEntry,
  type WaitlistEntry,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { bookingsOfClass, type BookingRow } from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { findRow, updateRow } from "../../repository/rows";
import { promoteLapsedEntry } from "../../repository/waitlists";
import type { Caller } from "../../security/tokens";
import { found, Refusal, refuseIf } from "../../utils/refusal";
import type { Claim } from "../membership/paying";
import { notify } from "../notices/notices";
import { creditThatWouldPay } from "../requests/credits";
import {
  book,
  bookOrQueue,
  classObjection,
  leaveQueue,
  passOn,
} from "./bookings";
import { bookingView, cancelPlace } from "./places";
import { placesToGive } from "./rosterViews";

async function publishedClass(tx: Tx, id: string): Promise<ClassToBook> {
  const gymClass = found(await findClassToBook(tx, id));
  if (gymClass.weekStatus === "draft") throw new Refusal("WEEK_NOT_PUBLISHED");
  if (gymClass.status === "cancelled") throw new Refusal("CLASS_CANCELLED");
  if (gymClass.endsAt <= tx.now) throw new Refusal("CLASS_ENDED");
  return gymClass;
}

async function claimAtDesk(
  tx: Tx,
  { memberId, withCredit }: BodyOf<typeof api.queueFor>,
  { localDate }: ClassToBook,
): Promise<Claim> {
  found(await findRow(tx, "member", memberId));
  if (!withCredit) return { memberId, creditId: null };
  const credit = await creditThatWouldPay(tx, memberId, localDate);
  if (credit) return { memberId, creditId: credit.id };
  throw new Refusal({
    code: "CREDIT_NOT_VALID",
    message: msg("roster.noMakeUpFits"),
  });
}

async function countPlacesToGive(tx: Tx, sessionId: string): Promise<number> {
  const { capacity } = found(await findRow(tx, "classSession", sessionId));
  return placesToGive(capacity, await bookingsOfClass(tx, sessionId));
}

function tell(
  tx: Tx,
  memberId: string,
  type: "booked_by_staff" | "queued_by_staff" | "removed_by_staff",
  gymClass: ClassToBook,
  outcome: Wording,
): Promise<void> {
  const body = [msg("booking.alert.class", { gymClass }), outcome];
  return notify(tx, memberId, { type, body, sessionId: gymClass.id });
}

function tellOfBooking(
  tx: Tx,
  { memberId, paidWith }: Booking,
  gymClass: ClassToBook,
): Promise<void> {
  const paid = msg(`booking.paid.${paidWith}`);
  return tell(tx, memberId, "booked_by_staff", gymClass, paid);
}

/** Unlike a member, the desk can add a walk-in until the class ends, and into a no-show's place. */
export async function bookAtDesk(
  tx: Tx,
  caller: Caller,
  sessionId: string,
  input: BodyOf<typeof api.bookFor>,
): Promise<Booking> {
  if (input.pastLimits && !can(caller.role, "manageRosters"))
    throw new Refusal("STAFF_ONLY");
  const gymClass = await publishedClass(tx, sessionId);
  const claim = await claimAtDesk(tx, input, gymClass);
  if (input.pastLimits) claim.waived = ["WEEKLY_LIMIT", "UPCOMING_LIMIT"];
  const freePlaces = await countPlacesToGive(tx, sessionId);
  const booking = await book(tx, claim, { ...gymClass, freePlaces });
  await promoteLapsedEntry(tx, claim.memberId, sessionId);
  await tellOfBooking(tx, booking, gymClass);
  return booking;
}

export async function queueAtDesk(
  tx: Tx,
  sessionId: string,
  input: BodyOf<typeof api.queueFor>,
): Promise<PlaceOrEntry> {
  const gymClass = await publishedClass(tx, sessionId);
  refuseIf(classObjection(tx, gymClass));
  const claim = await claimAtDesk(tx, input, gymClass);
  const got = await bookOrQueue(tx, claim, gymClass);
  if (got.booking) await tellOfBooking(tx, got.booking, gymClass);
  else {
    const cutoff = tx.gym.waitlistCutoffMinutes;
    const past = pastWaitlistCutoff(gymClass.startsAt, tx.nowMs, cutoff);
    const terms = waitlistTerms(cutoff, past);
    await tell(tx, claim.memberId, "queued_by_staff", gymClass, terms);
  }
  return got;
}

async function placeOnRoster(
  tx: Tx,
  bookingId: string,
): Promise<[BookingRow, ClassToBook]> {
  const booking = found(await findRow(tx, "booking", bookingId));
  if (booking.cancelledAt) throw new Refusal("ALREADY_CANCELLED");
  return [booking, found(await findClassToBook(tx, booking.sessionId))];
}

export async function removeFromRoster(
  tx: Tx,
  bookingId: string,
  refund: boolean,
): Promise<CancelledBooking> {
  const [booking, gymClass] = await placeOnRoster(tx, bookingId);
  const { memberId, paidWith } = booking;
  const cancelled = await cancelPlace(tx, booking, { as: "staff", refund });
  const outcome =
    refund || paidWith === "plan"
      ? msg(`booking.refunded.${paidWith}`)
      : msg(`booking.kept.${paidWith}`);
  await tell(tx, memberId, "removed_by_staff", gymClass, outcome);
  await passOn(tx, booking);
  return cancelled;
}

export async function removeFromQueue(
  tx: Tx,
  entryId: string,
): Promise<WaitlistEntry> {
  const entry = await leaveQueue(
    tx,
    found(await findRow(tx, "waitlistEntry", entryId)),
  );
  const gymClass = found(await findClassToBook(tx, entry.sessionId));
  const outcome = msg("booking.alert.offWaitlist");
  await tell(tx, entry.memberId, "removed_by_staff", gymClass, outcome);
  return entry;
}

const STATUS_OF = { here: "attended", no_show: "no_show" } as const;

export async function markAttendance(
  tx: Tx,
  bookingId: string,
  mark: AttendanceMark | null,
): Promise<Booking> {
  const [booking, gymClass] = await placeOnRoster(tx, bookingId);
  const minutesToStart = (Date.parse(gymClass.startsAt) - tx.nowMs) / MINUTE_MS;
  if (mark === "no_show" && minutesToStart > 0)
    throw new Refusal("CLASS_NOT_STARTED");
  if (minutesToStart > CHECK_IN_MINUTES)
    throw new Refusal({
      code: "CLASS_NOT_STARTED",
      message: msg("roster.checkInNotOpen", { before: CHECK_IN_MINUTES }),
    });
  const returns = booking.status === "no_show" && mark !== "no_show";
  if (returns && (await countPlacesToGive(tx, gymClass.id)) === 0)
    throw new Refusal({
      code: "CLASS_FULL",
      message: msg("roster.placeGiven"),
    });

  const status = mark ? STATUS_OF[mark] : "booked";
  await updateRow(tx, "booking", bookingId, { status });
  return bookingView<BookingRow>(tx, { ...booking, status });
}
