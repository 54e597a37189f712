import { z } from "zod";
import {
  byId,
  line,
  listOf,
  momentSchema,
  nothing,
  platformSchema,
  wholeNumber,
} from "../fields";
import { LANGUAGES } from "../messages/locale";
import { defineRoutes } from "../route";
import { memberSchema } from "./members";

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokensSchema>;

const withRefreshToken = z.object({ refreshToken: z.string().max(200) });
const typedPassword = z.string("Enter your password").max(2000);

export const signInInput = z.object({
  email: line(254).toLowerCase().min(1, "Enter your e-mail address"),
  password: typedPassword.min(1, "Enter your password"),
  deviceName: line(80).optional(),
});

const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  platform: platformSchema.nullable(),
  current: z.boolean(),
  lastUsed: momentSchema,
});
export type SignedInDevice = z.infer<typeof deviceSchema>;

const auth = { method: "POST", access: "public", whenOutdated: true } as const;

export const accessRoutes = defineRoutes({
  signIn: {
    ...auth,
    url: "/auth/login",
    summary: "Sign in with credentials from the gym",
    body: signInInput,
    reply: tokensSchema.extend({ member: memberSchema }),
  },
  refresh: {
    ...auth,
    url: "/auth/refresh",
    summary: "Swap a refresh token for a new pair",
    body: withRefreshToken,
    reply: tokensSchema,
  },
  signOut: {
    ...auth,
    url: "/auth/logout",
    summary: "End this sign-in",
    body: withRefreshToken,
    reply: nothing,
  },
  me: {
    method: "GET",
    url: "/me",
    access: "ownAccount",
    follows: ["account", "balance"],
    whenPasswordExpired: true,
    summary: "The caller",
    reply: memberSchema,
  },
  changePreferences: {
    method: "PATCH",
    url: "/me",
    access: "ownAccount",
    summary:
      "Change the reminder lead time (0 is off), calendar sync or language",
    body: z
      .object({
        reminderMinutes: wholeNumber(0, 10_080),
        calendarSync: z.boolean(),
        language: z.enum(LANGUAGES).nullable(),
      })
      .partial(),
    reply: memberSchema,
  },
  changePassword: {
    method: "PUT",
    url: "/me/password",
    access: "ownAccount",
    whenOutdated: true,
    whenPasswordExpired: true,
    summary: "Choose a password and sign out every other device",
    body: z.object({
      currentPassword: typedPassword.optional(),
      newPassword: typedPassword,
    }),
    reply: memberSchema,
  },
  devices: {
    method: "GET",
    url: "/me/devices",
    access: "ownAccount",
    follows: ["devices"],
    summary: "Where the caller is signed in",
    reply: listOf(deviceSchema),
  },
  signOutDevice: {
    method: "DELETE",
    url: "/me/devices/:id",
    access: "ownAccount",
    whenOutdated: true,
    summary: "End one of the caller's sign-ins",
    params: byId,
    reply: nothing,
  },
});
