import type { Permission } from "@gym/contract";

interface Screen {
  path: string;
  needs: Permission | null;
  beside?: "Week" | "Members" | "Requests";
}

/** Every screen, with its address in the web app and the permission that it needs, if any. The navigator needs an entry for each, and the browser tests walk this list. */
export const SCREENS = {
  SignIn: { path: "sign-in", needs: null },
  SecureAccount: { path: "secure-account", needs: "ownAccount" },
  UpdateRequired: { path: "update", needs: null },
  BookingsOnly: { path: "update/bookings", needs: "holdPlaces" },
  Devices: { path: "devices", needs: "ownAccount" },
  Privacy: { path: "privacy", needs: null },

  Schedule: { path: "schedule", needs: "holdPlaces" },
  MyBookings: { path: "bookings", needs: "holdPlaces" },
  Sessions: { path: "sessions", needs: "holdPlaces" },
  Profile: { path: "profile", needs: "holdPlaces" },
  ClassDetail: { path: "class/:id", needs: "holdPlaces" },
  FindClass: { path: "make-up/:creditId", needs: "holdPlaces" },
  Recovery: { path: "recovery/:id", needs: "holdPlaces" },
  MyLedger: { path: "balance", needs: "holdPlaces" },
  Alerts: { path: "alerts", needs: "ownAccount" },

  Week: { path: "week", needs: "viewRosters" },
  Members: { path: "members", needs: "manageMembers" },
  Requests: { path: "requests", needs: "decideRequests" },
  Roster: { path: "roster/:id", needs: "viewRosters", beside: "Week" },
  Publish: { path: "publish/:id", needs: "planClasses" },
  Template: { path: "template", needs: "planClasses" },
  MemberPage: { path: "member/:id", needs: "manageMembers", beside: "Members" },
  MemberHistory: {
    path: "member/:id/history",
    needs: "manageMembers",
    beside: "Members",
  },
  GrantRecovery: {
    path: "member/:id/recovery",
    needs: "decideRequests",
    beside: "Members",
  },
  Insights: { path: "insights", needs: "viewInsights" },
  ImportMembers: { path: "import", needs: "manageMembers" },
  Decision: {
    path: "request/:id",
    needs: "decideRequests",
    beside: "Requests",
  },
  GymSettings: { path: "settings", needs: "viewRosters" },
  Versions: { path: "versions", needs: "manageReleases" },
} as const satisfies Record<string, Screen>;

/** The tab whose list a screen opens beside, if it does. */
export function listBeside(name: string): Screen["beside"] {
  return (SCREENS as Record<string, Screen | undefined>)[name]?.beside;
}
