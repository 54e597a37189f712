import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openDesk } from "../../../testkit/desk";
import { Person } from "../../../testkit/person";
import { DIST, startCommand } from "../../../testkit/process";
import { readEnvironment } from "../../src/config/environment";
import { openStore } from "../../src/db/open";
import { DATA_TABLES } from "../../src/db/tables";
import { updateRow } from "../../src/repository/rows";
import { hashPassword } from "../../src/security/passwords";
import { startSignIn } from "../../src/security/tokens";
import { startServer } from "../../src/server";
import {
  createFirstStaff,
  insertAccounts,
} from "../../src/service/accounts/accounts";
import { runUpkeep } from "../../src/service/gym/upkeep";
import { emptyPlace } from "./database";

export {
  DAY_MS as DAY,
  HOUR_MS as HOUR,
  MINUTE_MS as MINUTE,
} from "@gym/contract";

/** Every test starts on Monday 1 March 2027, at 09:00 UTC. */
const START = "2027-03-01T09:00:00.000Z";

/** The real server and a real database, on a clock that only the test moves. The timed job runs only when asked. */
export async function openGym(settings = {}) {
  const environment = readEnvironment({
    PORT: "0",
    ...(await emptyPlace()),
    ...settings,
  });
  let nowMs = Date.parse(START);
  const [log, routes] = [[], []];

  /** Starts a server on this gym's database. */
  async function start() {
    const store = await openStore(environment, () => nowMs);
    const server = await startServer({
      store,
      environment,
      webDir: join(DIST, "web"),
      logTo: { write: (line) => log.push(line) },
      timedJob: async () => {},
      extend: (app) => app.addHook("onRoute", (route) => routes.push(route)),
    });
    let stopping;
    const stop = () => (stopping ??= server.stop());
    onTestFinished(stop);
    return { store, url: server.url, stop };
  }

  const { store, url, stop } = await start();
  const owner = await createFirstStaff(store, async () => "owner@example.com");
  return {
    store,
    url,
    stop,
    start,
    log,
    routes,
    db: store.engine.db,
    desk: await openDesk(url, owner.email, owner.password),
    nobody: new Person(url),
    pass: (ms) => (nowMs += ms),
    setClock: (instant) => (nowMs = Date.parse(instant)),
    runJob: () => runUpkeep(store),
    crowd: (count, sessions) => addCrowd(store, url, count, sessions),
  };
}

export const CROWD_PASSWORD = "amber-ladder-puddle";

/** Many members, signed in, without hashing a password for each. */
export async function addCrowd(store, url, count, sessionsTotal = 10) {
  const passwordHash = await hashPassword(CROWD_PASSWORD);
  const membership = {
    startDate: "2020-01-01",
    endDate: "2099-01-01",
    sessionsTotal,
  };
  const accounts = Array.from({ length: count }, (_, n) => ({
    fullName: `Crowd ${n}`,
    email: `crowd${n}@example.com`,
    role: "member",
    membership,
    passwordHash,
  }));
  return store.write(null, async (tx) => {
    const people = [];
    for (const [n, memberId] of (
      await insertAccounts(tx, accounts, null)
    ).entries()) {
      await updateRow(tx, "member", memberId, { temporaryUntil: null });
      people.push(
        new Person(url, {
          id: memberId,
          email: accounts[n].email,
          password: CROWD_PASSWORD,
          ...(await startSignIn(tx, memberId)),
        }),
      );
    }
    return people;
  });
}

/** A server in its own process, stopped when the test ends. */
export async function serveProcess(settings, args = ["serve"]) {
  const server = await startCommand(args, settings);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

/** A second connection to a database that a server is using. */
export async function storeAt(place) {
  const store = await openStore(place, Date.now);
  onTestFinished(() => store.close());
  return store;
}

export async function dump(db) {
  const tables = {};
  for (const table of DATA_TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    tables[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

export const keyed = (key) => ({ headers: { "idempotency-key": key } });

export const tally = (values) =>
  values.reduce(
    (counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }),
    {},
  );
