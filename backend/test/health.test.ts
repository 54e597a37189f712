import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, it, onTestFinished } from "vitest";
import { POSTGRES_URL, sqlitePlace } from "./support/database";
import { storeAt } from "./support/gym";
import { hostGym } from "./support/hosted";

async function gymWithBooker(place) {
  const gym = await hostGym(place);
  const [member, gymClass] = [
    await gym.desk.member(),
    await gym.desk.gymClass(),
  ];
  const answer = async (...request) => {
    const { status, body } = await member.raw(...request);
    return [status, body.cause].filter(Boolean).join(" ");
  };
  return Object.assign(gym, {
    health: () => answer("GET", "/health"),
    book: () => answer("POST", "/bookings", { sessionId: gymClass.id }),
  });
}

describe("/health answers 503 with the cause", () => {
  // A limit on the size of a process's files fails its writes as a full disk does, and needs no privileges.
  it.runIf(process.platform === "linux")(
    "while the disk is full, and the log stays short",
    async () => {
      const gym = await gymWithBooker(sqlitePlace());
      const limitFilesTo = (bytes) =>
        execFileSync("prlimit", [
          `--pid=${gym.server.pid}`,
          `--fsize=${bytes}:`,
        ]);
      expect(await gym.health()).toBe("200");
      limitFilesTo(4096);
      for (let n = 0; n < 200; n++)
        expect(await gym.book()).toBe("503 disk_full");
      expect(await gym.health()).toBe("503 disk_full");
      expect(await gym.status()).toMatchObject({ outage: "disk_full" });
      expect(gym.server.output().match(/request failed/g).length).toBeLessThan(
        3,
      );

      limitFilesTo("unlimited");
      expect([await gym.health(), await gym.book()]).toEqual(["200", "200"]);
    },
  );

  it("while the database is read-only", async () => {
    const gym = await gymWithBooker();
    await gym.server.stop();
    if (POSTGRES_URL) {
      const name = new URL(gym.place.DATABASE_URL).pathname.slice(1);
      await sql`alter database ${sql.id(name)} set default_transaction_read_only = on`.execute(
        (await storeAt(gym.place)).engine.db,
      );
    } else {
      // Root ignores a file's mode, but SQLite opens a file read-only for anyone when this byte of its header is above 2.
      const file = join(gym.place.DATA_DIR, "gym.db");
      writeFileSync(file, readFileSync(file).fill(3, 18, 19));
    }
    await gym.restartAt("2027-03-01T09:01Z");
    expect([await gym.health(), await gym.book()]).toEqual([
      "503 read_only",
      "503 read_only",
    ]);
  });

  it("while another program holds SQLite's lock", async () => {
    const gym = await gymWithBooker(sqlitePlace());
    const other = new Database(join(gym.place.DATA_DIR, "gym.db"));
    other.exec("begin immediate");
    await expect.poll(gym.health, { timeout: 20_000 }).toBe("503 locked");
    other.close();
    await expect.poll(gym.health).toBe("200");
  });

  it.runIf(POSTGRES_URL)(
    "while a frozen server holds PostgreSQL's lock, which it then loses",
    async () => {
      const gym = await gymWithBooker();
      let thaw;
      const store = await storeAt(gym.place);
      const frozen = new Promise((holding) => {
        const write = store.write(
          null,
          () => new Promise((done) => holding((thaw = done))),
        );
        onTestFinished(() => (thaw(), expect(write).rejects.toThrow()));
      });
      await frozen;
      const booking = gym.book();
      await expect.poll(gym.health).toBe("503 locked");
      expect(await booking).toBe("503 locked");
      await expect.poll(gym.health, { timeout: 20_000 }).toBe("200");
      expect(await gym.book()).toBe("200");
    },
  );
});

it.each([
  [{}, "127.0.0.1"],
  [{ TRUST_PROXY: "10.1.2.3" }, "127.0.0.1"],
  [{ TRUST_PROXY: "true" }, null],
])(
  "with %j, staff are told of the untrusted proxy %s",
  async (settings, untrustedProxy) => {
    const gym = await hostGym({ ...sqlitePlace(), ...settings });
    expect(await gym.status()).toMatchObject({ untrustedProxy: null });
    await gym.desk.get("/gym", {
      headers: { "x-forwarded-for": "203.0.113.9" },
    });
    expect(await gym.status()).toMatchObject({ untrustedProxy });
  },
);
