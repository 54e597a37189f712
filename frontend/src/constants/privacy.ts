/** Shown in the app. A test holds docs/privacy.md to the same words. */
export const STORED_DATA = [
  {
    what: "Your account",
    detail:
      "Name, e-mail, a hash of your password, and who changed the account and when.",
    kept: "On the gym's server, until the gym erases it.",
  },
  {
    what: "Your training",
    detail:
      "Membership, bookings, waitlists, make-ups, fixed slots, and requests with their notes. Staff can read these.",
    kept: "On the gym's server. Erasing your account removes your name and notes from them.",
  },
  {
    what: "Your sign-ins",
    detail:
      "Each device's model, app version, last use and push token. No network address.",
    kept: "On the gym's server, until 180 days after the last use. The push token goes when you sign out.",
  },
  {
    what: "Alerts",
    detail:
      "The alerts that you were sent. If the gym runs a push relay, they also pass through Apple or Google.",
    kept: "On the gym's server, for 90 days.",
  },
  {
    what: "Retries and wrong passwords",
    detail:
      "The answer to each change that you make, so that a retry does nothing twice. Counts of wrong passwords, under a hash of the e-mail and the network.",
    kept: "On the gym's server, for 2 days at most.",
  },
  {
    what: "Crash reports",
    detail:
      "The error, the app version and the day. Nothing that says who sent it. You can turn these off.",
    kept: "On the gym's server, for 30 days.",
  },
  {
    what: "Backups",
    detail: "Copies of all of the above.",
    kept: "Daily ones for 7 days, and any others for as long as the gym keeps them.",
  },
  {
    what: "On this device",
    detail:
      "Your sign-in, a copy of your schedule for offline use, reminders and calendar events.",
    kept: "Until you sign out. Only your e-mail is remembered after that.",
  },
] as const;
