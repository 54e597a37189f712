// Which row of a member list has the headings, and which column is which.
import {
  msg,
  type ColumnUse,
  type ImportChoices,
  type ImportField,
  type Message,
} from "@gym/contract";
import { wordsOf } from "../../../utils/folding";
import {
  BARE_BALANCE,
  BARE_UNIT,
  FORMAT_HINT,
  HEADINGS,
  SMALL_WORDS,
  UNRELATED,
} from "./headings";
import { MAX_COLUMNS } from "./tables";

export const LINES_ABOVE_HEADINGS = 30;
const MAX_HEADING_LENGTH = 100;

/** Fields that several columns can add up to, such as two surnames. */
const SHARED: ColumnUse[] = [
  ...(["firstName", "lastName", "status", "fixedDays", "note"] as const),
  "ignored",
];
/** Where two columns could be one of these, staff must choose. For any other field, both are left ignored. */
const ESSENTIAL: ImportField[] = [
  "fullName",
  "email",
  "endDate",
  "sessionsLeft",
];

export function plainHeading(cell: string): string {
  const spaced = cell
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(FORMAT_HINT, "");
  const plain = wordsOf(spaced)
    .filter((word) => !SMALL_WORDS.has(word))
    .join(" ")
    .replace(/\bmail\b/, "email");
  // A heading with a currency sign is about money, even if it is "Balance".
  return UNRELATED.test(plain) || /\p{Sc}/u.test(cell) ? "" : plain;
}

function positionsOf<T>(items: T[], matches: (item: T) => boolean): number[] {
  return items.flatMap((item, index) => (matches(item) ? [index] : []));
}

/** Gives each field the columns that match its surest heading. Two may get the same field. */
function guessUses(headings: string[]): ColumnUse[] {
  const uses = headings.map((): ColumnUse => "ignored");
  for (const { field, patterns } of HEADINGS) {
    const best = patterns
      .map((pattern) => positionsOf(headings, (text) => pattern.test(text)))
      .find((positions) => positions.length > 0);
    const isSure =
      best?.length === 1 || SHARED.includes(field) || ESSENTIAL.includes(field);
    for (const position of isSure ? (best ?? []) : []) uses[position] = field;
  }
  return uses;
}

const replaced = (
  uses: ColumnUse[],
  fields: ColumnUse[],
  use: ColumnUse,
): ColumnUse[] => uses.map((old) => (fields.includes(old) ? use : old));

/** Beside a first or last name, "Name" is the other half. "Full name" needs neither. */
function settleNames(uses: ColumnUse[], headings: string[]): ColumnUse[] {
  const [first, last] = [uses.includes("firstName"), uses.includes("lastName")];
  const heading = headings[uses.indexOf("fullName")];
  if (heading === undefined || !(first || last)) return uses;
  if (heading.includes(" ") || heading === "nominativo")
    return replaced(uses, ["firstName", "lastName"], "ignored");
  const half = last ? "firstName" : "lastName";
  return replaced(uses, ["fullName"], first && last ? "ignored" : half);
}

/** What is left comes from its own column, or else from a total less those used. */
function settleSessions(uses: ColumnUse[], headings: string[]): ColumnUse[] {
  const halves: ColumnUse[] = ["sessionsTotal", "sessionsUsed"];
  if (uses.includes("sessionsLeft")) return replaced(uses, halves, "ignored");
  const bareUse = uses.includes("sessionsUsed")
    ? "sessionsTotal"
    : "sessionsLeft";
  const settled = uses.includes("sessionsTotal")
    ? uses
    : uses.map((use, position) =>
        BARE_UNIT.test(headings[position] ?? "") ? bareUse : use,
      );
  return halves.every((half) => settled.includes(half))
    ? settled
    : replaced(settled, halves, "ignored");
}

const holdsMoney = (rows: string[][], position: number): boolean =>
  rows.some((row) => /\p{Sc}|[.,]\d\d\s*$/u.test(row[position] ?? ""));

/** What each column is used for: staff's choice where they made one, and otherwise what its heading says. The first row is the headings. */
export function columnUses(
  [cells = [], ...rows]: string[][],
  chosen: ImportChoices["columns"] = {},
): ColumnUse[] {
  const width = rows.reduce(
    (most, row) => Math.max(most, row.length),
    cells.length,
  );
  const headings = Array.from({ length: width }, (_, position) => {
    const heading = plainHeading(cells[position] ?? "");
    return BARE_BALANCE.test(heading) && holdsMoney(rows, position)
      ? ""
      : heading;
  });
  const taken = Object.values(chosen).filter((use) => !SHARED.includes(use));
  const guessed = guessUses(headings).map(
    (use, position) => chosen[position] ?? use,
  );
  return settleSessions(settleNames(guessed, headings), headings).map(
    (use, position) =>
      chosen[position] ?? (taken.includes(use) ? "ignored" : use),
  );
}

/** Why people cannot be read from these columns, if they cannot. */
export function columnProblem(
  uses: ColumnUse[],
  headings: string[],
): Message | undefined {
  if (!uses.includes("fullName") && !uses.includes("firstName"))
    return msg("members.import.noNameColumn");
  if (
    !uses.includes("sessionsLeft") &&
    uses.includes("sessionsTotal") !== uses.includes("sessionsUsed")
  )
    return msg("members.import.halfABalance");
  const second = uses.findIndex(
    (use, position) => !SHARED.includes(use) && uses.indexOf(use) < position,
  );
  if (second < 0) return undefined;
  return msg("members.import.rivalColumns", {
    first: headings[uses.indexOf(uses[second] ?? "ignored")] ?? "",
    second: headings[second] ?? "",
  });
}

/** The row near the top with the most known headings, or else the widest. A row with an address or a date is a person's. */
export function findHeadingRow(
  rows: string[][],
): { index: number; score: number } | undefined {
  const top = rows.slice(0, LINES_ABOVE_HEADINGS).map((row) => {
    const cells = row.slice(0, MAX_COLUMNS).filter((cell) => cell.trim());
    const known = guessUses(cells.map(plainHeading)).filter(
      (use) => use !== "ignored",
    );
    const isPerson = cells.some((cell) => /@|^\d+[-/.]\d+[-/.]\d+$/.test(cell));
    return isPerson ? 0 : new Set(known).size * MAX_COLUMNS + cells.length;
  });
  const score = Math.max(0, ...top);
  return score > 0 ? { index: top.indexOf(score), score } : undefined;
}
