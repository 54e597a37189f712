import { z } from "zod";
import { day, momentSchema, platformSchema, requiredLine } from "../fields";
import { problem } from "../messages/message";
import { defineRoutes } from "../route";
import { isOlderVersion, VERSION_PATTERN } from "../rules/versions";

export const storePlatform = platformSchema.exclude(["web"]);
export type StorePlatform = z.infer<typeof storePlatform>;

const VERSION_HELP = problem("versions.error.version");
const version = z
  .string(VERSION_HELP)
  .trim()
  .regex(VERSION_PATTERN, VERSION_HELP);

const STORE_HELP = problem("versions.error.storeUrl");
const storeUrl = z
  .string(STORE_HELP)
  .trim()
  .max(500, problem("versions.error.storeUrlLength"))
  .regex(
    /^(https|itms-appss?|market):\/\/[^\s/\p{Cc}][^\s\p{Cc}]*$/u,
    STORE_HELP,
  );

export function noteLines(text: string): string[] {
  return text
    .split("\n")
    .map((note) => note.trim())
    .filter(Boolean);
}

const notes = z
  .union([z.array(z.string()), z.string().transform(noteLines)])
  .pipe(z.array(requiredLine(120)).max(5, problem("versions.error.notes")));

const announcementFields = z.object({
  minimum: version,
  latest: version,
  storeUrl,
  notes,
  /** The day on which the minimum starts. Without one, it starts at once. */
  requiredFrom: day.nullish(),
});

export const releaseInput = announcementFields
  .extend({ notes: notes.default([]) })
  .refine((release) => !isOlderVersion(release.latest, release.minimum), {
    path: ["minimum"],
    ...problem("versions.error.minimum"),
  });

const releaseSchema = z.object({
  /** The minimum that is in force today. */
  minimum: z.string(),
  latest: z.string(),
  storeUrl: z.string().nullable(),
  notes: z.array(z.string()),
  /** A higher minimum that has not started yet. */
  upcoming: z
    .object({ minimum: z.string(), requiredFrom: z.string() })
    .optional(),
  /** For the web: the scripts of the build that is being served. */
  scripts: z.array(z.string()).optional(),
});
export type Release = z.infer<typeof releaseSchema>;

const releaseReportSchema = z.object({
  current: releaseSchema,
  /** What a restore that names no announcement would bring back. */
  previous: releaseSchema.nullable(),
  /** Devices active in the last 30 days, newest version first. */
  devices: z.array(z.object({ version: z.string(), count: z.number() })),
  /** Whose each of those devices is, where its version is older than the latest. */
  behind: z.array(
    z.object({
      memberId: z.string(),
      fullName: z.string(),
      version: z.string(),
      lastUsedOn: z.string(),
    }),
  ),
  /** Every announcement, newest first, as it would apply today. */
  changes: z.array(
    releaseSchema.extend({
      ...momentSchema.shape,
      seq: z.number(),
      by: z.string().nullable(),
    }),
  ),
});
export type ReleaseReport = z.infer<typeof releaseReportSchema>;

const releaseFactsSchema = z.object({
  before: releaseSchema,
  after: releaseSchema,
  /** Devices active in the last 30 days. */
  devices: z.number(),
  blocked: z.number(),
  /** Devices that the upcoming minimum will block, unless they update. */
  blockedLater: z.number(),
  /** How many people get an alert. */
  alerted: z.number(),
});
export type ReleaseFacts = z.infer<typeof releaseFactsSchema>;

const forPlatform = {
  access: "manageReleases",
  params: z.object({ platform: storePlatform }),
  follows: ["releases", "devices", "account"],
} as const;

const releaseChange = {
  ...forPlatform,
  // Staff whom a wrong minimum has blocked must be able to mend it.
  whenOutdated: true,
  facts: releaseFactsSchema,
  reply: releaseSchema,
} as const;

export const releaseRoutes = defineRoutes({
  appVersion: {
    method: "GET",
    url: "/app-version",
    access: "public",
    follows: ["releases"],
    summary:
      "The latest and minimum versions. Both are 0.0.0 until staff set them",
    query: z.object({ platform: platformSchema.optional() }),
    reply: releaseSchema,
  },
  releaseReport: {
    ...forPlatform,
    method: "GET",
    url: "/app-version/:platform",
    summary: "A platform's versions, who is on each, and its announcements",
    reply: releaseReportSchema,
  },
  setRelease: {
    ...releaseChange,
    method: "PUT",
    url: "/app-version/:platform",
    summary: "Announce a version",
    body: releaseInput,
  },
  amendRelease: {
    ...releaseChange,
    method: "PATCH",
    url: "/app-version/:platform",
    summary: "Announce a version, keeping the values that are left out",
    body: announcementFields.partial(),
  },
  restoreRelease: {
    ...releaseChange,
    method: "POST",
    url: "/app-version/:platform/restore",
    summary:
      "Bring back the announcement with this `seq`, or else the one before the last",
    body: z.object({ seq: z.int().positive().optional() }),
  },
  withdrawRelease: {
    ...releaseChange,
    method: "POST",
    url: "/app-version/:platform/withdraw",
    summary: "End the notice, so that no app shows a banner or is blocked",
  },
});
