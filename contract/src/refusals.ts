import { z } from "zod";

/** Every refusal, with its HTTP status and its plain words. */
export const REFUSALS = {
  INVALID_INPUT: [400, "Some of that is not valid"],
  BAD_CREDENTIALS: [401, "That e-mail and password do not match"],
  TOKEN_INVALID: [401, "Sign in to continue"],
  SIGNED_OUT: [401, "You were signed out"],
  ACCOUNT_INACTIVE: [403, "Ask the gym for access"],
  TEMPORARY_PASSWORD_EXPIRED: [
    403,
    "Your temporary password has expired. Ask the gym for a new one",
  ],
  PASSWORD_CHANGE_REQUIRED: [403, "Choose your own password to continue"],
  WRONG_PASSWORD: [403, "That is not your current password"],
  STAFF_ONLY: [403, "Only staff can do that"],
  NOT_FOUND: [404, "That could not be found"],
  ALREADY_BOOKED: [409, "Already booked in this class"],
  ALREADY_CANCELLED: [409, "That booking is already cancelled"],
  ALREADY_DECIDED: [409, "That request has already been decided"],
  ALREADY_WAITLISTED: [409, "Already on the waitlist for this class"],
  CAPACITY_TOO_LOW: [
    409,
    "More people are booked than that. Remove some from the roster first",
  ],
  CLASS_CANCELLED: [409, "The gym has cancelled this class"],
  CLASS_ENDED: [409, "This class is over"],
  CLASS_FULL: [409, "This class is full"],
  CLASS_NOT_STARTED: [409, "This class has not started yet"],
  CLASS_STARTED: [409, "This class has already started"],
  CREDIT_IN_USE: [409, "The make-up has been used, so the approval stands"],
  CREDIT_NOT_VALID: [409, "That make-up cannot pay for this class"],
  EMAIL_TAKEN: [409, "Someone already has that e-mail address"],
  IDEMPOTENCY_KEY_REUSED: [
    409,
    "That Idempotency-Key was used for a different call",
  ],
  IMPORT_CONFLICT: [409, "The members changed during the import"],
  LAST_STAFF: [409, "The gym needs at least one active staff account"],
  MEMBER_ACTIVE: [409, "Deactivate this member first"],
  MEMBER_ERASED: [409, "This member's personal data has been erased"],
  MEMBER_INACTIVE: [409, "This member is deactivated"],
  MEMBERSHIP_ENDED: [409, "The membership has ended. It needs a renewal first"],
  MEMBERSHIP_SUSPENDED: [409, "The membership is suspended"],
  NO_MEMBERSHIP: [409, "There is no membership yet. A renewal starts one"],
  NO_SESSIONS: [409, "No sessions left"],
  NOT_APPROVED: [409, "Only an approved recovery can be revoked"],
  NOT_WAITING: [409, "That waitlist entry is no longer waiting"],
  NOTHING_TO_RESTORE: [409, "There are no earlier values to restore"],
  OUTSIDE_MEMBERSHIP: [409, "That date is outside the membership"],
  RANGE_OVERLAPS: [
    409,
    "You already have a pending request for some of those days",
  ],
  RENEWAL_PENDING: [409, "You already have a renewal request waiting"],
  SLOT_EXISTS: [409, "This member already has that fixed slot"],
  TOO_MANY_PENDING: [
    409,
    "You have three requests waiting. Withdraw one, or wait for an answer",
  ],
  WEEK_EXISTS: [409, "That week already exists"],
  WEEK_NOT_PUBLISHED: [409, "That week is not published yet"],
  WEEK_PUBLISHED: [
    409,
    "That week is published, so its classes can only be cancelled",
  ],
  TOO_LARGE: [413, "That is too large to send"],
  UPDATE_REQUIRED: [426, "Update the app to continue"],
  TOO_MANY_ATTEMPTS: [429, "Too many tries. Wait a little, then try again"],
  SERVER_FAULT: [500, "Something went wrong at the gym's server"],
  UNAVAILABLE: [
    503,
    "The gym's server cannot reach its database. Try again shortly",
  ],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  // Not an enum: an installed app must be able to read a newer server's codes.
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.number().optional(),
  /** With EMAIL_TAKEN: who has the address. */
  memberId: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** What a shared rule returns when it says no. */
export type Objection = Partial<RefusalBody> & { code: RefusalCode };

export function objectionText({ code, message }: Objection): string {
  return message ?? REFUSALS[code][1];
}

export function fieldObjection(field: string, message: string): Objection {
  return { code: "INVALID_INPUT", message, fields: { [field]: message } };
}
