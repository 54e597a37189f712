import { DEFAULT_LOCALE } from "@gym/contract";
import { strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { fixedDaysReader } from "../src/service/memberList/importing/fixedDays";
import { readMemberList } from "../src/service/memberList/reading";
import { CLEAN, workbookOf } from "./support/memberLists";

const PEOPLE = [
  ["Inés Muñoz", "ines@example.com", "2028-01-25", 7],
  ["Björn O’Hara", "bjorn@example.com", "2028-06-02", 0],
];

const open = (file, options) =>
  readMemberList(
    Buffer.from(file),
    { choices: {}, ...options },
    DEFAULT_LOCALE,
  );
const read = async (file, options) =>
  (await open(file, options)).people.map((row) => [
    row.fullName,
    row.email,
    row.endDate,
    row.sessionsLeft,
  ]);
const dated = (first, second) =>
  CLEAN.replace("2028-01-25", first).replace("2028-06-02", second);
const headed = (headings) => CLEAN.replace(/.*/, headings);

describe("a CSV file", () => {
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
      "a title, empty rows and a total": `Members\nJanuary, 2027\n\n${CLEAN.replace("7\n", "7\n,,,\n\n")}Total,,,7\nPrinted on 1 March\n`,
      "a separator hint": `sep=;\n${CLEAN.replaceAll(",", ";")}`,
      "a heading over two lines": headed('Name,Email,"End\ndate",Sessions'),
      "stray spaces, capitals and quotes": CLEAN.replace(
        "ines@",
        " INES@",
      ).replace("Inés Muñoz", '" Inés  Muñoz\u00a0"'),
      "split names and extra columns": [
        "SURNAME,firstName,Emergency contact email,E-mail Address,Plan Name,Sessions used,Membership expires,Credits remaining",
        'Muñoz,Inés,mum@example.com,ines@example.com,"Gold, 6 months",3,2028-01-25,7',
        "O’Hara,Björn,,bjorn@example.com,Basic,9,2028-06-02,0.00",
      ].join("\n"),
      "a renewal date and a balance": headed(
        "Client,Email,Renewal date,Balance",
      ),
      "a total beside those used, and months left": [
        "Name,Email,End date,Sessions,Sessions used,Months left",
        "Inés Muñoz,ines@example.com,2028-01-25,20,13,5",
        "Björn O’Hara,bjorn@example.com,2028-06-02,10,10,9",
      ].join("\n"),
      "Spanish headings and months": [
        "Nombre;Primer apellido;Correo electrónico;Fecha de fin;Nº de sesiones restantes",
        "Inés;Muñoz;ines@example.com;mar 25 de enero de 2028;7",
        "Björn;O’Hara;bjorn@example.com;2-jun-28;0",
      ].join("\n"),
      "Italian headings and months": [
        "Cognome;Nome;Indirizzo e-mail;Scadenza certificato medico;Data di scadenza;Ingressi residui",
        "Muñoz;Inés;ines@example.com;2027-05-01;25 gennaio 2028;7",
        "O’Hara;Björn;bjorn@example.com;2027-05-01;2 giu 2028;0",
      ].join("\n"),
      "brackets and qualifiers": headed(
        "Name (required),Primary email,Paid until (dd/mm/yyyy),Sessions (left)",
      ),
      "scientific numbers": CLEAN.replace(",7", ",7.0E+00"),
      "the day first": dated("25.01.2028", "2.6.28"),
      "the month first": dated("1/25/2028", "6/2/2028 12:00 AM"),
      "named months": dated("25-Jan-28", '"Friday, June 2nd, 2028"'),
      "instants and a spreadsheet's day count": dated(
        "2028-01-25T00:00:00Z",
        "46906",
      ),
      "a million blank rows after it": CLEAN + ",,,\n".repeat(1_000_000),
    }),
  )("with %s gives the same members", async (_, file) =>
    expect(await read(file)).toEqual(PEOPLE),
  );

  it("asks where day and month cannot be told apart", async () => {
    const file = dated("01/02/2028", "03/04/2028");
    await expect(read(file)).rejects.toThrow(
      "Does the day or the month come first in 01/02/2028, on line 2?",
    );
    const firstEnd = async (dateOrder) =>
      (await read(file, { dateOrder }))[0][2];
    expect([await firstEnd("dmy"), await firstEnd("mdy")]).toEqual([
      "2028-02-01",
      "2028-01-02",
    ]);
  });

  it.each([
    [
      "dates both ways",
      dated("25/01/2028", "01/25/2028"),
      "Line 2 puts the day first",
    ],
    ["thousands", CLEAN.replace(",7", ",1.000"), "not a whole number"],
    ["half a session", CLEAN.replace(",7", ",7.5"), "not a whole number"],
    [
      "an open quote",
      CLEAN.replace("Inés", '"Inés'),
      "Line 2 has a quotation mark",
    ],
    [
      "two address columns",
      headed("Name,Email,Ends,Email"),
      "could mean the same",
    ],
    ["a shifted row", CLEAN.replace("Inés Muñoz,", "Muñoz, Inés,"), "line 2:"],
    [
      "more used than bought",
      "Name,Sessions,Used\nAnn,3,4",
      "4 sessions are used of only 3",
    ],
    ["no headings", "Inés,ines@example.com", "No heading row"],
    ["no rows", "Name,Email\n", "no members"],
    ["a broken workbook", "PK\x03\x04\0\0\0\0\0\0\0\0", "not a CSV file"],
    [
      "a million blank rows inside",
      `${CLEAN}${"\n".repeat(1e6)}Ann`,
      "5,000 rows",
    ],
  ])("with %s is refused with the cause", (_, file, cause) =>
    expect(read(file)).rejects.toThrow(cause),
  );

  it("keeps people whose first cell looks like a footer, and lists the real footers", async () => {
    const { people, passedOver } = await open(
      "ID,Name,Email\n#2,Kit Ash,\n,Sum Lee,\n,Page Turner,\n,Count Basie,\nTotal,4,\n# made by the old system",
    );
    expect(people.map(({ fullName }) => fullName)).toEqual([
      "Kit Ash",
      "Sum Lee",
      "Page Turner",
      "Count Basie",
    ]);
    expect(passedOver.map(({ line }) => line)).toEqual([6, 7]);
  });

  it("names every column as used or ignored, and takes staff's word for any", async () => {
    const file = "Name,Months left,Balance (€),Punches,\nAnn,5,12.50,,x";
    expect((await open(file)).layout.columns).toMatchObject({
      used: ["Name", "Punches"],
      ignored: ["Months left", "Balance (€)", "Column 5"],
      all: { 1: { sample: "5" } },
    });
    const choices = { columns: { 1: "sessionsLeft" } };
    expect(await read(file, { choices })).toEqual([["Ann", null, null, 5]]);
  });

  it.each([
    ["Sessions (used)", "15"],
    ["Sessions (per week)", "2"],
    ["Remaining (months)", "5"],
    ["Balance (EUR)", "45"],
    ["Balance", "45.00"],
    ["Trainer email", "leo@example.com"],
    ["Email del padre", "papa@example.com"],
    ["Door fob expires", "2028-01-25"],
  ])("does not guess at %j holding %j", async (heading, value) =>
    expect(
      (await open(`Name,${heading}\nAnn,${value}`)).layout.columns.ignored,
    ).toEqual([heading]),
  );

  it("reads yes and no under Active, and remarks on a row that has slipped", async () => {
    const { people } = await open(
      "Name,Active,Notes\nAnn,FALSE,\nBo,Sí,knee, left",
    );
    expect(people).toMatchObject([
      { statuses: ["not active"], remarks: [] },
      { statuses: ["active"], remarks: [{ key: "members.row.overflows" }] },
    ]);
  });

  it("gives its columns with a refusal, so that unknown headings can be mapped", async () => {
    const file = "Wer,Wohin\nAnn,ann@example.com";
    await expect(open(file)).rejects.toMatchObject({
      objection: { facts: { columns: { ignored: ["Wer", "Wohin"] } } },
    });
    const choices = { columns: { 0: "fullName", 1: "email" } };
    expect(await read(file, { choices })).toEqual([
      ["Ann", "ann@example.com", null, null],
    ]);
  });

  it.each([
    ["windows-1250", "Łucja Wójcik", "£ucja Wójcik"],
    ["macintosh", "René Roy", "RenŽ Roy"],
  ])(
    "in %s shows its accented names, and reads them once told",
    async (encoding, name, misread) => {
      const file = iconv.encode(`Name\nAnn\n${name}`, encoding);
      expect((await open(file)).layout).toMatchObject({
        encoding: "windows-1252",
        accentedNames: [misread],
      });
      expect((await read(file, { encoding }))[1][0]).toBe(name);
      expect((await open(CLEAN)).layout.accentedNames).toEqual([]);
    },
  );
});

describe("a workbook", () => {
  const MEMBERS = [
    ["Our members"],
    [],
    ["Name", "Email", "End date", "Sessions left"],
    ["Inés Muñoz", "ines@example.com", new Date("2028-01-25"), 7],
    ["Björn O’Hara", "bjorn@example.com", new Date("2028-06-02"), 0],
  ];
  const SHEET = "xl/worksheets/sheet1.xml";
  const edited = async (edit) => {
    const parts = unzipSync(await workbookOf({ Members: MEMBERS }));
    const xml = edit(Buffer.from(parts[SHEET]).toString());
    return zipSync({ ...parts, [SHEET]: strToU8(xml) });
  };

  it("gives real dates, from the sheet with the members or the one chosen", async () => {
    const file = await workbookOf({
      Cover: [["Read me"]],
      Members: MEMBERS,
      Old: [["Name"], ["Ann"]],
    });
    expect(await read(file)).toEqual(PEOPLE);
    expect(await read(file, { choices: { sheet: "Old" } })).toEqual([
      ["Ann", null, null, null],
    ]);
  });

  it("names a cell that holds an error", async () => {
    const file = await edited((xml) =>
      xml.replace(/<c r="D4".*?<\/c>/, '<c r="D4" t="e"><v>#REF!</v></c>'),
    );
    await expect(read(file)).rejects.toThrow('line 4: "#REF!" is not');
  });

  it.each([
    ["unpacks to too much", (xml) => xml + " ".repeat(21 * 1024 * 1024)],
    [
      "has one cell far away",
      (xml) =>
        xml.replace(
          "</sheetData>",
          '<row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData>',
        ),
    ],
  ])("that %s is refused", async (_, edit) =>
    expect(read(await edited(edit))).rejects.toMatchObject({ status: 413 }),
  );
});

describe("fixed days", () => {
  const readDays = fixedDaysReader([
    { id: "mon", name: "Spin", weekday: 1, time: "07:00" },
    { id: "tue", name: "Spin", weekday: 2, time: "18:00" },
    { id: "thu", name: "Spin", weekday: 4, time: "18:00" },
    { id: "sat spin", name: "Spin", weekday: 6, time: "10:30" },
    { id: "sat flow", name: "Sun Flow 45", weekday: 6, time: "10:30" },
  ]);

  it.each([
    ["Tue 18:00; Thu 18:00", ["tue", "thu"]],
    ["Tuesdays and Thursdays 6pm", ["tue", "thu"]],
    ["Mon 7am, Thu 18:00-19:00", ["mon", "thu"]],
    ["18:00 Tue/Thu", ["tue", "thu"]],
    ["martes y jueves 18.00", ["tue", "thu"]],
    ["lunedì 7:00, gio 18", ["mon", "thu"]],
    ["Monday", ["mon"]],
    ["Sat 10:30 Sun Flow 45", ["sat flow"]],
  ])("reads %j", (text, ids) =>
    expect(readDays([text])).toMatchObject({
      classes: ids.map((id) => ({ id })),
      unmatched: [],
    }),
  );

  it("guesses neither between two classes nor at one that is missing", () =>
    expect(readDays(["Sat 10:30; Wed 18:00; whenever"])).toEqual({
      classes: [],
      unmatched: ["Sat 10:30", "Wed 18:00", "whenever"],
    }));
});
