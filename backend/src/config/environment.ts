import { resolve } from "node:path";
import { emailAddress } from "@gym/contract";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import manifest from "../../../package.json";

export const VERSION: string = manifest.version;

const PORT_HELP = "must be a number from 0 to 65535";

const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"];
const isProxyAddress = (entry: string): boolean =>
  NAMED_RANGES.includes(entry) ||
  (/[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)));

/** "true" means a proxy on this machine. Trusting every address would let a caller forge its own. */
const trustProxy = z
  .string()
  .transform((value) => {
    if (value === "false" || value === "0") return [];
    return value === "true" || value === "1"
      ? ["loopback"]
      : value.split(",").map((entry) => entry.trim());
  })
  .refine(
    (entries) => entries.every(isProxyAddress),
    "must be true, or the proxy's addresses with commas between",
  );

const isOrigin = (entry: string): boolean =>
  /^https?:\/\//.test(entry) && URL.canParse(entry);

const origins = z
  .string()
  .transform((value) => value.split(",").map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every(isOrigin),
    "must be http or https addresses with commas between",
  )
  .transform((entries) => entries.map((entry) => new URL(entry).origin));

const folder = z.string().transform((path) => resolve(path));

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_HELP)
    .int(PORT_HELP)
    .min(0, PORT_HELP)
    .max(65_535, PORT_HELP)
    .default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: folder.prefault("data"),
  BACKUP_DIR: folder.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  TRUST_PROXY: trustProxy.default([]),
  GYM_STAFF_EMAIL: emailAddress.optional(),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, error: "must be an http or https address" })
    .optional(),
  APP_ID: z
    .string()
    .regex(/^[\w.-]+$/, "must be the app's bundle identifier")
    .optional(),
  WEB_PUSH_ORIGINS: origins.default([]),
});

export type Environment = z.infer<typeof environmentSchema>;

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const set = Object.entries(variables).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(set));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map((issue) => `${issue.path.join(".")}: ${issue.message}`)
      .join("; "),
  );
}
