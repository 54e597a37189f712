import { MAX_IMPORT_BYTES, msg } from "@gym/contract";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { invalidField } from "../../../utils/refusal";
import { findHeadingRow, LINES_ABOVE_HEADINGS } from "./columns";
import { MAX_COLUMNS, MAX_LINES, tooManyRows, type Table } from "./tables";

// Given more to choose from, the library mistakes one European encoding for another. Staff choose among those.
const DETECTED = ["utf-8", "cp1252", "utf-16", "utf-16-le", "utf-16-be"];
const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 50_000;
const FILLER = new Set([...DELIMITERS, " ", "\r", "\n"]);

export function encodingOf(bytes: Uint8Array, chosen?: string): string {
  if (chosen && !iconv.encodingExists(chosen))
    throw invalidField("encoding", msg("members.import.unknownEncoding"));
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: DETECTED,
    maxBytes: MAX_IMPORT_BYTES,
  });
  if (!encoding) throw invalidField("file", msg("members.import.notAList"));
  return (chosen || encoding).toLowerCase();
}

/** A spreadsheet saves every row that was ever formatted, which can be a million empty ones. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && FILLER.has(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function parse(
  text: string,
  delimiter: string,
  lines: number,
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview: lines,
    // The fast mode splits the whole text before it counts lines.
    fastMode: false,
  });
}

/** The one that gives the best heading row. The library's own guess is misled by titles and by commas in names. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    (delimiter) =>
      findHeadingRow(parse(sample, delimiter, LINES_ABOVE_HEADINGS).data)
        ?.score ?? 0,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

export function readCsv(bytes: Uint8Array, encoding: string): Table {
  const text = withoutBlankEnd(iconv.decode(bytes, encoding)).replace(
    /\r\n?/g,
    "\n",
  );
  const { data, errors } = parse(text, delimiterOf(text), MAX_LINES + 1);
  if (data.length > MAX_LINES) throw tooManyRows();
  if (errors[0]) {
    const line = (errors[0].row ?? 0) + 1;
    throw invalidField("file", msg("members.import.openQuote", { line }));
  }
  return { name: null, rows: data.map((row) => row.slice(0, MAX_COLUMNS)) };
}
