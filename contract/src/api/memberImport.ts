import { z } from "zod";
import { id, openEnum } from "../fields";
import { problem } from "../messages/message";

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

/** What a column of a member list can hold. */
export const IMPORT_FIELDS = [
  "fullName",
  "firstName",
  "lastName",
  "email",
  "phone",
  "status",
  "plan",
  "startDate",
  "endDate",
  "sessionsLeft",
  "sessionsTotal",
  "sessionsUsed",
  "fixedDays",
  "note",
  "planSessions",
  "weeklyLimit",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

const COLUMN_USES = [...IMPORT_FIELDS, "ignored"] as const;
export type ColumnUse = (typeof COLUMN_USES)[number];

/** What a status word can mean, from the most access to the least. Someone who has `left` is not imported. */
export const STATUS_MEANINGS = [
  "active",
  "ended",
  "suspended",
  "left",
] as const;
export type StatusMeaning = (typeof STATUS_MEANINGS)[number];

const identitySchema = z.enum(["same", "different"]);
export type Identity = z.infer<typeof identitySchema>;

const position = z.string().regex(/^\d{1,6}$/);

/** Staff's answers to what a preview asked. */
const importChoicesSchema = z
  .strictObject({
    sheet: z.string(),
    /** By the column's position, from 0. */
    columns: z.record(position, z.enum(COLUMN_USES)),
    /** By the word's `key` in the preview. */
    statuses: z.record(z.string(), z.enum(STATUS_MEANINGS)),
    /** By the name's `key` in the preview: one of the gym's plans, or a new one as suggested. */
    plans: z.record(z.string(), z.union([z.literal("new"), id])),
    /** By line: whether a row is the person that it resembles. */
    people: z.record(position, identitySchema),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoicesSchema>;

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const flag = z
  .enum(["true", "false", "1", "0", ""])
  .optional()
  .transform((value) => value === "true" || value === "1");

export const importQuery = z.object({
  dryRun: flag,
  dateOrder: z.enum(["dmy", "mdy", ""]).optional(),
  encoding: z
    .string()
    .max(40)
    .optional()
    .describe("Such as windows-1250. For a CSV file that is not Unicode"),
  reissue: flag.describe(
    "Also issue new passwords to listed members who never used theirs",
  ),
  update: flag.describe(
    "Also correct existing members where the file differs from the gym",
  ),
  choices: z
    .string()
    .default("{}")
    .transform(parsedJson)
    .pipe(importChoicesSchema)
    .describe("JSON: {sheet, columns, statuses, plans, people}"),
});
export type ImportOptions = z.output<typeof importQuery>;

export const importFile = z.custom<Uint8Array>(
  (body) => body instanceof Uint8Array,
  problem("members.import.sendBytes"),
);

/** How the file was read. A refusal of its rows carries this as `facts`, so that staff can correct the reading. */
export const importLayoutSchema = z.object({
  columns: z.object({
    used: z.array(z.string()),
    ignored: z.array(z.string()),
    all: z.array(
      z.object({
        heading: z.string(),
        sample: z.string(),
        use: openEnum(COLUMN_USES, "ignored"),
      }),
    ),
  }),
  /** Null for a workbook. */
  encoding: z.string().nullable(),
  /** Some names as that encoding reads them. Empty for Unicode, which leaves no doubt. */
  accentedNames: z.array(z.string()),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const importRowSchema = z.object({
  line: z.number(),
  fullName: z.string(),
  /** Null for a member with no sign-in. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  plan: z.string().nullable(),
  unlimited: z.boolean(),
  endDate: z.string().nullable(),
  sessionsLeft: z.number().nullable(),
  suspended: z.boolean(),
  fixedSlots: z.array(z.object({ weekday: z.number(), time: z.string() })),
  action: openEnum(["create", "update", "reissue", "skip"], "skip"),
  /** Why a row is skipped, what was assumed for it, and where it differs from the gym's record. */
  remark: z.string().nullable(),
  differs: z.boolean(),
  /** The row resembles a member or an earlier row, and staff can say whether it is the same person. */
  doubtful: z.boolean(),
  /** The member that the row is, or has become. */
  memberId: z.string().nullable(),
  getsPassword: z.boolean(),
  temporaryPassword: z.string().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const unknownWord = { key: z.string(), text: z.string(), rows: z.number() };

export const importFactsSchema = z.object({
  created: z.number(),
  updated: z.number(),
  passwords: z.number(),
  skipped: z.number(),
  /** Changes with anything that the import would write. */
  digest: z.string(),
});

export const importReportSchema = importLayoutSchema.extend({
  rows: z.array(importRowSchema),
  /** Totals and other lines that are not people. */
  passedOver: z.array(z.object({ line: z.number(), text: z.string() })),
  /** Rows with one of these are skipped until `choices` says what it means. */
  unknownStatuses: z.array(z.object(unknownWord)),
  /** Until `choices` says otherwise, their rows get the default plan, or the suggested one if it is unlimited. */
  unknownPlans: z.array(
    z.object({
      ...unknownWord,
      suggested: z.object({
        sessions: z
          .object({ 3: z.number(), 6: z.number(), 12: z.number() })
          .nullable(),
        perWeek: z.number().nullable(),
      }),
    }),
  ),
  /** The names of the plans that the import adds to the gym's. */
  newPlans: z.array(z.string()),
  facts: importFactsSchema,
  /** Null for a dry run. */
  job: z
    .object({
      id: z.string(),
      status: openEnum(["done"], "done"),
      done: z.number(),
      total: z.number(),
      message: z.null(),
    })
    .nullable(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
