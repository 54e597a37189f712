import { fingerprintOf } from "@gym/contract";
import { describe, expect, it } from "vitest";
import { dump, openGym } from "./support/gym";
import {
  addToTemplate,
  CLEAN,
  listOf,
  membersByName,
  sending,
  WORKBOOK,
  workbookOf,
} from "./support/memberLists";

const signingIn =
  (nobody) =>
  ({ email, temporaryPassword: password }) =>
    nobody.outcome("POST", "/auth/login", { email, password });
const actionsOf = ({ rows }) => rows.map(({ action }) => action);

describe("importing", () => {
  it("previews without a change, issues passwords that work, and does nothing the second time", async () => {
    const { desk, nobody, db } = await openGym();
    const empty = await dump(db);
    expect(await desk.ok(...sending(CLEAN, { dryRun: true }))).toMatchObject({
      rows: [
        { line: 2, action: "create" },
        { line: 3, action: "create" },
      ],
      columns: {
        used: ["Full name", "Email", "End date", "Sessions left"],
        ignored: [],
      },
    });
    expect(await dump(db)).toEqual(empty);

    const [{ email, temporaryPassword: password }] = (
      await desk.ok(...sending(CLEAN))
    ).rows;
    const { member, membership, ledger } = await dump(db);
    const again = await desk.ok(...sending(CLEAN.replace(",7", ",70")));
    expect(again.rows).toMatchObject([
      { action: "skip", remark: expect.stringContaining("70 in the file, 7") },
      { action: "skip", differs: false },
    ]);
    expect(JSON.stringify(again)).not.toContain("temporaryPassword");
    expect(await dump(db)).toMatchObject({ member, membership, ledger });
    expect(
      (await nobody.post("/auth/login", { email, password })).member,
    ).toMatchObject({
      fullName: "Inés Muñoz",
      role: "member",
      temporaryUntil: { localDate: "2027-03-15" },
      membership: { endDate: "2028-01-25", sessionsTotal: 7 },
    });
  });

  it("takes a workbook under its own content type", async () => {
    const { desk } = await openGym();
    const file = await workbookOf({
      Soci: [
        ["Nome", "Scadenza", "Telefono"],
        ["Ada", new Date("2028-04-03"), 3471234567],
      ],
    });
    await desk.ok(...sending(file, {}, { "content-type": WORKBOOK }));
    expect((await membersByName(desk)).Ada).toMatchObject({
      phone: "3471234567",
      membership: { endDate: "2028-04-03" },
    });
  });

  it("stops at any bad row, naming each line and its cause", async () => {
    const { desk, db } = await openGym();
    const before = await dump(db);
    const { status, body } = await desk.raw(
      ...sending(`${CLEAN},bo@example,,\nLate,late@example.com,2028-02-30,1`),
    );
    expect([status, body.fields]).toEqual([
      400,
      {
        "line 4":
          'On line 4: no name and "bo@example" is not an e-mail address.',
        "line 5": 'On line 5: there is no such date as "2028-02-30".',
      },
    ]);
    expect(await dump(db)).toEqual(before);
  });

  it.each([{ encoding: "klingon" }, { choices: { columns: { 0: "age" } } }])(
    "refuses the option %j",
    async (options) => {
      const { desk } = await openGym();
      expect(await desk.outcome(...sending(CLEAN, options))).toBe(
        "400 INVALID_INPUT",
      );
    },
  );

  it("does only what its preview showed", async () => {
    const { desk } = await openGym();
    const { facts } = await desk.ok(...sending(CLEAN, { dryRun: true }));
    const confirm = (shown) =>
      desk.outcome(...sending(CLEAN, {}, { "x-shown": fingerprintOf(shown) }));
    await desk.newAccount({ email: "ines@example.com" });
    expect(await confirm(facts)).toBe("409 FACTS_CHANGED");
    expect((await desk.get("/members")).activeCount).toBe(1);
    const fresh = await desk.ok(...sending(CLEAN, { dryRun: true }));
    expect(await confirm(fresh.facts)).toBe("200");
  });

  it.each([
    ["a repeat", {}, { "idempotency-key": "list" }],
    ["reissue", { reissue: true }, {}],
  ])(
    "on %s, replaces only the passwords still unused",
    async (_, query, headers) => {
      const { desk, nobody, db } = await openGym();
      const signIn = signingIn(nobody);
      const send = () => desk.ok(...sending(CLEAN, query, headers));
      const [used, lost] = (await send()).rows;
      await signIn(used);
      const [skipped, fresh] = (await send()).rows;
      expect([
        skipped.action,
        skipped.temporaryPassword,
        await signIn(lost),
        await signIn(fresh),
      ]).toEqual(["skip", undefined, "401 BAD_CREDENTIALS", "200"]);
      expect(JSON.stringify(await dump(db))).not.toContain(
        fresh.temporaryPassword,
      );
    },
  );

  it("takes 5,000 rows, and refuses more, or more than 5 MB", async () => {
    const { desk, nobody } = await openGym();
    const { rows } = await desk.ok(...sending(listOf(5000)));
    expect(await signingIn(nobody)(rows[4999])).toBe("200");
    expect((await desk.raw(...sending(listOf(5001)))).body).toEqual({
      code: "TOO_LARGE",
      message: expect.stringContaining("5,000 rows"),
    });
    const length = { "content-length": String(5 * 1024 * 1024 + 1) };
    expect((await desk.raw(...sending("Name", {}, length))).body).toEqual({
      code: "TOO_LARGE",
      message: expect.stringContaining("5 MB"),
    });
  });
});

describe("who a row is", () => {
  const FAMILY = [
    "Pat Ash,ash@example.com,555 0101",
    "Kit Ash,ASH@example.com,555 0101",
    "Lou Elm,,555 0102",
    "Lou Elm,,555 0103",
  ];
  const listing = (rows) => ["Name,Email,Phone", ...rows].join("\n");

  it("gives a shared address to its first row, and doubles nobody in any order", async () => {
    const { desk } = await openGym();
    const { rows } = await desk.ok(...sending(listing(FAMILY)));
    expect(rows).toMatchObject([
      { email: "ash@example.com", temporaryPassword: expect.any(String) },
      { email: null, remark: "No sign-in: Pat Ash has that address." },
      { email: null, remark: expect.stringContaining("No sign-in") },
      { remark: expect.stringContaining("same name as line 4") },
    ]);
    for (const again of [FAMILY.toReversed(), [FAMILY[1]]]) {
      const report = await desk.ok(...sending(listing(again)));
      expect(report.rows).toMatchObject(
        again.map(() => ({ action: "skip", doubtful: false, differs: false })),
      );
    }
  });

  it("points out one person on two rows, unless staff say that they are two", async () => {
    const { desk } = await openGym();
    const file = listing(["Sam Lee,sam@example.com,", '"LEE, Sam",,']);
    expect((await desk.ok(...sending(file))).rows[1]).toMatchObject({
      action: "skip",
      remark: "Looks like the person on line 2.",
    });
    const choices = { people: { 3: "different" } };
    expect(actionsOf(await desk.ok(...sending(file, { choices })))).toEqual([
      "skip",
      "create",
    ]);
    expect(actionsOf(await desk.ok(...sending(file, { choices })))).toEqual([
      "skip",
      "skip",
    ]);
  });

  it("corrects a mistyped address once staff agree, with a new password", async () => {
    const { desk, nobody } = await openGym();
    const [old] = (
      await desk.ok(...sending(listing(["Sam Lee,sma@example.com,"])))
    ).rows;
    const file = listing(["Sam Lee,sam@example.com,"]);
    expect(
      (await desk.ok(...sending(file, { update: true }))).rows,
    ).toMatchObject([
      { action: "skip", remark: expect.stringContaining("sma@example.com") },
    ]);
    const choices = { people: { 2: "same" } };
    const [row] = (await desk.ok(...sending(file, { update: true, choices })))
      .rows;
    expect([row.memberId, row.email, await signingIn(nobody)(row)]).toEqual([
      old.memberId,
      "sam@example.com",
      "200",
    ]);
  });

  it("never changes staff, a deactivated member, or an address that has been used", async () => {
    const { desk, db } = await openGym();
    await desk.member({ fullName: "Ann Oak" });
    const gone = await desk.newAccount({ fullName: "Bo Fir" });
    await desk.post(`/members/${gone.id}/deactivate`);
    const { member } = await dump(db);
    const file = listing([
      "Ann Oak,thief@example.com,",
      `Bo Fir,${gone.email},555 0199`,
      "Gym owner,owner@example.com,555 0100",
    ]);
    const options = {
      update: true,
      reissue: true,
      choices: { people: { 2: "same" } },
    };
    expect((await desk.ok(...sending(file, options))).facts.skipped).toBe(3);
    expect((await dump(db)).member).toEqual(member);
  });
});

describe("statuses and plans", () => {
  it("gives nobody access on a guess", async () => {
    const { desk } = await openGym();
    const words = [
      "Activo",
      "Frozen",
      "Sospeso",
      "Expired",
      "Cancelled",
      "Not active",
      "Baja",
      "Trial",
    ];
    const file = [
      "Name,Status,End date",
      ...words.map((word) => `${word},${word},2028-01-01`),
    ].join("\n");
    expect((await desk.ok(...sending(file))).unknownStatuses).toEqual([
      { key: "trial", text: "Trial", rows: 1 },
    ]);
    const statuses = async () =>
      Object.values(await membersByName(desk)).map(
        ({ fullName, membership }) => `${fullName} ${membership.status}`,
      );
    const known = [
      "Activo active",
      "Expired expired",
      "Frozen suspended",
      "Sospeso suspended",
    ];
    expect(await statuses()).toEqual(known);
    await desk.ok(
      ...sending(file, { choices: { statuses: { trial: "active" } } }),
    );
    expect(await statuses()).toEqual([...known, "Trial active"]);
  });

  it("asks about each plan that the gym lacks, and follows the answers", async () => {
    const { desk } = await openGym();
    const gold = await desk.post("/plans", { name: "Gold", sessions: null });
    const file = [
      "Name,Plan,Expires,Remaining",
      "Ada,,2028-03-31,Unlimited",
      "Bo,10 classes,2028-03-31,4",
      "Cy,2 a week,2028-03-31,12",
      "Di,VIP,2028-03-31,",
      "Ed,Student,2028-03-31,3",
      "Flo,GOLD,2028-03-31,",
    ].join("\n");
    const plans = { "10 classes": "new", "2 a week": "new", vip: gold.id };
    const report = await desk.ok(...sending(file, { choices: { plans } }));
    expect(report.unknownPlans.map(({ text }) => text)).toEqual([
      "10 classes",
      "2 a week",
      "VIP",
      "Student",
    ]);
    const on = (plan, sessionsTotal = 0) => ({
      membership: { plan, sessionsTotal },
    });
    expect(await membersByName(desk)).toMatchObject({
      Ada: on(gold),
      Bo: on({ name: "10 classes", sessions: { 3: 10, 12: 10 } }, 4),
      Cy: on({ name: "2 a week", perWeek: 2, sessions: { 3: 26 } }, 12),
      Di: on(gold),
      Ed: on({ name: "Standard" }, 3),
      Flo: on(gold),
    });
  });

  it("updates figures only when asked, through the ledger, and clears nothing", async () => {
    const { desk } = await openGym();
    await addToTemplate(desk, "Spin", 2, "18:00");
    const ann = await desk.member({ fullName: "Ann Oak", note: "Bad knee" });
    await ann.book(await desk.gymClass());
    const file = `Name,Email,End date,Sessions left,Phone,Note,Fixed days\nAnn Oak,${ann.email},2029-01-31,4,555 0101,,Tue 18:00`;
    await desk.ok(...sending(file));
    expect(await ann.remaining()).toBe(9);

    expect(
      actionsOf(await desk.ok(...sending(file, { update: true }))),
    ).toEqual(["update"]);
    expect(await desk.get(`/members/${ann.id}`)).toMatchObject({
      phone: "555 0101",
      note: "Bad knee",
      membership: { endDate: "2029-01-31" },
    });
    const { items } = await desk.get(`/members/${ann.id}/ledger`);
    expect(items.map(({ sessions }) => sessions)).toEqual([-5, -1, 10]);
    expect(
      (await desk.get(`/members/${ann.id}/fixed-slots`)).items,
    ).toHaveLength(1);
    expect(
      actionsOf(await desk.ok(...sending(file, { update: true }))),
    ).toEqual(["skip"]);
  });
});
