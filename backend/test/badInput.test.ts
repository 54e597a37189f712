import { can } from "@gym/contract";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { dump, MINUTE, openGym } from "./support/gym";

describe("bad input", () => {
  it("gets a code and a message, and changes nothing", async () => {
    const { desk, db } = await openGym();
    const member = await desk.member();
    const before = await dump(db);
    for (const [outcome, ...request] of [
      ["400 INVALID_INPUT", "POST", "/bookings", '{"sessionId": '],
      ["400 INVALID_INPUT", "POST", "/bookings", { sessionId: 7 }],
      ["400 INVALID_INPUT", "POST", "/bookings", []],
      [
        "400 INVALID_INPUT",
        "POST",
        "/bookings",
        "[".repeat(20_000) + "]".repeat(20_000),
      ],
      [
        "400 INVALID_INPUT",
        "POST",
        "/bookings",
        '{"__proto__": {"role": "staff"}}',
      ],
      [
        "400 INVALID_INPUT",
        "POST",
        "/bookings",
        "<xml/>",
        { headers: { "content-type": "application/xml" } },
      ],
      [
        "400 INVALID_INPUT",
        "POST",
        "/recovery-requests",
        { fromDate: "2027-02-30", toDate: "2027-03-02" },
      ],
      [
        "400 INVALID_INPUT",
        "POST",
        "/recovery-requests",
        { fromDate: "2027-03-02", toDate: "2027-03-02", note: "a\0b" },
      ],
      [
        "400 INVALID_INPUT",
        "PATCH",
        "/me",
        {},
        { headers: { "idempotency-key": "k".repeat(201) } },
      ],
      ["400 INVALID_INPUT", "GET", "/me/notices?cursor=bm9wZQ"],
      ["400 INVALID_INPUT", "GET", "/weeks/%E0%A4%A/sessions"],
      ["400 INVALID_INPUT", "DELETE", "/bookings/nope"],
      [
        "404 NOT_FOUND",
        "DELETE",
        "/bookings/00000000-0000-4000-8000-000000000000",
      ],
      ["404 NOT_FOUND", "GET", "/app/%2e%2e%2fcli.mjs"],
      [
        "413 TOO_LARGE",
        "POST",
        "/recovery-requests",
        { note: "x".repeat(70_000) },
      ],
    ]) {
      const { status, body } = await member.raw(...request);
      expect(
        [`${status} ${body.code}`, typeof body.message],
        String(request).slice(0, 80),
      ).toEqual([outcome, "string"]);
    }
    expect(
      (await member.raw("PATCH", "/me", { reminderMinutes: "soon" })).body
        .fields,
    ).toEqual({ reminderMinutes: expect.stringContaining("whole number") });
    expect(await dump(db)).toEqual(before);
  });
});

const AWKWARD = [
  "",
  " ",
  "\0",
  "\ud800",
  "'; drop table member; --",
  "%",
  "x".repeat(300),
  "9999-12-31",
  "0000-01-01",
  -1,
  0,
  1.5,
  2 ** 53,
  null,
  true,
  [],
  {},
];

/** Values that fit a JSON schema. Ids come from the gym, so that calls get past "not found". */
function fitting(schema, ids, name) {
  if (schema.anyOf)
    return fc.oneof(
      ...schema.anyOf.map((option) => fitting(option, ids, name)),
    );
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === "uuid") return fc.constantFrom(...ids(name));
  if (schema.format === "date")
    return fc.constantFrom(
      "2027-03-01",
      "2027-03-03",
      "2027-03-08",
      "2027-03-28",
      "2000-01-03",
      "2199-12-30",
    );
  if (schema.type === "integer" || schema.type === "number")
    return fc.integer({ min: schema.minimum ?? 1, max: schema.maximum ?? 200 });
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "array")
    return fc.array(fitting(schema.items, ids, name), { maxLength: 6 });
  if (schema.type === "object") {
    const fields = Object.entries(schema.properties ?? {}).map(
      ([name, field]) => [name, fitting(field, ids, name)],
    );
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
    });
  }
  const samples = [
    "18:00",
    "1.2.0",
    "https://example.com/app",
    "Europe/Madrid",
    "fuzz@example.com",
  ];
  const patterned = samples.filter((sample) =>
    new RegExp(schema.pattern ?? "", "u").test(sample),
  );
  return fc.oneof(
    fc.constantFrom(...patterned, patterned[0] ?? ""),
    fc.string({ unit: "grapheme", maxLength: 12 }),
  );
}

function breaking(valid) {
  const spoil = ([value, at, bad]) => ({
    ...value,
    [Object.keys(value)[at % Object.keys(value).length] ?? "extra"]: bad,
  });
  return fc.oneof(
    { arbitrary: valid, weight: 3 },
    {
      arbitrary: fc
        .tuple(valid, fc.nat(), fc.constantFrom(...AWKWARD))
        .map(spoil),
      weight: 2,
    },
  );
}

const encoded = (value) => encodeURIComponent(String(value).toWellFormed());

function requestsFor(path, { parameters = [], requestBody }, ids) {
  const part = (place) => {
    const listed = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(
      listed.map(({ name, schema }) => [name, schema]),
    );
    return breaking(
      fitting(
        {
          type: "object",
          properties,
          required: listed
            .filter(({ required }) => required)
            .map(({ name }) => name),
        },
        ids,
      ),
    );
  };
  const json = requestBody?.content["application/json"]?.schema;
  const csv = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: "binary" }).map((text) => `Name,Email,End date\n${text}`),
  );
  const body = json
    ? fc.oneof(
        { arbitrary: breaking(fitting(json, ids)), weight: 8 },
        { arbitrary: fc.json(), weight: 1 },
      )
    : requestBody
      ? csv
      : fc.constant(undefined);
  return fc
    .tuple(part("path"), part("query"), body)
    .map(([params, query, content]) => [
      `${path.replace(/{(\w+)}/g, (_, name) => encoded(params[name]))}?${Object.entries(
        query,
      )
        .map(([name, value]) => `${name}=${encoded(value)}`)
        .join("&")}`,
      content,
      requestBody && !json ? { headers: { "content-type": "text/csv" } } : {},
    ]);
}

/** The table whose ids fit a field, or a path by the word before its `{id}`. */
const TABLE_FOR = [
  [/^(member|\/members)/, "member"],
  [/^(session|\/sessions)/, "classSession"],
  [/^(booking|\/bookings)/, "booking"],
  [/^(credit|\/credits)/, "makeupCredit"],
  [/^(classType|\/class-types)/, "classType"],
  [/^(plan|\/plans)/, "plan"],
  [/requests$/, "request"],
  [/^\/weeks/, "week"],
  [/^\/waitlist/, "waitlistEntry"],
  [/^\/template/, "templateClass"],
  [/^\/fixed-slots/, "fixedSlot"],
  [/^\/pauses/, "pause"],
  [/^\/closures/, "closure"],
  [/^\/announcements/, "announcement"],
];

/** Returns a function that gives a field its likely ids, and one of another kind. The callers' own accounts are left out. */
async function idsInGym(db, path, callers) {
  const ids = {};
  for (const [, table] of TABLE_FOR) {
    const rows = await db
      .selectFrom(table)
      .select("id")
      .orderBy("id")
      .limit(8)
      .execute();
    ids[table] = rows.map(({ id }) => id).filter((id) => !callers.includes(id));
  }
  return (name) => {
    const subject = name === "id" ? /(\/[\w-]+)\/{id}/.exec(path)?.[1] : name;
    const [, table] =
      TABLE_FOR.find(([pattern]) => pattern.test(subject)) ?? [];
    return [...(ids[table] ?? []), ids.classType[0]];
  };
}

it("requests generated from the OpenAPI document, valid and broken, never get a 500", async () => {
  const { desk, nobody, log, pass, store, db } = await openGym();
  const { paths } = await nobody.get("/openapi.json");
  const [member, subject] = await desk.members(2, { sessions: 500 });
  const full = await desk.fullClass();
  await desk.gymClass({ inDays: 8, draft: true });
  const open = await desk.gymClass();
  await member.book(open);
  await member.queue(full.gymClass);
  await desk.grant(member);
  await member.post("/recovery-requests", {
    fromDate: "2027-03-02",
    toDate: "2027-03-09",
  });
  await subject.post("/renewal-requests", { months: 3 });

  // Whatever removes things goes last, so that the other routes have something to act on.
  const removes = ([method, path]) =>
    Number(method === "delete" || /cancel|deactivate|erase|remove/.test(path));
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      method,
      path,
      operation,
    ]),
  );
  const succeeded = new Set();
  for (const [method, path, operation] of operations.sort(
    (a, b) => removes(a) - removes(b),
  )) {
    if (path === "/me/stream") continue;
    const who = can("member", operation.tags[0]) ? member : desk;
    // Gives the member back the writes that the last route used up.
    pass(2 * MINUTE);
    // An earlier route may have turned this on, which would shut the desk out.
    await store.write(null, (tx) =>
      tx.db.updateTable("gym").set({ staffNeedSecondFactor: 0 }).execute(),
    );
    // Or it may have signed everyone out.
    if ((await who.outcome("GET", "/me")) !== "200") await who.signIn();
    const ids = await idsInGym(db, path, [desk.id, member.id]);
    for (const request of fc.sample(requestsFor(path, operation, ids), {
      numRuns: 60,
      seed: 20_270_301,
    })) {
      const { status, body } = await who.call(method.toUpperCase(), ...request);
      expect(
        status,
        `${method} ${JSON.stringify(request)} ${log}`,
      ).toBeLessThan(500);
      if (status < 300) succeeded.add(method + path);
      else
        expect([typeof body.code, typeof body.message]).toEqual([
          "string",
          "string",
        ]);
    }
  }
  const neverSucceeded = operations
    .map(([method, path]) => method + path)
    .filter((operation) => !succeeded.has(operation));
  expect(neverSucceeded.length, neverSucceeded.join(" ")).toBeLessThan(
    operations.length * 0.3,
  );
}, 300_000);
