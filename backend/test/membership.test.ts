import { describe, expect, it } from "vitest";
import { runUpkeep } from "../src/service/gym/upkeep";
import { DAY, dump, openGym } from "./support/gym";

async function renewByRequest(desk, member, months) {
  const { id } = await member.post("/renewal-requests", { months });
  await desk.post(`/requests/${id}/decision`, { decision: "approve" });
  return member.balance();
}

describe("a renewal", () => {
  it("31 August 2027 plus six months is 29 February 2028, and unused sessions carry over", async () => {
    const { desk } = await openGym();
    await desk.patch("/settings", { planSessions: { 6: 40 } });
    const member = await desk.member({ endDate: "2027-08-31", sessions: 3 });
    expect(await renewByRequest(desk, member, 6)).toMatchObject({
      remaining: 43,
      membership: { endDate: "2028-02-29" },
    });
    expect(await member.noticeTypes()).toEqual(["renewal_decided"]);
  });

  it("of a membership that ended eight months ago counts from the day of approval", async () => {
    const { desk, setClock, runJob } = await openGym();
    const member = await desk.member({ endDate: "2027-03-10" });
    setClock("2027-11-08T09:00:00Z");
    await runJob();
    const { id } = await member.post("/renewal-requests", { months: 3 });
    setClock("2027-11-10T09:00:00Z");
    await desk.post(`/requests/${id}/decision`, { decision: "approve" });
    expect((await member.balance()).membership).toMatchObject({
      endDate: "2028-02-10",
      status: "active",
    });
  });

  it("can be withdrawn by its member alone, who can then ask for another", async () => {
    const { desk } = await openGym();
    const [member, other] = await desk.members(2);
    const { id } = await member.post("/renewal-requests", { months: 12 });
    expect([
      await other.outcome("DELETE", `/renewal-requests/${id}`),
      await member.outcome("DELETE", `/recovery-requests/${id}`),
      await member.outcome("DELETE", `/renewal-requests/${id}`),
      await desk.outcome("POST", `/requests/${id}/decision`, {
        decision: "approve",
      }),
      await member.outcome("POST", "/renewal-requests", { months: 3 }),
    ]).toEqual([
      "404 NOT_FOUND",
      "404 NOT_FOUND",
      "200",
      "409 ALREADY_DECIDED",
      "200",
    ]);
  });

  it("can be pending only once, and one at the desk closes it", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ endDate: "2027-04-30" });
    const { id } = await member.post("/renewal-requests", { months: 12 });
    expect(
      await member.outcome("POST", "/renewal-requests", { months: 3 }),
    ).toBe("409 RENEWAL_PENDING");
    expect(
      await member.outcome("POST", "/renewal-requests", { months: 4 }),
    ).toBe("400 INVALID_INPUT");
    await desk.post(`/members/${member.id}/renew`, { months: 3 });
    expect(
      await desk.outcome("POST", `/requests/${id}/decision`, {
        decision: "approve",
      }),
    ).toBe("409 ALREADY_DECIDED");
    expect((await member.balance()).membership.endDate).toBe("2027-07-30");
  });

  it("changes nothing when rejected, and the member reads why", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const [before, { id }] = [
      await member.balance(),
      await member.post("/renewal-requests", { months: 3 }),
    ];
    await desk.post(`/requests/${id}/decision`, {
      decision: "reject",
      reason: "Come to the desk",
    });
    expect((await member.get("/renewal-requests")).items).toMatchObject([
      { status: "rejected", reason: "Come to the desk" },
    ]);
    expect([await member.balance(), await member.noticeTypes()]).toEqual([
      before,
      ["renewal_decided"],
    ]);
  });

  it("starts a membership for someone who has none", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ membership: undefined });
    expect(await renewByRequest(desk, member, 12)).toMatchObject({
      remaining: 96,
      membership: { startDate: "2027-03-01", endDate: "2028-03-01" },
    });
  });
});

describe("the desk", () => {
  it("adds and takes sessions, never below none, and the ledger says who and why", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 2 });
    const path = `/members/${member.id}`;
    await member.book(await desk.gymClass());
    await desk.post(`${path}/sessions`, { count: 4, reason: "Birthday" });
    expect(
      await desk.outcome("POST", `${path}/sessions`, {
        count: -6,
        reason: "Too many",
      }),
    ).toBe("409 NO_SESSIONS");
    expect((await desk.get(`${path}/ledger`)).items).toMatchObject([
      {
        reason: "adjusted",
        sessions: 4,
        note: "Birthday",
        by: "Gym owner",
        localTime: "09:00",
      },
      {
        reason: "booked",
        sessions: -1,
        by: member.fullName,
        session: { name: "Spin" },
      },
      { reason: "opening", sessions: 2 },
    ]);
  });

  it("pages a ledger with no gap or repeat, and keeps each member's to themselves", async () => {
    const { desk } = await openGym();
    const [member, other] = await desk.members(2, { sessions: 9 });
    for (const count of [1, 2, 3, 4, 5])
      for (const { id } of [member, other])
        await desk.post(`/members/${id}/sessions`, { count, reason: "A gift" });
    const page = (who, cursor) =>
      desk.get(
        `/members/${who.id}/ledger?limit=2${cursor ? `&cursor=${cursor}` : ""}`,
      );
    const pages = [await page(member)];
    while (pages.at(-1).nextCursor)
      pages.push(await page(member, pages.at(-1).nextCursor));
    expect(
      pages.map(({ items }) => items.map(({ sessions }) => sessions)),
    ).toEqual([
      [5, 4],
      [3, 2],
      [1, 9],
    ]);
    const own = pages.flatMap(({ items }) => items.map(({ seq }) => seq));
    const { items } = await page(other, pages[0].nextCursor);
    expect(items.filter(({ seq }) => own.includes(seq))).toEqual([]);
  });

  it("finds the active members whose membership has ended or is suspended", async () => {
    const { desk, pass } = await openGym();
    const [ended, , suspended, gone] = [
      await desk.member({ endDate: "2027-03-01" }),
      await desk.member({ endDate: "2027-03-02" }),
      await desk.member(),
      await desk.member({ endDate: "2027-03-01" }),
    ];
    await desk.patch(`/members/${suspended.id}/membership`, {
      suspended: true,
    });
    await desk.post(`/members/${gone.id}/deactivate`);
    pass(DAY);
    expect(
      (await desk.get("/members?membership=lapsed")).items.map(({ id }) => id),
    ).toEqual([ended.id, suspended.id]);
  });

  it("suspends with refunds and passes the places on, then resumes", async () => {
    const { desk } = await openGym();
    const [{ gymClass, holder }, waiter] = [
      await desk.fullClass(),
      await desk.member(),
    ];
    await waiter.queue(gymClass);
    await desk.patch(`/members/${holder.id}/membership`, { suspended: true });
    expect(await holder.balance()).toMatchObject({
      remaining: 10,
      membership: { status: "suspended" },
    });
    expect((await waiter.sees(gymClass)).booking.source).toBe("waitlist");
    await desk.patch(`/members/${holder.id}/membership`, { suspended: false });
    expect((await holder.book(await desk.gymClass())).status).toBe("booked");
  });

  it("adds a fixed slot once, which its member can read, and removes it", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const add = [
      "POST",
      `/members/${member.id}/fixed-slots`,
      { classTypeId: (await desk.classType()).id, weekday: 2, time: "18:00" },
    ];
    const slot = await desk.ok(...add);
    expect(await desk.outcome(...add)).toBe("409 SLOT_EXISTS");
    expect((await member.get("/me/fixed-slots")).items).toEqual([slot]);
    await desk.delete(`/fixed-slots/${slot.id}`);
    expect((await member.get("/me/fixed-slots")).items).toEqual([]);
  });

  it("searches names and e-mails whatever the case or accents, and takes symbols as text", async () => {
    const { desk } = await openGym();
    for (const fullName of ["Zoë Müller", "Søren O’Neil", "Ann 100%_fit"])
      await desk.newAccount({ fullName });
    const names = async (search) =>
      (
        await desk.get(`/members?search=${encodeURIComponent(search)}`)
      ).items.map(({ fullName }) => fullName);
    expect(await names("MULLER zoe")).toEqual(["Zoë Müller"]);
    expect(await names("soren o'n")).toEqual(["Søren O’Neil"]);
    expect(await names("PERSON1@")).toEqual(["Zoë Müller"]);
    expect([
      await names("%"),
      await names("_"),
      await names("' or 1=1 --"),
    ]).toEqual([["Ann 100%_fit"], ["Ann 100%_fit"], []]);
  });

  it("pages through 5,000 members with no gap or repeat", async () => {
    const { desk, crowd } = await openGym();
    await crowd(5000);
    const seen = [];
    for (
      let page = {};
      seen.length === 0 || page.nextCursor;
      seen.push(...page.items.map(({ id }) => id))
    ) {
      page = await desk.get(
        `/members?role=member&limit=200${page.nextCursor ? `&cursor=${page.nextCursor}` : ""}`,
      );
    }
    expect([seen.length, new Set(seen).size]).toEqual([5000, 5000]);
  });
});

describe("the timed job", () => {
  it("catches up after downtime, and two servers running it do no more than one", async () => {
    const { desk, db, pass, store, start } = await openGym();
    const [{ gymClass }, member] = [
      await desk.fullClass(),
      await desk.member({ endDate: "2027-03-20" }),
    ];
    await member.queue(gymClass);
    await desk.grant(member);
    await member.post("/recovery-requests", {
      fromDate: "2027-03-02",
      toDate: "2027-03-04",
    });
    pass(30 * DAY);
    await Promise.all([runUpkeep(store), runUpkeep((await start()).store)]);

    const statuses = async (table) =>
      (
        await db.selectFrom(table).select("status").orderBy("status").execute()
      ).map(({ status }) => status);
    expect(
      await Promise.all(
        ["waitlistEntry", "makeupCredit", "membership", "request"].map(
          statuses,
        ),
      ),
    ).toEqual([
      ["expired"],
      ["expired"],
      ["active", "expired"],
      ["approved", "expired"],
    ]);
    expect(
      (await desk.get(`/members/${member.id}/ledger`)).items.map(
        ({ credits }) => credits,
      ),
    ).toEqual([-1, 1, 0]);
    const after = await dump(db);
    await runUpkeep(store);
    expect(await dump(db)).toEqual(after);
  });
});
