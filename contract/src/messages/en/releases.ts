export const releases = {
  "refusal.NOTHING_TO_RESTORE": "There are no earlier values to restore",
  "refusal.UPDATE_REQUIRED": "Update the app to continue",
} as const;
