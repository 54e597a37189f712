// A roster on paper: names with a box to tick, and blank lines for walk-ins.
import {
  sayClass,
  t,
  type ClassRoster,
  type PersonToRing,
} from "@gym/contract";
import { escape } from "html-escaper";
import { joined } from "../../../utils/phrases";

const MOST_BLANK_LINES = 5;
const CELL = "border-bottom: 1px solid #999; padding: 6pt 8pt 6pt 0";

type Line = [mark: string, name: string, remark: string];

function table(heading: string, lines: Line[]): string {
  if (lines.length === 0) return "";
  const rows = lines.map(
    ([mark, name, remark]) =>
      `<tr style="break-inside: avoid"><td style="${CELL}; width: 24pt">${escape(mark)}</td><td style="${CELL}">${escape(name)}</td><td style="${CELL}; text-align: right">${escape(remark)}</td></tr>`,
  );
  return `<h2 style="font-size: 13pt; margin: 18pt 0 0">${escape(heading)}</h2><table style="width: 100%; border-collapse: collapse; font: inherit">${rows.join("")}</table>`;
}

export function rosterHtml(roster: ClassRoster): string {
  const { session, bookings, waitlistEntries, wereBooked, wereWaiting } =
    roster;
  const cancelled = session.status === "cancelled";
  const booked = bookings.map(({ fullName, mark }): Line => [
    mark === "here" ? "☑" : "☐",
    fullName,
    mark === "no_show" ? t("booking.tag.no_show") : "",
  ]);
  const blank = Array.from(
    { length: Math.min(roster.placesToGive, MOST_BLANK_LINES) },
    (): Line => ["☐", "", ""],
  );
  const numbered = (people: PersonToRing[]): Line[] =>
    people.map(({ fullName, phone }, index) => [
      String(index + 1),
      fullName,
      cancelled ? (phone ?? "") : "",
    ]);
  const about = joined(
    cancelled && t("roster.cancelled"),
    session.instructor,
    session.room,
    t("common.places", { count: session.capacity }),
  );
  return `<div style="font: 12pt/1.4 sans-serif; color: #000">${[
    `<h1 style="font-size: 18pt; margin: 0">${escape(sayClass(session))}</h1>`,
    `<p style="margin: 4pt 0">${escape(about)}</p>`,
    table(t("roster.booked"), [...booked, ...blank]),
    table(t("booking.waiting"), numbered(waitlistEntries)),
    table(t("roster.wereBooked"), numbered(wereBooked)),
    table(t("roster.wereWaiting"), numbered(wereWaiting)),
  ].join("")}</div>`;
}
