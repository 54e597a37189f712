import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { readMemberList } from "../src/service/memberList/reading";
import { dump, openGym } from "./support/gym";

const CLEAN =
  "Full name,Email,End date,Sessions left\nInés Muñoz,ines@example.com,2028-01-25,7\nBjörn O’Hara,bjorn@example.com,2028-06-02,0\n";
const PEOPLE = [
  ["Inés Muñoz", "ines@example.com", "2028-01-25", 7],
  ["Björn O’Hara", "bjorn@example.com", "2028-06-02", 0],
];

const read = (file, order) =>
  readMemberList(Buffer.from(file), order).map((row) => [
    row.fullName,
    row.email,
    row.endDate,
    row.sessionsLeft,
  ]);
const dated = (first, second) =>
  CLEAN.replace("2028-01-25", first).replace("2028-06-02", second);
const sending = (file, query = "", headers = {}) => [
  "POST",
  `/members/import?${query}`,
  file,
  { headers: { "content-type": "text/csv", ...headers } },
];
const listOf = (count) =>
  `Name,Email\n${Array.from({ length: count }, (_, n) => `Listed ${n},listed${n}@example.com`).join("\n")}`;

describe("reading a member list", () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      "Windows-1252, semicolons and CRLF": iconv.encode(
        CLEAN.replaceAll(",", ";").replaceAll("\n", "\r\n"),
        "cp1252",
      ),
      "UTF-16 with tabs": iconv.encode(CLEAN.replaceAll(",", "\t"), "utf16"),
      "a byte order mark and old Mac line ends": `\ufeff${CLEAN.replaceAll("\n", "\r")}`,
      "decomposed accents": CLEAN.normalize("NFD"),
      "a title, empty rows and a total": `Members, January\n\n${CLEAN.replace("7\n", "7\n,,,\n\n")}Total,,,7\n`,
      "a separator hint": `sep=;\n${CLEAN.replaceAll(",", ";")}`,
      "stray spaces, capitals and quotes": CLEAN.replace(
        "ines@",
        " INES@",
      ).replace("Inés Muñoz", '" Inés  Muñoz\u00a0"'),
      "split names and extra columns": [
        "SURNAME,firstName,Emergency contact email,E-mail Address,Plan Name,Sessions used,Membership expires,Credits remaining",
        'Muñoz,Inés,mum@example.com,ines@example.com,"Gold, 6 months",3,2028-01-25,7',
        "O’Hara,Björn,,bjorn@example.com,Basic,9,2028-06-02,0.00",
      ].join("\n"),
      "scientific numbers": CLEAN.replace(",7", ",7.0E+00"),
      "the day first": dated("25.01.2028", "2.6.28"),
      "the month first": dated("1/25/2028", "6/2/2028 12:00 AM"),
      "named months": dated("25-Jan-28", '"Friday, June 2nd, 2028"'),
      "instants and a spreadsheet's day count": dated(
        "2028-01-25T00:00:00Z",
        "46906",
      ),
    }),
  )("with %s gives the same members", (_, file) =>
    expect(read(file)).toEqual(PEOPLE),
  );

  it("asks where day and month cannot be told apart", () => {
    const file = dated("01/02/2028", "03/04/2028");
    expect(() => read(file)).toThrow(
      "Does the day or the month come first in 01/02/2028, on line 2?",
    );
    expect([read(file, "dmy")[0][2], read(file, "mdy")[0][2]]).toEqual([
      "2028-02-01",
      "2028-01-02",
    ]);
  });

  it.each([
    [dated("25/01/2028", "01/25/2028"), "Line 2 puts the day first"],
    [CLEAN.replace(",7", ",1.000"), "not a whole number"],
    [CLEAN.replace(",7", ",7.5"), "not a whole number"],
    [
      CLEAN.replace(",7", ",unlimited"),
      'line 2: "unlimited" is not a whole number',
    ],
    [CLEAN.replace("Inés", '"Inés'), "Line 2 has a quotation mark"],
    [CLEAN.replace("Sessions left", "Email"), "could mean the same"],
    [CLEAN.replace("Inés Muñoz,", "Muñoz, Inés,"), "line 2:"],
    ["Inés,ines@example.com", "No heading row"],
    ["Name,Email\n", "no members"],
    ["PK\x03\x04\0\0\0\0\0\0\0\0", "not a CSV file"],
  ])("names the cause in %j", (file, cause) =>
    expect(() => read(file)).toThrow(cause),
  );
});

describe("importing", () => {
  it("previews without a change, issues passwords that work, and does nothing the second time", async () => {
    const { desk, nobody, db } = await openGym();
    const empty = await dump(db);
    expect(
      (await desk.ok(...sending(CLEAN, "dryRun=true"))).rows,
    ).toMatchObject([
      { line: 2, action: "create" },
      { line: 3, action: "create" },
    ]);
    expect(await dump(db)).toEqual(empty);

    const [{ email, temporaryPassword: password }] = (
      await desk.ok(...sending(CLEAN))
    ).rows;
    const { member, membership, ledger } = await dump(db);
    expect(
      (await desk.ok(...sending(CLEAN.replace(",7", ",70")))).rows.map(
        (row) => [row.action, row.temporaryPassword],
      ),
    ).toEqual(Array(2).fill(["skip", undefined]));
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

  it("stops at any bad row, naming each line and its cause", async () => {
    const { desk, db } = await openGym();
    const before = await dump(db);
    const { status, body } = await desk.raw(
      ...sending(
        `${CLEAN}Twin,INES@example.com,,\nNobody,,,\nLate,late@example.com,2028-02-30,1`,
      ),
    );
    expect([status, body.message]).toEqual([
      400,
      'line 4: the same e-mail address as line 2; line 5: no e-mail address; line 6: there is no such date as "2028-02-30"',
    ]);
    expect(await dump(db)).toEqual(before);
  });

  it.each([
    ["a repeat", "", { "idempotency-key": "list" }],
    ["reissue", "reissue=true", {}],
  ])(
    "on %s, replaces only the passwords still unused",
    async (_, query, headers) => {
      const { desk, nobody, db } = await openGym();
      const signIn = ({ email, temporaryPassword: password }) =>
        nobody.outcome("POST", "/auth/login", { email, password });
      const [used, lost] = (await desk.ok(...sending(CLEAN, query, headers)))
        .rows;
      await signIn(used);
      const [skipped, fresh] = (
        await desk.ok(...sending(CLEAN, query, headers))
      ).rows;
      expect([
        skipped.action,
        await signIn(used),
        await signIn(lost),
        await signIn(fresh),
      ]).toEqual(["skip", "200", "401 BAD_CREDENTIALS", "200"]);
      expect(JSON.stringify(await dump(db))).not.toContain(
        fresh.temporaryPassword,
      );
    },
  );

  it("runs a large file as a job that any server can report on, while members book", async () => {
    const { desk, nobody, start } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    const { status, body } = await desk.raw(...sending(listOf(250)));
    expect([
      status,
      body.job.total,
      (await member.book(gymClass)).status,
    ]).toEqual([202, 250, "booked"]);
    desk.base = (await start()).url;
    await expect
      .poll(() => desk.get(`/imports/${body.job.id}`), { timeout: 90_000 })
      .toMatchObject({ status: "done", done: 250 });
    expect(
      await nobody.outcome("POST", "/auth/login", {
        email: body.rows[249].email,
        password: body.rows[249].temporaryPassword,
      }),
    ).toBe("200");
  });

  it("imports nobody if an address is taken while the job runs", async () => {
    const { desk } = await openGym();
    const { job } = await desk.ok(...sending(listOf(250)));
    await desk.post("/members", {
      fullName: "Walk In",
      email: "listed249@example.com",
    });
    await expect
      .poll(() => desk.get(`/imports/${job.id}`), { timeout: 90_000 })
      .toMatchObject({
        status: "failed",
        message: expect.stringContaining("line 251"),
      });
    expect((await desk.get("/members")).activeCount).toBe(1);
  });

  it("takes 5,000 rows, and refuses more, or more than 5 MB", async () => {
    const { desk } = await openGym();
    expect(
      (await desk.ok(...sending(listOf(5000), "dryRun=true"))).rows,
    ).toHaveLength(5000);
    expect((await desk.raw(...sending(listOf(5001)))).body).toEqual({
      code: "TOO_LARGE",
      message: expect.stringContaining("5,000 rows"),
    });
    const claimed = await desk.raw(
      ...sending("Name,Email", "", {
        "content-length": String(5 * 1024 * 1024 + 1),
      }),
    );
    expect(claimed.body).toEqual({
      code: "TOO_LARGE",
      message: expect.stringContaining("5 MB"),
    });
  });
});

it("exports a list that imports into another gym the same, with formulas as text and no access for the deactivated", async () => {
  const [{ desk }, other] = [await openGym(), await openGym()];
  await desk.ok(...sending(CLEAN));
  await desk.newAccount({
    fullName: '=SUM(1,2) "x"',
    email: "+sum@example.com",
  });
  await desk.newAccount({ fullName: "No Plan", membership: undefined });
  const before = await desk.get("/members/export");
  await desk.post(`/members/${(await desk.newAccount()).id}/deactivate`);
  expect(before).toContain(`"'=SUM(1,2) ""x""","'+sum@example.com"`);
  await other.desk.ok(...sending(await desk.get("/members/export")));
  expect(await other.desk.get("/members/export")).toBe(before);
});
