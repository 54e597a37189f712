export const notices = {
  "notice.reminder": "Reminder",
  "notice.test": "Test alert",
  "notices.testBody": "Alerts reach this device.",
  "notices.classIn": "{{name}} in {{lead:minutes}}",
  "notices.reminderOf": "Reminder: {{gymClass:class}}",
  "notices.startsAt": "Starts at {{time:time}}",
  "notices.appDescription": "Book your classes at {{name}}",
  "notices.channel": "Classes and alerts",
  "notices.tokenOrSubscription":
    "Give a phone's token, or a browser's subscription",
  "notices.unknownPushService":
    "This server does not send to that push service",
  "notices.unusableKeys": "Those are not the keys of a push subscription",

  "notices.title": "Alerts",
  "notices.titleWithNew": "Alerts, with something new",
  "notices.kept": "The last 90 days",
  "notices.emptyForMember":
    "Changes to your classes and answers to your requests will show here",
  "notices.emptyForDesk": "Anything that needs your attention will show here",
  "notices.new": "New",
  "notices.sent": "Sent {{when:when}}",
  "notices.view": "View",
  "notices.askRenewal": "Ask for a renewal",
  "notices.andMore": "{{title}}, and {{others}} more",

  "notices.hint": "Get class reminders and alerts",
  "notices.hintBlocked": "Allow notifications in your browser to get reminders",
  "notices.hintHomeScreenForAlerts":
    "Add this app to your Home Screen to get alerts",
  "notices.hintHomeScreen": "Keep this app on your home screen",
  "notices.turnOn": "Turn on",
  "notices.how": "How",
  "notices.add": "Add",
  "notices.dismiss": "Dismiss",
  "notices.homeScreenTitle": "Add to your Home Screen",
  "notices.homeScreenSteps":
    "Tap your browser's Share button, then Add to Home Screen. Open the app from its new icon, sign in, and turn on alerts. This needs iOS 16.4 or later.",
  "notices.homeScreenPassword":
    "Choose your own password first: your temporary one will not sign you in a second time.",

  "notices.thisDevice": "Alerts on this device",
  "notices.on": "On",
  "notices.off": "Off",
  "notices.delayed": "Delayed",
  "notices.checking": "Checking…",
  "notices.statusOn": "They arrive even while the app is closed",
  "notices.statusDelayed":
    "They arrive at once while the app is open. While it is closed they can be hours late.",
  "notices.statusOpenOnly":
    "This browser shows them only while the app is open",
  "notices.statusAskable": "Tap to turn them on",
  "notices.statusDeniedPhone":
    "Tap to allow notifications in your phone's settings",
  "notices.statusDeniedBrowser":
    "Allow notifications in your browser's settings for this site",
  "notices.statusNeedsHomeScreen":
    "Add this app to your Home Screen first. Tap to see how.",
  "notices.sendTest": "Send a test alert",
  "notices.testSent": "Test sent. It should arrive in a few seconds",
  "notices.testNotSent":
    "This device could not be reached. Open the app again, then retry",

  "notices.remindMe": "Remind me before a class",
  "notices.timing": "Reminder timing",
  "notices.onTime": "Get reminders on time",
  "notices.onTimeWhy":
    "Android can hold a reminder back for up to an hour, unless you allow this app to set alarms.",
  "notices.allowAlarms": "Allow alarms",

  "notices.calendar": "Calendar",
  "notices.calendarSync": "Calendar sync",
  "notices.calendarSyncDetail":
    "Keeps your classes in a calendar on this phone",
  "notices.calendarSyncPhoneOnly":
    "Only in the phone app. Here, a booked class has Add to calendar.",
  "notices.calendarSynced": "Your classes are in your calendar",
  "notices.chooseCalendar": "Choose a calendar",
  "notices.chooseCalendarWhy":
    "This iPhone has no calendar that stays on the phone. Classes added to one of these sync to its account.",
  "notices.chooseNoCalendar": "Do not add my classes",
  "notices.calendarDenied":
    "Calendar access is off. Allow it in your phone's settings, then try again.",
  "notices.openSettings": "Open settings",
  "notices.addToCalendar": "Add to calendar",
  "notices.classInCalendar": "This class is in your calendar",
  "notices.offerSync": "Turn on calendar sync?",
  "notices.offerSyncWhy":
    "Your booked classes go into a calendar on this phone, and move or go when they do.",
  "notices.withInstructor": "With {{instructor}}",
  "notices.chosenFile": "Your file",
} as const;
