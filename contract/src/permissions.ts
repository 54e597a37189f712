export const ROLES = ["member", "coach", "staff"] as const;
export type Role = (typeof ROLES)[number];

export type Permission =
  /** One's own record, password, devices and alerts. */
  | "ownAccount"
  | "viewSchedule"
  /** Book, queue, cancel and make requests for oneself. */
  | "holdPlaces"
  /** Who is in each published class, by name. */
  | "viewRosters"
  /** Mark Here or No-show, and book a walk-in. */
  | "takeAttendance"
  /** Take people off a class or its waitlist, and queue them. */
  | "manageRosters"
  | "planClasses"
  | "manageMembers"
  | "decideRequests"
  | "manageReleases"
  | "manageSettings"
  | "viewInsights";

/** What each role may do. Routes and screens name a permission, never a role. A new role does not compile until it is listed here. */
const GRANTS: Record<Role, readonly Permission[]> = {
  member: ["ownAccount", "viewSchedule", "holdPlaces"],
  coach: ["ownAccount", "viewSchedule", "viewRosters", "takeAttendance"],
  staff: [
    "ownAccount",
    "viewSchedule",
    "viewRosters",
    "takeAttendance",
    "manageRosters",
    "planClasses",
    "manageMembers",
    "decideRequests",
    "manageReleases",
    "manageSettings",
    "viewInsights",
  ],
};

/** A role that this version does not know may do nothing. */
export function can(role: Role | undefined, permission: Permission): boolean {
  return !!role && (GRANTS[role]?.includes(permission) ?? false);
}

export function rolesThatCan(permission: Permission): Role[] {
  return ROLES.filter((role) => can(role, permission));
}
