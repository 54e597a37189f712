import { en } from "./en";
import { es } from "./es";
import { it } from "./it";
import {
  addCatalogue,
  LANGUAGES,
  type Catalogue,
  type Language,
} from "./locale";

export const CATALOGUES: Record<Language, Catalogue> = { en, es, it };

/** For the server and the phones. A browser downloads one language at a time. */
export function addAllCatalogues(): void {
  for (const language of LANGUAGES)
    addCatalogue(language, CATALOGUES[language]);
}
