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
  | "token_reused";

export interface AccessTables {
  member: {
    id: string;
    authSubject: string;
    email: string;
    fullName: string;
    foldedName: string;
    role: Role;
    active: Flag;
    reminderMinutes: number;
    calendarSync: Flag;
    language: Language | null;
    createdAt: string;
    passwordHash: string;
    temporaryUntil: string | null;
    /** Set from the issue of a temporary password until its first sign-in. */
    passwordUnused: Flag;
    lastSignInAt: string | null;
    erasedAt: string | null;
    importId: string | null;
  };
  accountEvent: {
    seq: Generated<number>;
    memberId: string;
    action: AccountAction;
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
  };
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
  tokenPair: null,
  throttle: null,
};
