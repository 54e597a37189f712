import {
  refusalSchema,
  t,
  type RefusalBody,
  type RefusalCode,
} from "@gym/contract";
import { isAxiosError } from "axios";

/** Failures that the app finds by itself. Their words are the message `failure.CODE`. */
type LocalCode =
  "NO_CONNECTION" | "TIMED_OUT" | "UNEXPECTED" | "UNREADABLE_REPLY";

type Code = RefusalCode | LocalCode;

/** Why a call failed, in words that can be shown as they are. */
export class CallFailure extends Error {
  constructor(
    readonly refusal: RefusalBody,
    /** 0 where no answer came. */
    readonly status: number,
  ) {
    super(refusal.message);
  }

  is(...codes: Code[]): boolean {
    return codes.some((code) => code === this.refusal.code);
  }

  /** A server whose disk is full or locked cannot take changes, but can still be read. */
  get unreachable(): boolean {
    return (
      this.is("NO_CONNECTION", "TIMED_OUT") ||
      this.refusal.cause === "unreachable"
    );
  }

  /** The server may or may not have acted, so the call is worth repeating with the same key. */
  get unanswered(): boolean {
    return this.is("NO_CONNECTION", "TIMED_OUT") || this.status >= 500;
  }
}

const local = (code: LocalCode, status = 0): CallFailure =>
  new CallFailure({ code, message: t(`failure.${code}`) }, status);

export function signedOutFailure(): CallFailure {
  return new CallFailure(
    { code: "TOKEN_INVALID", message: t("refusal.TOKEN_INVALID") },
    401,
  );
}

/** JSON of a shape that this app does not know needs an update. Any other body came from a proxy or a Wi-Fi sign-in page. */
export function unreadableFailure(body: unknown): CallFailure {
  return local(typeof body === "object" ? "UNREADABLE_REPLY" : "UNEXPECTED");
}

/** The one place where anything thrown becomes plain text. */
export function failureOf(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (!isAxiosError(error)) return local("UNEXPECTED");
  if (!error.response)
    return local(error.code === "ETIMEDOUT" ? "TIMED_OUT" : "NO_CONNECTION");
  const refusal = refusalSchema.safeParse(error.response.data).data;
  // Anything else came from a proxy or a Wi-Fi sign-in page, whose 401 must not sign anyone out.
  if (!refusal) return local("NO_CONNECTION");
  const [only, ...more] = Object.values(refusal.fields ?? {});
  const message = only && more.length === 0 ? only : refusal.message;
  return new CallFailure({ ...refusal, message }, error.response.status);
}
