// Staff's side of a recovery: granting one, and taking one back.
import {
  can,
  creditRange,
  creditStatusOn,
  daysStillOwed,
  grantObjection,
  msg,
  rangesOverlap,
  type api,
  type BodyOf,
  type DayRange,
  type FactsOf,
  type GrantFacts,
  type MemberRequest,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { creditsOfRequests } from "../../repository/credits";
import { isRecovery, type RecoveryRow } from "../../repository/requests";
import { entriesOfMember } from "../../repository/waitlists";
import { found, ownedBy, Refusal, refuseIf } from "../../utils/refusal";
import { unerasedMember } from "../accounts/lookup";
import { book, bookableClass, bookOrQueue } from "../booking/bookings";
import { expireEntry, judgeEntry } from "../booking/promotion";
import { readMembership } from "../membership/balance";
import { moveCredit } from "../membership/ledger";
import { judgeClaim, type Claim } from "../membership/paying";
import { notify } from "../notices/notices";
import { closedRanges } from "./closedDays";
import { grantForRecovery, readCredit } from "./credits";
import { recoveriesGranted } from "./memberRecords";
import { classesOpenTo, pendingRecoveriesOf } from "./recoveries";
import {
  moveRequest,
  refuseUnlessAllowed,
  requestRow,
  storeRequest,
} from "./requestStates";
import { readRequest } from "./requestViews";

type DeskTerms = BodyOf<typeof api.grantRecovery>;
type Terms = Partial<DeskTerms>;

/** The class that the member named, unless it can no longer be had. The choice is then left to them. */
async function wantedClassId(
  tx: Tx,
  claim: Claim,
  { sessionId }: RecoveryRow,
  days: DayRange,
  queue: boolean | undefined,
): Promise<string | undefined> {
  if (!sessionId) return undefined;
  const wanted = (await classesOpenTo(tx, claim.memberId, days)).find(
    ({ id }) => id === sessionId,
  );
  if (!wanted || (await judgeClaim(tx, claim, wanted.localDate)).objection)
    return undefined;
  const canQueue = queue && !wanted.waitlistEntry;
  return wanted.freePlaces > 0 || canQueue ? sessionId : undefined;
}

async function spendOn(
  tx: Tx,
  claim: Claim,
  sessionId: string,
  queue: boolean | undefined,
): Promise<GrantFacts["place"]> {
  const gymClass = await bookableClass(tx, sessionId);
  const taken = await (queue ? bookOrQueue : book)(tx, claim, gymClass);
  const { name, localDate, localTime } = gymClass;
  return { name, localDate, localTime, queued: "waitlistEntry" in taken };
}

function wordGrant(
  { sessionId: wanted }: RecoveryRow,
  range: DayRange,
  place: GrantFacts["place"],
): Wording {
  if (place)
    return msg(`request.alert.${place.queued ? "queued" : "booked"}`, {
      gymClass: place,
    });
  const granted = msg("request.alert.granted", { range });
  return wanted ? [granted, msg("request.alert.notBooked")] : granted;
}

/** Grants exactly one make-up and, given a class, spends it there. If that class cannot be booked, nothing happens at all. */
export async function approveRecovery(
  tx: Tx,
  request: RecoveryRow,
  terms: Terms,
): Promise<GrantFacts> {
  await moveRequest(tx, request, "approved", terms.reason);
  const { memberId } = request;
  if (!can((await unerasedMember(tx, memberId)).role, "holdPlaces"))
    throw new Refusal("NO_MEMBERSHIP");
  const owed = daysStillOwed(request, await closedRanges(tx), tx.today);
  const range = {
    fromDate: terms.fromDate ?? owed.fromDate,
    toDate: terms.toDate ?? owed.toDate,
  };
  refuseIf(grantObjection(range, await readMembership(tx, memberId), tx.today));
  const credit = await readCredit(
    tx,
    await grantForRecovery(tx, request, range),
  );

  const claim = { memberId, creditId: credit.id };
  const days = creditRange(credit);
  const sessionId =
    terms.sessionId === undefined
      ? await wantedClassId(tx, claim, request, days, terms.queue)
      : terms.sessionId;
  const place = sessionId
    ? await spendOn(tx, claim, sessionId, terms.queue)
    : null;
  await notify(tx, memberId, {
    type: "recovery_decided",
    body: wordGrant(request, days, place),
    requestId: request.id,
  });
  return { validFrom: credit.validFrom, expiresOn: credit.expiresOn, place };
}

async function requestToClose(
  tx: Tx,
  memberId: string,
  terms: DeskTerms,
): Promise<RecoveryRow | undefined> {
  if (terms.requestId === null) return undefined;
  if (terms.requestId) {
    const named = ownedBy(memberId, await requestRow(tx, terms.requestId));
    return found(isRecovery(named) ? named : undefined);
  }
  const pending = await pendingRecoveriesOf(tx, memberId);
  return pending.find((asked) => rangesOverlap(asked, terms)) ?? pending[0];
}

/** Answers the member's pending request, if they have one, so that a colleague cannot grant the same absence again. */
export async function grantAtDesk(
  tx: Tx,
  memberId: string,
  terms: DeskTerms,
): Promise<{
  facts: FactsOf<typeof api.grantRecovery>;
  answer: MemberRequest;
}> {
  if (!(await unerasedMember(tx, memberId)).active)
    throw new Refusal("MEMBER_INACTIVE");
  const grantedBefore = await recoveriesGranted(tx, memberId);
  const closes = await requestToClose(tx, memberId, terms);
  const { fromDate, toDate } = terms;
  const request =
    closes ??
    ((await storeRequest(tx, {
      kind: "recovery",
      memberId,
      fromDate,
      toDate,
    })) as RecoveryRow);
  const grant = await approveRecovery(tx, request, terms);
  return {
    facts: {
      ...grant,
      closes: closes ?? null,
      recoveriesGranted: grantedBefore,
    },
    answer: await readRequest(tx, request.id),
  };
}

export async function revokeRecovery(
  tx: Tx,
  id: string,
  reason: string,
): Promise<{ facts: FactsOf<typeof api.revoke>; answer: MemberRequest }> {
  const request = await requestRow(tx, id);
  await refuseUnlessAllowed(tx, request, "revoked");
  const [credit] = await creditsOfRequests(tx, [id]);
  if (!credit) throw new Refusal("NOT_APPROVED");
  const status = creditStatusOn(credit, tx.today);
  if (status !== "available") {
    throw new Refusal({
      code: "CREDIT_IN_USE",
      message: status === "expired" ? msg("makeUp.alreadyExpired") : undefined,
    });
  }

  await moveRequest(tx, request, "revoked", reason);
  await moveCredit(tx, credit, "revoked", { reason: "recovery_revoked" });
  // A wait goes on if another make-up or a session can pay for it, as it does when its make-up is spent elsewhere.
  const [queuedFor, stillWaiting]: [ClassToBook[], Wording[]] = [[], []];
  for (const entry of await entriesOfMember(tx, request.memberId, tx.now)) {
    if (entry.creditId !== credit.id) continue;
    const gymClass = found(await findClassToBook(tx, entry.sessionId));
    if ((await judgeEntry(tx, entry, gymClass.localDate)).objection) {
      await expireEntry(tx, entry, gymClass, msg("makeUp.takenBack"));
      queuedFor.push(gymClass);
    } else stillWaiting.push(msg("request.alert.stillWaiting", { gymClass }));
  }
  await notify(tx, request.memberId, {
    type: "recovery_revoked",
    body: [msg("request.alert.seeWhy"), ...stillWaiting],
    requestId: id,
  });
  const { validFrom, expiresOn } = credit;
  return {
    facts: { validFrom, expiresOn, queuedFor },
    answer: await readRequest(tx, id),
  };
}
