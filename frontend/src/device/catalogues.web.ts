import {
  addCatalogue,
  currentLocale,
  type Catalogue,
  type Language,
} from "@gym/contract";

type Download = () => Promise<Record<string, Catalogue>>;

const DOWNLOADS: Record<Language, { everyone: Download; desk: Download }> = {
  en: {
    everyone: () => import("@gym/contract/catalogues/en/everyone"),
    desk: () => import("@gym/contract/catalogues/en/desk"),
  },
  es: {
    everyone: () => import("@gym/contract/catalogues/es/everyone"),
    desk: () => import("@gym/contract/catalogues/es/desk"),
  },
  it: {
    everyone: () => import("@gym/contract/catalogues/it/everyone"),
    desk: () => import("@gym/contract/catalogues/it/desk"),
  },
};

const parts = new Set<"everyone" | "desk">(["everyone"]);
let lastAskedFor: Language = currentLocale().language;

export async function loadCatalogue(language: Language): Promise<void> {
  lastAskedFor = language;
  await Promise.all(
    [...parts].map(async (part) =>
      addCatalogue(language, (await DOWNLOADS[language][part]())[part] ?? {}),
    ),
  );
  document.documentElement.lang = lastAskedFor;
}

/** From now on, the desk's messages are downloaded too. */
export async function loadDeskCatalogue(): Promise<void> {
  parts.add("desk");
  await loadCatalogue(lastAskedFor);
}
