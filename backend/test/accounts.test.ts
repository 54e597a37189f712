import { describe, expect, it } from "vitest";
import { dump, keyed, openGym, tally } from "./support/gym";
import { login } from "./support/signingIn";

describe("issuing access", () => {
  it("leads a taken address to its member", async () => {
    const { desk } = await openGym();
    const member = await desk.newAccount();
    const { status, body } = await desk.raw("POST", "/members", {
      fullName: "Twin",
      email: member.email.toUpperCase(),
    });
    expect([status, body.code, body.memberId]).toEqual([
      409,
      "EMAIL_TAKEN",
      member.id,
    ]);
  });

  it("answers a repeat with a fresh password while the first is unused, and with none after", async () => {
    const { desk, nobody } = await openGym();
    const create = () =>
      desk.post(
        "/members",
        { fullName: "Maya", email: "maya@example.com" },
        keyed("new"),
      );
    const [lost, repeat] = [await create(), await create()];
    expect(repeat.member).toEqual(lost.member);
    expect(
      await nobody.outcome(
        ...login("maya@example.com", lost.temporaryPassword),
      ),
    ).toBe("401 BAD_CREDENTIALS");
    expect(
      await nobody.outcome(
        ...login("maya@example.com", repeat.temporaryPassword),
      ),
    ).toBe("200");
    expect((await create()).temporaryPassword).toBeNull();
    expect(
      await nobody.outcome(
        ...login("maya@example.com", repeat.temporaryPassword),
      ),
    ).toBe("200");
  });

  it("answers a repeat with no password once a colleague has issued another", async () => {
    const { desk, nobody } = await openGym();
    const maya = { fullName: "Maya", email: "maya@example.com" };
    const create = () => desk.post("/members", maya, keyed("new"));
    const reset = await desk.post(
      `/members/${(await create()).member.id}/reset-password`,
    );
    expect((await create()).temporaryPassword).toBeNull();
    expect(
      await nobody.outcome(...login(maya.email, reset.temporaryPassword)),
    ).toBe("200");
  });

  it("shows and filters each state of access", async () => {
    const { desk } = await openGym();
    const people = {
      never_signed_in: await desk.newAccount(),
      temporary: await (await desk.newAccount()).signIn(),
      active: await desk.member(),
      deactivated: await desk.member(),
    };
    await desk.post(`/members/${people.deactivated.id}/deactivate`);
    for (const [access, { id }] of Object.entries(people)) {
      expect(
        (await desk.get(`/members?role=member&access=${access}`)).items,
      ).toMatchObject([{ id, access }]);
    }
    expect(await desk.get(`/members/${people.temporary.id}`)).toMatchObject({
      temporaryUntil: { localDate: "2027-03-15" },
      lastSignIn: { localTime: "09:00" },
    });
  });

  it("records who did what", async () => {
    const { desk } = await openGym();
    const path = `/members/${(await desk.newAccount()).id}`;
    await desk.patch(path, {
      fullName: "Maya Right",
      email: "right@example.com",
    });
    for (const action of [
      "reset-password",
      "sign-out",
      "deactivate",
      "reactivate",
    ])
      await desk.post(`${path}/${action}`);
    const { items } = await desk.get(`${path}/history`);
    expect(items.map(({ action }) => action)).toEqual([
      "reactivated",
      "deactivated",
      "signed_out_everywhere",
      "reset",
      "email_changed",
      "name_changed",
      "created",
    ]);
    expect(
      tally(items.map(({ by, localDate }) => `${by} ${localDate}`)),
    ).toEqual({ "Gym owner 2027-03-01": 7 });
  });
});

describe("taking access away", () => {
  it.each([
    ["deactivate", "403 ACCOUNT_INACTIVE"],
    ["reset-password", "401 SIGNED_OUT"],
    ["sign-out", "401 SIGNED_OUT"],
  ])(
    "%s fails the existing access and refresh tokens at once, and closes the stream",
    async (action, refusal) => {
      const { desk, nobody, db } = await openGym();
      const member = await desk.member();
      await member.put("/me/device-token", { token: "phone", platform: "ios" });
      const stream = await member.stream();
      await desk.post(`/members/${member.id}/${action}`);
      expect(await member.outcome("GET", "/me")).toBe(refusal);
      expect(
        await nobody.outcome("POST", "/auth/refresh", {
          refreshToken: member.refreshToken,
        }),
      ).toBe(refusal);
      await stream.ended;
      expect((await dump(db)).deviceToken).toEqual([]);
    },
  );

  it("a demotion bites on the next call and closes the stream", async () => {
    const { desk } = await openGym();
    const colleague = await desk.member({ role: "staff" });
    const stream = await colleague.stream();
    await desk.patch(`/members/${colleague.id}`, { role: "member" });
    expect(await colleague.outcome("GET", "/members")).toBe("403 STAFF_ONLY");
    await stream.ended;
  });

  it("deactivation says what it will cancel and does so. Reactivation restores the balance, not the places", async () => {
    const { desk } = await openGym();
    const [{ gymClass, holder }, other, waiter] = [
      await desk.fullClass(),
      await desk.fullClass(),
      await desk.member(),
    ];
    const path = `/members/${holder.id}`;
    await waiter.queue(gymClass);
    await holder.queue(other.gymClass);
    await holder.post("/renewal-requests", { months: 3 });
    await holder.post("/recovery-requests", {
      fromDate: "2027-03-02",
      toDate: "2027-03-03",
    });
    expect(await desk.get(`${path}/commitments`)).toEqual({
      bookings: 1,
      waitlistEntries: 1,
      requests: 2,
      devices: 1,
    });

    await desk.post(`${path}/deactivate`);
    expect((await waiter.sees(gymClass)).booking.source).toBe("waitlist");
    await desk.post(`${path}/reactivate`);
    expect(await desk.get(`${path}/commitments`)).toEqual({
      bookings: 0,
      waitlistEntries: 0,
      requests: 0,
      devices: 0,
    });
    expect(await holder.outcome("GET", "/me")).toBe("401 SIGNED_OUT");
    expect(await (await holder.signIn()).remaining()).toBe(10);
  });

  it("never removes the last active staff account, even by two people at once", async () => {
    const { desk, db } = await openGym();
    expect(await desk.outcome("POST", `/members/${desk.id}/deactivate`)).toBe(
      "409 LAST_STAFF",
    );
    expect(
      await desk.outcome("PATCH", `/members/${desk.id}`, { role: "member" }),
    ).toBe("409 LAST_STAFF");
    const colleague = await desk.member({ role: "staff" });
    const replies = await Promise.all([
      desk.raw("POST", `/members/${colleague.id}/deactivate`),
      colleague.raw("PATCH", `/members/${desk.id}`, { role: "member" }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(
      await db
        .selectFrom("member")
        .select("id")
        .where("role", "=", "staff")
        .where("active", "=", 1)
        .execute(),
    ).toHaveLength(1);
  });

  it("erases a deactivated member's personal data from every table, and frees the address", async () => {
    const { desk, db } = await openGym();
    const member = await desk.member({
      fullName: "Xaviera Quill",
      email: "xaviera@example.com",
    });
    const path = `/members/${member.id}`;
    const { id } = await member.post(
      "/recovery-requests",
      { fromDate: "2027-03-02", toDate: "2027-03-03", note: "Xaviera was ill" },
      keyed("ask"),
    );
    await desk.post(
      `/requests/${id}/decision`,
      { decision: "approve", reason: "Get well, Xaviera" },
      keyed("decide"),
    );
    await desk.post(
      `${path}/sessions`,
      { count: 1, reason: "Xaviera's birthday" },
      keyed("gift"),
    );
    expect(await desk.outcome("POST", `${path}/erase`)).toBe(
      "409 MEMBER_ACTIVE",
    );
    await desk.post(`${path}/deactivate`);
    await desk.post(`${path}/erase`);
    expect(JSON.stringify(await dump(db))).not.toMatch(/xaviera|quill/i);
    expect(await desk.outcome("POST", `${path}/reactivate`)).toBe(
      "409 MEMBER_ERASED",
    );
    expect(
      await desk.outcome("POST", "/members", {
        fullName: "New",
        email: "xaviera@example.com",
      }),
    ).toBe("200");
  });
});
