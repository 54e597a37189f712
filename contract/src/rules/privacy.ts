/** What is stored about people. Each has three messages, which the app, the plain page and docs/privacy.md all show. */
export const PRIVACY_TOPICS = [
  "account",
  "note",
  "training",
  "signIns",
  "alerts",
  "push",
  "retries",
  "crashes",
  "backups",
  "device",
] as const;
