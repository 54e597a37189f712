import { can, type FixedSlot, type Regular } from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import type { Row } from "../db/tables";

/** A slot belongs to whichever class has this type, weekday and time. */
export type SlotPlace = Pick<FixedSlot, "classTypeId" | "weekday" | "time">;

export type SlotRow = Regular & Pick<Row<"fixedSlot">, "templateId">;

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

/** Every slot with its holder, or only those at one place. The oldest comes first. */
export async function findRegulars(
  { db }: Sql,
  place?: SlotPlace,
): Promise<SlotRow[]> {
  let query = activeSlots(db)
    .innerJoin("member", "member.id", "fixedSlot.memberId")
    .select(["fullName", "role", "member.active as hasAccess"])
    .orderBy("fixedSlot.createdAt")
    .orderBy("fixedSlot.id");
  if (place)
    query = query
      .where("classTypeId", "=", place.classTypeId)
      .where("weekday", "=", place.weekday)
      .where("time", "=", place.time);
  return (await query.execute()).map(({ role, hasAccess, ...slot }) => ({
    ...slot,
    active: true,
    resting: !hasAccess || !can(role, "holdPlaces"),
  }));
}
