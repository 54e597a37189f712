import { z } from "zod";
import {
  byId,
  day,
  emailAddress,
  id,
  line,
  listOf,
  momentSchema,
  openEnum,
  pageQuery,
  prose,
  requiredLine,
  wholeNumber,
} from "../fields";
import { LANGUAGES } from "../messages/locale";
import { ROLES } from "../permissions";
import { defineRoutes } from "../route";
import { membershipSchema } from "./memberships";

export const roleSchema = z.enum(ROLES);

export const accessStateSchema = z.enum([
  "no_sign_in",
  "never_signed_in",
  "temporary",
  "active",
  "deactivated",
]);
export type AccessState = z.infer<typeof accessStateSchema>;

export const memberSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  /** Null for a member who has no address, and so no sign-in. */
  email: z.string().nullable(),
  fullName: z.string(),
  phone: z.string().nullable().default(null),
  /** Only staff see it, so it is left out of a person's own record. */
  note: z.string().nullish(),
  /** The instructor on the timetable that a coach or a member of staff is. */
  instructorName: z.string().nullable().default(null),
  role: openEnum(ROLES, "member"),
  active: z.boolean(),
  reminderMinutes: z.number(),
  calendarSync: z.boolean(),
  /** Null for the gym's. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  createdAt: z.string(),
  access: openEnum(accessStateSchema.options, "active"),
  /** Null once the person has a password of their own. */
  temporaryUntil: momentSchema.nullable(),
  temporaryExpired: z.boolean(),
  lastSignIn: momentSchema.nullable(),
  erased: z.boolean(),
  membership: membershipSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const MAX_SESSIONS = 100_000;
export const ENDS_BEFORE_START = "The end cannot come before the start";
export const fullName = requiredLine(100);

export const phoneNumber = line(40);
export const staffNote = prose(1000);

export const newMember = z.object({
  fullName,
  email: emailAddress.nullish(),
  phone: phoneNumber.nullish(),
  note: staffNote.nullish(),
  instructorName: line(100).nullish(),
  temporaryPassword: z.string().optional(),
  role: roleSchema.default("member"),
  membership: z
    .object({
      startDate: day,
      endDate: day,
      sessionsTotal: wholeNumber(0, MAX_SESSIONS),
      planId: id.optional(),
    })
    .refine((term) => term.startDate <= term.endDate, {
      path: ["endDate"],
      message: ENDS_BEFORE_START,
    })
    .optional(),
});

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
] as const;
export type AccountAction = (typeof ACCOUNT_ACTIONS)[number];

const accountEventSchema = momentSchema.extend({
  seq: z.number(),
  action: openEnum(ACCOUNT_ACTIONS, "created"),
  /** What the value was and became: text, a role, a date, or two dates with a slash between them. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  by: z.string().nullable(),
});
export type AccountEvent = z.infer<typeof accountEventSchema>;

const credentialsSchema = z.object({
  member: memberSchema,
  /** Null only when a repeated call finds that the first password has been used. */
  temporaryPassword: z.string().nullable(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const memberAction = {
  access: "manageMembers",
  params: byId,
  method: "POST",
  reply: memberSchema,
} as const;

export const memberRoutes = defineRoutes({
  createMember: {
    method: "POST",
    url: "/members",
    access: "manageMembers",
    summary:
      "Make an account. Its temporary password is shown only in this reply",
    body: newMember,
    reply: credentialsSchema,
  },
  member: {
    method: "GET",
    url: "/members/:id",
    access: "manageMembers",
    follows: ["account", "balance"],
    params: byId,
    summary: "One member",
    reply: memberSchema,
  },
  changeMember: {
    ...memberAction,
    method: "PATCH",
    url: "/members/:id",
    summary: "Correct a name or e-mail, or change a role",
    body: newMember
      .pick({
        fullName: true,
        email: true,
        phone: true,
        note: true,
        instructorName: true,
      })
      .extend({ role: roleSchema })
      .partial(),
  },
  resetPassword: {
    ...memberAction,
    url: "/members/:id/reset-password",
    summary: "Issue a new temporary password and end every sign-in",
    reply: credentialsSchema,
  },
  signOutEverywhere: {
    ...memberAction,
    url: "/members/:id/sign-out",
    summary: "End every sign-in",
  },
  commitments: {
    method: "GET",
    url: "/members/:id/commitments",
    access: "manageMembers",
    follows: ["bookings", "requests", "devices"],
    params: byId,
    summary: "What a deactivation would cancel",
    reply: z.object({
      bookings: z.number(),
      waitlistEntries: z.number(),
      requests: z.number(),
      devices: z.number(),
    }),
  },
  deactivate: {
    ...memberAction,
    url: "/members/:id/deactivate",
    summary: "Take access away at once",
  },
  reactivate: {
    ...memberAction,
    url: "/members/:id/reactivate",
    summary: "Give access back",
  },
  erase: {
    ...memberAction,
    url: "/members/:id/erase",
    summary: "Erase a deactivated member's personal data",
  },
  accountHistory: {
    method: "GET",
    url: "/members/:id/history",
    access: "manageMembers",
    follows: ["account"],
    params: byId,
    summary: "Who did what to this account, newest first",
    query: pageQuery,
    reply: listOf(accountEventSchema),
  },
});
