import {
  askObjection,
  DAY_MS,
  grantObjection,
  GRANTS_COUNTED_DAYS,
  laterDay,
  MISSES_COUNTED_DAYS,
  sayClass,
  sayRange,
  type api,
  type BodyOf,
  type DayRange,
  type MemberRequest,
  type RecoveryFacts,
  type RecoveryRequest,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { missesSince } from "../../repository/bookings";
import { bookableClasses, findClassToBook } from "../../repository/classes";
import {
  countRecoveriesSince,
  creditsOfRequests,
} from "../../repository/credits";
import { pendingRequestsOf, type RequestRow } from "../../repository/requests";
import { entriesOnCredits } from "../../repository/waitlists";
import { isoOf } from "../../utils/clock";
import { found, Refusal, refuseIf } from "../../utils/refusal";
import { unerasedMember } from "../accounts/lookup";
import { readMember } from "../accounts/memberViews";
import { book, bookableClass } from "../booking/bookings";
import { asSeenBy } from "../booking/classViews";
import { expireEntry } from "../booking/promotion";
import { readMembership } from "../membership/balance";
import {
  creditView,
  grantForRecovery,
  listCredits,
} from "../membership/credits";
import { moveCredit } from "../membership/ledger";
import { notify } from "../notices/notices";
import {
  moveRequest,
  openRequest,
  refuseUnlessAllowed,
  requestRow,
} from "./requestStates";
import { readRequest } from "./requestViews";

function askedRange({ fromDate, toDate }: RequestRow): DayRange[] {
  return fromDate && toDate ? [{ fromDate, toDate }] : [];
}

export async function askForRecovery(
  tx: Tx,
  memberId: string,
  input: BodyOf<typeof api.askRecovery>,
): Promise<RecoveryRequest> {
  if (!(await unerasedMember(tx, memberId)).active)
    throw new Refusal("ACCOUNT_INACTIVE");
  const pending = (await pendingRequestsOf(tx, memberId, tx.today)).flatMap(
    askedRange,
  );
  refuseIf(
    askObjection(input, await readMembership(tx, memberId), pending, tx.today),
  );
  const { id } = await openRequest(tx, {
    kind: "recovery",
    memberId,
    ...input,
  });
  return readRequest<"recovery">(tx, id);
}

type Terms = Partial<BodyOf<typeof api.grantRecovery>>;

/** Grants exactly one credit and, given a class, spends it there. If that class has filled, nothing happens at all. */
export async function approveRecovery(
  tx: Tx,
  request: RequestRow,
  terms: Terms,
): Promise<void> {
  await moveRequest(tx, request, "approved", terms.reason);
  const { memberId } = request;
  const asked = found(askedRange(request)[0]);
  const range = {
    fromDate: terms.fromDate ?? laterDay(asked.fromDate, tx.today),
    toDate: terms.toDate ?? asked.toDate,
  };
  refuseIf(grantObjection(range, await readMembership(tx, memberId), tx.today));
  const creditId = await grantForRecovery(tx, request, range);

  let body = `You have one extra session for ${sayRange(range)}.`;
  if (terms.sessionId) {
    const gymClass = await bookableClass(tx, terms.sessionId);
    await book(tx, { memberId, creditId }, gymClass);
    body = `You are booked in ${sayClass(gymClass)}.`;
  }
  await notify(tx, memberId, {
    type: "recovery_decided",
    title: "Recovery session approved",
    body,
    requestId: request.id,
  });
}

export async function grantAtDesk(
  tx: Tx,
  memberId: string,
  terms: BodyOf<typeof api.grantRecovery>,
): Promise<MemberRequest> {
  if (!(await unerasedMember(tx, memberId)).active)
    throw new Refusal("MEMBER_INACTIVE");
  const { fromDate, toDate } = terms;
  refuseIf(grantObjection(terms, await readMembership(tx, memberId), tx.today));
  const request = await openRequest(tx, {
    kind: "recovery",
    memberId,
    fromDate,
    toDate,
  });
  await approveRecovery(tx, request, terms);
  return readRequest(tx, request.id);
}

export async function revokeRecovery(
  tx: Tx,
  id: string,
  reason: string,
): Promise<MemberRequest> {
  const request = await requestRow(tx, id);
  await refuseUnlessAllowed(tx, request, "revoked");
  const [credit] = await creditsOfRequests(tx, [id]);
  if (!credit) throw new Refusal("NOT_APPROVED");
  const { status } = creditView(tx, credit);
  if (status !== "available") {
    throw new Refusal({
      code: "CREDIT_IN_USE",
      message:
        status === "expired" ? "The make-up has already expired" : undefined,
    });
  }

  await moveRequest(tx, request, "revoked", reason);
  await moveCredit(tx, credit, "revoked", { reason: "recovery_revoked" });
  for (const entry of await entriesOnCredits(tx, [credit.id], tx.now)) {
    await expireEntry(
      tx,
      entry,
      found(await findClassToBook(tx, entry.sessionId)),
      "Its make-up was taken back",
    );
  }
  await notify(tx, request.memberId, {
    type: "recovery_revoked",
    title: "Recovery session taken back",
    body: "Open the request to see why.",
    requestId: id,
  });
  return readRequest(tx, id);
}

export async function gatherFacts(
  scope: Scope,
  memberId: string,
  range: DayRange,
): Promise<RecoveryFacts> {
  const daysAgo = (days: number): string => isoOf(scope.nowMs - days * DAY_MS);
  const member = await readMember(scope, memberId);
  const credits = await listCredits(scope, memberId, scope.today);
  const classes = await asSeenBy(
    scope,
    memberId,
    await bookableClasses(scope, range, scope.now),
  );
  return {
    member,
    unusedCredits: credits.filter(({ status }) => status === "available"),
    ...(await missesSince(scope, memberId, daysAgo(MISSES_COUNTED_DAYS))),
    recoveriesGranted: await countRecoveriesSince(
      scope,
      memberId,
      daysAgo(GRANTS_COUNTED_DAYS),
    ),
    classesWithRoom: classes.filter(
      ({ freePlaces, booking }) => freePlaces > 0 && !booking,
    ),
  };
}
