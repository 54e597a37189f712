import {
  classSchema,
  myPlaceSchema,
  type MyPlace,
  type Week,
} from "@gym/contract";
import { perRevision } from "../../db/perRevision";
import type { Scope } from "../../db/store";
import { classesOfWeek } from "../../repository/classes";
import { findRow } from "../../repository/rows";
import type { Caller } from "../../security/tokens";
import { found } from "../../utils/refusal";
import {
  NO_PLACE,
  type Span,
  spanOf,
  placesOf,
  refuseDraft,
} from "./classViews";

/** The part of a week that is the same for everyone, already checked and written as JSON. */
interface SharedWeek {
  week: Week;
  span: Span;
  classes: { id: string; openJson: string }[];
}

const sharedWeek = perRevision(
  async (scope: Scope, weekId: string): Promise<SharedWeek> => {
    const week = found(await findRow(scope, "week", weekId));
    const rows = await classesOfWeek(scope, weekId);
    const classes = rows.map((row) => ({
      id: row.id,
      openJson: JSON.stringify(classSchema.parse(row)).slice(0, -1),
    }));
    return { week, span: spanOf(rows), classes };
  },
);

const closingJson = (place: MyPlace): string =>
  `,${JSON.stringify(myPlaceSchema.parse(place)).slice(1)}`;

const NO_PLACE_JSON = closingJson(NO_PLACE);

/** The reply of `GET /weeks/:id/sessions`, the busiest read. */
export async function weekJson(
  scope: Scope,
  caller: Caller,
  weekId: string,
): Promise<string> {
  const { week, span, classes } = await sharedWeek(scope, weekId);
  refuseDraft(week, caller);
  const places = await placesOf(scope, caller.memberId, span);
  const items = classes.map(({ id, openJson }) => {
    const place = places.get(id);
    return openJson + (place ? closingJson(place) : NO_PLACE_JSON);
  });
  return `{"items":[${items.join()}]}`;
}
