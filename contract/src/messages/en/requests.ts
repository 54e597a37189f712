export const requests = {
  "refusal.ALREADY_DECIDED": "That request has already been decided",
  "refusal.CREDIT_IN_USE": "The make-up has been used, so the approval stands",
  "refusal.CREDIT_NOT_VALID": "That make-up cannot pay for this class",
  "refusal.NOT_APPROVED": "Only an approved recovery can be revoked",
  "refusal.RANGE_OVERLAPS":
    "You already have a pending request for some of those days",
  "refusal.TOO_MANY_PENDING":
    "You have three requests waiting. Withdraw one, or wait for an answer",
  "notice.recovery_decided": "Recovery session approved",
  "notice.recovery_revoked": "Recovery session taken back",
  "notice.credit_ending": "Your make-up ends soon",
  "notice.credit_week_published": "You can book your make-up",
} as const;
