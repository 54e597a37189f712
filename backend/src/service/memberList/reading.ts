// From a file's bytes to checked rows. Any bad row refuses the whole file.
import {
  emailAddress,
  fullName,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_SESSIONS,
  type ImportRow,
} from "@gym/contract";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { invalidField, invalidInput, Refusal } from "../../utils/refusal";
import { readHeadings, type Column, type Columns } from "./columns";
import { readDate, settleDateOrder, type DateOrder } from "./dates";

const ENCODINGS = ["utf-8", "cp1252", "utf-16", "utf-16-le", "utf-16-be"];
const LINES_ABOVE_HEADINGS = 30;
const MAX_LINE_LENGTH = 10_000;
const MAX_CELL_LENGTH = 300;
const PROBLEMS_LISTED = 20;
const BLANK = /^(|[-–—]+|n\/?a|#n\/a|none|null)$/i;
// Three digits after a point or comma could be thousands or decimals, so they are refused.
const SESSION_COUNT =
  /^\+?(\d+([.,]\d{1,2})?|\d(\.\d+)?e\+\d+) ?(sessions?|credits?|class(es)?|visits?)?$/i;
const FOOTER =
  /^\W*((grand |sub)?totals?|sum|count|average|generated|exported|printed|created|source|notes?|page \d|end of|\d+ (rows?|records?|members?|clients?))\b|^#/i;

export type ListedPerson = Omit<ImportRow, "action" | "remark"> & {
  inactive: boolean;
};

type Entry = Record<Column, string> & { line: number };

function findHeadings(lines: string[]): {
  index: number;
  columns: Columns;
  delimiter: string;
} {
  for (const [index, line] of lines.slice(0, LINES_ABOVE_HEADINGS).entries()) {
    const { data, meta } = Papa.parse<string[]>(line.slice(0, MAX_LINE_LENGTH));
    const columns = readHeadings(data[0] ?? []);
    if (columns) return { index, columns, delimiter: meta.delimiter };
  }
  throw invalidField(
    "file",
    'No heading row was found. The file needs columns headed "Name" and "Email"',
  );
}

/** Without stray or invisible spacing, and without the apostrophe that keeps a formula as text. */
function tidy(cell: string): string {
  const spaced = cell
    .slice(0, MAX_CELL_LENGTH)
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();
  return spaced.replace(/^=?"(.*)"$/, "$1").replace(/^'(?=[=+\-@\d])/, "");
}

function readEntries(text: string): Entry[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { index, columns, delimiter } = findHeadings(lines);
  const entries: Entry[] = [];
  let heading: string | undefined;
  let line = index;
  Papa.parse<string[]>(lines.slice(index).join("\n"), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      line += 1;
      if (errors.length > 0)
        throw invalidField(
          `line ${line}`,
          `Line ${line} has a quotation mark that is not closed`,
        );
      const whole = data.join(" ").trim();
      heading ??= whole;
      if (
        whole === heading ||
        /^[\s\-=_*]*$/.test(whole) ||
        (!whole.includes("@") && FOOTER.test(whole))
      )
        return;
      if (entries.length === MAX_IMPORT_ROWS) {
        throw new Refusal({
          code: "TOO_LARGE",
          message: `A member list can have at most ${MAX_IMPORT_ROWS.toLocaleString("en")} rows. Split the file`,
        });
      }
      const cells = Object.entries(columns).map(([column, at]) => [
        column,
        tidy(data[at ?? -1] ?? ""),
      ]);
      entries.push({ ...Object.fromEntries(cells), line });
    },
  });
  return entries;
}

function readPerson(
  entry: Entry,
  order: DateOrder,
  complain: (cause: string) => void,
): ListedPerson {
  const typedName =
    entry.fullName ||
    [entry.firstName, entry.middleName, entry.lastName]
      .filter(Boolean)
      .join(" ");
  if (!fullName.safeParse(typedName).success)
    complain(typedName ? "the name is too long, or is not text" : "no name");
  if (typedName.includes("\ufffd"))
    complain("the name has a damaged letter. Save the file as CSV UTF-8");

  const email = emailAddress.safeParse(
    entry.email.replace(/^mailto:/i, ""),
  ).data;
  if (!email)
    complain(
      entry.email
        ? `"${entry.email}" is not an e-mail address`
        : "no e-mail address",
    );

  const dated = !BLANK.test(entry.endDate);
  const endDate = dated ? readDate(entry.endDate, order) : null;
  if (dated && !endDate)
    complain(`there is no such date as "${entry.endDate}"`);

  const counted = !BLANK.test(entry.sessionsLeft);
  const count = Number(
    SESSION_COUNT.exec(entry.sessionsLeft.normalize("NFKC"))?.[1]?.replace(
      ",",
      ".",
    ),
  );
  if (counted && !(Number.isInteger(count) && count <= MAX_SESSIONS))
    complain(`"${entry.sessionsLeft}" is not a whole number of sessions`);

  return {
    line: entry.line,
    fullName: typedName,
    email: email ?? "",
    endDate,
    sessionsLeft: counted ? count : null,
    inactive: /^(deactivated|inactive|terminated|archived|banned)$/i.test(
      entry.status,
    ),
  };
}

export function readMemberList(
  bytes: Uint8Array,
  dateOrder: DateOrder | undefined,
): ListedPerson[] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  if (!encoding)
    throw invalidField(
      "file",
      "That is not a CSV file. In the spreadsheet, choose Save As, then CSV",
    );
  const entries = readEntries(iconv.decode(bytes, encoding));
  if (entries.length === 0)
    throw invalidField("file", "The file has headings but no members");
  const order =
    dateOrder ??
    settleDateOrder(
      entries.map(({ line, endDate }) => ({ line, text: endDate })),
    );

  const problems: [string, string][] = [];
  const firstLineOf = new Map<string, number>();
  const people = entries.map((entry) => {
    const causes: string[] = [];
    const person = readPerson(entry, order, (cause) => causes.push(cause));
    const earlier = firstLineOf.get(person.email);
    if (earlier) causes.push(`the same e-mail address as line ${earlier}`);
    else if (person.email) firstLineOf.set(person.email, entry.line);
    if (causes.length > 0)
      problems.push([`line ${entry.line}`, causes.join(", and ")]);
    return person;
  });
  if (problems.length === 0) return people;
  const unlisted = problems.splice(PROBLEMS_LISTED).length;
  throw invalidInput(
    unlisted
      ? [...problems, ["later lines", `${unlisted} more have problems`]]
      : problems,
  );
}
