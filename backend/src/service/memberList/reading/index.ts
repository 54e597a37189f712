// From a file's bytes to checked people. Any bad row refuses the whole file.
import {
  msg,
  t,
  inLocale,
  type ColumnUse,
  type ImportLayout,
  type ImportOptions,
  type ImportReport,
  type Locale,
} from "@gym/contract";
import { invalidField, Refusal } from "../../../utils/refusal";
import { columnProblem, columnUses, findHeadingRow } from "./columns";
import { encodingOf, readCsv } from "./csv";
import { nameOf, readEntries, tidy, type Entry } from "./entries";
import { readPeople, type ListedPerson } from "./people";
import type { Table } from "./tables";
import { isWorkbook, readWorkbook } from "./workbook";

const SAMPLE_LENGTH = 60;
const NAMES_SHOWN = 6;

export interface MemberList {
  layout: ImportLayout;
  people: ListedPerson[];
  passedOver: ImportReport["passedOver"];
}

/** The sheet that staff chose, or else the first of those with the best heading row. */
function tableWithMembers(
  tables: Table[],
  chosen: string | undefined,
): Table & { headingIndex: number } {
  const [best] = tables
    .filter(({ name }) => chosen === undefined || name === chosen)
    .map((table) => ({ ...table, heading: findHeadingRow(table.rows) }))
    .sort((a, b) => (b.heading?.score ?? 0) - (a.heading?.score ?? 0));
  if (!best?.heading)
    throw invalidField("file", msg("members.import.noHeadings"));
  return { ...best, headingIndex: best.heading.index };
}

/** Every column that has a heading or a value. The first row is the headings. */
function describeColumns(
  [cells = [], ...rows]: string[][],
  uses: ColumnUse[],
): ImportLayout["columns"] {
  const all = uses.map((use, position) => {
    const sample = rows.find((row) => row[position]?.trim())?.[position];
    return {
      heading:
        tidy(cells[position] ?? "").slice(0, SAMPLE_LENGTH) ||
        (sample ? t("members.import.column", { number: position + 1 }) : ""),
      sample: tidy(sample ?? "").slice(0, SAMPLE_LENGTH),
      use,
    };
  });
  const headingsOf = (ignored: boolean): string[] =>
    all
      .filter(({ heading, use }) => heading && (use === "ignored") === ignored)
      .map(({ heading }) => heading);
  return { used: headingsOf(false), ignored: headingsOf(true), all };
}

/** Names first. Where only other cells have accents, those show the encoding instead. */
function accentedTexts(entries: Entry[]): string[] {
  const texts = [
    ...entries.map(nameOf),
    ...entries.flatMap(({ plan, note }) => [...plan, ...note]),
  ].filter((text) => /\P{ASCII}/u.test(text));
  return [...new Set(texts)]
    .slice(0, NAMES_SHOWN)
    .map((text) => text.slice(0, SAMPLE_LENGTH));
}

export async function readMemberList(
  bytes: Uint8Array,
  options: Pick<ImportOptions, "dateOrder" | "encoding" | "choices">,
  locale: Locale,
): Promise<MemberList> {
  const encoding = isWorkbook(bytes)
    ? null
    : encodingOf(bytes, options.encoding);
  const tables = encoding
    ? [readCsv(bytes, encoding)]
    : await readWorkbook(bytes);
  const { name, rows, headingIndex } = tableWithMembers(
    tables,
    options.choices.sheet,
  );
  const uses = columnUses(rows.slice(headingIndex), options.choices.columns);
  const { entries, passedOver } = readEntries(rows, headingIndex, uses);
  const isUnicode = !encoding || encoding.startsWith("utf");
  const layout = {
    columns: inLocale(locale, () =>
      describeColumns(rows.slice(headingIndex), uses),
    ),
    encoding,
    accentedNames: isUnicode ? [] : accentedTexts(entries),
    sheet: name,
    sheets: tables.flatMap((table) => table.name ?? []),
  };
  try {
    const headings = layout.columns.all.map(({ heading }) => heading);
    const problem = columnProblem(uses, headings);
    if (problem) throw invalidField("file", problem);
    if (entries.length === 0)
      throw invalidField("file", msg("members.import.noMembers"));
    const people = readPeople(entries, options.dateOrder || undefined);
    return { layout, people, passedOver };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal({ ...error.objection, facts: layout });
  }
}
