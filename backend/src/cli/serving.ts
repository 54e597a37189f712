import { createInterface } from "node:readline/promises";
import { emailAddress } from "@gym/contract";
import { readEnvironment } from "../config/environment";
import { backupFolder } from "../db/backups/folder";
import { sqliteFile } from "../db/connect";
import { DEMO_PASSWORD, DEMO_STAFF, startDemo } from "../demo/demoServer";
import { DEMO_MEMBER } from "../demo/sampleGym";
import { startServer, type RunningServer } from "../server";
import { createFirstStaff } from "../service/accounts/accounts";
import { createTimedJob } from "../service/hosting/timedJob";
import { openGym, print, printCredentials } from "./shell";

const DEFAULT_OWNER = "owner@gym.local";

async function askOwnerEmail(): Promise<string> {
  if (!process.stdin.isTTY) return DEFAULT_OWNER;
  const terminal = createInterface({
    input: process.stdin,
    output: process.stdout,
  });
  try {
    for (;;) {
      const typed = await terminal.question(
        `E-mail for the first staff account (${DEFAULT_OWNER}): `,
      );
      const { data, error } = emailAddress.safeParse(
        typed.trim() || DEFAULT_OWNER,
      );
      if (data) return data;
      print(error?.issues[0]?.message ?? "");
    }
  } finally {
    terminal.close();
  }
}

function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => (stopping ??= server.stop()));
}

export async function serve(
  webDir: string,
  backupScript: string,
): Promise<void> {
  const environment = readEnvironment(process.env);
  const store = await openGym(environment);
  // The log may be on the disk that has filled, and failing to write it must not stop the server.
  process.stderr.on("error", () => {});
  const owner = await createFirstStaff(
    store,
    async () => environment.GYM_STAFF_EMAIL ?? askOwnerEmail(),
  );
  if (owner) printCredentials(owner.email, owner.password);
  const server = await startServer({
    store,
    environment,
    webDir,
    timedJob: createTimedJob(store, environment, backupScript),
  });
  stopOnSignal(server);
  print(
    `Data:    ${environment.DATABASE_URL ? "PostgreSQL, at DATABASE_URL" : sqliteFile(environment)}`,
    `Backups: ${backupFolder(environment)}`,
    `Gym Class Booking is at ${server.url}/app/`,
  );
}

export async function serveDemo(webDir: string, empty: boolean): Promise<void> {
  const server = await startDemo(
    { environment: readEnvironment(process.env), webDir },
    empty,
  );
  stopOnSignal(server);
  print(
    `The demo is at ${server.url}/app/ and keeps nothing.`,
    `Staff:    ${DEMO_STAFF}`,
    ...(empty ? [] : [`Member:   ${DEMO_MEMBER}`]),
    `Password: ${DEMO_PASSWORD}`,
  );
}
