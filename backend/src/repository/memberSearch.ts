import {
  type AccessState,
  type Listing,
  type PageQuery,
  type Role,
} from "@gym/contract";
import { sql } from "kysely";
import { type Sql } from "../db/engine";
import { foldText } from "../utils/folding";
import { accessState, listed, type ListedMember } from "./members";
import { pageOf } from "./paging";

export interface MemberFilter extends PageQuery {
  search?: string;
  access?: AccessState;
  role?: Role;
  notInClass?: string;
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
  if (filter.notInClass)
    query = query
      .where("active", "=", 1)
      .where("role", "=", "member")
      .where(
        "id",
        "not in",
        on.db
          .selectFrom("booking")
          .select("memberId")
          .where("sessionId", "=", filter.notInClass)
          .where("cancelledAt", "is", null),
      );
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
