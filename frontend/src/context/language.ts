import {
  DEFAULT_LOCALE,
  firstKnownLanguage,
  setLocale,
  type Language,
  type Locale,
} from "@gym/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { loadCatalogue } from "../device/catalogues";
import { preferredLanguages } from "../device/preferredLanguages";

const KEY = "locale";

const keyOf = ({ language, clock }: Locale): string => `${language} ${clock}`;

/** Changes when the app's words do, so that whatever reads it is drawn again. Each screen does, and so must a memoized part of one. */
export const useLocaleKey = create<string>(() => keyOf(DEFAULT_LOCALE));

export function deviceLanguage(): Language | undefined {
  return firstKnownLanguage(preferredLanguages());
}

export const firstLanguage = (): Language =>
  deviceLanguage() ?? DEFAULT_LOCALE.language;

let wanted = DEFAULT_LOCALE;

/** Resolves to whether the app's words changed. Rejects where the language cannot be downloaded. */
export async function speak(locale: Locale): Promise<boolean> {
  wanted = locale;
  await loadCatalogue(locale.language);
  if (wanted !== locale) return false;
  setLocale(locale);
  const changed = keyOf(locale) !== useLocaleKey.getState();
  useLocaleKey.setState(keyOf(locale));
  await AsyncStorage.setItem(KEY, JSON.stringify(locale));
  return changed;
}

/** Takes up the language that this device last used, with no need of the server. */
export async function resumeLanguage(): Promise<void> {
  const last = JSON.parse(
    (await AsyncStorage.getItem(KEY)) ?? "null",
  ) as Locale | null;
  await speak(last ?? { ...DEFAULT_LOCALE, language: firstLanguage() });
}
