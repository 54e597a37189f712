// Who each row of a list is, so that importing again doubles nobody.
import { groupedBy, indexedBy, type ImportChoices } from "@gym/contract";
import { searchTextOf } from "../../../utils/folding";
import type { ListedPerson } from "../reading/people";

interface Known {
  fullName: string;
  email: string | null;
  phone: string | null;
}

export interface Match<M extends Known> {
  /** The member that the row is: surely, or because staff said so. */
  member?: M;
  /** A member or an earlier row that it may be. Until staff say otherwise, it is taken for them and skipped. */
  resembles?: M | ListedPerson;
  /** What staff said of that resemblance. */
  answer?: "same" | "different";
  /** Another row of the same name, which is told apart by an address or a phone. */
  namesake?: ListedPerson;
}

/** What people are compared by. */
interface Traits<T> {
  of: T;
  /** The same for "Lee, Sam" and "sam lee". */
  name: string;
  email: string | null;
  digits: string;
}

function traitsOf<T extends Known>(known: T): Traits<T> {
  const { fullName, email, phone } = known;
  const words = searchTextOf({ fullName: fullName.replace(/[,-]/g, " ") });
  return {
    of: known,
    name: words.split(/\s+/).sort().join(" ") || fullName,
    email,
    digits: phone?.replace(/\D/g, "") ?? "",
  };
}

function areToldApart(a: Traits<Known>, b: Traits<Known>): boolean {
  if (a.email && b.email) return a.email !== b.email;
  return !!a.digits && !!b.digits && a.digits !== b.digits;
}

/** Each member is given to one row at most, and the surest evidence is used first, whatever the order of the rows. */
export function matchPeople<M extends Known>(
  people: ListedPerson[],
  members: M[],
  answers: ImportChoices["people"] = {},
): Map<ListedPerson, Match<M>> {
  type Row = Traits<ListedPerson>;
  const [rows, known] = [people.map(traitsOf), members.map(traitsOf)];
  const byEmail = groupedBy(known, ({ email }) => email);
  const byName = groupedBy(known, ({ name }) => name);
  const firstRowWith = indexedBy(rows.toReversed(), ({ email }) => email);
  const matches = new Map<ListedPerson, Match<M>>();
  const claimed = new Set<Traits<M>>();
  const unmatched = (): Row[] => rows.filter((row) => !matches.has(row.of));

  const holding = ({ email }: Row): Traits<M>[] =>
    email ? (byEmail.get(email) ?? []) : [];
  const namedLike = ({ name }: Row): Traits<M>[] => byName.get(name) ?? [];
  // A member with no address is known by name alone, but only in a row that brings them no address of their own.
  const namedLikeIfNoAddress = (row: Row): Traits<M>[] =>
    row.email && !byEmail.has(row.email) && firstRowWith.get(row.email) === row
      ? []
      : namedLike(row);

  /** With no test of sureness, the match is only a resemblance. */
  function claim(
    candidates: (row: Row) => Traits<M>[],
    isSurely?: (member: Traits<M>, row: Row) => boolean,
  ): void {
    for (const row of unmatched()) {
      const found = candidates(row).find(
        (one) => (isSurely?.(one, row) ?? true) && !claimed.has(one),
      );
      if (!found) continue;
      claimed.add(found);
      const answer = isSurely ? "same" : answers[row.of.line];
      matches.set(row.of, {
        answer,
        member: answer === "same" ? found.of : undefined,
        resembles: isSurely ? undefined : found.of,
      });
    }
  }

  claim(holding, (member, row) => member.name === row.name);
  claim(
    namedLikeIfNoAddress,
    (member, row) => !member.email && member.digits === row.digits,
  );
  claim(
    namedLikeIfNoAddress,
    (member, row) => !member.email && !areToldApart(member, row),
  );
  claim(namedLike);
  claim(holding);

  const placed = groupedBy(
    rows.filter((row) => matches.has(row.of)),
    ({ name }) => name,
  );
  for (const row of unmatched()) {
    const others = placed.get(row.name) ?? [];
    const twin = others.find((other) => !areToldApart(other, row));
    matches.set(
      row.of,
      twin
        ? { resembles: twin.of, answer: answers[row.of.line] }
        : { namesake: others[0]?.of },
    );
    others.push(row);
    placed.set(row.name, others);
  }
  return matches;
}
