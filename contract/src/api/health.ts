import { z } from "zod";
import { openEnum } from "../fields";
import { defineRoutes } from "../route";

/** Why the server cannot store a change. A 503 gives one as its `cause`. */
const outage = openEnum(
  ["disk_full", "read_only", "locked", "damaged", "unreachable"],
  "unreachable",
);
export type Outage = z.infer<typeof outage>;

const backupFailure = openEnum(
  ["damaged", "disk_full", "unwritable"],
  "unwritable",
);
export type BackupFailure = z.infer<typeof backupFailure>;

const serverStatus = z.object({
  lastGoodBackupOn: z.string().nullable(),
  /** Why the latest daily backup failed. Null when it did not. */
  backupFailure: backupFailure.nullable(),
  outage: outage.nullable(),
  /** Set while timed work waits because the clock has jumped too far to be believed. */
  clockJump: z.object({ fromDate: z.string(), toDate: z.string() }).nullable(),
  /** The address of a proxy that passes requests on and is not in TRUST_PROXY. */
  untrustedProxy: z.string().nullable(),
});
export type ServerStatus = z.infer<typeof serverStatus>;

export const healthRoutes = defineRoutes({
  health: {
    method: "GET",
    url: "/health",
    access: "public",
    follows: [],
    summary: "200 while a booking could be stored, or else 503 with the cause",
    reply: z.object({ status: z.literal("ok"), version: z.string() }),
  },
  serverStatus: {
    method: "GET",
    url: "/server-status",
    access: "manageSettings",
    follows: ["server"],
    summary: "The last good backup, and any trouble with the server",
    reply: serverStatus,
  },
});
