// The busiest read. Its two shared parts are cached apart, so a booking makes the server count places again and nothing more.
import { classSchema, indexedBy, type MyClass } from "@gym/contract";
import { perTopic } from "../../db/perTopic";
import type { Scope } from "../../db/store";
import { countsOfWeek } from "../../repository/bookings";
import { classesOfWeek } from "../../repository/classes";
import { findRow } from "../../repository/rows";
import type { Caller } from "../../security/tokens";
import { found } from "../../utils/refusal";
import { asSeenBy, refuseDraft } from "./classViews";

const weekIdIn = (key: string): string => key.slice(key.lastIndexOf(" ") + 1);

/** The key holds the language and clock, because a class's notes are worded in them. */
const timetable = perTopic(
  ["weeks", "classes", "planning"],
  async (scope, key: string) => ({
    week: found(await findRow(scope, "week", weekIdIn(key))),
    classes: classSchema
      .array()
      .parse(await classesOfWeek(scope, weekIdIn(key))),
  }),
);

const counts = perTopic(
  ["classes", "bookings"],
  async (scope, weekId: string) =>
    indexedBy(await countsOfWeek(scope, weekId), ({ id }) => id),
);

export async function readWeekClasses(
  scope: Scope,
  caller: Caller,
  weekId: string,
): Promise<MyClass[]> {
  const { language, clock } = scope.locale;
  const { week, classes } = await timetable(
    scope,
    `${language} ${clock} ${weekId}`,
  );
  refuseDraft(week, caller);
  const countsById = await counts(scope, weekId);
  const seen = await asSeenBy(scope, caller.memberId, classes);
  return seen.map((gymClass) =>
    Object.assign(gymClass, countsById.get(gymClass.id)),
  );
}
