import { addCatalogue, type Catalogue, type Language } from "@gym/contract";

const DOWNLOADS: Record<Language, () => Promise<Catalogue>> = {
  en: async () => (await import("@gym/contract/catalogues/en")).en,
  es: async () => (await import("@gym/contract/catalogues/es")).es,
  it: async () => (await import("@gym/contract/catalogues/it")).it,
};

export async function loadCatalogue(language: Language): Promise<void> {
  addCatalogue(language, await DOWNLOADS[language]());
  document.documentElement.lang = language;
}
