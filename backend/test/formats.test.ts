// Each released format has a sample in fixtures/, made by testkit/make-fixture.ts with that release's own command.
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { Person } from "../../testkit/person";
import { clockAt, runCommand } from "../../testkit/process";
import { copyRowsOver } from "../src/db/backups/rows";
import { connect } from "../src/db/connect";
import { SCHEMA_VERSION, schemaVersion, upgrade } from "../src/db/migration";
import { openSqlite } from "../src/db/sqlite";
import { inTransaction } from "../src/db/transaction";
import { emptyPlace, sqlitePlace } from "./support/database";
import { serveProcess, storeAt } from "./support/gym";
import { expectSoundTables, readTables } from "./support/invariants";

const FIXTURES = join(import.meta.dirname, "fixtures");
const FORMATS = readdirSync(FIXTURES).flatMap((name) =>
  name.endsWith(".db") ? [Number(/\d+/.exec(name))] : [],
);

/** The gym's own records. The other tables hold what is short-lived, or is checked by signing in. */
const RECORDS = [
  "member",
  "accountEvent",
  "membership",
  "ledger",
  "classType",
  "templateClass",
  "week",
  "classSession",
  "fixedSlot",
  "booking",
  "waitlistEntry",
  "request",
  "requestEvent",
  "makeupCredit",
  "notice",
  "appRelease",
];

/** What a migration has moved to another column. The recorded answers show that it still reads the same. */
const MOVED = ["classSession.changeNote"];

/** Opens a copy, since opening a SQLite file can change it. */
function openFile(file) {
  const copy = join(sqlitePlace().DATA_DIR, "copy.db");
  copyFileSync(file, copy);
  const engine = openSqlite(copy);
  onTestFinished(() => engine.db.destroy());
  return engine;
}

/** A database as the release with that format left it. */
async function databaseFrom(file, format) {
  const place = await emptyPlace();
  if (!place.DATABASE_URL) copyFileSync(file, join(place.DATA_DIR, "gym.db"));
  else {
    const engine = await connect(place);
    await upgrade(engine, format);
    await inTransaction(engine, engine, (tx) =>
      copyRowsOver(openFile(file), tx, () => {}),
    );
    await engine.db.destroy();
  }
  return place;
}

/** A later format may add columns, drop them, or keep a text as stored wording, which is JSON. */
async function expectSameRecords(sample, { db }) {
  for (const table of RECORDS) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const keyOf = (row) => row.id ?? row.seq;
    const now = new Map(rows.map((row) => [keyOf(row), row]));
    const old = await sample.db.selectFrom(table).selectAll().execute();
    expect(rows, table).toHaveLength(old.length);
    for (const row of old.filter(({ erasedAt }) => !erasedAt))
      for (const [column, value] of Object.entries(now.get(keyOf(row))))
        if (column in row && !MOVED.includes(`${table}.${column}`))
          expect(
            [row[column], JSON.stringify(row[column])],
            `${table}.${column}`,
          ).toContain(value);
  }
  expectSoundTables(await readTables(db), "2027-01-06T10:00:00.000Z");
}

/** The timed job may have added alerts on top since. */
async function expectSameAnswers(person) {
  for (const [path, answer] of Object.entries(person.answers)) {
    const now = await person.get(path);
    if (path === "/me/notices")
      now.items = now.items.slice(-answer.items.length);
    expect(now, path).toMatchObject(answer);
  }
}

describe.each(FORMATS)("format %i", (format) => {
  const file = join(FIXTURES, `format-${format}.db`);
  const { now, issued, people } = JSON.parse(
    readFileSync(join(FIXTURES, `format-${format}.json`), "utf8"),
  );
  const serve = async (place) =>
    (await serveProcess({ ...place, ...clockAt(Date.parse(now) + 60_000) }))
      .url;

  it("keeps every record through an upgrade", async () => {
    const { engine } = await storeAt(await databaseFrom(file, format));
    await expectSameRecords(openFile(file), engine);
  });

  it("is served as it was, to devices that stay signed in, after a backup in its own format", async () => {
    const place = await databaseFrom(file, format);
    const url = await serve(place);
    for (const recorded of people) {
      const person = new Person(url, recorded);
      expect((await person.raw("GET", "/me")).status).toBe(200);
      await expectSameAnswers(person);
      await person.post("/auth/refresh", { refreshToken: person.refreshToken });
    }
    await new Person(url, issued).signIn();

    if (format === SCHEMA_VERSION) return;
    const folder = join(place.DATA_DIR, "backups");
    const before = readdirSync(folder).find((name) =>
      name.startsWith("before-format-"),
    );
    const backup = openFile(join(folder, before));
    expect(await schemaVersion(backup)).toBe(format);
    await upgrade(backup);
    await expectSameRecords(openFile(file), backup);
  });

  it("is restored whole from a backup, though every device must sign in again", async () => {
    const place = await emptyPlace();
    expect((await runCommand(["restore", file], place)).code).toBe(0);
    await expectSameRecords(openFile(file), (await storeAt(place)).engine);
    const url = await serve(place);
    for (const recorded of people) {
      const person = new Person(url, recorded);
      expect((await person.raw("GET", "/me")).status).toBe(401);
      await expectSameAnswers(await person.signIn());
    }
    await new Person(url, issued).signIn();
  });
});

it("an upgrade that fails changes nothing, and leaves no backup to pile up", async () => {
  const place = await databaseFrom(join(FIXTURES, "format-4.db"), 4);
  const engine = await connect(place);
  onTestFinished(() => engine.db.destroy());
  await engine.db.schema
    .createIndex("pause_by_member")
    .on("member")
    .column("role")
    .execute();
  expect((await runCommand(["serve"], place)).stderr).toContain(
    "already exists",
  );
  expect([
    await schemaVersion(engine),
    readdirSync(join(place.DATA_DIR, "backups")),
  ]).toEqual([4, []]);
});

it("a database from a newer version is refused", async () => {
  const place = await emptyPlace();
  const { db } = (await storeAt(place)).engine;
  await db.insertInto("migration").values({ version: 999 }).execute();
  for (const args of [
    ["serve"],
    ["restore", join(FIXTURES, "format-4.db"), "--force"],
  ])
    expect(await runCommand(args, place)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining("from a newer version"),
    });
});
