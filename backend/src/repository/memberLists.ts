import { indexedBy, type Membership } from "@gym/contract";
import type { Sql } from "../db/engine";
import type { Scope } from "../db/store";
import type { MemberRow } from "./members";
import { membershipsOf } from "./memberships";

export type Account = MemberRow & { membership?: Membership };

/** Everyone who has not been erased, by name. */
export async function everyAccount(scope: Scope): Promise<Account[]> {
  const members = await scope.db
    .selectFrom("member")
    .selectAll()
    .where("erasedAt", "is", null)
    .orderBy("foldedName")
    .orderBy("id")
    .execute();
  const ids = members.map(({ id }) => id);
  const memberships = indexedBy(
    await membershipsOf(scope, ids),
    (membership) => membership.memberId,
  );
  return members.map((member) =>
    Object.assign(member, { membership: memberships.get(member.id) }),
  );
}

export interface HeldSlot {
  memberId: string;
  classTypeId: string;
  name: string;
  weekday: number;
  time: string;
}

export function everyFixedSlot({ db }: Sql): Promise<HeldSlot[]> {
  return db
    .selectFrom("fixedSlot")
    .innerJoin("classType", "classType.id", "classTypeId")
    .select(["memberId", "classTypeId", "name", "weekday", "time"])
    .where("fixedSlot.active", "=", 1)
    .orderBy("weekday")
    .orderBy("time")
    .execute();
}
