import { msg } from "@gym/contract";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbookSheets from "read-excel-file/universal";
import { invalidField, Refusal } from "../../../utils/refusal";
import { MAX_COLUMNS, MAX_LINES, type Table } from "./tables";

const MAX_UNPACKED_MB = 20;
const MAX_CELLS = 3_000_000;
/** Deflate expands at most a thousandfold, so one step overshoots the limit by at most 4 MB. */
const BYTES_A_STEP = 4096;

const tooLarge = (): Refusal =>
  new Refusal({
    code: "TOO_LARGE",
    message: msg("members.import.workbookTooLarge", { mb: MAX_UNPACKED_MB }),
  });

export const isWorkbook = (bytes: Uint8Array): boolean =>
  Buffer.from("PK\x03\x04").equals(bytes.subarray(0, 4));

/** Counts the bytes that really come out, because the sizes that an archive declares can be false. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += BYTES_A_STEP) {
    const end = at + BYTES_A_STEP;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
    if (unpacked > MAX_UNPACKED_MB * 1024 * 1024) throw tooLarge();
  }
  return Object.fromEntries(
    [...parts].map(([name, chunks]) => [
      name,
      withErrorsAsText(Buffer.concat(chunks)),
    ]),
  );
}

/** The library fills the whole rectangle up to the last cell, so one far cell in a small file could use up the memory. */
function cellsSpanned(xml: Buffer): number {
  if (!xml.includes("sheetData")) return 0;
  let [rows, columns] = [0, 1];
  for (const [, address = ""] of xml
    .toString("latin1")
    .matchAll(/(?<!xmlns)[\s:]r\s*=\s*["']([^"']*)/g)) {
    const [, letters = "", row = Infinity] =
      /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    const column = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows > MAX_LINES ? Infinity : rows * columns;
}

/** The library reads an error such as #REF! as an empty cell, which would pass for a balance of nothing. */
const withErrorsAsText = (xml: Buffer): Buffer =>
  Buffer.from(
    xml.toString("latin1").replaceAll(' t="e"', ' t="str"'),
    "latin1",
  );

function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? "");
  // A workbook's dates have no zone, and the library gives them as UTC.
  return Number.isNaN(cell.getTime()) ? "#" : cell.toISOString().slice(0, 10);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const parts = unpack(bytes);
    const cells = Object.values(parts).map(cellsSpanned);
    if (cells.reduce((sum, count) => sum + count, 0) > MAX_CELLS)
      throw tooLarge();
    // Packed again, so that the library sees only what was measured.
    const checked = new Blob([new Uint8Array(zipSync(parts, { level: 0 }))]);
    return (await readWorkbookSheets(checked)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.slice(0, MAX_COLUMNS).map(textOf)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalidField("file", msg("members.import.notAList"));
  }
}
