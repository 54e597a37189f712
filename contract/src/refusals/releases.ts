export const releasesRefusals = {
  NOTHING_TO_RESTORE: 409,
  NOTHING_TO_WITHDRAW: 409,
  UPDATE_REQUIRED: 426,
};
