import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { MAX_STREAMS_AN_ACCOUNT } from "../src/service/live/liveHub";
import { openGym } from "./support/gym";

const carried = (stream, field) =>
  Object.assign({}, ...stream.updates.map((update) => update[field]));

/** Returns all that a stream was told before a change that reaches everyone. */
async function toldSoFar(desk, stream) {
  await desk.patch("/settings", { name: `Gym ${stream.updates.length}` });
  await expect.poll(() => stream.topics).toContain("gym");
  return JSON.stringify(stream.updates);
}

describe("the live stream", () => {
  it("tells a second desk of a member who is created, edited and erased", async () => {
    const { desk } = await openGym();
    const stream = await desk.stream();
    const heard = async (change) => {
      const before = stream.updates.length;
      const result = await change();
      await expect
        .poll(() =>
          stream.updates.slice(before).flatMap(({ topics }) => topics),
        )
        .toContain("account");
      return result;
    };
    const { member } = await heard(() =>
      desk.post("/members", { fullName: "Ann", email: "ann@example.com" }),
    );
    await heard(() => desk.patch(`/members/${member.id}`, { fullName: "Bo" }));
    await heard(() => desk.post(`/members/${member.id}/deactivate`));
    await heard(() => desk.post(`/members/${member.id}/erase`));
  });

  it("carries free places to everyone, and says nothing of who booked", async () => {
    const { desk } = await openGym();
    const gymClass = await desk.gymClass({ capacity: 10 });
    const [booker, onlooker] = [await desk.member(), await desk.member()];
    const [own, other] = [await booker.stream(), await onlooker.stream()];
    await booker.book(gymClass);
    await expect
      .poll(() => carried(other, "places"))
      .toEqual({ [gymClass.id]: [9, 0] });
    await expect
      .poll(() => own.topics)
      .toEqual(expect.arrayContaining(["bookings", "balance"]));
    expect(await toldSoFar(desk, other)).not.toMatch(
      new RegExp(`bookings|balance|${booker.id}`),
    );
  });

  it("carries a new rank to whoever moves up a waitlist", async () => {
    const { desk } = await openGym();
    const { gymClass } = await desk.fullClass();
    const [first, second] = [await desk.member(), await desk.member()];
    const [ahead, behind] = [
      await first.queue(gymClass),
      await second.queue(gymClass),
    ];
    const stream = await second.stream();
    await first.delete(`/waitlist/${ahead.id}`);
    await expect
      .poll(() => carried(stream, "ranks"))
      .toEqual({ [behind.id]: 1 });
  });

  it("names a published class that changes, and keeps drafts, refusals and previews to itself", async () => {
    const { desk, store } = await openGym();
    const gymClass = await desk.gymClass();
    const stream = await (await desk.member()).stream();
    await desk.patch(`/sessions/${gymClass.id}`, { room: "Hall" });
    await expect
      .poll(() => stream.updates.flatMap(({ classIds }) => classIds ?? []))
      .toContain(gymClass.id);

    const week = await desk.post("/weeks", { startDate: "2027-06-07" });
    const draft = await desk.post(`/weeks/${week.id}/sessions`, {
      classTypeId: gymClass.classTypeId,
      localDate: "2027-06-08",
      localTime: "18:00",
    });
    await store.rehearse((tx) =>
      tx.db.updateTable("week").set({ status: "published" }).execute(),
    );
    expect(await toldSoFar(desk, stream)).not.toContain(draft.id);
  });

  it("signals a write however it is made", async () => {
    const { desk, store } = await openGym();
    const member = await desk.member();
    const stream = await member.stream();
    const { numUpdatedRows } = await store.write(null, async (tx) => {
      await sql`update membership set "endDate" = '2030-01-01'`.execute(tx.db);
      return tx.db
        .updateTable("member")
        .set({ reminderMinutes: 5 })
        .where("id", "=", member.id)
        .executeTakeFirst();
    });
    expect(numUpdatedRows).toBe(1n);
    await expect
      .poll(() => stream.topics.toSorted())
      .toEqual(["account", "balance"]);
  });

  it("joins a rush into a few updates", async () => {
    const { desk, crowd } = await openGym();
    const gymClass = await desk.gymClass({ capacity: 100 });
    const stream = await (await desk.member()).stream();
    await Promise.all(
      (await crowd(100)).map((member) => member.book(gymClass)),
    );
    await expect
      .poll(() => carried(stream, "places"))
      .toEqual({ [gymClass.id]: [0, 0] });
    expect(stream.updates.length).toBeLessThan(30);
  });

  it("refuses one account more streams than anyone needs, and nobody else", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const streams = [];
    while (streams.length < MAX_STREAMS_AN_ACCOUNT)
      streams.push(await member.stream());
    expect(await member.outcome("GET", "/me/stream")).toBe(
      "429 TOO_MANY_ATTEMPTS",
    );
    await desk.stream();
    streams[0].close();
    await expect
      .poll(() => member.stream().then(Boolean, () => false))
      .toBe(true);
  });
});
