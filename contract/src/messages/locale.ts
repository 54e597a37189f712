import { createInstance } from "i18next";

export const LANGUAGES = ["en", "es", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

/** All that decides how a message is worded. */
export interface Locale {
  language: Language;
  clock: 12 | 24;
}

export const DEFAULT_LOCALE: Locale = { language: "en", clock: 24 };

export type Catalogue = Record<string, string>;

export const i18n = createInstance();

void i18n.init({
  initAsync: false,
  showSupportNotice: false,
  resources: {},
  fallbackLng: DEFAULT_LOCALE.language,
  keySeparator: false,
  nsSeparator: false,
  // Messages become text nodes, never markup. Whatever builds HTML escapes the whole message.
  interpolation: { escapeValue: false },
});

export function addCatalogue(language: Language, catalogue: Catalogue): void {
  i18n.addResourceBundle(language, "translation", catalogue);
}

let current = DEFAULT_LOCALE;

export const currentLocale = (): Locale => current;

/** For the app, which speaks to one person. */
export function setLocale(locale: Locale): void {
  current = locale;
}

/** For the server, which speaks to many. `word` must not wait for anything, or another caller's locale could apply. */
export function inLocale<T>(locale: Locale, word: () => T): T {
  const outer = current;
  current = locale;
  try {
    return word();
  } finally {
    current = outer;
  }
}

/** The first language of ours in a list of tags such as `es-MX`, best first. */
export function firstKnownLanguage(tags: string[]): Language | undefined {
  return tags
    .map((tag) => LANGUAGES.find((known) => known === tag.trim().slice(0, 2)))
    .find(Boolean);
}
