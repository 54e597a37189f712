import { getLocales } from "expo-localization";

/** Language tags, the most wanted first. */
export const preferredLanguages = (): string[] =>
  getLocales().map(({ languageTag }) => languageTag);
