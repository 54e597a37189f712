import type { AccountAction, AppPlatform, Language, Role } from "@gym/contract";
import type { Generated } from "kysely";
import type { Flag } from "../columns";
import type { Signals } from "./signals";

export type SignInEnd =
  | "signed_out"
  | "other_device"
  | "password_changed"
  | "reset"
  | "staff"
  | "deactivated"
  | "access_removed"
  | "slip_used"
  | "restored"
  | "token_reused";

export interface AccessTables {
  member: {
    id: string;
    authSubject: string;
    /** Null for a member who has no address, and so no sign-in. */
    email: string | null;
    fullName: string;
    foldedName: string;
    searchText: string;
    phone: string | null;
    /** Only staff see it. */
    staffNote: string | null;
    /** The instructor on the timetable that a coach or a member of staff is. */
    instructorName: string | null;
    role: Role;
    active: Flag;
    reminderMinutes: number;
    calendarSync: Flag;
    language: Language | null;
    createdAt: string;
    /** Null until the gym gives this person access. */
    passwordHash: string | null;
    temporaryUntil: string | null;
    /** Set from the issue of a temporary password until its first sign-in. */
    passwordUnused: Flag;
    /** Set when their own password is, or may be, too short for staff. */
    shortPassword: Flag;
    /** The authenticator's key, in base 32. It counts only once `recoveryCodes` is set. */
    factorSecret: string | null;
    /** The 30-second step of the last code that was accepted. */
    factorStep: number | null;
    /** The hashes of the unused ones, separated by spaces. Null while there is no second factor. */
    recoveryCodes: string | null;
    deletionAskedAt: string | null;
    lastSignInAt: string | null;
    erasedAt: string | null;
    importId: string | null;
  };
  accountEvent: {
    seq: Generated<number>;
    memberId: string;
    action: AccountAction;
    fromValue: string | null;
    toValue: string | null;
    actorId: string | null;
    at: string;
  };
  signIn: {
    id: string;
    memberId: string;
    deviceName: string | null;
    platform: AppPlatform | null;
    appVersion: string | null;
    createdAt: string;
    lastUsedAt: string;
    /** How many times its refresh token has been swapped. */
    generation: number;
    lastSpentHash: string | null;
    endedAs: SignInEnd | null;
    /** The id of its row in `knownDevice`. */
    deviceId: string | null;
    /** Set by the first call that carries its tokens, which shows that they reached a device. */
    used: Flag;
    passwordEnteredAt: string | null;
    /** Of the part that all its refresh tokens share, by which a spent one is recognised. */
    familyHash: string | null;
  };
  /** A device that has signed in to an account. The id is a hash of the account and the device's own key. */
  knownDevice: { id: string; memberId: string; lastSeenAt: string };
  tokenPair: {
    accessHash: string;
    refreshHash: string;
    signInId: string;
    generation: number;
    accessUntil: string;
  };
  throttle: { id: string; failures: number; lastFailureAt: string };
}

export const accessTables: Signals<AccessTables> = {
  member: { topic: "account", member: "id" },
  accountEvent: { topic: "account" },
  signIn: { topic: "devices", member: "memberId" },
  knownDevice: null,
  tokenPair: null,
  throttle: null,
};
