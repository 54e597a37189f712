import { DEFAULT_LOCALE, firstKnownLanguage, type Locale } from "@gym/contract";
import type { FastifyRequest } from "fastify";

/** Someone signed in has their own language, or else the gym's. Anyone else has what they ask for, or else English. */
export function localeOf({ caller, scope, headers }: FastifyRequest): Locale {
  // A request can be refused before the gym has been read.
  const gym: Locale = scope?.gym ?? DEFAULT_LOCALE;
  const language = caller
    ? (caller.language ?? gym.language)
    : firstKnownLanguage(headers["accept-language"]?.split(",") ?? []);
  return { language: language ?? DEFAULT_LOCALE.language, clock: gym.clock };
}
