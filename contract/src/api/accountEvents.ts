import { z } from "zod";
import { momentSchema, openEnum } from "../fields";

const ACCOUNT_ACTIONS = [
  "created",
  "imported",
  "reset",
  "signed_out_everywhere",
  "name_changed",
  "email_changed",
  "made_staff",
  "made_member",
  "deactivated",
  "reactivated",
  "erased",
  "password_chosen",
  "suspended",
  "resumed",
  "end_date_changed",
  "start_date_changed",
  "plan_changed",
  "renewed",
  "extended",
  "extension_taken_back",
  "paused",
  "pause_changed",
  "pause_removed",
  "phone_changed",
  "note_changed",
  "instructor_changed",
  "made_coach",
  "access_given",
  "second_factor_on",
  "second_factor_off",
  "recovery_codes_renewed",
  "recovery_code_used",
  "deletion_asked",
  "deletion_dropped",
  "other",
] as const;
export type AccountAction = (typeof ACCOUNT_ACTIONS)[number];

export const accountEventSchema = momentSchema.extend({
  seq: z.number(),
  action: openEnum(ACCOUNT_ACTIONS, "other"),
  /** What the value was and became: text, a role, a date, or two dates with a slash between them. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  by: z.string().nullable(),
});
export type AccountEvent = z.infer<typeof accountEventSchema>;
