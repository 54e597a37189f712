// Booking the same class week after week.
import {
  classesOverlap,
  inLocale,
  mondayOf,
  msg,
  objectionWording,
  plusDays,
  say,
  type api,
  type BodyOf,
  type GymClass,
  type MyClass,
  type RepeatedWeek,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { unstartedBookings } from "../../repository/bookings";
import { classesOfWeek } from "../../repository/classes";
import { weeksStarting } from "../../repository/planning";
import { judgeClaim } from "../membership/paying";
import { bookableClass, bookOrQueue, classObjection } from "./bookings";
import { asSeenBy, readClass, withClasses } from "./classViews";

interface Attempt {
  outcome: RepeatedWeek["outcome"];
  note?: Wording;
}

const isHeld = (gymClass: MyClass): boolean =>
  !!(gymClass.booking ?? gymClass.waitlistEntry);

/** The classes of one type at one time on a day, or null if its week is not published. */
async function twinsOn(
  tx: Tx,
  { classTypeId, localTime }: GymClass,
  day: string,
): Promise<GymClass[] | null> {
  const [week] = await weeksStarting(tx, mondayOf(day), day);
  if (week?.status !== "published") return null;
  return (await classesOfWeek(tx, week.id)).filter(
    (each) =>
      each.classTypeId === classTypeId &&
      each.localDate === day &&
      each.localTime === localTime,
  );
}

async function attempt(
  tx: Tx,
  memberId: string,
  model: GymClass,
  day: string,
): Promise<Attempt> {
  const twins = await twinsOn(tx, model, day);
  if (!twins)
    return { outcome: "refused", note: msg("booking.repeat.unpublished") };
  if ((await asSeenBy(tx, memberId, twins)).some(isHeld))
    return { outcome: "held" };
  // Where the class runs twice at once, the same instructor's is the one that was meant.
  const running = twins.filter(({ status }) => status !== "cancelled");
  const gymClass =
    running.find(({ id }) => id === model.id) ??
    running.find(({ instructor }) => instructor === model.instructor) ??
    running[0] ??
    twins[0];
  if (!gymClass)
    return { outcome: "refused", note: msg("booking.repeat.noClass") };

  const claim = { memberId, creditId: null };
  const objection =
    classObjection(tx, gymClass) ??
    (await judgeClaim(tx, claim, day)).objection;
  if (objection)
    return { outcome: "refused", note: objectionWording(objection) };

  const held = await withClasses(
    tx,
    await unstartedBookings(tx, memberId, tx.now),
  );
  const clash = held.find(({ session }) => classesOverlap(session, gymClass));
  const { booking } = await bookOrQueue(tx, claim, gymClass);
  return {
    outcome: booking ? "booked" : "queued",
    note: clash && msg("booking.overlaps", { name: clash.session.name }),
  };
}

/** A week that cannot be booked is left out with its reason, and the others go ahead. No make-up is spent. */
export async function repeatBooking(
  tx: Tx,
  memberId: string,
  { sessionId, weeks }: BodyOf<typeof api.repeatBooking>,
): Promise<RepeatedWeek[]> {
  await bookableClass(tx, sessionId);
  const model = await readClass(tx, sessionId);
  const first = (await asSeenBy(tx, memberId, [model])).some(isHeld) ? 1 : 0;
  const repeated: RepeatedWeek[] = [];
  for (let week = first; week < first + weeks; week++) {
    const localDate = plusDays(model.localDate, 7 * week);
    const { outcome, note } = await attempt(tx, memberId, model, localDate);
    repeated.push({
      localDate,
      localTime: model.localTime,
      outcome,
      note: note ? inLocale(tx.locale, () => say(note)) : null,
    });
  }
  return repeated;
}
