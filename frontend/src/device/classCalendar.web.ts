import { t } from "@gym/contract";
import type { ClassCalendar } from "./classCalendar";
import { files } from "./files";

/** The ics library escapes LF and CRLF, but a calendar would also take these for the end of a line. */
const withPlainBreaks = (text: string): string =>
  text.replace(/\r\n?|[\u0085\u2028\u2029]/g, "\n");

export const classCalendar: ClassCalendar = {
  kind: "file",
  saveFile: async (gymClass) => {
    const { id, sequence, name, room, instructor, description } = gymClass;
    const notes = [
      instructor && t("notices.withInstructor", { instructor }),
      description,
    ];
    const { createEvent } = await import("ics");
    const { error, value } = createEvent({
      // A calendar replaces the event with this uid, if the sequence is higher.
      uid: id,
      sequence,
      productId: "gym-booking",
      title: withPlainBreaks(name),
      description: withPlainBreaks(notes.filter(Boolean).join("\n")),
      location: withPlainBreaks(room),
      start: Date.parse(gymClass.startsAt),
      end: Date.parse(gymClass.endsAt),
    });
    if (!value) throw error;
    await files.save("class.ics", "text/calendar", value);
  },
};
