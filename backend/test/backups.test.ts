import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { Person } from "../../testkit/person";
import { runCommand } from "../../testkit/process";
import { keepDailyBackups } from "../src/db/backups";
import { emptyPlace, sqlitePlace } from "./support/database";
import { dump, keyed, openGym, serveProcess, storeAt } from "./support/gym";
import { expectSoundTables, readTables } from "./support/invariants";

const FIXTURES = join(import.meta.dirname, "fixtures");

async function backedUp() {
  const place = await emptyPlace();
  const gym = await openGym(place);
  const [{ gymClass }, member] = [
    await gym.desk.fullClass(),
    await gym.desk.member({ fullName: "Zoë 🏋 O’Neil" }),
  ];
  await member.queue(gymClass, (await gym.desk.grant(member)).id);
  await member.post("/renewal-requests", { months: 6 }, keyed("renew"));
  const file = join(sqlitePlace().DATA_DIR, "gym.backup");
  const saved = await dump(gym.db);
  expect((await runCommand(["backup", file], place)).code).toBe(0);
  return { ...gym, place, file, saved, member };
}

describe("backup and restore", () => {
  it.each([
    ["the same kind of database", emptyPlace],
    ["SQLite", sqlitePlace],
  ])(
    "backup, wipe, restore into %s: every table is the same",
    async (_, wiped) => {
      const { file, saved, member } = await backedUp();
      const place = await wiped();
      expect((await runCommand(["restore", file], place)).code).toBe(0);
      expect(await dump((await storeAt(place)).engine.db)).toEqual(saved);
      const desk = await new Person((await serveProcess(place)).url, {
        email: "owner@example.com",
        password: PASSWORD,
      }).signIn();
      expect(
        await desk.outcome("POST", `/members/${member.id}/renew`, {
          months: 3,
        }),
      ).toBe("200");
    },
  );

  it("overwrites nothing unless told to, and then keeps what was there", async () => {
    const { desk, db, place, file, saved } = await backedUp();
    await desk.member();
    const later = await dump(db);
    expect((await runCommand(["backup", file], place)).stderr).toContain(
      "already exists",
    );
    expect((await runCommand(["restore", file], place)).stderr).toContain(
      "Add --force",
    );
    expect(await dump(db)).toEqual(later);
    const { stdout } = await runCommand(["restore", file, "--force"], place);
    expect(await dump(db)).toEqual(saved);
    await runCommand(
      ["restore", /kept in (.+)/.exec(stdout)[1], "--force"],
      place,
    );
    expect(await dump(db)).toEqual(later);
  });

  it("checks the file first", async () => {
    const { db, place, file, saved } = await backedUp();
    const whole = readFileSync(file);
    for (const bytes of [
      whole.subarray(0, whole.length / 2),
      Buffer.from(whole).fill(7, 8192, 40_000),
      "Name,Email",
      "",
    ]) {
      writeFileSync(file, bytes);
      expect(
        await runCommand(["restore", file, "--force"], place),
      ).toMatchObject({
        code: 1,
        stderr: expect.stringContaining("Cannot restore"),
      });
    }
    expect(await dump(db)).toEqual(saved);
  });

  it("is consistent while members book", async () => {
    const place = await emptyPlace();
    const { desk, crowd } = await openGym(place);
    const [gymClass, members, copy] = [
      await desk.gymClass({ capacity: 50 }),
      await crowd(20),
      sqlitePlace(),
    ];
    let busy = true;
    const load = members.map(async (member) => {
      for (let turn = 0; busy && turn < 2000; turn++)
        await member.delete(`/bookings/${(await member.book(gymClass)).id}`);
    });
    const { code } = await runCommand(
      ["backup", join(copy.DATA_DIR, "gym.db")],
      place,
    );
    busy = false;
    await Promise.all(load);
    const tables = await readTables((await storeAt(copy)).engine.db);
    expect([code, tables.booking.length > 0]).toEqual([0, true]);
    expectSoundTables(tables, "2027-03-01");
  });
});

describe("on SQLite, the server", () => {
  it("keeps a week of daily backups", async () => {
    const place = sqlitePlace();
    const { engine } = await storeAt(place);
    await keepDailyBackups(engine, place.DATA_DIR, "2027-03-09");
    writeFileSync(
      join(place.DATA_DIR, "backups", "daily-2027-03-18.db.1.partial"),
      "",
    );
    for (let day = 10; day < 20; day++)
      await keepDailyBackups(engine, place.DATA_DIR, `2027-03-${day}`);
    expect(readdirSync(join(place.DATA_DIR, "backups"))).toEqual(
      [13, 14, 15, 16, 17, 18, 19].map((day) => `daily-2027-03-${day}.db`),
    );
  });

  it("leaves an erased name in none of its files, once the timed job has run", async () => {
    const place = { ...sqlitePlace(), DATABASE_URL: "" };
    const { desk, runJob } = await openGym(place);
    const { id } = await desk.member({ fullName: "Quentin Zarbo" });
    const filesWithName = () =>
      readdirSync(place.DATA_DIR).filter((name) =>
        /zarbo/i.test(readFileSync(join(place.DATA_DIR, name), "latin1")),
      );
    await runJob();
    expect(filesWithName()).toEqual(["gym.db"]);
    for (const step of ["deactivate", "erase"])
      await desk.post(`/members/${id}/${step}`);
    await runJob();
    expect(filesWithName()).toEqual([]);
  });

  it("makes a backup before it migrates", async () => {
    const place = sqlitePlace();
    copyFileSync(join(FIXTURES, "format-3.db"), join(place.DATA_DIR, "gym.db"));
    await storeAt(place);
    expect(readdirSync(join(place.DATA_DIR, "backups"))).toEqual([
      expect.stringMatching(/^before-format-/),
    ]);
  });
});

it("works out format 4's tallies from the rows of format 3", async () => {
  const { db, place, saved, stop } = await backedUp();
  for (const statement of [
    'alter table ledger drop column "previousSeq"',
    'alter table membership drop column "lastLedgerSeq"',
    'alter table membership drop column "placesHeld"',
    "drop index ledger_notes",
    "drop index booking_lost_with_class",
    'create index ledger_by_member on ledger ("memberId", seq)',
    'create index booking_to_settle on booking ("endsAt")',
    "delete from migration where version > 3",
  ])
    await sql.raw(statement).execute(db);
  await stop();
  expect(await dump((await storeAt(place)).engine.db)).toEqual(saved);
});

it("refuses a database from a newer version", async () => {
  const place = await emptyPlace();
  await (
    await storeAt(place)
  ).engine.db
    .insertInto("migration")
    .values({ version: 999 })
    .execute();
  expect(await runCommand(["serve"], place)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("from a newer version"),
  });
});

it.each(readdirSync(FIXTURES).filter((name) => name.endsWith(".db")))(
  "opens the sample database %s whole",
  async (name) => {
    const [upgraded, restored, original] = [
      sqlitePlace(),
      await emptyPlace(),
      sqlitePlace(),
    ];
    for (const { DATA_DIR } of [upgraded, original])
      copyFileSync(join(FIXTURES, name), join(DATA_DIR, "gym.db"));
    await runCommand(["restore", join(FIXTURES, name)], restored);
    const released = new Database(join(original.DATA_DIR, "gym.db"));

    for (const place of [upgraded, restored]) {
      const { db } = (await storeAt(place)).engine;
      for (const [table, rows] of Object.entries(await dump(db))) {
        if (released.pragma(`table_info(${table})`).length === 0) continue;
        const stored = released.prepare(`select * from ${table}`).all();
        expect(
          rows.map((row) => JSON.parse(row)),
          table,
        ).toEqual(
          expect.arrayContaining(
            stored.map((row) => expect.objectContaining(row)),
          ),
        );
      }
      expectSoundTables(await readTables(db), "2100-01-01");
      const member = await new Person((await serveProcess(place)).url, {
        email: "member@demo.test",
        password: "demo-gym-open-door",
      }).signIn();
      expect(await member.remaining()).toBe(17);
    }
    released.close();
  },
);
