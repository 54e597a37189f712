export const server = {
  "refusal.TOO_LARGE": "That is too large to send",
  "refusal.TOO_MANY_ATTEMPTS": "Too many tries. Wait a little, then try again",
  "refusal.SERVER_FAULT": "Something went wrong at the gym's server",
  "refusal.UNAVAILABLE":
    "The gym's server cannot do that now. Try again shortly",
  "server.bodyTooLarge": "A request can be at most 64 kB",
  "server.bodyTooDeep": "A request can be nested at most {{max}} levels deep",
  "server.tooManyChanges":
    "This account has made too many changes in a short time. Wait a moment, then try again",
  "server.outage.disk_full":
    "The disk of the gym's server is full, so nothing can be saved",
  "server.outage.read_only":
    "The data of the gym's server is read-only, so nothing can be saved",
  "server.outage.locked":
    "The gym's database is locked by another program. Try again shortly",
  "server.outage.damaged":
    "The gym's database is damaged and must be restored from a backup",
  "server.outage.unreachable":
    "The gym's server cannot reach its database. Try again shortly",
  "notice.backup_failed": "The backup failed",
  "server.backupFailure.damaged":
    "The backup failed because the database is damaged. Earlier backups are kept. Ask whoever runs the server to restore the last good one.",
  "server.backupFailure.disk_full":
    "The backup failed because the disk is full. Ask whoever runs the server to make room.",
  "server.backupFailure.unwritable":
    "The backup could not be written. Ask whoever runs the server to check the backups folder and the log.",
  "server.section": "Server",
  "server.lastGoodBackup": "Last good backup",
  "server.noBackupYet": "None yet",
  "server.state": "Status",
  "server.noTrouble": "All well",
  "server.needsAttention": "Needs attention",
  "server.clockJump":
    "The server's clock jumped from {{fromDate:full}} to {{toDate:full}}. If that is wrong, have it corrected, and nothing is lost. If it is right, automatic publishing and alerts start again within a day.",
  "server.untrustedProxy":
    "Requests come through a proxy at {{address}} that the server does not trust, so everyone seems to be at one address. If it is yours, ask whoever runs the server to add it to TRUST_PROXY.",
} as const;
