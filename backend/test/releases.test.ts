import { fingerprintOf, isOlderVersion } from "@gym/contract";
import { describe, expect, it, onTestFinished } from "vitest";
import manifest from "../../package.json";
import { PASSWORD } from "../../testkit/desk";
import { DAY, openGym } from "./support/gym";
import { mockRelay } from "./support/pushServices";

const release = (latest, minimum, more) => ({
  latest,
  minimum,
  storeUrl: "https://example.com/app",
  notes: [],
  ...more,
});
const running = (version, platform = "ios") => ({
  "x-app-platform": platform,
  "x-app-version": version,
});

it.each([
  ["1.9.0", "1.10.0", true],
  ["1.10.0", "1.9.0", false],
  ["1.0", "1.0.0", false],
  ["1.0.0", "1.0", false],
  ["1.0", "1.0.2", true],
  ["1.2.0+45", "1.2.0", false],
  ["1.2.0-beta.1", "1.2.0", false],
  ["1.2.0 (45)", "1.2.1", true],
  ["nonsense 1", "2.0.0", false],
  [null, "2.0.0", false],
])("%s older than %s: %s", (version, than, older) =>
  expect(isOlderVersion(version, than)).toBe(older),
);

describe("the version settings", () => {
  it("announce nothing until set, then answer for each platform without a sign-in", async () => {
    const { desk, nobody } = await openGym();
    const stream = await (await desk.member()).stream();
    expect(await nobody.get("/app-version")).toEqual({
      minimum: "0.0.0",
      latest: "0.0.0",
      storeUrl: null,
      notes: [],
    });
    await desk.put(
      "/app-version/android",
      release("2.0", "1.0", {
        storeUrl: "market://details?id=a.b",
        notes: ["Faster"],
      }),
    );
    await expect.poll(() => stream.topics).toContain("releases");
    expect(
      await nobody.get("/app-version", { headers: running("1.0", "android") }),
    ).toMatchObject({ latest: "2.0", notes: ["Faster"] });
    expect((await nobody.get("/app-version")).latest).toBe("0.0.0");
    expect((await nobody.get("/app-version?platform=web")).latest).toBe(
      manifest.version,
    );
  });

  it.each([
    ["minimum", release("1.9", "1.10")],
    ["latest", release("soon", "1.0")],
    ["storeUrl", release("1.1", "1.0", { storeUrl: "http://example.com" })],
    ["storeUrl", release("1.1", "1.0", { storeUrl: "javascript:alert(1)" })],
    ["notes", release("1.1", "1.0", { notes: [..."abcdef"] })],
  ])("refuse a bad %s", async (field, body) => {
    const { desk } = await openGym();
    expect(
      Object.keys(
        (await desk.raw("PUT", "/app-version/ios", body)).body.fields,
      ),
    ).toEqual([field]);
  });

  it("record each change, and restore the one before", async () => {
    const { desk } = await openGym();
    expect(await desk.outcome("POST", "/app-version/ios/restore")).toBe(
      "409 NOTHING_TO_RESTORE",
    );
    await desk.put("/app-version/ios", release("1.1", "1.0"));
    await desk.put("/app-version/ios", release("9.0", "9.0"));
    expect(await desk.post("/app-version/ios/restore")).toEqual(
      release("1.1", "1.0"),
    );
    expect((await desk.get("/app-version/ios")).changes).toMatchObject([
      { latest: "1.1", by: "Gym owner", localDate: "2027-03-01" },
      { latest: "9.0" },
      { latest: "1.1" },
    ]);
  });

  it("count the devices active in the last 30 days by the version that they now run", async () => {
    const { desk, pass } = await openGym();
    const member = await desk.member();
    const device = (...as) =>
      member.onAnotherDevice({ headers: running(...as) });
    await device("0.9.0");
    pass(31 * DAY);
    const [updated] = [
      await device("1.9.0"),
      await device("1.9.0"),
      await device("1.9.0"),
      await device("1.9.0", "android"),
    ];
    await updated.get("/me", { headers: running("1.10.0") });
    expect((await desk.get("/app-version/ios")).devices).toEqual([
      { version: "1.10.0", count: 1 },
      { version: "1.9.0", count: 2 },
    ]);
  });
});

describe("an app below the minimum", () => {
  it("cannot book, but can read, sign in, cancel, leave, choose a password and mend the minimum", async () => {
    const { desk } = await openGym();
    const [open, full, member] = [
      await desk.gymClass(),
      await desk.fullClass(),
      await desk.member(),
    ];
    const [booking, entry] = [
      await member.book(open),
      await member.queue(full.gymClass),
    ];
    await desk.put("/app-version/ios", release("2.0", "2.0"));
    member.headers = desk.headers = running("1.9.9");
    const book = ["POST", "/bookings", { sessionId: open.id }];

    expect([
      await member.outcome(...book),
      await desk.outcome("POST", "/weeks", {}),
    ]).toEqual(["426 UPDATE_REQUIRED", "426 UPDATE_REQUIRED"]);
    for (const request of [
      ["GET", "/me/bookings"],
      ["DELETE", `/bookings/${booking.id}`],
      ["DELETE", `/waitlist/${entry.id}`],
      ["POST", "/auth/login", { email: member.email, password: PASSWORD }],
      ["POST", "/auth/refresh", { refreshToken: member.refreshToken }],
      ["POST", "/auth/logout", { refreshToken: "unknown" }],
      [
        "PUT",
        "/me/password",
        { currentPassword: PASSWORD, newPassword: "seven-green-lanterns" },
      ],
    ]) {
      expect(await member.outcome(...request), request[1]).toBe("200");
    }
    await desk.put("/app-version/ios", release("2.0", "1.0"));
    expect(await member.outcome(...book)).toBe("200");
  });

  it("is never assumed from a missing or unreadable header", async () => {
    const { desk } = await openGym();
    await desk.put("/app-version/ios", release("2.0", "2.0"));
    for (const headers of [
      {},
      { "x-app-version": "1.0" },
      { "x-app-platform": "ios" },
      running("banana"),
      running("1.0", "palm"),
      running("1.0", "android"),
    ]) {
      expect(await desk.outcome("PATCH", "/me", {}, { headers })).toBe("200");
    }
  });
});

/** A member with one iPhone for each version, and the version alerts that they have had, newest first. */
async function owning(desk, ...versions) {
  const member = await desk.member();
  for (const version of versions)
    await member.onAnotherDevice({ headers: running(version) });
  const alerts = async () =>
    (await member.noticeTypes()).filter((type) => type.startsWith("update_"));
  return Object.assign(member, { alerts });
}

describe("a minimum with a date", () => {
  const DATED = release("2.0", "2.0", { requiredFrom: "2027-03-10" });

  it("leaves the earlier one in force until the gym's midnight, with no timed job", async () => {
    const { desk, nobody, setClock } = await openGym();
    await desk.patch("/settings", { timeZone: "America/New_York" });
    await desk.put("/app-version/ios", release("1.5", "1.0"));
    await desk.put("/app-version/ios", DATED);
    const member = await desk.member();
    const write = () =>
      member.outcome("PATCH", "/me", {}, { headers: running("1.5") });

    setClock("2027-03-10T04:59:00Z");
    expect(await nobody.get("/app-version")).toMatchObject({
      minimum: "1.0",
      upcoming: { minimum: "2.0", requiredFrom: "2027-03-10" },
    });
    await member.signIn();
    expect(await write()).toBe("200");
    setClock("2027-03-10T05:00:00Z");
    expect(await nobody.get("/app-version")).toEqual(release("2.0", "2.0"));
    expect(await write()).toBe("426 UPDATE_REQUIRED");
  });

  it("alerts those below it once when announced and once the day before", async () => {
    const { desk, setClock, runJob } = await openGym();
    const [old, current] = [
      await owning(desk, "1.0", "1.5"),
      await owning(desk, "2.0"),
    ];
    await desk.put("/app-version/ios", DATED);
    for (const [instant, count] of [
      ["2027-03-08T12:00:00Z", 1],
      ["2027-03-09T00:30:00Z", 1],
      ["2027-03-09T08:00:00Z", 2],
      ["2027-03-09T20:00:00Z", 2],
    ]) {
      setClock(instant);
      await desk.patch("/app-version/ios", { notes: [instant] });
      await runJob();
      expect(await old.alerts(), instant).toEqual(
        Array(count).fill("update_required_soon"),
      );
    }
    expect(await current.alerts()).toEqual([]);
  });

  it("cannot be in the past, and does not delay a lower minimum", async () => {
    const { desk } = await openGym();
    const past = { ...DATED, requiredFrom: "2027-02-28" };
    const { body } = await desk.raw("PUT", "/app-version/ios", past);
    expect(Object.keys(body.fields)).toEqual(["requiredFrom"]);
    await desk.put("/app-version/ios", release("3.0", "3.0"));
    expect(await desk.put("/app-version/ios", DATED)).toEqual(
      release("2.0", "2.0"),
    );
  });
});

describe("changing the notice", () => {
  it("alerts older apps of a new version or a block, and lists whose they are", async () => {
    const { desk } = await openGym();
    const [oldest, older] = [
      await owning(desk, "1.0"),
      await owning(desk, "1.5"),
    ];
    await desk.put("/app-version/ios", release("2.0", "1.5"));
    await desk.patch("/app-version/ios", {
      notes: ["A typing mistake mended"],
    });
    await desk.put("/app-version/android", release("9.0", "9.0"));
    expect([await oldest.alerts(), await older.alerts()]).toEqual([
      ["update_required"],
      ["update_available"],
    ]);
    expect((await desk.get("/app-version/ios")).behind).toMatchObject([
      { memberId: oldest.id, version: "1.0", lastUsedOn: "2027-03-01" },
      { fullName: older.fullName, version: "1.5" },
    ]);
  });

  it("can restore any earlier announcement, or withdraw the notice", async () => {
    const { desk } = await openGym();
    await desk.put("/app-version/ios", release("1.1", "1.0"));
    await desk.put("/app-version/ios", release("9.0", "9.0"));
    await desk.patch("/app-version/ios", { notes: ["Mended"] });
    const { seq } = (await desk.get("/app-version/ios")).changes.at(-1);
    expect(await desk.post("/app-version/ios/restore", { seq })).toEqual(
      release("1.1", "1.0"),
    );
    expect(await desk.post("/app-version/ios/withdraw")).toEqual(
      release("0.0.0", "0.0.0"),
    );
    expect([
      await desk.outcome("POST", "/app-version/ios/withdraw"),
      await desk.outcome("POST", "/app-version/ios/restore", { seq: 999 }),
    ]).toEqual(["409 NOTHING_TO_WITHDRAW", "404 NOT_FOUND"]);
  });

  it("keeps what a colleague changed, and asks again if the preview no longer holds", async () => {
    const { desk } = await openGym();
    await owning(desk, "1.0");
    await desk.put("/app-version/ios", release("2.0", "2.0"));
    const edit = { notes: ["Faster"] };
    const facts = await desk.patch("/app-version/ios/preview", edit);
    expect(facts).toMatchObject({ devices: 1, blocked: 1, alerted: 0 });
    await desk.patch("/app-version/ios", { minimum: "1.0" });
    const headers = { "x-shown": fingerprintOf(facts) };
    expect(
      await desk.outcome("PATCH", "/app-version/ios", edit, { headers }),
    ).toBe("409 FACTS_CHANGED");
    expect(await desk.patch("/app-version/ios", edit)).toEqual(
      release("2.0", "1.0", edit),
    );
    expect(
      await desk.outcome("PATCH", "/app-version/ios", { latest: "0.5" }),
    ).toBe("400 INVALID_INPUT");
  });
});

it("the notice reaches a phone whose app is closed, and its preview sends nothing", async () => {
  const relay = await mockRelay();
  const { desk } = await openGym({
    PUSH_RELAY_URL: relay.url,
    APP_ID: "org.example.gym",
  });
  onTestFinished(relay.close);
  const phone = await (
    await desk.member()
  ).onAnotherDevice({ headers: running("1.0") });
  await phone.put("/me/device-token", { token: "phone-1", platform: "ios" });
  await desk.put("/app-version/ios/preview", release("9.0", "9.0"));
  await desk.put(
    "/app-version/ios",
    release("2.0", "2.0", { requiredFrom: "2027-03-10" }),
  );
  await expect
    .poll(() => relay.accepted)
    .toMatchObject([
      {
        title: "Update the app soon",
        message: "From 10 March, your version will no longer book classes.",
      },
    ]);
});
