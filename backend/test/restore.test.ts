import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { runCommand } from "../../testkit/process";
import { emptyPlace, sqlitePlace } from "./support/database";
import {
  addCrowd,
  dump,
  keyed,
  openGym,
  serveProcess,
  storeAt,
} from "./support/gym";
import { damageTable, hostGym } from "./support/hosted";

const NEW_PASSWORD = "copper-lantern-meadow";

const scratchFile = () => join(sqlitePlace().DATA_DIR, "gym.backup");
const keptFile = (stdout) => /kept in (.+)/.exec(stdout)[1];
const signingIn = (person, password = person.password) =>
  person.outcome("POST", "/auth/login", { email: person.email, password });

/** Every table but those that a restore is meant to change. */
async function records(db) {
  const { signIn, deviceToken, clockRecord, ...rest } = await dump(db);
  return rest;
}

async function backUp(gym) {
  const file = scratchFile();
  expect((await gym.run("backup", file)).code).toBe(0);
  return file;
}

async function backedUp() {
  const place = await emptyPlace();
  const gym = await openGym(place);
  const [{ gymClass }, member] = [
    await gym.desk.fullClass(),
    await gym.desk.member({ fullName: "Zoë 🏋 O’Neil" }),
  ];
  await member.queue(gymClass, (await gym.desk.grant(member)).id);
  await member.post("/renewal-requests", { months: 6 }, keyed("renew"));
  const run = (...args) => runCommand(args, place);
  const saved = await records(gym.db);
  return { ...gym, run, file: await backUp({ run }), saved, member };
}

describe("restore", () => {
  it.each([
    ["the same kind of database", emptyPlace],
    ["SQLite", sqlitePlace],
  ])("into %s brings every record back", async (_, wiped) => {
    const { desk, file, saved, member } = await backedUp();
    const place = await wiped();
    const { code, stdout } = await runCommand(["restore", file], place);
    expect([code, stdout]).toEqual([
      0,
      expect.stringMatching(
        /Loading: \d+%.*cannot be known.*owner@example.com/s,
      ),
    ]);
    expect(await records((await storeAt(place)).engine.db)).toEqual(saved);
    desk.base = (await serveProcess(place)).url;
    expect(await desk.outcome("GET", "/members")).toBe("401 SIGNED_OUT");
    await desk.signIn();
    await desk.post(`/members/${member.id}/renew`, { months: 3 });
  });

  it("overwrites nothing unless told to, and then keeps what was there", async () => {
    const { desk, db, run, file, saved } = await backedUp();
    await (
      await desk.member({ fullName: "Late Comer" })
    ).book(await desk.gymClass());
    const later = await dump(db);
    expect((await run("restore", file)).stderr).toContain("Add --force");
    expect(await dump(db)).toEqual(later);

    const expected = await records(db);
    const { stdout } = await run("restore", file, "--force");
    expect(stdout).toMatch(/Undone:.*Late Comer.*bookings made: 1\n/s);
    expect(await records(db)).toEqual(saved);
    await run("restore", keptFile(stdout), "--force");
    expect(await records(db)).toEqual(expected);
  });

  it("checks the file first", async () => {
    const { db, run, file } = await backedUp();
    const [whole, before] = [readFileSync(file), await dump(db)];
    for (const bytes of [
      whole.subarray(0, whole.length / 2),
      Buffer.from(whole).fill(7, 8192, 40_000),
      "Name,Email",
      "",
    ]) {
      writeFileSync(file, bytes);
      expect(await run("restore", file, "--force")).toMatchObject({
        code: 1,
        stderr: expect.stringContaining("Cannot restore"),
      });
    }
    expect(await dump(db)).toEqual(before);
  });

  it("refuses a backup whose pages are sound but whose rows and indexes disagree", async () => {
    const { db, run, file, member } = await backedUp();
    const [bytes, before] = [readFileSync(file), await dump(db)];
    bytes.write("q", bytes.indexOf(`${member.id}renew`) + member.id.length);
    writeFileSync(file, bytes);
    expect((await run("restore", file, "--force")).stderr).toContain("damaged");
    expect(await dump(db)).toEqual(before);
  });

  it("loses no booking that was acknowledged while it ran", async () => {
    const gym = await hostGym();
    const store = await storeAt(gym.place);
    store.clock = () => Date.parse("2027-03-01T09:00Z");
    const members = await addCrowd(store, gym.server.url, 40);
    const sessionId = (await gym.desk.gymClass({ capacity: 50 })).id;
    const file = await backUp(gym);

    const acknowledged = [];
    const load = members.map(async (member) => {
      for (;;) {
        const { status, body } = await member.raw("POST", "/bookings", {
          sessionId,
        });
        if (status === 401) return;
        if (status !== 200) continue;
        acknowledged.push(body.booking.id);
        await member.raw("DELETE", `/bookings/${body.booking.id}`);
      }
    });
    const { stdout } = await gym.run("restore", file, "--force");
    await Promise.all(load);

    const kept = new Database(keptFile(stdout));
    const restored = await store.engine.db
      .selectFrom("booking")
      .select("id")
      .execute();
    const stored = new Set([
      ...kept.prepare("select id from booking").pluck().all(),
      ...restored.map(({ id }) => id),
    ]);
    kept.close();
    expect(acknowledged.length).toBeGreaterThan(0);
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  });

  it("needs no more memory for a large gym", async () => {
    const { db, run, member } = await backedUp();
    await sql`
      with recursive n (i) as (select 1 union all select i + 1 from n where i < 200000)
      insert into "accountEvent" ("memberId", action, "toValue", at)
      select ${member.id}, 'name_changed', ${"x".repeat(300)}, '2027-01-01' from n`.execute(
      db,
    );
    const place = {
      ...(await emptyPlace()),
      NODE_OPTIONS: "--max-old-space-size=80",
    };
    expect(
      (await runCommand(["restore", await backUp({ run })], place)).code,
    ).toBe(0);
    expect((await runCommand(["backup"], place)).code).toBe(0);
  }, 120_000);
});

describe("access that was taken away after the backup", () => {
  it("stays away, and everyone must sign in again", async () => {
    const gym = await hostGym();
    const { desk } = gym;
    const [dismissed, demoted] = await desk.members(2, { role: "staff" });
    const [careful, bystander] = await desk.members(2);
    const erased = await desk.member({ fullName: "Quentin Zarbo" });
    const gymClass = await desk.gymClass();
    await erased.book(gymClass);
    const [lostPhone, oldPassword] = [
      await careful.onAnotherDevice(),
      careful.password,
    ];
    const file = await backUp(gym);

    await desk.post(`/members/${dismissed.id}/deactivate`);
    await desk.patch(`/members/${demoted.id}`, { role: "member" });
    await careful.put("/me/password", {
      currentPassword: oldPassword,
      newPassword: NEW_PASSWORD,
    });
    for (const step of ["deactivate", "erase"])
      await desk.post(`/members/${erased.id}/${step}`);
    const stream = await bystander.stream();
    const { stdout } = await gym.run("restore", file, "--force");

    await stream.ended;
    expect([
      await dismissed.outcome("GET", "/members"),
      await signingIn(dismissed),
      await lostPhone.outcome("GET", "/me"),
      await lostPhone.outcome("POST", "/auth/refresh", {
        refreshToken: lostPhone.refreshToken,
      }),
      await bystander.outcome("GET", "/me"),
      await signingIn(careful, oldPassword),
      await signingIn(careful, NEW_PASSWORD),
      await signingIn(erased),
      await (await demoted.signIn()).outcome("GET", "/members"),
    ]).toEqual([
      "403 ACCOUNT_INACTIVE",
      "403 ACCOUNT_INACTIVE",
      "401 SIGNED_OUT",
      "401 SIGNED_OUT",
      "401 SIGNED_OUT",
      "401 BAD_CREDENTIALS",
      "200",
      "401 BAD_CREDENTIALS",
      "403 STAFF_ONLY",
    ]);
    expect((await (await desk.signIn()).sees(gymClass)).freePlaces).toBe(10);
    const everything = JSON.stringify(
      await dump((await storeAt(gym.place)).engine.db),
    );
    expect(everything + stdout).not.toMatch(/zarbo/i);
    for (const line of [
      `<${dismissed.email}>: deactivated`,
      `<${demoted.email}>: role changed to member`,
      `<${careful.email}>: password changed`,
      `${erased.id}: erased`,
    ])
      expect(stdout).toContain(line);
  });

  it("stays away from the backup's only staff account too", async () => {
    const gym = await hostGym();
    const file = await backUp(gym);
    const successor = await gym.desk.member({ role: "staff" });
    await successor.post(`/members/${gym.desk.id}/deactivate`);
    expect((await gym.run("restore", file, "--force")).stdout).toContain(
      "No staff account is active",
    );
    expect(await signingIn(gym.desk)).toBe("403 ACCOUNT_INACTIVE");
  });

  it("stays away when the wrong backup is restored before the right one", async () => {
    const gym = await hostGym();
    const member = await gym.desk.member();
    const choose = async (newPassword) => {
      await member.put("/me/password", {
        currentPassword: member.password,
        newPassword,
      });
      member.password = newPassword;
    };
    const wrong = await backUp(gym);
    await choose("amber-harbour-thistle");
    const hired = await gym.desk.member({ role: "staff" });
    const right = await backUp(gym);
    await choose(NEW_PASSWORD);
    await gym.desk.post(`/members/${hired.id}/deactivate`);

    for (const file of [wrong, right])
      await gym.run("restore", file, "--force");
    expect([await signingIn(member), await signingIn(hired)]).toEqual([
      "200",
      "403 ACCOUNT_INACTIVE",
    ]);
  });

  it("stays with an address that passed from one account to another", async () => {
    const gym = await hostGym();
    const [first, second] = [await gym.desk.member(), await gym.desk.member()];
    const file = await backUp(gym);
    for (const [person, email] of [
      [second, "new@example.com"],
      [first, second.email],
    ]) {
      await gym.desk.patch(`/members/${person.id}`, { email });
      person.email = email;
    }
    await gym.run("restore", file, "--force");
    const ids = [first.id, second.id];
    expect([(await first.signIn()).id, (await second.signIn()).id]).toEqual(
      ids,
    );
  });

  it("is not given back by a database that is older than the backup", async () => {
    const gym = await hostGym();
    const member = await gym.desk.member();
    const [older, elsewhere] = [await backUp(gym), sqlitePlace()];
    await member.put("/me/password", {
      currentPassword: member.password,
      newPassword: NEW_PASSWORD,
    });
    await runCommand(["restore", older], elsewhere);
    await runCommand(["restore", await backUp(gym), "--force"], elsewhere);
    member.base = (await serveProcess(elsewhere)).url;
    expect(await signingIn(member, NEW_PASSWORD)).toBe("200");
  });
});

describe("over a damaged SQLite database, restore", () => {
  async function dismissedAfterBackup() {
    const gym = await hostGym(sqlitePlace());
    const dismissed = await gym.desk.member({ role: "staff" });
    const file = await backUp(gym);
    await gym.desk.post(`/members/${dismissed.id}/deactivate`);
    await gym.server.stop();
    return { gym, dismissed, file };
  }

  it("carries over what it can read", async () => {
    const { gym, dismissed, file } = await dismissedAfterBackup();
    damageTable(gym.place, "ledger");
    await gym.restartAt("2027-03-01T09:03Z");
    expect((await gym.run("restore", file, "--force")).code).toBe(0);
    expect(await signingIn(dismissed)).toBe("403 ACCOUNT_INACTIVE");
    expect((await gym.run("backup")).code).toBe(0);
  });

  it.each([
    ["its members", (place) => damageTable(place, "member")],
    [
      "any of it",
      (place) =>
        writeFileSync(join(place.DATA_DIR, "gym.db"), "x".repeat(9000)),
    ],
  ])(
    "names the accounts to check when it cannot read %s",
    async (_, damage) => {
      const { gym, dismissed, file } = await dismissedAfterBackup();
      damage(gym.place);
      expect((await gym.run("restore", file)).stderr).toContain("Add --force");
      const { stdout } = await gym.run("restore", file, "--force");
      expect(stdout.split("Check these accounts first")[1]).toContain(
        dismissed.email,
      );
      await gym.restartAt("2027-03-01T09:03Z");
      expect(await dismissed.outcome("GET", "/members")).toBe("401 SIGNED_OUT");
    },
  );
});
