import type { AccessState, Listing, PageQuery, Role } from "@gym/contract";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row, Tables } from "../db/tables";
import { pageOf } from "./paging";

export type MemberRow = Row<"member">;

export const accessState = sql<AccessState>`case
  when member.active = 0 then 'deactivated'
  when member."passwordHash" is null then 'no_sign_in'
  when member."lastSignInAt" is null then 'never_signed_in'
  when member."temporaryUntil" is not null then 'temporary'
  else 'active' end`;

export type ListedMember = MemberRow & { access: AccessState };

export const listed = ({
  db,
}: Pick<Sql, "db">): SelectQueryBuilder<Tables, "member", ListedMember> =>
  db.selectFrom("member").selectAll().select(accessState.as("access"));

const memberQuery = prepared((db, p: Slots<{ id: string }>) =>
  listed({ db }).where("id", "=", p.id),
);

export function findMember(
  on: Sql,
  id: string,
): Promise<ListedMember | undefined> {
  return memberQuery.one(on, { id });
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

export function membersAskingForDeletion({
  db,
}: Sql): Promise<{ id: string; fullName: string; askedAt: string }[]> {
  return db
    .selectFrom("member")
    .select((eb) => [
      "id",
      "fullName",
      eb.ref("deletionAskedAt").$notNull().as("askedAt"),
    ])
    .where("deletionAskedAt", "is not", null)
    .orderBy("deletionAskedAt")
    .execute();
}

export async function countResets(
  { db }: Sql,
  memberId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom("accountEvent")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("action", "in", ["reset", "access_given"])
    .executeTakeFirstOrThrow();
  return count;
}
