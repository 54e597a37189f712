import {
  groupedBy,
  indexedBy,
  type api,
  type Listing,
  type MemberRequest,
  type PageQuery,
  type RecoveryRequest,
  type ReplyOf,
  type RequestStep,
} from "@gym/contract";
import { sayStored, type StoredWording } from "../../db/columns";
import type { Scope } from "../../db/store";
import { bookingsPaidBy } from "../../repository/bookings";
import { classesById } from "../../repository/classes";
import { creditsOfRequests } from "../../repository/credits";
import {
  countPending,
  eventsOfRequests,
  filteredRequests,
  isRecovery,
  missesById,
  requestsOfMember,
  type RecoveryRow,
  type RequestFilter,
  type RequestRow,
} from "../../repository/requests";
import { entriesOnCredits } from "../../repository/waitlists";
import { found, ownedBy, Refusal } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { withClasses } from "../booking/classViews";
import { bookingView } from "../booking/places";
import { creditView } from "./credits";
import { missViews } from "./misses";
import { expiryOf, requestRow } from "./requestStates";

/** For each credit, the class that it has paid for or, failing that, the first one that it queues for. */
async function placesByCredit(
  scope: Scope,
  creditIds: string[],
): Promise<Map<string | null, RecoveryRequest["place"]>> {
  const held = [
    ...(await entriesOnCredits(scope, creditIds, scope.now)).map((entry) => ({
      ...entry,
      status: "waiting" as const,
    })),
    ...(await bookingsPaidBy(scope, creditIds)).map((row) =>
      bookingView(scope, row),
    ),
  ];
  return new Map(
    (await withClasses(scope, held)).map(({ creditId, status, session }) => [
      creditId,
      { status, session },
    ]),
  );
}

type Recovery = Pick<
  RecoveryRequest,
  "credit" | "place" | "session" | "missed"
>;

/** Reads what these recoveries refer to, with one query for each kind of thing. */
async function recoveryDetails(
  scope: Scope,
  rows: RecoveryRow[],
): Promise<(row: RecoveryRow) => Recovery> {
  const creditRows = await creditsOfRequests(
    scope,
    rows.map(({ id }) => id),
  );
  const credits = indexedBy(
    creditRows.map((row) => creditView(scope, row)),
    (credit) => credit.requestId,
  );
  const places = await placesByCredit(
    scope,
    creditRows.filter(({ status }) => status !== "revoked").map(({ id }) => id),
  );
  const classes = await classesById(
    scope,
    rows.flatMap(({ sessionId }) => sessionId ?? []),
  );
  const missedIds = rows.flatMap((row) => row.missedBookingId ?? []);
  const misses = await missViews(scope, await missesById(scope, missedIds));
  return (row) => {
    const credit = credits.get(row.id) ?? null;
    return {
      credit,
      place: (credit && places.get(credit.id)) ?? null,
      session: classes.find(({ id }) => id === row.sessionId) ?? null,
      missed:
        misses.find(({ bookingId }) => bookingId === row.missedBookingId) ??
        null,
    };
  };
}

export async function requestViews(
  scope: Scope,
  rows: RequestRow[],
): Promise<MemberRequest[]> {
  const ids = rows.map(({ id }) => id);
  const events = groupedBy(
    await eventsOfRequests(scope, ids),
    (event) => event.requestId,
  );
  const detailsOf = await recoveryDetails(scope, rows.filter(isRecovery));
  const moment = (at: string) => momentAt(at, scope.gym.timeZone);
  const worded = (reason: StoredWording | null) =>
    reason && sayStored(scope.locale, reason);

  return rows.map((row): MemberRequest => {
    const timeline: RequestStep[] = (events.get(row.id) ?? []).map((event) => ({
      ...event,
      reason: worded(event.reason),
      ...moment(event.at),
    }));
    const common = {
      reason: worded(row.reason),
      unseen: row.seenStatus !== row.status,
      timeline,
    };
    if (!isRecovery(row)) {
      const months = found(row.months ?? undefined);
      return { ...row, ...common, kind: "renewal", months };
    }
    // It has expired by the calendar, and the timed job has not stored that yet.
    if (timeline.at(-1)?.status !== row.status) {
      timeline.push({
        status: "expired",
        by: null,
        reason: null,
        ...moment(expiryOf(scope, row.answerBy)),
      });
    }
    return { ...row, ...common, ...detailsOf(row), kind: "recovery" };
  });
}

type OfKind<K> = Extract<MemberRequest, { kind: K }>;

export async function readRequest<K = MemberRequest["kind"]>(
  scope: Scope,
  id: string,
): Promise<OfKind<K>> {
  return found(
    (await requestViews(scope, [await requestRow(scope, id)]))[0],
  ) as OfKind<K>;
}

export async function readOwnRecovery(
  scope: Scope,
  memberId: string,
  id: string,
): Promise<RecoveryRequest> {
  const request = ownedBy(memberId, await readRequest(scope, id));
  if (request.kind !== "recovery") throw new Refusal("NOT_FOUND");
  return request;
}

export async function listOwnRequests<K extends RequestRow["kind"]>(
  scope: Scope,
  memberId: string,
  kind: K,
  query: PageQuery,
): Promise<Listing<OfKind<K>>> {
  const page = await requestsOfMember(
    scope,
    memberId,
    kind,
    query,
    scope.today,
  );
  return {
    ...page,
    items: (await requestViews(scope, page.items)) as OfKind<K>[],
  };
}

export async function listRequests(
  scope: Scope,
  filter: RequestFilter,
): Promise<ReplyOf<typeof api.requests>> {
  const page = await filteredRequests(scope, filter, scope.today);
  return {
    ...page,
    items: await requestViews(scope, page.items),
    pendingCount: await countPending(scope, scope.today),
  };
}
