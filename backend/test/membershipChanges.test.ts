// What staff confirm is what happens, and both the history and the member hear of it.
import { fingerprintOf, SHOWN_HEADER } from "@gym/contract";
import { describe, expect, it } from "vitest";
import { openGym } from "./support/gym";

/** Previews a write, and returns its facts and a way to confirm them. */
async function preview(desk, method, path, body) {
  const facts = await desk.ok(method, `${path}/preview`, body);
  const headers = { [SHOWN_HEADER]: fingerprintOf(facts) };
  return {
    facts,
    confirm: () => desk.outcome(method, path, body, { headers }),
  };
}

describe("a renewal at the desk", () => {
  it("is asked again after a colleague has renewed", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ endDate: "2027-03-31" });
    const renewal = ["POST", `/members/${member.id}/renew`, { months: 3 }];
    const mine = await preview(desk, ...renewal);
    const theirs = await preview(desk, ...renewal);
    expect([await theirs.confirm(), await mine.confirm()]).toEqual([
      "200",
      "409 FACTS_CHANGED",
    ]);
    expect(await member.balance()).toMatchObject({
      remaining: 34,
      membership: { endDate: "2027-06-30" },
    });
  });

  it("shows a request for 12 months, and records the 3 that were given", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ endDate: "2027-03-31" });
    await member.post("/renewal-requests", { months: 12 });
    expect((await member.balance()).pendingRenewal.months).toBe(12);
    const path = `/members/${member.id}/renew`;
    const { facts, confirm } = await preview(desk, "POST", path, { months: 3 });
    expect(facts).toMatchObject({ askedMonths: 12, months: 3 });
    await confirm();
    expect((await member.get("/renewal-requests")).items).toMatchObject([
      { status: "approved", months: 12, grantedMonths: 3 },
    ]);
    expect((await member.notices())[0].body).toBe(
      "You asked for 12 months, and it was renewed for 3. It now runs until 30 June 2027, with 24 more sessions.",
    );
  });

  it("tells both sides that a suspended member still cannot book", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const path = `/members/${member.id}`;
    await desk.patch(`${path}/membership`, { suspended: true });
    const renewal = await preview(desk, "POST", `${path}/renew`, { months: 3 });
    expect(renewal.facts.suspended).toBe(true);
    await renewal.confirm();
    expect((await member.notices())[0]).toMatchObject({
      title: "Membership renewed, but still suspended",
      body: expect.stringContaining("You still cannot book"),
    });
  });
});

it("a request can be approved on another plan, and for other months", async () => {
  const { desk } = await openGym();
  const member = await desk.member({ endDate: "2027-03-31" });
  const plan = await desk.post("/plans", { name: "All in", sessions: null });
  const { id } = await member.post("/renewal-requests", { months: 12 });
  expect(
    await desk.post(`/requests/${id}/decision`, {
      decision: "approve",
      months: 6,
      planId: plan.id,
    }),
  ).toMatchObject({ grantedMonths: 6 });
  expect(await member.balance()).toMatchObject({
    remaining: 10,
    membership: { endDate: "2027-09-30", planId: plan.id },
  });
});

it("each other change is asked again once what it showed no longer holds", async () => {
  const { desk } = await openGym();
  const member = await desk.member({ endDate: "2027-06-01" });
  const path = `/members/${member.id}`;
  const [plan] = (await desk.get("/plans")).items;
  const asked = [
    await preview(desk, "POST", `${path}/sessions`, { count: 2, reason: "A" }),
    await preview(desk, "PATCH", `${path}/membership`, { suspended: true }),
    await preview(desk, "PATCH", `${path}/membership`, {
      endDate: "2027-07-01",
    }),
    await preview(desk, "POST", `${path}/pauses`, {
      fromDate: "2027-03-02",
      toDate: "2027-03-09",
    }),
    await preview(desk, "PATCH", `/plans/${plan.id}`, { name: "Basic" }),
  ];
  await member.book(await desk.gymClass());
  await desk.patch(`${path}/membership`, { endDate: "2027-08-01" });
  await desk.patch(`/plans/${plan.id}`, { name: "Classic" });
  for (const { confirm } of asked)
    expect(await confirm()).toBe("409 FACTS_CHANGED");
});

it("a new end date, plan or balance is kept with its old value, and the member is told", async () => {
  const { desk } = await openGym();
  const member = await desk.member({ endDate: "2027-06-01" });
  const path = `/members/${member.id}`;
  const plan = await desk.post("/plans", { name: "All in", sessions: null });
  await desk.patch(`${path}/membership`, { endDate: "2027-05-01" });
  await desk.patch(`${path}/membership`, { endDate: "2027-05-01" });
  await desk.post(`${path}/sessions`, { count: -3, reason: "Owes us money" });
  await desk.patch(`${path}/membership`, { planId: plan.id });
  expect((await desk.get(`${path}/history`)).items.slice(0, 2)).toMatchObject([
    { action: "plan_changed", from: "Standard", to: "All in" },
    { action: "end_date_changed", from: "2027-06-01", to: "2027-05-01" },
  ]);
  expect((await member.notices()).map(({ body }) => body)).toEqual([
    "Your plan is now All in.",
    "The gym took off 3 sessions. You have 7 sessions left.",
    "Its last day is now 1 May 2027, not 1 June 2027.",
  ]);
});

it("a member reads their own ledger in their language, without staff's reasons or names", async () => {
  const { desk } = await openGym();
  const [member] = await desk.members(2);
  const path = `/members/${member.id}`;
  await desk.post(`${path}/sessions`, { count: -3, reason: "Owes us money" });
  await desk.post(`${path}/renew`, { months: 3 });
  await member.patch("/me", { language: "es" });
  expect((await member.get("/me/ledger")).items).toMatchObject([
    { reason: "renewed", sessions: 24, note: "3 meses", by: null },
    { reason: "adjusted", sessions: -3, note: null, by: null },
    { reason: "opening", sessions: 10 },
  ]);
  expect((await desk.get(`${path}/ledger`)).items[0].note).toBe("3 months");
});
