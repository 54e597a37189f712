import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { plusDays } from "@gym/contract";
import { runCommand } from "../../testkit/process";
import {
  dailyBackupFile,
  fillSeries,
  pruneBackups,
} from "../src/db/backups/folder";
import { emptyPlace, sqlitePlace } from "./support/database";
import { openGym, storeAt } from "./support/gym";
import { damageTable, hostGym } from "./support/hosted";
import { expectSoundTables, readTables } from "./support/invariants";

const FIRST_DAY = ["daily", "monthly", "weekly"].map(
  (series) => `${series}-2027-03-01.db`,
);

describe("the daily backup", () => {
  it("goes to BACKUP_DIR, is shown to staff, and restores", async () => {
    const BACKUP_DIR = join(sqlitePlace().DATA_DIR, "second disk");
    const gym = await hostGym({ ...(await emptyPlace()), BACKUP_DIR });
    expect(gym.server.output()).toContain(`Backups: ${BACKUP_DIR}`);
    const member = await gym.desk.member({ fullName: "Ada Quill" });
    expect(await member.outcome("GET", "/server-status")).toBe(
      "403 STAFF_ONLY",
    );

    await gym.restartAt("2027-03-02T09:00Z");
    await gym.desk.signIn();
    await expect.poll(gym.status).toEqual({
      lastGoodBackupOn: "2027-03-02",
      backupFailure: null,
      outage: null,
      clockJump: null,
      untrustedProxy: null,
    });
    expect(gym.backups()).toEqual([...FIRST_DAY, "daily-2027-03-02.db"].sort());
    const elsewhere = sqlitePlace();
    await runCommand(
      ["restore", join(BACKUP_DIR, "daily-2027-03-02.db")],
      elsewhere,
    );
    const { db } = (await storeAt(elsewhere)).engine;
    expect(
      await db.selectFrom("member").select("fullName").execute(),
    ).toContainEqual({ fullName: "Ada Quill" });
  });

  it("of a damaged database does not count, prunes nothing, and alerts staff once a day", async () => {
    const gym = await hostGym(sqlitePlace());
    await gym.desk.member();
    await gym.server.stop();
    damageTable(gym.place, "ledger");
    for (let day = 1; day <= 8; day++)
      await gym.runOn(plusDays("2027-03-01", day));
    await gym.runOn("2027-03-09");
    expect(gym.server.output()).toContain("The daily backup failed");
    expect(await gym.run("backup")).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /No backup was written.*(damaged|malformed)/,
      ),
    });
    expect(gym.backups()).toEqual(FIRST_DAY);

    await gym.restartAt("2027-03-09T10:00Z");
    await gym.desk.signIn();
    expect(await gym.status()).toMatchObject({
      lastGoodBackupOn: "2027-03-01",
      backupFailure: "damaged",
    });
    const alerts = await gym.desk.noticeTypes();
    expect(alerts.filter((type) => type === "backup_failed")).toHaveLength(8);
  }, 120_000);

  it("alerts staff when its folder cannot be used, until it can", async () => {
    const BACKUP_DIR = join(sqlitePlace().DATA_DIR, "disk");
    const gym = await hostGym({ ...(await emptyPlace()), BACKUP_DIR });
    rmSync(BACKUP_DIR, { recursive: true });
    writeFileSync(BACKUP_DIR, "");
    await gym.restartAt("2027-03-01T09:02Z");
    await expect
      .poll(gym.status)
      .toMatchObject({ backupFailure: "unwritable" });
    expect(await gym.desk.noticeTypes()).toContain("backup_failed");

    rmSync(BACKUP_DIR);
    await gym.restartAt("2027-03-01T09:04Z");
    await expect.poll(gym.status).toMatchObject({ backupFailure: null });
    expect(gym.backups()).toEqual(FIRST_DAY);
  });

  it("is kept for seven days, four weeks and six months", async () => {
    const place = sqlitePlace();
    const folder = join(place.DATA_DIR, "backups");
    const others = ["daily-2031-01-01.db", "manual-2027-01-01T100000.000Z.db"];
    await dailyBackupFile(place, "2027-01-01");
    for (const name of [...others, "daily-2027-01-01.db.1.partial"])
      writeFileSync(join(folder, name), "");
    for (let day = "2027-01-01"; day <= "2027-08-11"; day = plusDays(day, 1)) {
      writeFileSync(await dailyBackupFile(place, day), day);
      await fillSeries(place, day);
      await pruneBackups(place, day);
    }
    const named = (series, days) =>
      days.map((day) => `${series}-2027-${day}.db`);
    expect(readdirSync(folder).sort()).toEqual(
      [
        ...others,
        ...named("daily", [
          "08-05",
          "08-06",
          "08-07",
          "08-08",
          "08-09",
          "08-10",
          "08-11",
        ]),
        ...named("weekly", ["07-19", "07-26", "08-02", "08-09"]),
        ...named("monthly", [
          "03-01",
          "04-01",
          "05-01",
          "06-01",
          "07-01",
          "08-01",
        ]),
      ].sort(),
    );
    expect(readFileSync(join(folder, "monthly-2027-03-01.db"), "utf8")).toBe(
      "2027-03-01",
    );
  });
});

describe("the backup command", () => {
  it("overwrites no file", async () => {
    const gym = await hostGym();
    expect(await gym.run("backup", gym.backupFile(FIRST_DAY[0]))).toMatchObject(
      {
        code: 1,
        stderr: expect.stringContaining("already exists"),
      },
    );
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
      for (let turn = 0; busy && turn < 250; turn++)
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

it("an empty database beside backups starts no new gym, and says how to get the old one back", async () => {
  const gym = await hostGym(sqlitePlace());
  const database = join(gym.place.DATA_DIR, "gym.db");
  expect(gym.server.output()).toContain(database);
  await gym.server.stop();
  writeFileSync(database, "");
  expect((await gym.run("staff", "add", "dana@example.com")).code).toBe(1);
  const { code, stdout, stderr } = await gym.run("serve");
  expect([code, stdout]).toEqual([1, ""]);

  await gym.run("restore", /"gym-booking restore (.+?)"/.exec(stderr)[1]);
  await gym.restartAt("2027-03-01T10:00Z");
  expect(gym.server.temporaryPassword).toBeUndefined();
});

it("an erased name is in none of SQLite's files, once the timed job has run", async () => {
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
