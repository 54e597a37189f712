import { z } from "zod";
import { id, line, listOf, pageQuery, wholeNumber } from "../fields";
import { defineRoutes } from "../route";
import { LOW_SESSIONS } from "../rules/paying";
import {
  importFactsSchema,
  importFile,
  importQuery,
  importReportSchema,
} from "./memberImport";
import { accessStateSchema, memberSchema, roleSchema } from "./members";

/** The limits of the month-end filters. */
export const MONTH_END = {
  endingDays: 30,
  lowSessions: LOW_SESSIONS,
  absentDays: 21,
};

export const MEMBERSHIP_FILTERS = [
  "current",
  "ending",
  "low",
  "absent",
  "paused",
  "ended",
  "suspended",
  "lapsed",
] as const;
export type MembershipFilter = (typeof MEMBERSHIP_FILTERS)[number];

export const MEMBER_SORTS = ["name", "plan", "left", "ends", "last"] as const;
export type MemberSort = (typeof MEMBER_SORTS)[number];

const memberQuery = pageQuery.extend({
  offset: z.coerce
    .number<number>()
    .pipe(wholeNumber(0, 1_000_000))
    .default(0)
    .describe("How many to pass over, in place of a cursor"),
  search: line(100).optional(),
  access: accessStateSchema
    .optional()
    .describe("`temporary` includes every temporary password that has expired"),
  role: roleSchema.optional(),
  notInClass: id
    .optional()
    .describe("Only active members who hold no place in this class"),
  membership: z
    .enum(MEMBERSHIP_FILTERS)
    .optional()
    .describe("Of active members. `lapsed` is `ended` or `suspended`"),
  sort: z.enum(MEMBER_SORTS).default("name"),
  order: z.enum(["asc", "desc"]).default("asc"),
});
export type MemberQuery = z.output<typeof memberQuery>;

const memberEntrySchema = memberSchema.extend({
  /** The date of the last class that they came to. */
  lastClass: z.string().nullable(),
});
export type MemberEntry = z.infer<typeof memberEntrySchema>;

export const memberListRoutes = defineRoutes({
  importMembers: {
    method: "POST",
    url: "/members/import",
    access: "manageMembers",
    follows: [],
    summary:
      "Import a CSV file or an .xlsx workbook, all or nothing. Its temporary passwords are shown only in this reply",
    query: importQuery,
    consumes: "text/csv",
    body: importFile,
    facts: importFactsSchema,
    reply: importReportSchema,
  },
  exportMembers: {
    method: "GET",
    url: "/members/export",
    access: "manageMembers",
    follows: [],
    summary: "Members and balances, as CSV that the import reads back",
    produces: "text/csv",
    reply: z.string(),
  },
  members: {
    method: "GET",
    url: "/members",
    access: "manageMembers",
    follows: ["account", "balance", "bookings", "gym"],
    summary:
      "Members and staff. Search looks in names, addresses, phones and notes, and ignores case, accents and punctuation",
    query: memberQuery,
    reply: listOf(memberEntrySchema).extend({
      total: z.number(),
      activeCount: z.number(),
    }),
  },
  memberCounts: {
    method: "GET",
    url: "/members/counts",
    access: "manageMembers",
    follows: ["account", "balance", "bookings", "gym"],
    summary: "How many members each membership filter finds",
    reply: z.object(
      Object.fromEntries(
        MEMBERSHIP_FILTERS.map((filter) => [filter, z.number()]),
      ) as Record<MembershipFilter, z.ZodNumber>,
    ),
  },
});
