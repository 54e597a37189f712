// Which column of a member list is which, by the words in its heading.
import { foldText } from "../../utils/folding";
import { invalidField } from "../../utils/refusal";

// Each list runs from the surest heading to the loosest. Headings are in lower case, words apart.
const HEADINGS = {
  email: [
    /^(e ?mail|mail|correo|courriel)( address| adresse| electronico)?$/,
    /\be ?mail\b/,
  ],
  fullName: [
    /^(full|member|client|customer|display) ?name$/,
    /^(name|names|nombre|nom)$/,
    /^(member|client|customer|athlete)s?$/,
  ],
  firstName: [
    /^((member|client|customer) )?(first ?name|given ?name|forename|first|vorname|prenom)s?$/,
  ],
  middleName: [/^middle ?name$/],
  lastName: [
    /^((member|client|customer) )?(last ?name|sur ?name|family ?name|last|nachname|apellidos?)$/,
  ],
  endDate: [
    /^(membership )?(end ?date|ends?|ends on|expiry ?date|expiration ?date|expiry|expiration|expires( on| at)?)$/,
    /\b(expir\w*|exp|ends?|ending|until|valid (to|through|thru))\b/,
  ],
  sessionsLeft: [
    /^(sessions|credits|classes|visits) ?(left|remaining)$|^remaining ?(sessions|credits|classes|visits)$/,
    /\b(left|remaining)\b|\b(session|credit|class|visit)\w* (balance|available)\b/,
    /^(sessions?|credits?|classes)$/,
  ],
  status: [/^((account|member|client) )?status$/],
} satisfies Record<string, RegExp[]>;

/** Headings that hold a word above, but mean something else. */
const UNRELATED =
  /\b(emergency|guardian|parent|card|opt|consent|subscri\w*|verified|marketing|days|make ?ups?|waiver|medical|insurance)\b/;

export type Column = keyof typeof HEADINGS;
export type Columns = Partial<Record<Column, number>>;

function wordsOf(heading: string): string {
  const spaced = heading
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/\([^)]*\)|\[[^\]]*\]/g, "");
  return foldText(spaced)
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

function candidates(headings: string[], column: Column): number[] {
  const matches = HEADINGS[column].map((pattern) =>
    headings.flatMap((words, index) =>
      pattern.test(words) && !UNRELATED.test(words) ? [index] : [],
    ),
  );
  return matches.find((indexes) => indexes.length > 0) ?? [];
}

/** Null unless these cells are the heading row: one that has a name and an e-mail column. */
export function readHeadings(cells: string[]): Columns | null {
  const headings = cells.map((cell) =>
    cell.includes("@") ? "" : wordsOf(cell),
  );
  const has = (column: Column): boolean =>
    candidates(headings, column).length > 0;
  if (!has("email") || !(has("fullName") || has("firstName"))) return null;

  const columns: Columns = {};
  for (const column of Object.keys(HEADINGS) as Column[]) {
    const [index, rival] = candidates(headings, column);
    if (index !== undefined && rival !== undefined) {
      throw invalidField(
        "file",
        `The columns "${cells[index]}" and "${cells[rival]}" could mean the same. Remove or rename one`,
      );
    }
    columns[column] = index;
  }
  // Beside a first or last name, "Name" is the other half. Beside both, it is not needed.
  const { fullName, firstName, lastName } = columns;
  if (firstName === undefined && lastName === undefined) return columns;
  const plainName =
    fullName !== undefined && !headings[fullName]?.includes(" ");
  if (fullName !== undefined && !plainName)
    return {
      ...columns,
      firstName: undefined,
      middleName: undefined,
      lastName: undefined,
    };
  return {
    ...columns,
    fullName: undefined,
    firstName: firstName ?? fullName,
    lastName: lastName ?? fullName,
  };
}
