import { expect, it } from "vitest";
import { DAY, openGym } from "./support/gym";

const namesOf = (desk) => async (query) =>
  (await desk.get(`/members?${new URLSearchParams(query)}`)).items.map(
    ({ fullName }) => fullName,
  );

it("finds people however their name, phone or note is typed", async () => {
  const { desk } = await openGym();
  await desk.newAccount({ fullName: "Pat O’Brien", phone: "(555) 010-199" });
  await desk.newAccount({ fullName: "Sam Lee", email: "s.lee@example.org" });
  const { id } = await desk.newAccount({ fullName: "Mary-Jo Núñez" });
  await desk.patch(`/members/${id}`, { note: "Left knee" });
  const names = namesOf(desk);
  for (const [search, found] of [
    ["obrien", ["Pat O’Brien"]],
    ["O'Brien", ["Pat O’Brien"]],
    ["555010199", ["Pat O’Brien"]],
    ["010 199", ["Pat O’Brien"]],
    ["Lee, Sam", ["Sam Lee"]],
    ["S.Lee@Example.org", ["Sam Lee"]],
    ["mary jo nunez", ["Mary-Jo Núñez"]],
    ["KNEE", ["Mary-Jo Núñez"]],
    ["%", []],
  ])
    expect(await names({ search }), search).toEqual(found);
});

it("offers a class only active members who are not in it, however many others come first", async () => {
  const { desk } = await openGym();
  const gone = await desk.newAccount({ fullName: "Ann Gone" });
  await desk.post(`/members/${gone.id}/deactivate`);
  const gymClass = await desk.gymClass();
  await (await desk.member({ fullName: "Bo Booked" })).book(gymClass);
  await desk.newAccount({ fullName: "Zed Free" });
  expect(await namesOf(desk)({ notInClass: gymClass.id, limit: 1 })).toEqual([
    "Zed Free",
  ]);
});

it("lists an expired password as temporary, used or not", async () => {
  const { desk, pass } = await openGym();
  await desk.newAccount({ fullName: "Never Came" });
  await (await desk.newAccount({ fullName: "Came Once" })).signIn();
  const temporary = () => namesOf(desk)({ access: "temporary" });
  expect(await temporary()).toEqual(["Came Once"]);
  pass(15 * DAY);
  await desk.signIn();
  expect(await temporary()).toEqual(["Came Once", "Never Came"]);
});

async function monthEndGym() {
  const gym = await openGym();
  const { desk } = gym;
  const { id: planId } = await desk.post("/plans", {
    name: "Open",
    sessions: null,
  });
  const add = (fullName, endDate, sessionsTotal, more) =>
    desk.member({
      fullName,
      membership: { startDate: "2027-01-01", endDate, sessionsTotal, ...more },
    });
  // The list is read on 24 March: day 30 is 23 April, and the class of 2 March was 22 days before.
  const people = {
    ann: await add("Ann", "2027-04-23", 3),
    bo: await add("Bo", "2027-04-24", 4),
    cy: await add("Cy", "2027-12-01", 0, { planId }),
    di: await add("Di", "2027-03-23", 1),
    ed: await add("Ed", "2027-12-02", 10),
    flo: await add("Flo", "2027-12-03", 100, { startDate: "2027-03-10" }),
    gus: await add("Gus", "2027-12-04", 20),
    hal: await add("Hal", "2027-04-01", 0),
  };
  await people.ann.book(await desk.gymClass({ inDays: 1 }));
  const later = await desk.gymClass({ inDays: 2 });
  await people.bo.book(later);
  await desk.post(`/members/${people.ed.id}/pauses`, {
    fromDate: "2027-03-20",
    toDate: "2027-03-24",
    extend: false,
  });
  await desk.patch(`/members/${people.gus.id}/membership`, { suspended: true });
  await desk.post(`/members/${people.hal.id}/deactivate`);
  gym.setClock("2027-03-24T09:00:00Z");
  return desk.signIn();
}

it("filters and counts for the month's end, up to each limit exactly", async () => {
  const desk = await monthEndGym();
  const counts = await desk.get("/members/counts");
  for (const [membership, found] of Object.entries({
    current: ["Ann", "Bo", "Cy", "Ed", "Flo"],
    ending: ["Ann"],
    low: ["Ann"],
    absent: ["Ann", "Cy"],
    paused: ["Ed"],
    ended: ["Di"],
    suspended: ["Gus"],
    lapsed: ["Di", "Gus"],
  }))
    expect(
      [await namesOf(desk)({ membership }), counts[membership]],
      membership,
    ).toEqual([found, found.length]);
});

it("sorts by each column, the same by cursor and by offset", async () => {
  const desk = await monthEndGym();
  const names = namesOf(desk);
  for (const [sort, order] of Object.entries({
    left: ["Ann", "Bo", "Ed", "Flo", "Cy"],
    ends: ["Ann", "Bo", "Cy", "Ed", "Flo"],
    plan: ["Cy", "Ann", "Bo", "Ed", "Flo"],
    last: ["Cy", "Ed", "Flo", "Ann", "Bo"],
  })) {
    const query = { membership: "current", sort };
    const first = await desk.get(
      `/members?membership=current&sort=${sort}&limit=2`,
    );
    expect(first.total).toBe(5);
    expect(await names({ ...query, order: "desc" }), sort).toEqual(
      order.toReversed(),
    );
    expect(await names({ ...query, cursor: first.nextCursor })).toEqual(
      order.slice(2),
    );
    expect(await names({ ...query, offset: 2 })).toEqual(order.slice(2));
  }
  expect((await desk.get("/members?search=bo")).items[0].lastClass).toBe(
    "2027-03-03",
  );
});
