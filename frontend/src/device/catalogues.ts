// Hermes has no Intl.PluralRules, which the catalogue's plurals need.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/it.js";
import type { Language } from "@gym/contract";
import { addAllCatalogues } from "@gym/contract/catalogues";

addAllCatalogues();

/** A phone has every language from the start, also in a background task. */
export const loadCatalogue: (
  language: Language,
) => Promise<void> = async () => {};

export async function loadDeskCatalogue(): Promise<void> {}
