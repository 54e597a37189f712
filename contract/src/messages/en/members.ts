export const members = {
  "refusal.IMPORT_CONFLICT": "The members changed during the import",
} as const;
