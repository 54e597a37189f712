export const access = {
  "refusal.BAD_CREDENTIALS": "That e-mail and password do not match",
  "refusal.TOKEN_INVALID": "Sign in to continue",
  "refusal.SIGNED_OUT": "You were signed out",
  "refusal.ACCOUNT_INACTIVE": "Ask the gym for access",
  "refusal.TEMPORARY_PASSWORD_EXPIRED":
    "Your temporary password has expired. Ask the gym for a new one",
  "refusal.PASSWORD_CHANGE_REQUIRED": "Choose your own password to continue",
  "refusal.WRONG_PASSWORD": "That is not your current password",
  "refusal.EMAIL_TAKEN": "Someone already has that e-mail address",
  "refusal.LAST_STAFF": "The gym needs at least one active staff account",
  "refusal.MEMBER_ACTIVE": "Deactivate this member first",
  "refusal.MEMBER_ERASED": "This member's personal data has been erased",
  "refusal.MEMBER_INACTIVE": "This member is deactivated",
} as const;
