import { z } from "zod";
import { msg, say } from "../messages/message";
import type { Wording } from "../messages/types";
import { accessRefusals } from "./access";
import { bookingRefusals } from "./booking";
import { commonRefusals } from "./common";
import { membershipRefusals } from "./membership";
import { planningRefusals } from "./planning";
import { releasesRefusals } from "./releases";
import { requestsRefusals } from "./requests";
import { serverRefusals } from "./server";

/** Every refusal, with its HTTP status. Its words are the message `refusal.CODE`. */
export const REFUSAL_STATUS = {
  ...accessRefusals,
  ...bookingRefusals,
  ...commonRefusals,
  ...membershipRefusals,
  ...planningRefusals,
  ...releasesRefusals,
  ...requestsRefusals,
  ...serverRefusals,
};

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  // Not an enum: an installed app must be able to read a newer server's codes.
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.number().optional(),
  /** With EMAIL_TAKEN: who has the address. */
  memberId: z.string().optional(),
  /** With UNAVAILABLE: what is wrong with the server. */
  cause: z.string().optional(),
  /** With FACTS_CHANGED: what the route's preview would now answer. */
  facts: z.unknown().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** What a rule returns when it says no. It is worded later, for whoever reads it. */
export interface Objection extends Omit<RefusalBody, "message" | "fields"> {
  code: RefusalCode;
  message?: Wording;
  fields?: Record<string, Wording>;
}

export function objectionWording({ code, message }: Objection): Wording {
  return message ?? msg(`refusal.${code}`);
}

export function objectionText(objection: Objection): string {
  return say(objectionWording(objection));
}

export function fieldObjection(field: string, message: Wording): Objection {
  return { code: "INVALID_INPUT", message, fields: { [field]: message } };
}
