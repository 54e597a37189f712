// Imported as "@gym/contract/csv", so that its library stays out of screens that write no file.
import Papa from "papaparse";

export type CsvCell = string | number | null | undefined;

// A spreadsheet runs a cell that starts with one of these. An apostrophe in front keeps it as text.
const FORMULA_AT_START = /^(?='*[=+\-@\t\r])/;
// A spreadsheet that splits at semicolons honours the quotes of a row's first cell only, so in later cells
// whatever follows a semicolon, a tab or a line break starts a cell too.
const FORMULA_AFTER_BREAK = /([;\t\r\n])(?='*[=+\-@])/g;
const NEEDS_QUOTES = /^'|[;\t\u0085\u2028\u2029]/;

function asText(cell: CsvCell, column: number): CsvCell {
  if (typeof cell !== "string") return cell;
  const text = cell.replace(FORMULA_AT_START, "'");
  return column === 0 ? text : text.replace(FORMULA_AFTER_BREAK, "$1'");
}

/** Lines of CSV in which no text can run as a formula. Each ends with a line break. */
export function csvLines(rows: CsvCell[][]): string {
  if (rows.length === 0) return "";
  const lines = Papa.unparse(
    rows.map((row) => row.map(asText)),
    { quotes: (cell) => typeof cell === "string" && NEEDS_QUOTES.test(cell) },
  );
  return `${lines}\r\n`;
}

/** A whole file. Excel takes it for UTF-8 only because it opens with a byte order mark. */
export function csvFile(headings: string[], rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + csvLines([headings, ...rows]);
}

/** A cell as it was before `csvLines` guarded it. */
export function withoutFormulaGuards(cell: string): string {
  return cell.replace(/(^|[;\t\r\n])'(?='*[=+\-@])/g, "$1");
}
