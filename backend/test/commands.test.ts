// The built command, in its own process.
import { existsSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { openDesk } from "../../testkit/desk";
import { DEMO_PASSWORD } from "../../testkit/gyms";
import { Person } from "../../testkit/person";
import { runCommand } from "../../testkit/process";
import { emptyPlace, sqlitePlace } from "./support/database";
import { serveProcess } from "./support/gym";

async function running() {
  const place = await emptyPlace();
  const server = await serveProcess(place);
  return {
    place,
    server,
    desk: await openDesk(
      server.url,
      "owner@gym.local",
      server.temporaryPassword,
    ),
    run: (...args) => runCommand(args, place),
  };
}

const printedPassword = ({ stdout }) =>
  /^Temporary password: (\S+)$/m.exec(stdout)[1];
const oneLine = (text) => ({
  code: 1,
  stderr: expect.stringMatching(
    new RegExp(`^gym-booking: [^\\n]*${text}[^\\n]*\\n$`),
  ),
});

describe("serve", () => {
  it("prints the first password once, stops cleanly with a stream open, and keeps the data", async () => {
    const { place, server, desk } = await running();
    const member = await desk.member();
    await member.book(await desk.gymClass());
    await member.stream();
    expect(await server.stop()).toBe(0);
    const again = await serveProcess(place);
    expect(again.temporaryPassword).toBeUndefined();
    member.base = again.url;
    expect(await member.remaining()).toBe(9);
  });

  it("makes one first account, at GYM_STAFF_EMAIL, when two servers start at once", async () => {
    const place = {
      ...(await emptyPlace()),
      GYM_STAFF_EMAIL: "Boss@Example.com",
    };
    const servers = await Promise.all([
      serveProcess(place),
      serveProcess(place),
    ]);
    const passwords = servers
      .map(({ temporaryPassword }) => temporaryPassword)
      .filter(Boolean);
    expect(passwords).toHaveLength(1);
    expect(
      await new Person(servers[0].url).outcome("POST", "/auth/login", {
        email: "boss@example.com",
        password: passwords[0],
      }),
    ).toBe("200");
  });

  it("keeps its files from other users", async () => {
    const DATA_DIR = join(sqlitePlace().DATA_DIR, "new");
    await serveProcess({ DATA_DIR });
    const files = () => readdirSync(DATA_DIR, { recursive: true });
    await expect
      .poll(files)
      .toContainEqual(expect.stringMatching(/monthly-[\d-]+\.db$/));
    expect(
      ["", ...files()].filter(
        (name) => statSync(join(DATA_DIR, name)).mode & 0o077,
      ),
    ).toEqual([]);
  });

  it("says in one line what stops it", async () => {
    const { DATA_DIR } = sqlitePlace();
    const stopped = await serveProcess({}, ["demo", "--empty"]);
    expect(
      await runCommand(["serve"], { DATA_DIR, PORT: stopped.port }),
    ).toMatchObject(oneLine("already in use"));
    await stopped.stop();
    writeFileSync(join(DATA_DIR, "file"), "");
    expect(
      await runCommand(["serve"], { DATA_DIR: join(DATA_DIR, "file", "data") }),
    ).toMatchObject(oneLine("DATA_DIR"));
    const unreachable = await runCommand(["serve"], {
      DATABASE_URL: `postgres://gym:hunter2@127.0.0.1:${stopped.port}/gym`,
    });
    expect(unreachable).toMatchObject(
      oneLine("Cannot open the database at DATABASE_URL"),
    );
    expect(unreachable.stderr).not.toContain("hunter2");
    expect(
      await runCommand(["serve"], { DATA_DIR, PORT: "eighty" }),
    ).toMatchObject(oneLine("PORT: must be a number"));
  });
});

describe("while the server runs", () => {
  it("staff add and staff reset rescue a locked-out owner", async () => {
    const { desk, run, server } = await running();
    const stream = await desk.stream();
    const password = printedPassword(
      await run("staff", "add", "dana@example.com", "--name", "Dana Desk"),
    );
    const dana = await new Person(server.url, {
      email: "dana@example.com",
      password,
    }).signIn();
    await dana.post(`/members/${desk.id}/deactivate`);
    await stream.ended;
    desk.password = printedPassword(
      await run("staff", "reset", "owner@gym.local"),
    );
    expect(await (await desk.signIn()).outcome("GET", "/members")).toBe("200");
    expect(
      await run("staff", "reset", (await desk.member()).email),
    ).toMatchObject(oneLine("No staff account"));
  });

  it("release announces a version to open apps, by the same rules as the screen", async () => {
    const { desk, run } = await running();
    const stream = await desk.stream();
    const ios = ["release", "--platform", "ios", "--latest"];
    expect(await run(...ios, "1.1")).toMatchObject(
      oneLine("needs --store-url"),
    );
    await run(
      ...ios,
      "1.1",
      "--minimum",
      "1.0",
      "--store-url",
      "https://example.com/app",
      "--note",
      "Old news",
    );
    await expect.poll(() => stream.topics).toContain("releases");
    expect(await run(...ios, "0.9")).toMatchObject(
      oneLine("minimum cannot be above"),
    );
    await run(...ios, "1.2");
    expect(await desk.get("/app-version")).toEqual({
      latest: "1.2",
      minimum: "1.0",
      storeUrl: "https://example.com/app",
      notes: [],
    });
  });

  it("diagnostics lists crash reports", async () => {
    const { desk, run } = await running();
    await desk.post("/diagnostics", {
      message: "It broke",
      stack: "at Schedule",
      platform: "ios",
      appVersion: "1.0.0",
    });
    expect((await run("diagnostics")).stdout).toContain(
      "ios 1.0.0\n  It broke\n  at Schedule",
    );
  });
});

it("starts no empty gym in a mistyped DATA_DIR", async () => {
  const DATA_DIR = join(sqlitePlace().DATA_DIR, "typo");
  expect(
    await runCommand(["staff", "add", "dana@example.com"], { DATA_DIR }),
  ).toMatchObject(oneLine("There is no database"));
  expect(existsSync(DATA_DIR)).toBe(false);
});

describe("demo", () => {
  const demoAccount = (url, name) =>
    new Person(url, {
      email: `${name}@demo.test`,
      password: DEMO_PASSWORD,
    }).signIn();

  it.each(["UTC", "Pacific/Kiritimati", "America/Los_Angeles"])(
    "is a gym that has been lived in, in %s",
    async (TZ) => {
      const { url, output } = await serveProcess({ TZ }, ["demo"]);
      const [staff, member] = [
        await demoAccount(url, "staff"),
        await demoAccount(url, "member"),
      ];
      await expect
        .poll(output)
        .toMatch(/staff@demo.test.*member@demo.test.*demo-gym-open-door/s);
      const weeks = (await staff.get("/weeks?include=drafts")).items;
      expect(weeks.length).toBeGreaterThan(12);
      expect(weeks.slice(-2).map(({ status }) => status)).toEqual([
        "published",
        "draft",
      ]);
      expect((await staff.get("/requests?status=pending")).pendingCount).toBe(
        3,
      );
      expect((await member.get("/me/bookings")).waitlistEntries).toMatchObject([
        { position: 2 },
      ]);
      const { attended, credits } = await member.balance();
      expect([attended > 0, credits.map(({ status }) => status)]).toEqual([
        true,
        ["available", "available"],
      ]);
    },
  );

  it("--empty has only its staff account, and a clock that can be set", async () => {
    const { url } = await serveProcess({}, ["demo", "--empty"]);
    await new Person(url).put("/demo/clock", {
      now: "2031-05-05T10:00:00+02:00",
    });
    const staff = await demoAccount(url, "staff");
    expect([
      (await staff.get("/members")).items.length,
      (await staff.get("/gym")).now,
    ]).toEqual([1, "2031-05-05T08:00:00.000Z"]);
  });
});
