// Letters that Unicode does not split into a base and an accent.
const UNSPLIT: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  "’": "'",
};

/** Text as it is compared when case and accents do not matter. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[ßæœøłđðþı’]/g, (letter) => UNSPLIT[letter] ?? letter);
}

const withoutPunctuation = (text: string): string =>
  foldText(text).replace(/[^\p{L}\p{N}\s]|\p{Lm}/gu, "");

/** What a search looks through. Punctuation is left out, so that "obrien" finds O'Brien and "5550101" finds 555-0101. */
export function searchTextOf(person: {
  fullName: string;
  email?: string | null;
  phone?: string | null;
  note?: string | null;
}): string {
  const { fullName, email, phone, note } = person;
  return withoutPunctuation(
    [fullName, email, phone?.replace(/\s/g, ""), note].join(" "),
  ).trim();
}

/** The runs of letters and digits in a text, without case or accents. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .split(/[^\p{L}\p{N}]|\p{Lm}/u)
    .filter(Boolean);
}

/** The same for every spelling of a word or a name that differs only in case, accents or punctuation. */
export const keyOf = (text: string): string => wordsOf(text).join(" ") || text;
