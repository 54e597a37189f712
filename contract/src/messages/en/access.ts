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
  "refusal.SECOND_FACTOR_REQUIRED":
    "Enter the code from your authenticator app",
  "refusal.TEMPORARY_PASSWORD_IN_USE":
    "This temporary password is already in use on another device. Choose your own password there, and sign in here with that. If that device is not yours, ask the gym for a new one",
  "refusal.SECOND_FACTOR_SETUP_REQUIRED": "Set up two-step sign-in to continue",
  "refusal.PASSWORD_NEEDED": "Enter your password again to do that",
  "refusal.SECOND_FACTOR_ON": "Two-step sign-in is already on",
  "refusal.SECOND_FACTOR_OFF": "Two-step sign-in has not been set up",
  "refusal.SECOND_FACTOR_MANDATORY":
    "The gym requires two-step sign-in of staff",
  "refusal.NO_EMAIL": "A password needs an e-mail address to go with it",
  "refusal.NO_SIGN_IN": "Give this member access first",
  "refusal.HAS_SIGN_IN":
    "This member already has access. Reset their credentials if they need a new password",

  "signedOut.signed_out": "You signed out",
  "signedOut.other_device":
    "This device was signed out from another of your devices",
  "signedOut.password_changed":
    "Your password was changed on another device. Sign in with the new one",
  "signedOut.reset":
    "The gym reset your password. Sign in with the temporary one that they gave you",
  "signedOut.staff": "The gym signed you out of all your devices",
  "signedOut.deactivated": "Your access was paused. Sign in again",
  "signedOut.access_removed": "The gym removed your sign-in. Ask at the desk",
  "signedOut.slip_used":
    "Your temporary password was used on another device. If that was not you, ask the gym for a new one",
  "signedOut.restored": "The gym went back to a backup. Sign in again",
  "signedOut.token_reused":
    "You were signed out to keep your account safe. Sign in again",
  "signedOut.lapsed": "Your sign-in has expired. Sign in again",

  "notice.new_device": "New sign-in",
  "notice.account_changed": "Your account",
  "notice.deletion_asked": "Request for deletion",
  "access.newDevice":
    "Your account was signed in to on {{device}}, {{when:when}}. If that was not you, change your password.",
  "access.newUnnamedDevice":
    "Your account was signed in to on a new device, {{when:when}}. If that was not you, change your password.",
  "access.emailAlert":
    "The gym changed your e-mail address. From now on, sign in with {{email}}.",
  "access.roleAlert.member": "The gym made you a member.",
  "access.roleAlert.coach":
    "The gym made you a coach. Any places that you held were refunded.",
  "access.roleAlert.staff":
    "The gym made you staff. Any places that you held were refunded.",
  "access.closedByDeactivation": "The account was deactivated",
  "access.closedByRole": "The account is no longer a member's",
  "access.clockInDoubt": "The gym's server has the wrong date. Try again later",
  "access.erasedName": "Erased member",
  "access.emailTakenBy": "{{name}} already has that e-mail address",
  "access.roleNeedsEmail": "Staff and coaches need an e-mail address",
  "access.endsBeforeStart": "The end cannot come before the start",
  "access.enterEmail": "Enter your e-mail address",
  "access.waitSeconds_one":
    "Too many tries. Wait {{count}} second, then try again",
  "access.waitSeconds_other":
    "Too many tries. Wait {{count}} seconds, then try again",
  "access.waitMinutes_one":
    "Too many tries. Wait {{count}} minute, then try again",
  "access.waitMinutes_other":
    "Too many tries. Wait {{count}} minutes, then try again",

  "password.enter": "Enter your password",
  "password.enterCurrent": "Enter your current password",
  "password.tooShort": "Use at least {{min}} characters",
  "password.common": "That is one of the most common passwords. Choose another",
  "password.repeats": "A few characters over and over are easy to guess",
  "password.guessable":
    "That is easy to guess, like the most common passwords. A few unrelated words work well",
  "password.personal":
    "A password made of your name or e-mail is easy to guess",
  "password.gymName": "A password made of the gym's name is easy to guess",
  "password.isTemporary":
    "That is the temporary password. Choose one of your own",
  "password.isCurrent": "That is your current password. Choose a different one",

  "factor.enterCode": "Enter the code",
  "factor.wrongCode": "That code is wrong, or has been used. Try the next one",

  "deletion.alert":
    "Someone has asked for their account to be deleted. They are listed at the top of Members.",
  "deletion.closedAlert":
    "The gym closed your request for deletion without erasing your account. Ask at the desk if that is a surprise.",
  "role.member": "Member",
  "role.coach": "Coach",
  "role.staff": "Staff",
  "access.fullName": "Full name",
  "access.email": "E-mail",
  "access.temporaryPassword": "Temporary password",

  "slip.heading": "{{gym}}: access for {{name}}",
  "slip.scan": "Point your phone's camera at the code to sign in.",
  "slip.where": "Use the gym's app, or open {{address}}",
  "slip.email": "E-mail: {{email}}",
  "slip.password": "Temporary password: {{password}}",
  "slip.deadline_one":
    "Sign in within {{count}} day and choose your own password.",
  "slip.deadline_other":
    "Sign in within {{count}} days and choose your own password.",
  "slip.link": "Or sign in with one tap: {{link}}",
  "slip.linkHeading": "Sign-in link",
  "slip.printAll": "Print slips",
  "slip.saveText": "Save or share slips",
  "slip.saveCsv": "Save as CSV",

  "history.account": "Account",
  "history.change": "{{from}} → {{to}}",
  "history.nothing": "None",
  "history.created": "Account created",
  "history.imported": "Imported from a list",
  "history.reset": "Credentials reset",
  "history.signed_out_everywhere": "Signed out everywhere",
  "history.name_changed": "Name corrected",
  "history.email_changed": "E-mail corrected",
  "history.made_staff": "Made staff",
  "history.made_coach": "Made a coach",
  "history.made_member": "Made a member",
  "history.deactivated": "Deactivated",
  "history.reactivated": "Reactivated",
  "history.erased": "Personal data erased",
  "history.password_chosen": "Chose a password",
  "history.suspended": "Membership suspended",
  "history.resumed": "Membership resumed",
  "history.end_date_changed": "End date corrected",
  "history.start_date_changed": "Start date corrected",
  "history.plan_changed": "Plan changed",
  "history.renewed": "Membership renewed",
  "history.extended": "Membership extended",
  "history.extension_taken_back": "Extension taken back",
  "history.paused": "Pause added",
  "history.pause_changed": "Pause changed",
  "history.pause_removed": "Pause removed",
  "history.phone_changed": "Phone changed",
  "history.note_changed": "Note changed",
  "history.instructor_changed": "Name on the timetable changed",
  "history.access_given": "Given access",
  "history.second_factor_on": "Two-step sign-in turned on",
  "history.second_factor_off": "Two-step sign-in turned off",
  "history.recovery_codes_renewed": "Got new recovery codes",
  "history.recovery_code_used": "Used a recovery code",
  "history.deletion_asked": "Asked for deletion",
  "history.deletion_dropped": "Deletion request closed",
  "history.other": "Account changed",
} as const;
