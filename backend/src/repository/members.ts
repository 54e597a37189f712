import type { AccessState, Listing, PageQuery, Role } from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";
import { foldText } from "../utils/folding";
import { pageOf } from "./paging";

export type MemberRow = Row<"member">;

const accessState = sql<AccessState>`case
  when member.active = 0 then 'deactivated'
  when member."lastSignInAt" is null then 'never_signed_in'
  when member."temporaryUntil" is not null then 'temporary'
  else 'active' end`;

export type ListedMember = MemberRow & { access: AccessState };

const listed = ({ db }: Sql) =>
  db.selectFrom("member").selectAll().select(accessState.as("access"));

export function findMember(
  on: Sql,
  id: string,
): Promise<ListedMember | undefined> {
  return listed(on).where("id", "=", id).executeTakeFirst();
}

export function findMemberByEmail(
  { db }: Sql,
  email: string,
): Promise<MemberRow | undefined> {
  return db
    .selectFrom("member")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
}

export async function membersByEmail(
  { db }: Sql,
  emails: string[],
): Promise<MemberRow[]> {
  return emails.length
    ? db.selectFrom("member").selectAll().where("email", "in", emails).execute()
    : [];
}

export interface MemberFilter extends PageQuery {
  search?: string;
  access?: AccessState;
  role?: Role;
  membership?: "lapsed";
}

export function searchMembers(
  on: Sql,
  filter: MemberFilter,
  today: string,
): Promise<Listing<ListedMember>> {
  let query = listed(on).where("erasedAt", "is", null);
  if (filter.access) query = query.where(accessState, "=", filter.access);
  if (filter.role) query = query.where("role", "=", filter.role);
  if (filter.membership)
    query = query.where("active", "=", 1).where(
      "id",
      "in",
      on.db
        .selectFrom("membership")
        .select("memberId")
        .where((eb) =>
          eb("status", "=", "suspended").or("endDate", "<", today),
        ),
    );
  for (const word of foldText(filter.search ?? "")
    .split(/\s+/)
    .filter(Boolean)) {
    const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
    query = query.where(
      sql<boolean>`("foldedName" like ${pattern} escape '!' or email like ${pattern} escape '!')`,
    );
  }
  return pageOf(query, ["member.foldedName", "member.id"], "asc", filter);
}

export async function countActive({ db }: Sql, role: Role): Promise<number> {
  const { count } = await db
    .selectFrom("member")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("active", "=", 1)
    .where("role", "=", role)
    .executeTakeFirstOrThrow();
  return count;
}

export async function hasAnyAccount({ db }: Sql): Promise<boolean> {
  return Boolean(
    await db.selectFrom("member").select("id").limit(1).executeTakeFirst(),
  );
}

export function accountEvents(
  { db }: Sql,
  memberId: string,
  page: PageQuery,
): Promise<Listing<Row<"accountEvent"> & { by: string | null }>> {
  const query = db
    .selectFrom("accountEvent")
    .leftJoin("member", "member.id", "accountEvent.actorId")
    .selectAll("accountEvent")
    .select("member.fullName as by")
    .where("accountEvent.memberId", "=", memberId);
  return pageOf(query, ["accountEvent.seq"], "desc", page);
}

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
  for (const table of ["notice", "signIn", "fixedSlot"] as const) {
    await db.deleteFrom(table).where("memberId", "=", memberId).execute();
  }
  await db
    .deleteFrom("storedAnswer")
    .where("answer", "like", `%${memberId}%`)
    .execute();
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
