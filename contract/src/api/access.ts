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
import { problem } from "../messages/message";
import { defineRoutes } from "../route";
import { memberSchema } from "./members";

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokensSchema>;

/** The part of a refresh token before its dot. On its own it can end a sign-in, but not continue one. */
export const tokenFamily = (refreshToken: string): string =>
  refreshToken.split(".")[0] ?? "";

/** A random secret that a device keeps for good, by which the server knows that it has signed in before. */
const deviceKey = line(100).min(16).optional();

const withRefreshToken = z.object({ refreshToken: z.string().max(200) });
const typedPassword = z.string(problem("password.enter")).max(2000);
const ownPassword = typedPassword.min(1, problem("password.enter"));
const withPassword = z.object({ password: ownPassword });
const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const signInInput = z.object({
  email: line(254).toLowerCase().min(1, problem("access.enterEmail")),
  password: ownPassword,
  /** From an authenticator, or a recovery code. */
  code: line(40).optional(),
  deviceKey,
  deviceName: line(80).optional(),
});

const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  platform: platformSchema.nullable().catch(null),
  current: z.boolean(),
  since: momentSchema,
  lastUsed: momentSchema,
});
export type SignedInDevice = z.infer<typeof deviceSchema>;

const auth = { method: "POST", access: "public", whenOutdated: true } as const;

/** These stay open to an account that must secure itself first, also on an app that is too old. */
const securing = {
  access: "ownAccount",
  whenOutdated: true,
  whenPasswordExpired: true,
} as const;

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
    body: withRefreshToken.extend({ deviceKey }),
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
    follows: ["account", "balance", "gym"],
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
    ...securing,
    method: "PUT",
    url: "/me/password",
    summary: "Choose a password and sign out every other device",
    body: z.object({
      currentPassword: typedPassword.optional(),
      newPassword: typedPassword,
    }),
    reply: memberSchema,
  },
  confirmPassword: {
    method: "POST",
    url: "/me/password/confirm",
    access: "ownAccount",
    whenOutdated: true,
    summary:
      "Enter the password again. Without one, learn whether it was entered in the last ten minutes",
    body: withPassword.partial(),
    reply: nothing,
  },
  beginSecondFactor: {
    ...securing,
    method: "POST",
    url: "/me/second-factor",
    summary: "Get a key for an authenticator",
    body: withPassword,
    reply: z.object({ uri: z.string() }),
  },
  turnOnSecondFactor: {
    ...securing,
    method: "PUT",
    url: "/me/second-factor",
    summary:
      "Turn the second factor on with a first code. The recovery codes are shown only in this reply",
    body: z.object({ code: line(40).min(1, problem("factor.enterCode")) }),
    reply: recoveryCodesSchema,
  },
  turnOffSecondFactor: {
    method: "POST",
    url: "/me/second-factor/off",
    access: "ownAccount",
    summary: "Turn the second factor off",
    body: withPassword,
    reply: memberSchema,
  },
  replaceRecoveryCodes: {
    method: "POST",
    url: "/me/second-factor/recovery-codes",
    access: "ownAccount",
    summary: "Get new recovery codes, in place of those that are left",
    body: withPassword,
    reply: recoveryCodesSchema,
  },
  askForDeletion: {
    method: "POST",
    url: "/me/deletion-request",
    access: "ownAccount",
    whenOutdated: true,
    summary: "Ask staff to erase the caller's account",
    reply: nothing,
  },
  withdrawDeletionRequest: {
    method: "DELETE",
    url: "/me/deletion-request",
    access: "ownAccount",
    whenOutdated: true,
    summary: "Take that request back",
    reply: nothing,
  },
  devices: {
    method: "GET",
    url: "/me/devices",
    access: "ownAccount",
    follows: ["devices"],
    summary: "Where the caller is signed in",
    reply: listOf(deviceSchema),
  },
  signOutOtherDevices: {
    method: "DELETE",
    url: "/me/devices",
    access: "ownAccount",
    whenOutdated: true,
    summary:
      "End all the caller's other sign-ins. Needs a recently entered password",
    reply: nothing,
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
