import { t } from "@gym/contract";
import { failureOf } from "../../../api/failure";
import type { Loadable } from "../../../hooks/useServer";

type Line = string | false | undefined;

export const sentences = (...lines: Line[]): string =>
  lines.filter(Boolean).join(" ");

/** What the server says that a form would do, or why it would refuse. It goes just above the form's button. */
export function sayConsequences<T>(
  { data, error, warning }: Loadable<T> & { warning?: string },
  say: (facts: T) => Line[],
): string | undefined {
  if (data === undefined) return error ? failureOf(error).message : undefined;
  if (error && warning) return warning;
  return sentences(warning, ...say(data)) || undefined;
}

export const sayLeftOut = (reasons: string[]): string =>
  reasons.map((why) => t("planning.week.leftOut", { why })).join("\n");
