import {
  msg,
  sameName,
  valuesBefore,
  type api,
  type BodyOf,
  type ClassType,
  type Listing,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { allClassTypes, templateClasses } from "../../repository/planning";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";

const classTypeOf = (row: Row<"classType">): ClassType => ({
  ...row,
  retired: row.retired === 1,
});

export async function listClassTypes(
  scope: Scope,
): Promise<Listing<ClassType>> {
  return { items: (await allClassTypes(scope)).map(classTypeOf) };
}

/** The type of a class that is being added. */
export async function offeredClassType(
  scope: Scope,
  id: string,
): Promise<Row<"classType">> {
  const type = found(await findRow(scope, "classType", id));
  if (type.retired) throw new Refusal("CLASS_TYPE_RETIRED");
  return type;
}

async function refuseTakenName(scope: Scope, name: string): Promise<void> {
  const holder = (await allClassTypes(scope)).find((type) =>
    sameName(type.name, name),
  );
  if (!holder) return;
  const message = holder.retired
    ? msg("planning.type.existsRetired", { name: holder.name })
    : msg("refusal.CLASS_TYPE_EXISTS");
  throw new Refusal({
    code: "CLASS_TYPE_EXISTS",
    message,
    fields: { name: message },
  });
}

export async function createClassType(
  tx: Tx,
  input: BodyOf<typeof api.createClassType>,
): Promise<ClassType> {
  await refuseTakenName(tx, input.name);
  return classTypeOf(
    await insertRow(tx, "classType", { id: newId(), ...input, retired: 0 }),
  );
}

export async function changeClassType(
  tx: Tx,
  id: string,
  changes: BodyOf<typeof api.changeClassType>,
): Promise<{ facts: Partial<ClassType>; answer: ClassType }> {
  const before = classTypeOf(found(await findRow(tx, "classType", id)));
  const { name, retired } = changes;
  if (name && !sameName(name, before.name)) await refuseTakenName(tx, name);
  if (
    retired &&
    (await templateClasses(tx)).some(({ classTypeId }) => classTypeId === id)
  )
    throw new Refusal("CLASS_TYPE_IN_TEMPLATE");
  await updateRow(tx, "classType", id, {
    ...changes,
    retired: flagOf(retired),
  });
  return {
    facts: valuesBefore(before, changes),
    answer: { ...before, ...changes },
  };
}
