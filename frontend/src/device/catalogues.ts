import type { Language } from "@gym/contract";
import { addAllCatalogues } from "@gym/contract/catalogues";

addAllCatalogues();

/** A phone has every language from the start, also in a background task. */
export const loadCatalogue: (
  language: Language,
) => Promise<void> = async () => {};
