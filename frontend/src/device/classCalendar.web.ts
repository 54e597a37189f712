import type { ClassCalendar } from "./classCalendar";
import { files } from "./files";

export const classCalendar: ClassCalendar = {
  kind: "file",
  saveFile: async ({ id, name, room, description, startsAt, endsAt }) => {
    const { createEvent } = await import("ics");
    const { error, value } = createEvent({
      uid: id,
      productId: "gym-booking",
      title: name,
      description,
      location: room,
      start: Date.parse(startsAt),
      end: Date.parse(endsAt),
    });
    if (!value) throw error;
    await files.save("class.ics", "text/calendar", value);
  },
};
