export const members = {
  "refusal.IMPORT_CONFLICT": "The members changed during the import",
  "members.import.tooLarge":
    "A member list can be at most 5 MB. Split the file",
} as const;
