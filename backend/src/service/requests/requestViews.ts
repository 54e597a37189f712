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
import type { Scope } from "../../db/store";
import { bookingsPaidBy } from "../../repository/bookings";
import { creditsOfRequests } from "../../repository/credits";
import {
  countPending,
  eventsOfRequests,
  filteredRequests,
  requestsOfMember,
  type RequestFilter,
  type RequestRow,
} from "../../repository/requests";
import { entriesOnCredits } from "../../repository/waitlists";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { withClasses } from "../booking/classViews";
import { creditView } from "../membership/credits";
import { bookingView } from "../booking/places";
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

async function requestViews(
  scope: Scope,
  rows: RequestRow[],
): Promise<MemberRequest[]> {
  const ids = rows.map(({ id }) => id);
  const events = groupedBy(
    await eventsOfRequests(scope, ids),
    (event) => event.requestId,
  );
  const creditRows = await creditsOfRequests(scope, ids);
  const credits = indexedBy(
    creditRows.map((row) => creditView(scope, row)),
    (credit) => credit.requestId,
  );
  const places = await placesByCredit(
    scope,
    creditRows.map(({ id }) => id),
  );
  const moment = (at: string) => momentAt(at, scope.gym.timeZone);

  return rows.map(({ months, fromDate, toDate, ...row }): MemberRequest => {
    const timeline: RequestStep[] = (events.get(row.id) ?? []).map((event) => ({
      ...event,
      ...moment(event.at),
    }));
    if (!fromDate || !toDate)
      return {
        ...row,
        kind: "renewal",
        months: found(months ?? undefined),
        timeline,
      };
    // Expired by the calendar, before the timed job has stored it.
    if (timeline.at(-1)?.status !== row.status) {
      timeline.push({
        status: "expired",
        by: null,
        reason: null,
        ...moment(expiryOf(scope, toDate)),
      });
    }
    const credit = credits.get(row.id) ?? null;
    return {
      ...row,
      kind: "recovery",
      fromDate,
      toDate,
      timeline,
      credit,
      place: (credit && places.get(credit.id)) ?? null,
    };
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
