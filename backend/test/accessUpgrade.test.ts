import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { upgrade } from "../src/db/migration";
import { openSqlite } from "../src/db/sqlite";
import { sqlitePlace } from "./support/database";

it("an upgrade gives back the own password that version 1.0.0 made temporary, and leaves a real slip alone", async () => {
  const file = join(sqlitePlace().DATA_DIR, "gym.db");
  copyFileSync(join(import.meta.dirname, "fixtures/format-4.db"), file);
  const engine = openSqlite(file);
  const { db } = engine;
  onTestFinished(() => db.destroy());
  const temporary = () =>
    db
      .selectFrom("member")
      .select("id")
      .where("temporaryUntil", "is not", null)
      .orderBy("id")
      .execute();
  const slips = await temporary();
  const { memberId } = await db
    .selectFrom("accountEvent")
    .select("memberId")
    .where("action", "=", "password_chosen")
    .executeTakeFirstOrThrow();
  await db
    .updateTable("member")
    .set({ temporaryUntil: "2027-01-20T00:00:00.000Z" })
    .where("id", "=", memberId)
    .execute();
  expect(await temporary()).toHaveLength(slips.length + 1);

  await upgrade(engine);
  expect(slips).not.toEqual([]);
  expect(await temporary()).toEqual(slips);
});
