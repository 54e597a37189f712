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
  "signedOut.deactivated":
    "Your access was turned off for a time. Sign in again",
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
  "password.breached":
    "That password has been leaked from other sites. Choose another",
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
  "access.password": "Password",
  "access.phone": "Phone",
  "access.note": "Note",
  "access.noteHint": "Only staff see this.",
  "access.role": "Role",
  "access.instructor": "Name on the timetable",
  "access.instructorHint": "Classes with this instructor come first for them.",
  "access.instructors": "The template's instructors",
  "access.ownClasses": "Their classes",
  "access.emailHint": "They sign in with this.",
  "access.ownEmailHint": "You sign in with this.",
  "access.emailOptional":
    "They sign in with this. Without one, the desk books for them.",
  "access.continue": "Continue",
  "access.signOut": "Sign out",
  "access.signOutAnyway": "Sign out anyway",
  "access.passwordFirstTitle": "Choose a password first?",
  "access.passwordFirstIntro":
    "Without one, you need your slip to get back in, and whoever finds it can sign in as you.",
  "access.passwordFirst": "Choose a password",
  "access.yourAccount": "Your account",
  "access.thisApp": "This app",
  "access.version": "Version",
  "access.unknownVersion": "Unknown",
  "access.crashReports": "Send crash reports",
  "access.crashReportsDetail": "Anonymous, and only to the gym",
  "access.details": "Details",
  "access.section": "Access",
  "access.status": "Status",
  "access.lastsUntil": "Password lasts until {{when:when}}",
  "access.lastSignIn": "Last sign-in",
  "access.never": "Never",
  "access.nameAndEmail": "Name and e-mail",
  "access.phoneAndNote": "Phone and note",
  "access.noEmail": "No e-mail address",
  "access.detailsSaved": "Details saved",
  "access.losesSignIn":
    "Without an address they are signed out, and cannot sign in. The desk can still book for them.",
  "access.give": "Give access",
  "access.giveTitle": "Give {{name}} access",
  "access.giveAndShow": "Give access and show password",
  "access.roleTitle": "Role of {{name}}",
  "access.ownRoleTitle": "Your role",
  "access.changeRole": "Change role",
  "access.roleChanged": "Role changed",
  "access.joinsWarning":
    "Only members hold places, so their fixed slots will rest. Their balance is kept. If their password is short, they must choose a longer one.",
  "access.ownRoleWarning":
    "You lose the staff screens at once, and only a colleague can give them back.",
  "role.member.can": "Books classes for themselves.",
  "role.coach.can":
    "Sees the week and who is in each class, takes attendance and books a walk-in.",
  "role.staff.can":
    "Sees and changes everything, including other people's access.",
  "accessState.deactivated": "Deactivated",
  "accessState.noSignIn": "No sign-in",
  "accessState.active": "Active",
  "accessState.expired": "Temporary password expired",
  "accessState.neverSignedIn": "Never signed in",
  "accessState.temporary": "Temporary password until {{day:dayMonth}}",

  "signIn.subtitle": "Sign in to book your classes",
  "signIn.action": "Sign in",
  "signIn.accessEnded": "Your access has ended. Ask the gym for access",
  "signIn.alreadyIn": "You are already signed in",
  "signIn.switchTitle": "Switch account?",
  "signIn.switchIntro":
    "This link signs in as {{email}}. Using it signs {{name}} out of this device.",
  "signIn.switch": "Switch account",
  "signIn.stay": "Stay signed in",

  "password.current": "Current password",
  "password.new": "New password",
  "password.yours": "Your password",
  "password.hint":
    "At least {{min}} characters. A few unrelated words work well.",
  "password.choose": "Choose your password",
  "password.chooseIntro":
    "You will sign in with it and {{email}}. Your temporary one works until {{day:dayMonth}}, and only on this device.",
  "password.change": "Change password",
  "password.changeIntro": "This signs out your other devices.",
  "password.save": "Save password",
  "password.saved": "Password saved",
  "password.changed": "Password changed. Your other devices are signed out",
  "password.whyExpired":
    "Your temporary one has expired. If you sign out now, you will need a new one from the gym.",
  "password.whyTemporary":
    "Your account can see other people's details, so it needs a password that only you know.",
  "password.whyShort":
    "Your account can now see other people's details, so it needs a longer password.",
  "password.confirmTitle": "Confirm that it is you",
  "password.confirmIntro":
    "This change needs your password. You will not be asked again for ten minutes.",

  "factor.title": "Two-step sign-in",
  "factor.on": "On",
  "factor.off": "Off",
  "factor.recommended": "Recommended for everyone who works at the gym",
  "factor.urge":
    "Your password opens every member's details. Add a code from an authenticator app, so that a stolen password is not enough.",
  "factor.whyRequired":
    "The gym requires it of staff. You will need an authenticator app on your phone.",
  "factor.setUp": "Set up two-step sign-in",
  "factor.intro":
    "Signing in will then also need a code from an authenticator app on your phone. Enter your password to begin.",
  "factor.linkTitle": "Add it to your authenticator",
  "factor.linkIntro":
    "Scan the code with an authenticator app, or type the key in. Then enter the code that it shows.",
  "factor.qr": "QR code for an authenticator app",
  "factor.openApp": "Open in an authenticator app",
  "factor.noApp":
    "No authenticator app was found. Install one, or copy the key",
  "factor.key": "Key",
  "factor.code": "Code",
  "factor.codeHint": "The six digits from your authenticator app.",
  "factor.signInHint":
    "Enter the six digits from your authenticator app, or one of your recovery codes.",
  "factor.turnOn": "Turn on",
  "factor.isOn": "Two-step sign-in is on",
  "factor.isOff": "Two-step sign-in is off",
  "factor.codesLeft_one": "You have {{count}} recovery code left.",
  "factor.codesLeft_other": "You have {{count}} recovery codes left.",
  "factor.newCodes": "New recovery codes",
  "factor.newCodesIntro": "Those that you have now will stop working.",
  "factor.turnOff": "Turn off",
  "factor.turnOffTitle": "Turn two-step sign-in off?",
  "factor.turnOffIntro": "Your password alone will then sign you in.",
  "factor.codesTitle": "Keep your recovery codes",
  "factor.codesIntro":
    "If you lose your phone, each of these signs you in once. They are shown only now. Keep them away from that phone.",
  "factor.codes": "Recovery codes",
  "factor.codesFile":
    "{{gym}}: recovery codes. Each works once, with your password.",
  "factor.codesGone": "The codes cannot be shown again.",
  "factor.saveCodes": "Save as a file",
  "factor.codesKept": "I have kept them",
  "factor.requireRow": "Staff need two-step sign-in",
  "factor.requireTitle": "Require two-step sign-in of staff?",
  "factor.requireIntro":
    "Staff who do not have it must set it up before they can do anything else.",
  "factor.requireIntroWithoutOwn":
    "Staff who do not have it must set it up before they can do anything else. That includes you, now.",
  "factor.require": "Require it",
  "factor.unrequireTitle": "Stop requiring two-step sign-in?",
  "factor.unrequireIntro": "Those who have it keep it, until they turn it off.",
  "factor.unrequire": "Stop requiring it",

  "devices.title": "Signed-in devices",
  "devices.unnamed": "Unnamed device",
  "devices.this": "This device",
  "devices.lastUsed": "Last used {{when:when}}",
  "devices.since": "Signed in {{when:when}}",
  "devices.signOutThis": "Sign out this device",
  "devices.signOutNamed": "Sign out {{name}}",
  "devices.signedOut": "Signed out",
  "devices.isSignedOut": "{{name}} is signed out",
  "devices.others": "Sign out all the others",
  "devices.othersTitle": "Sign out your other devices?",
  "devices.othersIntro":
    "Only this one stays signed in. Your password still works.",
  "devices.advice":
    "If you do not know one of these, change your password. That signs out every other device.",

  "newMember.title.member": "New member",
  "newMember.title.coach": "New coach",
  "newMember.title.staff": "New staff account",
  "newMember.membership": "Membership",
  "newMember.sessions": "Sessions",
  "newMember.starts": "Starts",
  "newMember.ends": "Ends",
  "newMember.create": "Create and show password",
  "newMember.createWithout": "Create with no sign-in",
  "newMember.added": "{{name}} is added, with no sign-in",
  "newMember.openHolder": "Open that member",
  "newMember.passwordPlaceholder": "Made for you",
  "newMember.passwordHint":
    "Leave it empty for one that is easy to read aloud.",

  "handover.title": "Access for {{name}}",
  "handover.intro":
    "The password is shown only now. It works on one device, until {{day:dayMonth}}.",
  "handover.notShown":
    "Your earlier try went through, and its password has since been used or replaced. Reset their credentials if they still need one.",
  "handover.qr": "QR code that signs them in",
  "handover.scan": "Their phone's camera opens the app, signed in.",
  "handover.localAddress":
    "This code leads to {{address}}, which only this computer can open. Open the app at the gym's own address to get one for a phone.",
  "handover.print": "Print slip",
  "handover.share": "Share",
  "handover.copy": "Copy message",
  "handover.copied": "Copied",
  "handover.signedIn": "{{name}} has signed in.",
  "handover.closeTitle": "Close for good?",
  "handover.closeIntro": "The password cannot be shown again.",
  "handover.goBack": "Go back",

  "commitments.bookings_one": "{{count}} booking cancelled and refunded",
  "commitments.bookings_other": "{{count}} bookings cancelled and refunded",
  "commitments.waitlistEntries_one": "Taken off {{count}} waitlist",
  "commitments.waitlistEntries_other": "Taken off {{count}} waitlists",
  "commitments.requests_one": "{{count}} request closed",
  "commitments.requests_other": "{{count}} requests closed",
  "commitments.devices_one": "{{count}} device signed out",
  "commitments.devices_other": "{{count}} devices signed out",
  "reset.row": "Reset credentials",
  "reset.title": "Reset the password of {{name}}?",
  "reset.intro":
    "Check who is asking first. Their password stops working, and you get a temporary one to hand over.",
  "reset.introWithFactor":
    "Check who is asking first. Their password stops working, two-step sign-in is turned off, and you get a temporary password to hand over.",
  "reset.action": "Reset password",
  "everywhere.title": "Sign {{name}} out everywhere?",
  "everywhere.ownTitle": "Sign yourself out everywhere?",
  "everywhere.intro":
    "Their password still works. For a lost phone, or a shared one.",
  "everywhere.ownIntro":
    "This device is signed out too. Your password still works.",
  "everywhere.action": "Sign out everywhere",
  "everyone.title": "Sign everyone out?",
  "everyone.intro_one":
    "{{count}} person must sign in again, and gets no alerts until then. Passwords still work. This device stays signed in.",
  "everyone.intro_other":
    "{{count}} people must sign in again, and get no alerts until then. Passwords still work. This device stays signed in.",
  "everyone.action": "Sign everyone out",
  "deactivate.title": "Deactivate {{name}}?",
  "deactivate.ownTitle": "Deactivate your own account?",
  "deactivate.intro":
    "They lose access at once. Reactivating gives back their access and balance, but not their places.",
  "deactivate.ownIntro":
    "You are signed out at once, and only a colleague can let you back in.",
  "deactivate.action": "Deactivate",
  "deactivate.done": "{{name}} is deactivated",
  "reactivate.title": "Reactivate {{name}}?",
  "reactivate.intro":
    "They can sign in again, with the balance that they had. Cancelled bookings do not come back.",
  "reactivate.introExpired":
    "Their temporary password has expired, so they cannot sign in until you reset it. You can do that next. Their balance is as it was.",
  "reactivate.introNoSignIn":
    "The desk can book for them again, with the balance that they had. They have no sign-in.",
  "reactivate.action": "Reactivate",
  "reactivate.canSignIn": "{{name}} can sign in again",
  "reactivate.done": "{{name}} is reactivated",
  "erase.row": "Erase personal data",
  "erase.title": "Erase the data of {{name}}?",
  "erase.intro":
    "Their name, e-mail, phone, notes and alerts are deleted, and their balance can never be used. This cannot be undone.",
  "erase.action": "Erase for good",

  "deletion.ask": "Ask to delete my account",
  "deletion.askTitle": "Ask the gym to delete your account?",
  "deletion.askIntro":
    "Staff get your request. Once they erase the account, your name, contact details and notes are gone for good, along with any bookings and sessions that you have left.",
  "deletion.send": "Send request",
  "deletion.sent": "Request sent to the gym",
  "deletion.pending": "Deletion requested",
  "deletion.askedOn": "Asked on {{day:dayMonth}}. You can still take it back.",
  "deletion.withdrawTitle": "Keep your account?",
  "deletion.withdrawIntro": "This takes back your request for deletion.",
  "deletion.withdraw": "Keep my account",
  "deletion.withdrawn": "Request taken back",
  "deletion.waiting_one":
    "{{count}} person has asked for their account to be deleted.",
  "deletion.waiting_other":
    "{{count}} people have asked for their accounts to be deleted.",
  "deletion.open": "Open {{name}}",
  "deletion.forStaff":
    "They asked on {{day:dayMonth}} for their account to be deleted. Deactivate it, then erase their personal data.",
  "deletion.close": "Close without erasing",
  "deletion.closeTitle": "Close this request?",
  "deletion.closeIntro": "Nothing is erased, and {{name}} is told so.",

  "privacy.title": "Privacy",
  "privacy.label": "What is stored, where and for how long",
  "privacy.pageTitle": "{{gym}}: privacy",
  "privacy.intro":
    "{{gym}} keeps your data on its own server, and uses it only to run its classes and memberships. There is no tracking, no advertising and no payment data.",
  "privacy.rightsTitle": "Seeing, correcting and deleting",
  "privacy.rights":
    "Ask at the gym's desk to see or correct what is stored about you. To have your account deleted, ask there, or sign in and choose Ask to delete my account, under Your account.",
  "privacy.openApp": "Open the app",
  "privacy.account.what": "Your account",
  "privacy.account.detail":
    "Name, e-mail, phone, language, a hash of your password, and the key and hashed recovery codes of two-step sign-in. Each change to the account, with who made it and the old and new values.",
  "privacy.account.kept": "On the gym's server, until the gym erases it.",
  "privacy.note.what": "The desk's note",
  "privacy.note.detail":
    "Staff can keep a note about you, which only they see in the app.",
  "privacy.note.kept":
    "On the gym's server, until the gym erases your account.",
  "privacy.training.what": "Your training",
  "privacy.training.detail":
    "Membership, pauses, bookings, attendance, waitlists, make-ups, fixed slots, and requests with their notes. Staff can read these. A coach sees the names in each class.",
  "privacy.training.kept":
    "On the gym's server. Erasing your account removes your name and notes from them.",
  "privacy.signIns.what": "Your sign-ins",
  "privacy.signIns.detail":
    "Each device's model, app version and last use, and a hash of a random key by which the server knows a device again. No network address.",
  "privacy.signIns.kept":
    "On the gym's server, until 180 days after the last use. The hash stays until your account is erased.",
  "privacy.alerts.what": "Alerts",
  "privacy.alerts.detail":
    "The alerts that you were sent, whether each was seen or reached a phone, and which classes a browser was reminded of.",
  "privacy.alerts.kept":
    "On the gym's server, for 90 days. A reminder's record goes a day after its class.",
  "privacy.push.what": "Alerts to a closed app",
  "privacy.push.detail":
    "With alerts on, the gym stores your device's push address. An alert to a browser is encrypted, and passes through the browser maker's service, which sees when it was sent and the gym's web address, but not its words. Where the gym runs a relay, an alert to the phone app passes through Apple or Google, who can read it. Notes and reasons are never in a push.",
  "privacy.push.kept": "The push address goes when you sign out.",
  "privacy.retries.what": "Retries and wrong passwords",
  "privacy.retries.detail":
    "The answer to each change that you make, so that a retry does nothing twice. Counts of sign-ins and wrong passwords, under a hash of the e-mail and the network.",
  "privacy.retries.kept": "On the gym's server, for 2 days.",
  "privacy.crashes.what": "Crash reports",
  "privacy.crashes.detail":
    "The error, the app version and the day. Nothing that says who sent it. You can turn these off.",
  "privacy.crashes.kept": "On the gym's server, for 30 days.",
  "privacy.backups.what": "Backups",
  "privacy.backups.detail": "Copies of all of the above.",
  "privacy.backups.kept":
    "Daily ones for 7 days, weekly ones for 4 weeks and monthly ones for 6 months, so an erased person is out of them all within 6 months. Copies made by hand, or before an upgrade or a restore, stay until the gym deletes them.",
  "privacy.device.what": "On your device",
  "privacy.device.detail":
    "Your sign-in, a copy of your schedule for offline use, reminders and calendar events.",
  "privacy.device.kept":
    "Until you sign out. Your e-mail, the language and the device's random key stay after that.",
} as const;
