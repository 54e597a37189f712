/** What can change. Each table names the topic that it belongs to, and each read the topics that it follows. */
export type Topic =
  | "gym"
  | "weeks"
  | "classes"
  /** Class types and the weekly template. */
  | "planning"
  | "slots"
  /** Bookings and waitlist entries. */
  | "bookings"
  /** Memberships, pauses, make-ups and the ledger. */
  | "balance"
  | "account"
  | "devices"
  | "requests"
  | "notices"
  | "releases"
  /** Backups, imports and trouble with the server. */
  | "server";
