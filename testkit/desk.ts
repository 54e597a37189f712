// Sets up a gym the way staff would, through the API. The gym's zone is UTC unless a test changes it.
import { mondayOf, plusDays } from "@gym/contract";
import { Person } from "./person";

export const PASSWORD = "violet-kettle-window";

export class Desk extends Person {
  weeks = new Map();
  types = new Map();
  people = 0;

  async day(offset = 0) {
    return plusDays((await this.get("/gym")).today, offset);
  }

  /** An account as it is handed over: never signed in, on its temporary password. */
  async newAccount({ sessions = 10, endDate, ...details } = {}) {
    const number = ++this.people;
    const membership = {
      startDate: await this.day(-30),
      endDate: endDate ?? (await this.day(180)),
      sessionsTotal: sessions,
    };
    const { member, temporaryPassword } = await this.post("/members", {
      fullName: `Person ${number}`,
      email: `person${number}@example.com`,
      membership: details.role === "staff" ? undefined : membership,
      ...details,
    });
    return new Person(this.base, {
      id: member.id,
      fullName: member.fullName,
      email: member.email,
      password: temporaryPassword,
    });
  }

  /** Signed in, with a password of their own. */
  async member(details) {
    const person = await (await this.newAccount(details)).signIn();
    await person.put("/me/password", { newPassword: PASSWORD });
    return Object.assign(person, { password: PASSWORD });
  }

  members(count, details) {
    return Promise.all(
      Array.from({ length: count }, () => this.member(details)),
    );
  }

  async classType(name = "Spin") {
    if (!this.types.has(name)) {
      this.types.set(
        name,
        await this.post("/class-types", {
          name,
          description: `All about ${name}`,
          defaultCapacity: 10,
          durationMin: 60,
        }),
      );
    }
    return this.types.get(name);
  }

  async week(day) {
    const startDate = mondayOf(day);
    if (!this.weeks.has(startDate))
      this.weeks.set(startDate, await this.post("/weeks", { startDate }));
    return this.weeks.get(startDate);
  }

  publish(gymClass) {
    return this.post(`/weeks/${gymClass.weekId}/publish`);
  }

  /** A published class at 18:00 in two days, unless told otherwise. */
  async gymClass({ name, inDays = 2, inMinutes, draft, ...details } = {}) {
    const soon =
      inMinutes &&
      new Date(
        Date.parse((await this.get("/gym")).now) + inMinutes * 60_000,
      ).toISOString();
    const when = soon
      ? { localDate: soon.slice(0, 10), localTime: soon.slice(11, 16) }
      : { localDate: await this.day(inDays), localTime: "18:00" };
    const body = {
      classTypeId: (await this.classType(name)).id,
      instructor: "Leo",
      room: "Studio 1",
      ...when,
      ...details,
    };
    const gymClass = await this.post(
      `/weeks/${(await this.week(body.localDate)).id}/sessions`,
      body,
    );
    if (!draft) await this.publish(gymClass);
    return gymClass;
  }

  /** A class with one place, and the booking that has taken it. */
  async fullClass(details) {
    const [gymClass, holder] = [
      await this.gymClass({ ...details, capacity: 1 }),
      await this.member(),
    ];
    const booking = await holder.book(gymClass);
    return {
      gymClass,
      holder,
      booking,
      freeThePlace: () => holder.delete(`/bookings/${booking.id}`),
    };
  }

  /** A recovery granted at the desk. Returns its credit. */
  async grant(member, fromDay = 0, toDay = 10) {
    const range = {
      fromDate: await this.day(fromDay),
      toDate: await this.day(toDay),
    };
    return (await this.post(`/members/${member.id}/recoveries`, range)).credit;
  }
}

/** Takes over a new server's first staff account. */
export async function openDesk(base, email, temporaryPassword) {
  const desk = await new Desk(base, {
    email,
    password: temporaryPassword,
  }).signIn();
  await desk.put("/me/password", { newPassword: PASSWORD });
  desk.password = PASSWORD;
  await desk.patch("/settings", { name: "Northside Gym", timeZone: "UTC" });
  return desk;
}
