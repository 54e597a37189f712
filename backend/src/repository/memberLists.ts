import { sql } from "kysely";
import { type Sql } from "../db/engine";
import { type MemberRow } from "./members";

export async function membersByEmail(
  { db }: Sql,
  emails: string[],
): Promise<MemberRow[]> {
  return emails.length
    ? db.selectFrom("member").selectAll().where("email", "in", emails).execute()
    : [];
}

export interface ExportedMember extends Pick<
  MemberRow,
  "fullName" | "email" | "active"
> {
  endDate: string | null;
  sessionsLeft: number | null;
  credits: number | null;
}

export function exportedMembers(
  { db }: Sql,
  today: string,
): Promise<ExportedMember[]> {
  return db
    .selectFrom("member")
    .leftJoin("membership", "membership.memberId", "member.id")
    .select((eb) => [
      "fullName",
      "email",
      "active",
      "endDate",
      sql<number | null>`"sessionsTotal" - "sessionsUsed"`.as("sessionsLeft"),
      eb
        .selectFrom("makeupCredit")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("makeupCredit.memberId", "=", "member.id")
        .where("makeupCredit.status", "=", "available")
        .where("expiresOn", ">=", today)
        .as("credits"),
    ])
    .where("role", "=", "member")
    .where("erasedAt", "is", null)
    .orderBy("foldedName")
    .execute();
}
