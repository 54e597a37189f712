import { z } from "zod";
import { momentSchema, platformSchema, requiredLine } from "../fields";
import { defineRoutes } from "../route";
import { isOlderVersion, VERSION_PATTERN } from "../rules/versions";

export const storePlatform = platformSchema.exclude(["web"]);
export type StorePlatform = z.infer<typeof storePlatform>;

const VERSION_HELP = "Enter a version such as 1.3.0";
const version = z
  .string(VERSION_HELP)
  .trim()
  .regex(VERSION_PATTERN, VERSION_HELP);

const STORE_HELP =
  "Enter an address that starts with https://, itms-apps:// or market://";
const storeUrl = z
  .string(STORE_HELP)
  .trim()
  .max(500, "That address is too long")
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

export const releaseInput = z
  .object({
    minimum: version,
    latest: version,
    storeUrl,
    notes: z
      .union([z.array(z.string()), z.string().transform(noteLines)])
      .pipe(z.array(requiredLine(120)).max(5, "Write at most five lines"))
      .default([]),
  })
  .refine((release) => !isOlderVersion(release.latest, release.minimum), {
    path: ["minimum"],
    message: "The minimum cannot be above the latest",
  });

const releaseSchema = z.object({
  minimum: z.string(),
  latest: z.string(),
  storeUrl: z.string().nullable(),
  notes: z.array(z.string()),
});
export type Release = z.infer<typeof releaseSchema>;

const releaseReportSchema = z.object({
  current: releaseSchema,
  /** What a restore would bring back. */
  previous: releaseSchema.nullable(),
  /** Devices active in the last 30 days, newest version first. */
  devices: z.array(z.object({ version: z.string(), count: z.number() })),
  changes: z.array(
    releaseSchema.extend({
      ...momentSchema.shape,
      seq: z.number(),
      by: z.string().nullable(),
    }),
  ),
});
export type ReleaseReport = z.infer<typeof releaseReportSchema>;

const forPlatform = {
  access: "manageReleases",
  params: z.object({ platform: storePlatform }),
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
    follows: ["releases", "devices"],
    summary: "A platform's versions, the devices on each, and recent changes",
    reply: releaseReportSchema,
  },
  setRelease: {
    ...forPlatform,
    method: "PUT",
    url: "/app-version/:platform",
    whenOutdated: true,
    summary: "Announce a version",
    body: releaseInput,
    reply: releaseSchema,
  },
  restoreRelease: {
    ...forPlatform,
    method: "POST",
    url: "/app-version/:platform/restore",
    whenOutdated: true,
    summary: "Bring back the values from before the last change",
    reply: releaseSchema,
  },
});
