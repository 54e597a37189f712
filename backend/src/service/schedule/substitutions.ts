import {
  msg,
  sameName,
  type api,
  type BodyOf,
  type FactsOf,
  type Listing,
  type ReplyOf,
  type Substitution,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { classRowsWithin } from "../../repository/classes";
import { substitutionsFrom } from "../../repository/planning";
import { deleteRow, findRow, insertRow, newId } from "../../repository/rows";
import { found, invalidField } from "../../utils/refusal";
import { alertEachOnce, type News } from "./alerts";
import { mayYetRun, saveClass } from "./classEdits";
import { refusePastDay } from "./timing";

export async function listSubstitutions(
  scope: Scope,
): Promise<Listing<Substitution>> {
  return { items: await substitutionsFrom(scope, scope.today) };
}

/** Changes the classes that are built. The substitution is kept for the weeks that are not. */
export async function replaceInstructor(
  tx: Tx,
  input: BodyOf<typeof api.replaceInstructor>,
): Promise<{
  facts: FactsOf<typeof api.replaceInstructor>;
  answer: ReplyOf<typeof api.replaceInstructor>;
}> {
  const { instructor, substitute } = input;
  refusePastDay(tx, "toDate", input.toDate);
  if (sameName(instructor, substitute))
    throw invalidField("substitute", msg("planning.substitute.same"));
  const row = await insertRow(tx, "substitution", { id: newId(), ...input });

  const coming = (await classRowsWithin(tx, input)).filter((row) =>
    mayYetRun(tx, row),
  );
  const taughtBy = (name: string) =>
    coming.filter((gymClass) => sameName(gymClass.instructor, name));
  const [handedOver, own] = [taughtBy(instructor), taughtBy(substitute)];
  const news: News[] = [];
  for (const before of handedOver) {
    const after = { ...before, instructor: substitute };
    news.push(...(await saveClass(tx, before, after)).news);
  }
  const alerted = await alertEachOnce(tx, news, () => ({
    type: "class_changed",
  }));
  const classes = handedOver
    .filter(({ closureId }) => !closureId)
    .map((gymClass) => ({
      ...gymClass,
      clashes: own.some(
        ({ startsAt, endsAt }) =>
          startsAt < gymClass.endsAt && gymClass.startsAt < endsAt,
      ),
    }));
  return {
    facts: { classes, alerted },
    answer: { ...row, classes: classes.length },
  };
}

export async function endSubstitution(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "substitution", id));
  await deleteRow(tx, "substitution", id);
}
