// The busiest read. What is the same for everyone is cached in two steps, so a booking only makes the server count places again.
import {
  indexedBy,
  myClassSchema,
  type MyClass,
  type Week,
} from "@gym/contract";
import { perTopic } from "../../db/perTopic";
import type { Scope } from "../../db/store";
import { countsOfWeek } from "../../repository/bookings";
import { classesOfWeek } from "../../repository/classes";
import { findRow } from "../../repository/rows";
import type { Caller } from "../../security/tokens";
import { found } from "../../utils/refusal";
import { NO_PLACE, placesAmong, refuseDraft } from "./classViews";

/** A week as someone with no place in it sees it. */
interface SharedWeek {
  week: Week;
  classes: MyClass[];
}

/** A class's notes are worded for their reader, so each language and clock has its own copy. */
const keyOf = ({ locale }: Scope, weekId: string): string =>
  `${weekId} ${locale.language} ${locale.clock}`;
const weekIdIn = (key: string): string => key.slice(0, key.indexOf(" "));

const TIMETABLE_TOPICS = ["weeks", "classes", "planning"] as const;

const timetable = perTopic(
  [...TIMETABLE_TOPICS],
  async (scope, key: string): Promise<SharedWeek> => {
    const week = found(await findRow(scope, "week", weekIdIn(key)));
    const classes = (await classesOfWeek(scope, week.id)).map((gymClass) =>
      myClassSchema.parse({ ...gymClass, ...NO_PLACE }),
    );
    return { week, classes };
  },
);

/** A class stays the same object until its own counts change, and so keeps its JSON. */
const lastCounted = new WeakMap<MyClass, MyClass>();

function counted(
  gymClass: MyClass,
  { freePlaces, waiting }: Pick<MyClass, "freePlaces" | "waiting">,
): MyClass {
  const last = lastCounted.get(gymClass) ?? gymClass;
  if (last.freePlaces === freePlaces && last.waiting === waiting) return last;
  const current = { ...gymClass, freePlaces, waiting };
  lastCounted.set(gymClass, current);
  return current;
}

const withCounts = perTopic(
  [...TIMETABLE_TOPICS, "bookings"],
  async (scope, key: string): Promise<SharedWeek> => {
    const { week, classes } = await timetable(scope, key);
    const counts = indexedBy(
      await countsOfWeek(scope, week.id),
      ({ id }) => id,
    );
    return {
      week,
      classes: classes.map((each) =>
        counted(each, counts.get(each.id) ?? each),
      ),
    };
  },
);

export async function readWeekClasses(
  scope: Scope,
  caller: Caller,
  weekId: string,
): Promise<MyClass[]> {
  const { week, classes } = await withCounts(scope, keyOf(scope, weekId));
  refuseDraft(week, caller);
  const places = await placesAmong(scope, caller.memberId, classes);
  return classes.map((gymClass) => {
    const place = places.get(gymClass.id);
    return place ? { ...gymClass, ...place } : gymClass;
  });
}
