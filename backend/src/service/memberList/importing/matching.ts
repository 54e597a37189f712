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

/** "Lee, Sam" and "sam lee" are one name. */
const nameKey = ({ fullName }: Known): string =>
  searchTextOf({ fullName: fullName.replace(/[,-]/g, " ") })
    .split(/\s+/)
    .sort()
    .join(" ") || fullName;

const digitsOf = ({ phone }: Known): string => phone?.replace(/\D/g, "") ?? "";

function areToldApart(a: Known, b: Known): boolean {
  if (a.email && b.email) return a.email !== b.email;
  return !!digitsOf(a) && !!digitsOf(b) && digitsOf(a) !== digitsOf(b);
}

/** Each member is given to one row at most, and the surest evidence is used first, whatever the order of the rows. */
export function matchPeople<M extends Known>(
  people: ListedPerson[],
  members: M[],
  answers: ImportChoices["people"] = {},
): Map<ListedPerson, Match<M>> {
  const names = new Map(
    [...people, ...members].map((known) => [known as Known, nameKey(known)]),
  );
  const byEmail = indexedBy(members, (member) => member.email);
  const byName = groupedBy(members, (member) => names.get(member));
  const rowsByName = groupedBy(people, (person) => names.get(person));
  const matches = new Map<ListedPerson, Match<M>>();
  const claimed = new Set<M>();

  const holderOf = ({ email }: ListedPerson): M | undefined =>
    email ? byEmail.get(email) : undefined;
  const namedLike = (person: ListedPerson): M[] =>
    byName.get(names.get(person)) ?? [];
  const claim = (
    candidates: (person: ListedPerson) => (M | undefined)[],
    { sure }: { sure: boolean },
  ): void => {
    for (const person of people.filter((row) => !matches.has(row))) {
      const member = candidates(person).find((m) => m && !claimed.has(m));
      if (!member) continue;
      claimed.add(member);
      const answer = answers[person.line];
      matches.set(
        person,
        sure
          ? { member }
          : {
              resembles: member,
              answer,
              member: answer === "same" ? member : undefined,
            },
      );
    }
  };

  const firstRowWith = indexedBy(people.toReversed(), (row) => row.email);
  // A member with no address is known by name alone, but only in a row that brings them no address of their own.
  const withoutAddress = (person: ListedPerson): M[] =>
    !person.email ||
    holderOf(person) ||
    firstRowWith.get(person.email) !== person
      ? namedLike(person).filter(({ email }) => !email)
      : [];

  const sure = { sure: true };
  claim((row) => namedLike(row).filter((m) => m === holderOf(row)), sure);
  claim(
    (row) => withoutAddress(row).filter((m) => digitsOf(m) === digitsOf(row)),
    sure,
  );
  claim(
    (row) => withoutAddress(row).filter((m) => !areToldApart(m, row)),
    sure,
  );
  claim(namedLike, { sure: false });
  claim((row) => [holderOf(row)], { sure: false });

  for (const person of people.filter((row) => !matches.has(row))) {
    const others = (rowsByName.get(names.get(person)) ?? []).filter(
      (other) => other !== person && matches.has(other),
    );
    const twin = others.find((other) => !areToldApart(other, person));
    matches.set(
      person,
      twin
        ? { resembles: twin, answer: answers[person.line] }
        : { namesake: others[0] },
    );
  }
  return matches;
}
