import {
  DEFAULT_LOCALE,
  fieldObjection,
  inLocale,
  objectionText,
  REFUSAL_STATUS,
  say,
  type Locale,
  type Objection,
  type RefusalBody,
  type RefusalCode,
  type Wording,
} from "@gym/contract";
import { addAllCatalogues } from "@gym/contract/catalogues";

addAllCatalogues();

/** An expected no. Thrown inside a write, it undoes all of that write. */
export class Refusal extends Error {
  readonly status: number;
  readonly objection: Objection;

  constructor(why: RefusalCode | Objection) {
    const objection = typeof why === "string" ? { code: why } : why;
    super(inLocale(DEFAULT_LOCALE, () => objectionText(objection)));
    this.status = REFUSAL_STATUS[objection.code];
    this.objection = objection;
  }

  bodyIn(locale: Locale): RefusalBody {
    const { fields, ...rest } = this.objection;
    return inLocale(locale, () => ({
      ...rest,
      message: objectionText(rest),
      fields:
        fields &&
        Object.fromEntries(
          Object.entries(fields).map(([field, why]) => [field, say(why)]),
        ),
    }));
  }
}

export function refuseIf(objection: Objection | null): void {
  if (objection) throw new Refusal(objection);
}

export function invalidField(field: string, message: Wording): Refusal {
  return new Refusal(fieldObjection(field, message));
}

/** One refusal for everything wrong with an input, by field. */
export function invalidInput(
  problems: [field: string, message: string][],
): Refusal {
  const fields: Record<string, string> = {};
  for (const [field, text] of problems) fields[field] ??= text;
  const message = problems
    .map(([field, text]) => (field ? `${field}: ${text}` : text))
    .join("; ");
  return new Refusal({ code: "INVALID_INPUT", message, fields });
}

export function found<T>(row: T | undefined): T {
  if (row === undefined) throw new Refusal("NOT_FOUND");
  return row;
}

/** Someone else's row is as good as missing. */
export function ownedBy<T extends { memberId: string }>(
  memberId: string,
  row: T | undefined,
): T {
  return found(row?.memberId === memberId ? row : undefined);
}
