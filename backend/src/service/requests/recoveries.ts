// A member's side of a recovery: what they can name in a request, and the request itself.
import {
  askObjection,
  msg,
  type api,
  type BodyOf,
  type DayRange,
  type MyClass,
  type RecoveryRequest,
  type ReplyOf,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { holdsPlace } from "../../repository/bookings";
import { bookableClasses } from "../../repository/classes";
import {
  isRecovery,
  pendingRequestsOf,
  type RecoveryRow,
} from "../../repository/requests";
import { invalidField, Refusal, refuseIf } from "../../utils/refusal";
import { unerasedMember } from "../accounts/lookup";
import { bookableClass } from "../booking/bookings";
import { asSeenBy } from "../booking/classViews";
import { readMembership } from "../membership/balance";
import { recentMisses } from "./misses";
import { openRequest } from "./requestStates";
import { readRequest } from "./requestViews";

type Ask = BodyOf<typeof api.askRecovery>;

export async function pendingRecoveriesOf(
  scope: Scope,
  memberId: string,
): Promise<RecoveryRow[]> {
  return (await pendingRequestsOf(scope, memberId, scope.today)).filter(
    isRecovery,
  );
}

/** The coming classes in these days that the member is not booked in. */
export async function classesOpenTo(
  scope: Scope,
  memberId: string,
  range: DayRange,
): Promise<MyClass[]> {
  const classes = await bookableClasses(scope, range, scope.now);
  return (await asSeenBy(scope, memberId, classes)).filter(
    ({ booking }) => !booking,
  );
}

export async function recoveryChoices(
  scope: Scope,
  memberId: string,
  range: DayRange,
): Promise<ReplyOf<typeof api.recoveryChoices>> {
  return {
    classes: await classesOpenTo(scope, memberId, range),
    misses: await recentMisses(scope, memberId),
  };
}

/** A full class may be named: staff can then queue the member for it. */
async function checkWantedClass(
  tx: Tx,
  memberId: string,
  { sessionId, fromDate, toDate }: Ask,
): Promise<void> {
  if (!sessionId) return;
  const { localDate } = await bookableClass(tx, sessionId);
  if (localDate < fromDate || localDate > toDate)
    throw invalidField("sessionId", msg("recovery.classOutsideDates"));
  if (await holdsPlace(tx, memberId, sessionId))
    throw new Refusal("ALREADY_BOOKED");
}

async function checkMissedClass(
  tx: Tx,
  memberId: string,
  { missedBookingId }: Ask,
): Promise<void> {
  if (!missedBookingId) return;
  const miss = (await recentMisses(tx, memberId)).find(
    ({ bookingId }) => bookingId === missedBookingId,
  );
  if (!miss) throw invalidField("missedBookingId", msg("recovery.notAMiss"));
  if (miss.pending)
    throw invalidField("missedBookingId", msg("recovery.missPending"));
}

export async function askForRecovery(
  tx: Tx,
  memberId: string,
  ask: Ask,
): Promise<RecoveryRequest> {
  if (!(await unerasedMember(tx, memberId)).active)
    throw new Refusal("ACCOUNT_INACTIVE");
  const membership = await readMembership(tx, memberId);
  const pending = await pendingRecoveriesOf(tx, memberId);
  refuseIf(askObjection(ask, membership, pending, tx.today));
  await checkWantedClass(tx, memberId, ask);
  await checkMissedClass(tx, memberId, ask);
  const { id } = await openRequest(tx, { kind: "recovery", memberId, ...ask });
  return readRequest<"recovery">(tx, id);
}
