import { z } from "zod";

export function characterCount(text: string): number {
  return [...text].length;
}

function boundedText(max: number, forbidden: RegExp): z.ZodString {
  return z
    .string("Enter some text")
    .trim()
    .refine(
      (text) => characterCount(text) <= max,
      `Use at most ${max} characters`,
    )
    .refine((text) => !forbidden.test(text), "Remove the control characters");
}

/** One line of text, which may be empty. */
export const line = (max: number): z.ZodString => boundedText(max, /\p{Cc}/u);

export const requiredLine = (max: number): z.ZodString =>
  line(max).min(1, "Fill this in");

/** Text that may run over several lines. */
export const prose = (max: number): z.ZodString =>
  boundedText(max, /[^\P{Cc}\n\r\t]/u);

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const id = z.guid("That is not an id");
export const byId = z.object({ id });

export const day = z.iso
  .date("Choose a real date")
  .refine(
    (date) => date >= "2000" && date < "2200",
    "Choose a date from 2000 to 2199",
  );

export const clockTime = z
  .string("Enter a time such as 18:00")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time such as 18:00");

export const weekday = wholeNumber(1, 7);

export const emailAddress = z
  .string("Enter an e-mail address")
  .trim()
  .toLowerCase()
  .max(254, "That address is too long")
  .regex(
    /^[^\s@,;<>\p{Cc}]+@([^\s@,;<>.\p{Cc}]+\.)+[^\s@,;<>.\p{Cc}]+$/u,
    "Enter an e-mail address, such as name@example.com",
  );

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,800}$/, "That is not a cursor")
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
