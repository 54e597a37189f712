import { z } from "zod";
import { currentLocale } from "./messages/locale";
import { problem, t } from "./messages/message";

// A check with no message of its own keeps zod's, which is more exact but only in English.
z.config({
  customError: () =>
    currentLocale().language === "en" ? undefined : t("field.invalid"),
});

export function characterCount(text: string): number {
  return [...text].length;
}

function boundedText(max: number, forbidden: RegExp): z.ZodString {
  return z
    .string(problem("field.text"))
    .trim()
    .refine(
      (text) => characterCount(text) <= max,
      problem("field.tooLong", { max }),
    )
    .refine(
      (text) => !forbidden.test(text),
      problem("field.controlCharacters"),
    );
}

/** One line of text, which may be empty. */
export const line = (max: number): z.ZodString => boundedText(max, /\p{Cc}/u);

export const requiredLine = (max: number): z.ZodString =>
  line(max).min(1, problem("field.required"));

/** Text that may run over several lines. */
export const prose = (max: number): z.ZodString =>
  boundedText(max, /[^\P{Cc}\n\r\t]/u);

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = problem("field.wholeNumber", { min, max });
  return z.int(message).min(min, message).max(max, message);
}

export const id = z.guid(problem("field.id"));
export const byId = z.object({ id });

export const day = z.iso
  .date(problem("field.day"))
  .refine((date) => date >= "2000" && date < "2200", problem("field.dayRange"));

export const clockTime = z
  .string(problem("field.time"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem("field.time"));

export const weekday = wholeNumber(1, 7);

export const emailAddress = z
  .string(problem("field.email"))
  .trim()
  .toLowerCase()
  .max(254, problem("field.emailTooLong"))
  .regex(
    /^[^\s@,;<>\p{Cc}]+@([^\s@,;<>.\p{Cc}]+\.)+[^\s@,;<>.\p{Cc}]+$/u,
    problem("field.emailShape"),
  );

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,800}$/, problem("field.cursor"))
    .optional(),
  limit: z.coerce.number<number>().pipe(wholeNumber(1, 200)).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export function listOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{
  items: z.ZodArray<T>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface Listing<T> {
  items: T[];
  nextCursor?: string;
}

/** An enum in a reply. A value from a newer server reads as `unknownAs`, so that an installed app keeps working. */
export function openEnum<const T extends readonly string[]>(
  values: T,
  unknownAs: T[number],
): z.ZodCatch<z.ZodEnum<z.core.util.ToEnum<T[number]>>> {
  return z.enum(values).catch(unknownAs as never);
}

export const nothing = z.object({});

/** An instant, with what the gym's wall clock showed then. */
export const momentSchema = z.object({
  at: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});
export type GymMoment = z.infer<typeof momentSchema>;

export const platformSchema = z.enum(["ios", "android", "web"]);
export type AppPlatform = z.infer<typeof platformSchema>;
