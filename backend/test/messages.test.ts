import {
  inLocale,
  LANGUAGES,
  msg,
  readTime,
  say,
  sayTime,
} from "@gym/contract";
import { CATALOGUES } from "@gym/contract/catalogues";
import { describe, expect, it } from "vitest";
import { openGym } from "./support/gym";

const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const { en } = CATALOGUES;

describe.each(LANGUAGES)("the catalogue in %s", (language) => {
  const catalogue = CATALOGUES[language];

  it("has every message, and no other", () => {
    expect(Object.keys(catalogue).sort()).toEqual(Object.keys(en).sort());
  });

  it("has the English placeholders in each", () => {
    // "One class" may be written with no figure.
    const needed = (key, text) =>
      placeholders(text).filter(
        (name) => !(key.endsWith("_one") && name === "{{count}}"),
      );
    for (const [key, text] of Object.entries(catalogue))
      expect.soft(needed(key, text), key).toEqual(needed(key, en[key] ?? ""));
  });

  it("has both forms of each plural", () => {
    for (const key of Object.keys(catalogue).filter((each) =>
      /_(one|other)$/.test(each),
    ))
      for (const form of ["one", "other"])
        expect.soft(key.replace(/[a-z]+$/, form) in catalogue, key).toBe(true);
  });
});

it("words a stored message for each reader, and leaves what people typed alone", () => {
  const stored = JSON.parse(
    JSON.stringify([
      msg("common.sessions", { count: 1 }),
      msg("dates.use", {
        range: { fromDate: "2027-03-01", toDate: "2027-03-07" },
      }),
      msg("common.copy", { label: "$t(common.save) {{label}} $& <b>" }),
    ]),
  );
  const worded = (language) =>
    inLocale({ language, clock: 24 }, () => say(stored));
  expect(worded("en")).toBe(
    "1 session Use 1 – 7 March Copy $t(common.save) {{label}} $& <b>",
  );
  expect(worded("es")).toBe(
    "1 sesión Usar 1 – 7 de marzo Copiar $t(common.save) {{label}} $& <b>",
  );
});

it("reads back every time that either clock shows, and times as people type them", () => {
  for (const language of LANGUAGES)
    for (const time of ["00:05", "09:30", "12:00", "18:45"])
      expect(
        readTime(inLocale({ language, clock: 12 }, () => sayTime(time))),
      ).toBe(time);
  expect(
    ["7", "18.30", "1830", "6 PM", "12am", "24:00", "13 pm", "soon"].map(
      readTime,
    ),
  ).toEqual([
    "07:00",
    "18:30",
    "18:30",
    "18:00",
    "00:00",
    undefined,
    undefined,
    undefined,
  ]);
});

it("refuses in the caller's language, else the gym's, and in English for a caller with none", async () => {
  const { desk, nobody } = await openGym();
  const member = await desk.member();
  const refusal = async (who, options) =>
    (await who.raw("GET", "/members", undefined, options)).body;
  const english = { code: "STAFF_ONLY", message: "Only staff can do that" };
  expect(await refusal(member)).toEqual(english);
  await desk.patch("/settings", { language: "es" });
  expect(await refusal(member)).toEqual({
    ...english,
    message: "Solo el personal puede hacer eso",
  });
  await member.patch("/me", { language: "it" });
  expect((await refusal(member)).message).toBe("Solo lo staff può farlo");
  expect(
    (await member.raw("PATCH", "/me", { reminderMinutes: -1 })).body.fields,
  ).toEqual({
    reminderMinutes: "Inserisci un numero intero da 0 a 10080",
  });
  expect((await refusal(nobody)).message).toBe(en["refusal.TOKEN_INVALID"]);
  expect(
    (
      await refusal(nobody, {
        headers: { "accept-language": "de, it-CH;q=0.8" },
      })
    ).message,
  ).toBe(CATALOGUES.it["refusal.TOKEN_INVALID"]);
});
