export const membership = {
  "refusal.MEMBERSHIP_ENDED":
    "The membership has ended. It needs a renewal first",
  "refusal.MEMBERSHIP_SUSPENDED": "The membership is suspended",
  "refusal.NO_MEMBERSHIP": "There is no membership yet. A renewal starts one",
  "refusal.NO_SESSIONS": "No sessions left",
  "refusal.OUTSIDE_MEMBERSHIP": "That date is outside the membership",
  "refusal.RENEWAL_PENDING": "You already have a renewal request waiting",
  "notice.membership_changed": "Your membership has changed",
  "notice.renewal_decided": "Membership renewed",
} as const;
