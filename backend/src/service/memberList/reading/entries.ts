// From a table to the text of each person's fields.
import {
  IMPORT_FIELDS,
  MAX_IMPORT_ROWS,
  type ColumnUse,
  type ImportField,
  type ImportReport,
} from "@gym/contract";
import { withoutFormulaGuards } from "@gym/contract/csv";
import { foldText } from "../../../utils/folding";
import { plainHeading } from "./columns";
import { ACTIVE_HEADING } from "./headings";
import { tooManyRows } from "./tables";

const MAX_CELL_LENGTH = 2500;
const LINES_LISTED = 20;
const EXCERPT_LENGTH = 60;
const LONGEST_NAME_WORDS = 7;
const NOTHING = /^([-–—]+|n\/?a|n\/d|#n\/a|none|null|ningun[oa]|nessun[oa])$/i;
const COUNTED =
  "(rows?|records?|members?|clients?|socios|soci|registros|righe)";
// A whole label, so that "Sum Lee" and "Page Turner" stay people.
const FOOTER = new RegExp(
  [
    `^((grand |sub)?total(s|es?|i)?|sum|suma|count|average)( (of |de )?${COUNTED})?[\\s:=\\d.,()]*$`,
    "^(generated|exported|printed|created|generado|exportado|generato|esportato|stampato)( (on|by|at|from|with|el|por|il|da)\\b|:| \\d)",
    `^(page|pagina) \\d|^end of |^\\d+ ${COUNTED}\\b`,
  ].join("|"),
);

/** For each field, the cells that hold it and are not empty. */
export type Entry = Record<ImportField, string[]> & {
  line: number;
  /** It has an ignored value past the last heading, as when a comma has pushed its cells along. */
  overflows: boolean;
};

/** Without stray or invisible spacing, and without what keeps a formula or a number as text. */
export function tidy(cell: string, keepsLines = false): string {
  const text = withoutFormulaGuards(cell.slice(0, MAX_CELL_LENGTH))
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, "");
  return keepsLines
    ? text.trim()
    : text
        .replace(/\s+/g, " ")
        .trim()
        .replace(/^=?"([^"]*)"$/, "$1")
        .replace(/^'(?=\d)/, "");
}

export const nameOf = ({ fullName, firstName, lastName }: Entry): string =>
  fullName[0] ?? [...firstName, ...lastName].join(" ");

/** Under a heading such as "Active", yes and no stand for status words. */
function statusWord(text: string, heading = ""): string {
  const answer = foldText(text);
  const isYes = /^(yes|y|true|si|verdadero|vero|1|x)$/.test(answer);
  const isNo = /^(no|n|false|falso|0)$/.test(answer);
  if (!(isYes || isNo) || !ACTIVE_HEADING.test(plainHeading(heading)))
    return text;
  return isYes ? "active" : "not active";
}

function entryOf(
  cells: string[],
  headings: string[],
  uses: ColumnUse[],
  line: number,
): Entry {
  const width = headings.findLastIndex((heading) => heading.trim()) + 1;
  const overflows = cells.some(
    (cell, position) =>
      position >= width && uses[position] === "ignored" && cell.trim(),
  );
  const entry = { line, overflows } as Entry;
  for (const field of IMPORT_FIELDS) entry[field] = [];
  for (const [position, use] of uses.entries()) {
    if (use === "ignored") continue;
    const text = tidy(cells[position] ?? "", use === "note");
    if (!text) continue;
    // "Na" and "Null" are real names, and "None" may be a status.
    if (use === "status")
      entry.status.push(statusWord(text, headings[position]));
    else if (use.endsWith("Name") || !NOTHING.test(text)) entry[use].push(text);
  }
  return entry;
}

function isFooter(entry: Entry, filled: string[]): boolean {
  if (filled.some((cell) => cell.includes("@"))) return false;
  const name = nameOf(entry);
  const label = tidy(/\p{L}/u.test(name) ? name : (filled[0] ?? ""));
  if (FOOTER.test(foldText(label))) return true;
  const isSentence =
    /:|^[#*] ?\p{L}/u.test(label) ||
    label.split(" ").length > LONGEST_NAME_WORDS;
  return filled.length === 1 && isSentence;
}

/** The rows under the headings. Blank rows, rules and repeats of the headings are dropped, and footers are listed. */
export function readEntries(
  rows: string[][],
  headingIndex: number,
  uses: ColumnUse[],
): { entries: Entry[]; passedOver: ImportReport["passedOver"] } {
  const headings = rows[headingIndex] ?? [];
  const heading = headings.join("").trim();
  const entries: Entry[] = [];
  const passedOver: ImportReport["passedOver"] = [];
  for (const [index, cells] of rows.entries()) {
    const whole = cells.join("").trim();
    if (index <= headingIndex || whole === heading) continue;
    if (!/[\p{L}\p{N}]/u.test(whole)) continue;
    const entry = entryOf(cells, headings, uses, index + 1);
    const filled = cells.filter((cell) => cell.trim());
    if (isFooter(entry, filled))
      passedOver.push({
        line: entry.line,
        text: tidy(filled.join(" ")).slice(0, EXCERPT_LENGTH),
      });
    else entries.push(entry);
    if (entries.length > MAX_IMPORT_ROWS || passedOver.length > MAX_IMPORT_ROWS)
      throw tooManyRows();
  }
  return { entries, passedOver: passedOver.slice(0, LINES_LISTED) };
}
