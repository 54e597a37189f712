// A gym served by the built command, in its own process, as its owner would run it.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { expect } from "vitest";
import { openDesk } from "../../../testkit/desk";
import { clockAt, runCommand } from "../../../testkit/process";
import { emptyPlace } from "./database";
import { serveProcess } from "./gym";

/** Without a place, it uses the kind of database that the tests run on. Its clock starts on Monday 1 March 2027. */
export async function hostGym(givenPlace) {
  const place = givenPlace ?? (await emptyPlace());
  let settings = { ...place, ...clockAt("2027-03-01T09:00Z") };
  const server = await serveProcess(settings);
  settings.PORT = server.port;
  const gym = {
    place,
    server,
    desk: await openDesk(
      server.url,
      "owner@gym.local",
      server.temporaryPassword,
    ),
    run: (...args) => runCommand(args, settings),
    status: () => gym.desk.get("/server-status"),
    backups: (folder = place.BACKUP_DIR ?? join(place.DATA_DIR, "backups")) =>
      existsSync(folder) ? readdirSync(folder).sort() : [],
    backupFile: (name) => join(place.DATA_DIR, "backups", name),

    /** Starts it again at the same address, with its clock at another instant. */
    async restartAt(instant) {
      await gym.server.stop();
      settings = { ...settings, ...clockAt(instant) };
      gym.server = await serveProcess(settings);
    },

    /** Runs it on a day for as long as its timed job takes: stopping waits for that job. */
    async runOn(day) {
      await gym.restartAt(`${day}T09:03Z`);
      await gym.server.stop();
    },
  };
  await expect
    .poll(gym.status)
    .toMatchObject({ lastGoodBackupOn: "2027-03-01" });
  return gym;
}

/** Overwrites the first page of a table, in the database of a server that has stopped. */
export function damageTable({ DATA_DIR }, table) {
  const file = join(DATA_DIR, "gym.db");
  const db = new Database(file);
  const size = db.pragma("page_size", { simple: true });
  const page = db
    .prepare("select rootpage from sqlite_master where name = ?")
    .pluck()
    .get(table);
  db.close();
  writeFileSync(
    file,
    readFileSync(file).fill(7, (page - 1) * size, page * size),
  );
}
