import { z } from "zod";
import { byId, id, line, listOf, pageQuery } from "../fields";
import { defineRoutes } from "../route";
import { accessStateSchema, memberSchema, roleSchema } from "./members";

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const IMPORT_TOO_LARGE =
  "A member list can be at most 5 MB. Split the file";

const importRowSchema = z.object({
  line: z.number(),
  fullName: z.string(),
  email: z.string(),
  endDate: z.string().nullable(),
  sessionsLeft: z.number().nullable(),
  action: z.enum(["create", "reissue", "skip"]),
  /** Why a row is skipped, or what was assumed for it. */
  remark: z.string().nullable(),
  temporaryPassword: z.string().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importJobSchema = z.object({
  id: z.string(),
  status: z.enum(["running", "done", "failed"]),
  done: z.number(),
  total: z.number(),
  message: z.string().nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

const flag = z
  .enum(["true", "false", "1", "0", ""])
  .optional()
  .transform((value) => value === "true" || value === "1");

export const memberListRoutes = defineRoutes({
  importMembers: {
    method: "POST",
    url: "/members/import",
    access: "manageMembers",
    summary:
      "Import a CSV file, all or nothing. Above 100 new members the answer is 202, and its passwords work once the job is done",
    query: z.object({
      dryRun: flag,
      dateOrder: z.enum(["dmy", "mdy", ""]).optional(),
      reissue: flag.describe(
        "Also issue new passwords to listed members who never used theirs",
      ),
    }),
    consumes: "text/csv",
    startsJob: true,
    body: z.custom<Uint8Array>(
      (body) => body instanceof Uint8Array,
      "Send the file's bytes as text/csv",
    ),
    reply: z.object({
      rows: z.array(importRowSchema),
      job: importJobSchema.nullable(),
    }),
  },
  importJob: {
    method: "GET",
    url: "/imports/:id",
    access: "manageMembers",
    follows: ["server"],
    summary: "How far an import has come",
    params: byId,
    reply: importJobSchema,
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
    follows: ["account", "balance"],
    summary: "Members and staff by name. Search ignores case and accents",
    query: pageQuery.extend({
      search: line(100).optional(),
      access: accessStateSchema.optional(),
      role: roleSchema.optional(),
      notInClass: id
        .optional()
        .describe("Only active members who hold no place in this class"),
      membership: z
        .literal("lapsed")
        .optional()
        .describe("Only those whose membership has ended or is suspended"),
    }),
    reply: listOf(memberSchema).extend({ activeCount: z.number() }),
  },
});
