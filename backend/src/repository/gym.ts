import type { Updateable } from "kysely";
import type { Tx } from "../db/store";
import type { Tables } from "../db/tables";

/** Changes `tx.gym` too, for the rest of the transaction. */
export async function updateGym(
  tx: Tx,
  changes: Updateable<Tables["gym"]>,
): Promise<void> {
  const row = await tx.db
    .updateTable("gym")
    .set(changes)
    .returningAll()
    .executeTakeFirstOrThrow();
  Object.assign(tx.gym, row);
}
