// The sheets that the screen checks open: where each is, and the messages on what is tapped to reach it.
import { CATALOGUES } from "@gym/contract/catalogues";

/** A wide window shows what is behind this button by itself. */
export const MORE = "planning.week.more";

export const SHEETS = {
  member: [
    ["sessions", "recovery.ask"],
    ["sessions", "recovery.ask", "recovery.dates"],
    ["bookings", "booking.cancel.short"],
    ["profile", "renewal.ask"],
    ["profile", "password.change"],
    ["profile", "factor.title"],
    ["profile", "settings.language"],
  ],
  staff: [
    ["members", "members.newSpoken"],
    ["week", "planning.class.add"],
    ["week", MORE, "planning.closure.title"],
    ["week", MORE, "planning.substitute.title"],
    ["week", MORE, "planning.announce.title"],
    ["template", "planning.template.add"],
    ["roster/:Roster", "planning.class.cancelThis"],
    ["settings", "settings.timeZone"],
    ["settings", "planning.auto.title"],
    ["settings", "plan.add"],
    ["member/:MemberPage", "renewal.renew"],
    ["member/:MemberPage", "pause.label"],
    ["member/:MemberPage", "planning.slot.add"],
    ["member/:MemberPage", "deactivate.action"],
    ["member/:MemberPage", "reset.row", "reset.action"],
  ],
};

/** Matches a control whose name begins with a message. */
export function startingWith(key, language = "en") {
  const [fixed] = CATALOGUES[language][key].split("{{");
  return new RegExp(`^${fixed.replace(/[^\p{L}\d ]/gu, ".")}(?!\\p{L})`, "u");
}
