import { z } from "zod";
import {
  byId,
  day,
  emailAddress,
  id,
  line,
  listOf,
  momentSchema,
  nothing,
  openEnum,
  pageQuery,
  prose,
  requiredLine,
  wholeNumber,
} from "../fields";
import { LANGUAGES } from "../messages/locale";
import { problem } from "../messages/message";
import { ROLES } from "../permissions";
import { defineRoutes } from "../route";
import { accountEventSchema } from "./accountEvents";
import { membershipSchema } from "./memberships";

export type { AccountAction, AccountEvent } from "./accountEvents";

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
  /** What the app makes them set up before anything else. */
  firstStep: z.enum(["password", "second_factor"]).nullable().catch(null),
  secondFactor: z.boolean().default(false),
  recoveryCodesLeft: z.number().default(0),
  deletionAsked: momentSchema.nullable().default(null),
  lastSignIn: momentSchema.nullable(),
  erased: z.boolean(),
  membership: membershipSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const MAX_SESSIONS = 100_000;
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
      /** Left out for an unlimited plan. */
      sessionsTotal: wholeNumber(0, MAX_SESSIONS).optional(),
      planId: id.optional(),
    })
    .refine((term) => term.startDate <= term.endDate, {
      path: ["endDate"],
      ...problem("access.endsBeforeStart"),
    })
    .refine((term) => term.planId || term.sessionsTotal !== undefined, {
      path: ["sessionsTotal"],
      ...problem("field.required"),
    })
    .optional(),
});

const credentialsSchema = z.object({
  member: memberSchema,
  /** Null for a member with no sign-in, and when a repeated call finds that the first password has been used. */
  temporaryPassword: z.string().nullable(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const commitmentsSchema = z.object({
  bookings: z.number(),
  waitlistEntries: z.number(),
  requests: z.number(),
  devices: z.number(),
});
export type Commitments = z.infer<typeof commitmentsSchema>;

const signedOutCounts = z.object({ people: z.number(), devices: z.number() });

const editedText = z.string().nullish();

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
    summary:
      "Correct a person's details, or change their role. An e-mail or a role needs a recently entered password",
    follows: ["account", "bookings", "requests"],
    facts: z.object({
      fullName: editedText,
      email: editedText,
      phone: editedText,
      note: editedText,
      instructorName: editedText,
      role: editedText,
      /** With a role: what they hold, which only a member keeps. */
      givesUp: commitmentsSchema.omit({ devices: true }).optional(),
    }),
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
  giveAccess: {
    ...memberAction,
    url: "/members/:id/access",
    summary:
      "Give an address and a temporary password to a member who has no sign-in",
    body: z.object({ email: emailAddress }),
    reply: credentialsSchema,
  },
  resetPassword: {
    ...memberAction,
    url: "/members/:id/reset-password",
    summary:
      "Issue a new temporary password, clear the second factor and end every sign-in",
    follows: ["account", "devices"],
    facts: z.object({ devices: z.number(), secondFactor: z.boolean() }),
    reply: credentialsSchema,
  },
  signOutEverywhere: {
    ...memberAction,
    url: "/members/:id/sign-out",
    summary: "End every sign-in of one account",
    follows: ["devices"],
    facts: z.object({ devices: z.number() }),
  },
  signEveryoneOut: {
    method: "POST",
    url: "/members/sign-out",
    access: "manageMembers",
    summary:
      "End every sign-in but the caller's. Needs a recently entered password",
    follows: ["devices"],
    facts: signedOutCounts,
    reply: signedOutCounts,
  },
  commitments: {
    method: "GET",
    url: "/members/:id/commitments",
    access: "manageMembers",
    follows: ["bookings", "requests", "devices"],
    params: byId,
    summary: "What a deactivation would cancel",
    reply: commitmentsSchema,
  },
  deactivate: {
    ...memberAction,
    url: "/members/:id/deactivate",
    summary: "Take access away at once",
    follows: ["account", "bookings", "requests", "devices"],
    facts: commitmentsSchema,
  },
  reactivate: {
    ...memberAction,
    url: "/members/:id/reactivate",
    summary: "Give access back",
    follows: ["account"],
    facts: z.object({ hasSignIn: z.boolean(), passwordExpired: z.boolean() }),
  },
  erase: {
    ...memberAction,
    url: "/members/:id/erase",
    summary: "Erase a deactivated member's personal data",
    follows: ["account"],
    facts: z.object({ fullName: z.string() }),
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
  deletionRequests: {
    method: "GET",
    url: "/deletion-requests",
    access: "manageMembers",
    follows: ["account"],
    summary: "Who has asked to be erased, oldest first",
    reply: listOf(
      z.object({
        memberId: z.string(),
        fullName: z.string(),
        asked: momentSchema,
      }),
    ),
  },
  closeDeletionRequest: {
    ...memberAction,
    method: "DELETE",
    url: "/members/:id/deletion-request",
    summary:
      "Close a request for deletion without erasing, and tell the person",
    reply: nothing,
  },
});
