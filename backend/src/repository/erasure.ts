import type { Sql } from "../db/engine";

/** Clears what a person wrote, or what was written about them, outside their own row. */
export async function forgetTraces(
  { db }: Sql,
  memberId: string,
): Promise<void> {
  const requests = db
    .selectFrom("request")
    .select("id")
    .where("memberId", "=", memberId);
  await db
    .updateTable("requestEvent")
    .set({ reason: null })
    .where("requestId", "in", requests)
    .execute();
  await db
    .updateTable("request")
    .set({ note: "", reason: null })
    .where("memberId", "=", memberId)
    .execute();
  await db
    .updateTable("ledger")
    .set({ note: null })
    .where("memberId", "=", memberId)
    .where("note", "is not", null)
    .execute();
  await db
    .updateTable("accountEvent")
    .set({ fromValue: null, toValue: null })
    .where("memberId", "=", memberId)
    .execute();
  // Staff's alerts about these requests name the person.
  await db.deleteFrom("notice").where("requestId", "in", requests).execute();
  for (const table of [
    "notice",
    "signIn",
    "knownDevice",
    "sentReminder",
    "fixedSlot",
  ] as const) {
    await db.deleteFrom(table).where("memberId", "=", memberId).execute();
  }
  await db
    .deleteFrom("storedAnswer")
    .where("answer", "like", `%${memberId}%`)
    .execute();
}
