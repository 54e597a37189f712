export const membersRefusals = {};
