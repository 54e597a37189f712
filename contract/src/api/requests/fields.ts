import { z } from "zod";
import { day, momentSchema, openEnum, prose } from "../../fields";
import { MAX_NOTE_LENGTH, REQUEST_STATUSES } from "../../rules/recovery";
import { creditSchema } from "../credits";
import { classSchema } from "../schedule";

const requestStatus = openEnum(REQUEST_STATUSES, "expired");

const requestStepSchema = momentSchema.extend({
  status: requestStatus,
  /** Null where time alone made the change. */
  by: z.string().nullable(),
  reason: z.string().nullable(),
});
export type RequestStep = z.infer<typeof requestStepSchema>;

const common = {
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  status: requestStatus,
  reason: z.string().nullable(),
  decidedBy: z.string().nullable(),
  createdAt: z.string(),
  timeline: z.array(requestStepSchema),
  /** Whether its member has yet to see its status. */
  unseen: z.boolean(),
};

export const namedClass = z.object({
  name: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});

/** A late cancel or a no-show. */
export const missedClassSchema = namedClass.extend({
  bookingId: z.string(),
  lateCancel: z.boolean(),
  earnedMakeUp: z.boolean(),
  /** A recovery has been granted for it. */
  recovered: z.boolean(),
  /** A request for it is waiting. */
  pending: z.boolean(),
});
export type MissedClass = z.infer<typeof missedClassSchema>;

export const recoverySchema = z.object({
  ...common,
  kind: z.literal("recovery"),
  fromDate: z.string(),
  toDate: z.string(),
  /** The last day on which it can be decided. Closed days move it past `toDate`. */
  answerBy: z.string(),
  note: z.string(),
  sessionId: z.string().nullable(),
  /** The class that the member would like. */
  session: classSchema.nullable(),
  /** The class that the member is asking to recover. */
  missed: missedClassSchema.nullable(),
  /** What the approval granted. Its dates may differ from those asked for. */
  credit: creditSchema.nullable(),
  /** The class that the credit has paid for, or is queued for. */
  place: z
    .object({
      status: openEnum(
        ["booked", "cancelled", "attended", "no_show", "waiting"],
        "booked",
      ),
      session: classSchema,
    })
    .nullable(),
});
export type RecoveryRequest = z.infer<typeof recoverySchema>;

export const renewalSchema = z.object({
  ...common,
  kind: z.literal("renewal"),
  months: z.number(),
  /** The months that staff renewed for, which may not be those asked for. */
  grantedMonths: z.number().nullable(),
});
export type RenewalRequest = z.infer<typeof renewalSchema>;

export const requestSchema = z.discriminatedUnion("kind", [
  recoverySchema,
  renewalSchema,
]);
export type MemberRequest = z.infer<typeof requestSchema>;

export const note = prose(MAX_NOTE_LENGTH);
export const dayRange = z.object({ fromDate: day, toDate: day });
