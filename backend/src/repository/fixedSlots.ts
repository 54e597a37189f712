import type { FixedSlot } from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import type { Row } from "../db/tables";

const activeSlots = (db: Db) =>
  db
    .selectFrom("fixedSlot")
    .innerJoin("classType", "classType.id", "fixedSlot.classTypeId")
    .selectAll("fixedSlot")
    .select("name")
    .where("fixedSlot.active", "=", sql.lit<1>(1));

export async function slotsOfMember(
  { db }: Sql,
  memberId: string,
): Promise<FixedSlot[]> {
  const rows = await activeSlots(db)
    .where("memberId", "=", memberId)
    .orderBy("weekday")
    .orderBy("time")
    .execute();
  return rows.map((row) => ({ ...row, active: true }));
}

export type SlotToEnrol = Row<"fixedSlot"> & { name: string; fullName: string };

/** The slots of active members, oldest first. */
export function slotsToEnrol({ db }: Sql): Promise<SlotToEnrol[]> {
  return activeSlots(db)
    .innerJoin("member", "member.id", "fixedSlot.memberId")
    .select("fullName")
    .where("member.active", "=", 1)
    .orderBy("fixedSlot.createdAt")
    .orderBy("fixedSlot.id")
    .execute();
}
