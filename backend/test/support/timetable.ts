import { fingerprintOf, plusDays } from "@gym/contract";
import { openGym } from "./gym";

export const NEXT_MONDAY = "2027-03-08";

/** A gym whose template has Spin on Wednesdays at 18:00, and ways to add to it. */
export async function openTimetable() {
  const gym = await openGym();
  const { desk } = gym;
  const weekly = async ({ name = "Spin", ...details } = {}) =>
    desk.post("/template", {
      classTypeId: (await desk.classType(name)).id,
      weekday: 3,
      time: "18:00",
      instructor: "Leo",
      room: "Studio 1",
      ...details,
    });
  const spin = await weekly();
  const build = (startDate = NEXT_MONDAY) =>
    desk.post("/weeks", { startDate, fromTemplate: true });
  const publish = (week) => desk.post(`/weeks/${week.id}/publish`);
  return {
    ...gym,
    spin,
    weekly,
    build,
    publish,
    published: async (startDate) => publish(await build(startDate)),
    classesOf: async (week, reader = desk) =>
      (await reader.get(`/weeks/${week.id}/sessions`)).items,
    regular: async (details, { classTypeId, weekday, time } = spin) => {
      const member = await desk.member(details);
      await desk.post(`/members/${member.id}/fixed-slots`, {
        classTypeId,
        weekday,
        time,
      });
      return member;
    },
  };
}

export const wholeWeeks = (fromDate, count = 1) => ({
  fromDate,
  toDate: plusDays(fromDate, 7 * count - 1),
});

export const showing = (facts) => ({
  headers: { "x-shown": fingerprintOf(facts) },
});

/** The alerts that each of these people gets while `act` runs. */
export async function alertsDuring(people, act) {
  const before = await Promise.all(people.map((person) => person.notices()));
  await act();
  return Promise.all(
    people.map(async (person, index) =>
      (await person.notices()).filter(
        ({ id }) => !before[index].some((old) => old.id === id),
      ),
    ),
  );
}
