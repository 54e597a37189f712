// What both kinds of file are read into.
import { MAX_IMPORT_ROWS, msg } from "@gym/contract";
import { Refusal } from "../../../utils/refusal";

/** With blank and other lines, well above the rows that a list may have. */
export const MAX_LINES = 100_000;
export const MAX_COLUMNS = 200;

export interface Table {
  /** The name of a workbook's sheet. */
  name: string | null;
  /** Line 1 comes first, and blank lines keep their place. */
  rows: string[][];
}

export const tooManyRows = (): Refusal =>
  new Refusal({
    code: "TOO_LARGE",
    message: msg("members.import.tooManyRows", {
      thousands: MAX_IMPORT_ROWS / 1000,
    }),
  });
