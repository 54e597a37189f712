export type MembersTables = Record<never, never>;

export const membersTables = {};
