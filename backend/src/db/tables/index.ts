// Dates are YYYY-MM-DD and instants ISO 8601 in UTC, both as text, so that they sort alike on both databases.
import type { Generated, Selectable } from "kysely";
import { accessTables, type AccessTables } from "./access";
import { bookingTables, type BookingTables } from "./booking";
import { gymTables, type GymTables } from "./gym";
import { membershipTables, type MembershipTables } from "./membership";
import { noticesTables, type NoticesTables } from "./notices";
import { planningTables, type PlanningTables } from "./planning";
import { releasesTables, type ReleasesTables } from "./releases";
import { requestsTables, type RequestsTables } from "./requests";
import { serverTables, type ServerTables } from "./server";

export type { SignInEnd } from "./access";

export interface Tables
  extends
    GymTables,
    AccessTables,
    MembershipTables,
    PlanningTables,
    RequestsTables,
    BookingTables,
    NoticesTables,
    ReleasesTables,
    ServerTables {
  migration: { version: number };
  /** A `Revision`, as JSON. */
  revision: { stamp: string };
  /** One row for each commit, with its `Changes` as JSON. */
  signal: { seq: Generated<number>; changes: string; at: string };
}

export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

export const TABLE_SIGNALS = {
  ...gymTables,
  ...accessTables,
  ...membershipTables,
  ...planningTables,
  ...requestsTables,
  ...bookingTables,
  ...noticesTables,
  ...releasesTables,
  ...serverTables,
};

/** What a backup holds, each table after those that it refers to. */
export const DATA_TABLES = Object.keys(
  TABLE_SIGNALS,
) as (keyof typeof TABLE_SIGNALS)[];
