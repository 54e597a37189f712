export const membersRefusals = {
  IMPORT_CONFLICT: 409,
};
