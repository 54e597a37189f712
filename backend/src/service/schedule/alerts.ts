// An action on many classes sends each member one alert, so it gathers what to say first.
import { groupedBy, msg, rolesThatCan, type Wording } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { activeAccounts } from "../../repository/notices";
import { notifyMany, type NoticeDraft } from "../notices/notices";

/** One thing that a member has to be told. */
export interface News {
  memberId: string;
  says: Wording;
  sessionId?: string;
}

/** A push holds about 4 kB, and nobody reads that much on a lock screen. */
const MOST_IN_A_BODY = 4;

/** The part of an alert that lists a member's news. A tap opens the class, if there is only one. */
export function digestOf(
  news: News[],
): Pick<NoticeDraft, "body" | "detail" | "sessionId"> {
  const lines = news.map(({ says }) => says);
  const rest = lines.splice(MOST_IN_A_BODY);
  const classes = new Set(news.flatMap(({ sessionId }) => sessionId ?? []));
  return {
    body:
      rest.length > 0
        ? [...lines, msg("planning.alert.more", { count: rest.length })]
        : lines,
    detail: rest.length > 0 ? rest : null,
    sessionId: classes.size === 1 ? [...classes][0] : undefined,
  };
}

/** Returns how many members were alerted. */
export async function alertEachOnce<T extends News>(
  tx: Tx,
  news: T[],
  draftOf: (theirs: T[]) => Pick<NoticeDraft, "type"> & Partial<NoticeDraft>,
): Promise<number> {
  const drafts = [...groupedBy(news, ({ memberId }) => memberId)].map(
    ([memberId, theirs]) => ({
      memberId,
      ...digestOf(theirs),
      ...draftOf(theirs),
    }),
  );
  await notifyMany(tx, drafts);
  return drafts.length;
}

export async function activeMemberIds(scope: Scope): Promise<string[]> {
  const members = await activeAccounts(scope, rolesThatCan("holdPlaces"));
  return members.map(({ id }) => id);
}
