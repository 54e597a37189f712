// Real processes, real load, on loopback only.
import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";
import { openDesk } from "../../testkit/desk";
import { Person } from "../../testkit/person";
import { startCluster } from "../../testkit/postgres";
import { emptyPlace, POSTGRES_URL, sqlitePlace } from "./support/database";
import { addCrowd, keyed, serveProcess, storeAt, tally } from "./support/gym";
import { expectSoundTables, readTables } from "./support/invariants";

async function crowdedGym(place, size, sessions) {
  const server = await serveProcess(place);
  const [desk, store] = [
    await openDesk(server.url, "owner@gym.local", server.temporaryPassword),
    await storeAt(place),
  ];
  return {
    server,
    desk,
    db: store.engine.db,
    members: await addCrowd(store, server.url, size, sessions),
  };
}

it("loses no acknowledged booking and half makes none, killed 20 times under load", async () => {
  const place = await emptyPlace();
  const gym = await crowdedGym(place, 24, 50);
  const classes = [
    await gym.desk.gymClass({ capacity: 30 }),
    await gym.desk.gymClass({ capacity: 30 }),
  ];
  const acknowledged = new Map();

  // Each member books and cancels in turn. A call that the kill cut off is sent again, with its key, to the next server.
  const players = gym.members.map((member, n) => ({
    member,
    sessionId: classes[n % 2].id,
    key: randomUUID(),
    held: null,
  }));
  async function play(player) {
    const { member, sessionId, key, held } = player;
    const reply = await (
      held
        ? member.raw("DELETE", `/bookings/${held}`, undefined, keyed(key))
        : member.raw("POST", "/bookings", { sessionId }, keyed(key))
    ).catch(() => null);
    if (!reply) return false;
    expect(reply.status, reply.text).toBe(200);
    const { id, status } = reply.body.booking ?? reply.body;
    acknowledged.set(id, status);
    Object.assign(player, { key: randomUUID(), held: held ? null : id });
    return true;
  }

  let { server } = gym;
  for (let kill = 0; kill < 20; kill++) {
    const target = acknowledged.size + 10 + ((kill * 7) % 23);
    const load = players.map(async (player) => {
      for (let turn = 0; turn < 500 && (await play(player)); turn++);
    });
    await expect
      .poll(() => acknowledged.size, { interval: 2 })
      .toBeGreaterThanOrEqual(target);
    await server.stop("SIGKILL");
    await Promise.all(load);
    server = await serveProcess(place);
    for (const member of gym.members) member.base = server.url;
  }
  await Promise.all(players.map(play));

  const tables = await readTables(gym.db);
  expect(acknowledged.size).toBeGreaterThan(200);
  expect(new Map(tables.booking.map(({ id, status }) => [id, status]))).toEqual(
    acknowledged,
  );
  expectSoundTables(tables, new Date().toISOString());
}, 300_000);

it("books exactly 20 of 500 members who tap one class across two servers, and queues the rest at distinct positions", async () => {
  const place = await emptyPlace();
  const { desk, members, db } = await crowdedGym(place, 500);
  const [gymClass, second] = [
    await desk.gymClass({ capacity: 20 }),
    await serveProcess(place),
  ];
  const answers = await Promise.all(
    members.map(async (member, n) => {
      if (n % 2) member.base = second.url;
      const booked =
        (await member.outcome("POST", "/bookings", {
          sessionId: gymClass.id,
        })) === "200";
      return booked ? "booked" : (await member.queue(gymClass)).position;
    }),
  );
  expect(tally(answers)).toEqual({
    booked: 20,
    ...tally(Array.from({ length: 480 }, (_, n) => n + 1)),
  });
  expectSoundTables(await readTables(db), new Date().toISOString());
});

it("answers a key sent to two servers at once with one booking", async () => {
  const place = await emptyPlace();
  const {
    desk,
    members: [member],
  } = await crowdedGym(place, 1);
  const twin = new Person((await serveProcess(place)).url, {
    accessToken: member.accessToken,
  });
  const body = { sessionId: (await desk.gymClass()).id };
  const [first, second] = await Promise.all(
    [member, twin].map((who) => who.post("/bookings", body, keyed("tap"))),
  );
  expect([second, await member.remaining()]).toEqual([first, 9]);
});

it.runIf(POSTGRES_URL)(
  "answers 503 while PostgreSQL is stopped, and both servers recover by themselves",
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const place = { ...sqlitePlace(), DATABASE_URL: cluster.url };
    const servers = [await serveProcess(place), await serveProcess(place)];
    const desk = await openDesk(
      servers[0].url,
      "owner@gym.local",
      servers[0].temporaryPassword,
    );
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    member.base = servers[1].url;
    const stream = await member.stream();

    cluster.stop();
    expect(
      await member.outcome("POST", "/bookings", { sessionId: gymClass.id }),
    ).toBe("503 UNAVAILABLE");
    expect([
      await desk.outcome("GET", "/health"),
      await desk.outcome("POST", "/auth/refresh", {
        refreshToken: desk.refreshToken,
      }),
    ]).toEqual(Array(2).fill("503 UNAVAILABLE"));
    cluster.start();
    expect((await member.book(gymClass)).status).toBe("booked");
    await desk.post(`/sessions/${gymClass.id}/cancel`);
    await expect.poll(() => stream.topics).toContain("notices");
  },
);
