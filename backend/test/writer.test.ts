// Writes that are queued in one turn share a transaction.
import { sql } from "kysely";
import { expect, it } from "vitest";
import { callOf } from "../src/controller/call";
import { allClassTypes } from "../src/repository/planning";
import { findRow, insertRow, newId } from "../src/repository/rows";
import { changeSettings } from "../src/service/gym/settings";
import { Refusal } from "../src/utils/refusal";
import { emptyPlace } from "./support/database";
import { storeAt } from "./support/gym";

const addType = (tx, name, id = newId()) =>
  insertRow(tx, "classType", {
    id,
    name,
    description: "",
    defaultCapacity: 1,
    durationMin: 5,
  });

const namesIn = async (store) =>
  (await allClassTypes(store.engine)).map(({ name }) => name);

const refuse = () => Promise.reject(new Refusal("CLASS_FULL"));

it.each([
  ["is refused at once", refuse],
  ["is refused after a change", (tx) => addType(tx, "lost").then(refuse)],
  [
    "is refused after a built query",
    (tx) => tx.db.deleteFrom("classType").execute().then(refuse),
  ],
  [
    "fails in the database, on a read",
    (tx) => tx.db.selectNoFrom(sql`no_such_function()`.as("x")).execute(),
  ],
])("keeps the neighbours, once each, of a write that %s", async (_, bad) => {
  const store = await storeAt(await emptyPlace());
  const good = (name) => (tx) => addType(tx, name);
  const outcomes = await Promise.allSettled(
    [good("a"), bad, good("b"), bad, bad, good("c")].map((work) =>
      store.write(null, work),
    ),
  );
  const answered = outcomes.flatMap(({ value }) => value ?? []);
  expect(answered.map(({ name }) => name)).toEqual(["a", "b", "c"]);
  expect(await allClassTypes(store.engine)).toMatchObject(answered);
});

it("judges a write by the settings that the one before it made, and not by any that were undone", async () => {
  const store = await storeAt(await emptyPlace());
  const cutoff = async (tx) => tx.gym.cancelCutoffMinutes;
  const set = (tx, cancelCutoffMinutes) =>
    changeSettings(tx, { cancelCutoffMinutes });
  const outcomes = await Promise.allSettled(
    [
      cutoff,
      (tx) => set(tx, 30).then(() => "set"),
      cutoff,
      (tx) => set(tx, 5).then(refuse),
      cutoff,
    ].map((work) => store.write(null, work)),
  );
  expect(outcomes.map(({ value }) => value)).toEqual([
    120,
    "set",
    30,
    undefined,
    30,
  ]);
});

it("shows a read nothing of a write that is still open", async () => {
  const store = await storeAt(await emptyPlace());
  const id = newId();
  let read;
  await store.rehearse(async (tx) => {
    await addType(tx, "undone", id);
    read = findRow(store.engine, "classType", id);
  });
  expect([await read, await namesIn(store)]).toEqual([undefined, []]);
});

it("fails at once where a write reads through the request's scope", async () => {
  const store = await storeAt(await emptyPlace());
  const request = {
    headers: {},
    routeOptions: { config: {} },
    scope: await store.read(),
  };
  const { write, scope } = callOf({ store }, request, { header: () => {} });
  await expect(write(() => namesIn({ engine: scope }))).rejects.toThrow(
    "through `tx`",
  );
  await expect(
    write(() => findRow(scope, "classType", newId())),
  ).rejects.toThrow("through `tx`");
  expect(await namesIn({ engine: scope })).toEqual([]);
});

it("undoes a write that is refused with no neighbours, and takes the next", async () => {
  const store = await storeAt(await emptyPlace());
  await expect(
    store.write(null, (tx) => addType(tx, "lost").then(refuse)),
  ).rejects.toBeInstanceOf(Refusal);
  await store.write(null, (tx) => addType(tx, "kept"));
  expect(await namesIn(store)).toEqual(["kept"]);
});
