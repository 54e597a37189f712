// The names of months and weekdays, whole or shortened, in every language of the catalogue.
import { DEFAULT_LOCALE, inLocale, LANGUAGES, t } from "@gym/contract";
import { foldText } from "../../../utils/folding";

const SHORTEST = 3;

function namesIn(
  key: "date.months.long" | "date.weekdays.long",
): (word: string) => number | undefined {
  let lists: string[][] | undefined;
  return (word) => {
    lists ??= LANGUAGES.map((language) =>
      foldText(inLocale({ ...DEFAULT_LOCALE, language }, () => t(key))).split(
        "|",
      ),
    );
    if (word.length < SHORTEST) return undefined;
    const singular = word.length > SHORTEST ? word.replace(/s$/, "") : word;
    return lists
      .map((names) => names.findIndex((name) => name.startsWith(singular)) + 1)
      .find(Boolean);
  };
}

/** January is 1. The word must be folded. */
export const monthNamed = namesIn("date.months.long");

/** Monday is 1. The word must be folded. */
export const weekdayNamed = namesIn("date.weekdays.long");
