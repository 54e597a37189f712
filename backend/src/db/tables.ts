// Dates are YYYY-MM-DD and instants ISO 8601 in UTC, both as text, so that they sort alike on both databases.
import type {
  AccountAction,
  AppPlatform,
  Booking,
  ClassType,
  Credit,
  GymClass,
  ImportJob,
  LedgerReason,
  LiveTopic,
  Membership,
  NoticeType,
  PlanMonths,
  RequestStatus,
  Role,
  StorePlatform,
  TemplateClass,
  WaitlistEntry,
  Week,
} from "@gym/contract";
import type { Generated, Selectable } from "kysely";

/** SQLite cannot bind booleans. */
export type Flag = 0 | 1;

export type SignInEnd =
  | "signed_out"
  | "other_device"
  | "password_changed"
  | "reset"
  | "staff"
  | "deactivated"
  | "token_reused";

export interface Tables {
  migration: { version: number };
  revision: { stamp: string };
  gym: {
    name: string;
    timeZone: string;
    cancelCutoffMinutes: number;
    plan3: number;
    plan6: number;
    plan12: number;
    confirmed: Flag;
  };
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
  membership: Membership & {
    lastLedgerSeq: number | null;
    /** Its bookings, past and coming, that are neither cancelled nor no-shows. */
    placesHeld: number;
  };
  classType: ClassType;
  templateClass: Omit<TemplateClass, "name">;
  week: Week;
  classSession: Omit<
    GymClass,
    "name" | "description" | "freePlaces" | "waiting"
  >;
  fixedSlot: {
    id: string;
    memberId: string;
    classTypeId: string;
    weekday: number;
    time: string;
    active: Flag;
    createdAt: string;
  };
  request: {
    id: string;
    kind: "recovery" | "renewal";
    memberId: string;
    status: RequestStatus;
    fromDate: string | null;
    toDate: string | null;
    note: string;
    months: PlanMonths | null;
    reason: string | null;
    decidedBy: string | null;
    createdAt: string;
    changedAt: string;
  };
  requestEvent: {
    seq: Generated<number>;
    requestId: string;
    status: RequestStatus;
    actorId: string | null;
    reason: string | null;
    at: string;
  };
  makeupCredit: Omit<Credit, "missed"> & {
    memberId: string;
    createdAt: string;
    remindedAt: string | null;
  };
  booking: Omit<Booking, "paidWith"> & {
    /** A copy of the class's, so that one index serves a member's whole history. */
    endsAt: string;
    cancelledAs: "early" | "late" | "class" | "staff" | null;
  };
  waitlistEntry: WaitlistEntry;
  ledger: {
    seq: Generated<number>;
    /** The same member's line before this one. */
    previousSeq: number | null;
    memberId: string;
    reason: LedgerReason;
    sessions: number;
    credits: number;
    bookingId: string | null;
    creditId: string | null;
    note: string | null;
    actorId: string | null;
    at: string;
  };
  storedAnswer: {
    memberId: string;
    key: string;
    fingerprint: string;
    answer: string;
    at: string;
  };
  notice: {
    seq: Generated<number>;
    id: string;
    memberId: string;
    type: NoticeType;
    title: string;
    body: string;
    sessionId: string | null;
    requestId: string | null;
    creditId: string | null;
    at: string;
  };
  /** `audience` is a member's id, "staff" or "everyone". */
  signal: {
    seq: Generated<number>;
    audience: string;
    topic: LiveTopic;
    at: string;
  };
  deviceToken: {
    id: string;
    memberId: string;
    signInId: string;
    token: string;
    platform: AppPlatform;
    updatedAt: string;
  };
  pushJob: {
    id: string;
    noticeId: string;
    deviceTokenId: string;
    attempts: number;
    dueAt: string;
  };
  appRelease: {
    seq: Generated<number>;
    platform: StorePlatform;
    minimum: string;
    latest: string;
    storeUrl: string | null;
    notes: string;
    actorId: string | null;
    at: string;
  };
  importJob: ImportJob & { attempt: number; updatedAt: string };
  crashReport: {
    seq: Generated<number>;
    message: string;
    stack: string;
    platform: string | null;
    appVersion: string | null;
    day: string;
  };
}

export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

/** What a backup holds, each table after those that it refers to. */
export const DATA_TABLES = [
  "gym",
  "member",
  "accountEvent",
  "signIn",
  "tokenPair",
  "throttle",
  "membership",
  "classType",
  "templateClass",
  "week",
  "classSession",
  "fixedSlot",
  "request",
  "requestEvent",
  "makeupCredit",
  "booking",
  "waitlistEntry",
  "ledger",
  "storedAnswer",
  "notice",
  "deviceToken",
  "pushJob",
  "appRelease",
  "importJob",
  "crashReport",
] as const satisfies (keyof Tables)[];
