import { fingerprintOf } from "@gym/contract";
import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { DAY, dump, MINUTE, openGym } from "./support/gym";
import { login } from "./support/signingIn";

const shown = (facts) => ({ headers: { "x-shown": fingerprintOf(facts) } });

describe("an edit", () => {
  it("leaves a colleague's change to another field, and asks again about the same one", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ fullName: "Maya Wrong" });
    const path = `/members/${member.id}`;
    await desk.patch(path, { email: "new@example.com" });
    expect(
      await desk.patch(
        path,
        { fullName: "Maya Right" },
        shown({ fullName: "Maya Wrong" }),
      ),
    ).toMatchObject({ fullName: "Maya Right", email: "new@example.com" });
    expect(
      await desk.outcome(
        "PATCH",
        path,
        { email: "mine@example.com" },
        shown({ email: member.email }),
      ),
    ).toBe("409 FACTS_CHANGED");
  });

  it("is kept in History with its old and new values", async () => {
    const { desk } = await openGym();
    const { id } = await desk.member({
      fullName: "Maya Wrong",
      phone: "555 0100",
    });
    await desk.patch(`/members/${id}`, {
      fullName: "Maya Right",
      phone: "",
      note: "Bad knee",
      role: "coach",
    });
    const { items } = await desk.get(`/members/${id}/history`);
    expect(
      items.slice(0, 4).map(({ action, from, to }) => [action, from, to]),
    ).toEqual([
      ["made_coach", "member", "coach"],
      ["note_changed", null, "Bad knee"],
      ["phone_changed", "555 0100", null],
      ["name_changed", "Maya Wrong", "Maya Right"],
    ]);
  });

  it.each([{ email: "new@example.com" }, { role: "staff" }])(
    "of %o asks for the password again after ten minutes",
    async (change) => {
      const { desk, pass } = await openGym();
      const path = `/members/${(await desk.member()).id}`;
      pass(10 * MINUTE);
      expect(await desk.outcome("PATCH", path, change)).toBe(
        "403 PASSWORD_NEEDED",
      );
      expect(await desk.get(path)).not.toMatchObject(change);
      expect(await desk.outcome("PATCH", `${path}/preview`, change)).toBe(
        "200",
      );
      expect(await desk.outcome("PATCH", path, { fullName: "Maya" })).toBe(
        "200",
      );

      const confirm = (password) =>
        desk.outcome("POST", "/me/password/confirm", { password });
      expect(await confirm("wrong")).toBe("403 WRONG_PASSWORD");
      expect(await confirm(undefined)).toBe("403 PASSWORD_NEEDED");
      expect(await confirm(PASSWORD)).toBe("200");
      expect(await desk.patch(path, change)).toMatchObject(change);
    },
  );
});

describe("a member made staff, and back", () => {
  it("gives up their places, and keeps their balance and their own password", async () => {
    const { desk, nobody, pass } = await openGym();
    const [{ gymClass, holder }, waiter] = [
      await desk.fullClass(),
      await desk.member(),
    ];
    await waiter.queue(gymClass);
    const path = `/members/${holder.id}`;
    expect(
      (await desk.patch(`${path}/preview`, { role: "staff" })).givesUp,
    ).toEqual({
      bookings: 1,
      waitlistEntries: 0,
      requests: 0,
    });
    expect(await desk.patch(path, { role: "staff" })).toMatchObject({
      access: "active",
      firstStep: null,
    });
    expect((await waiter.sees(gymClass)).booking.source).toBe("waitlist");

    await desk.patch(path, { role: "member" });
    pass(30 * DAY);
    expect(await nobody.outcome(...login(holder.email, PASSWORD))).toBe("200");
    expect(await holder.remaining()).toBe(10);
  });

  it("is asked for a longer password only while they are staff", async () => {
    const { desk } = await openGym();
    const member = await (await desk.newAccount()).signIn();
    await member.put("/me/password", { newPassword: "twelve chars" });
    const stepAs = async (role) =>
      (await desk.patch(`/members/${member.id}`, { role })).firstStep;
    expect([await stepAs("staff"), await stepAs("member")]).toEqual([
      "password",
      null,
    ]);
  });
});

describe("a confirmation", () => {
  it("of a deactivation changes nothing if the member has booked since", async () => {
    const { desk } = await openGym();
    const [member, gymClass] = [await desk.member(), await desk.gymClass()];
    const path = `/members/${member.id}/deactivate`;
    const facts = await desk.post(`${path}/preview`);
    await member.book(gymClass);
    const { body } = await desk.raw("POST", path, {}, shown(facts));
    expect(body).toMatchObject({
      code: "FACTS_CHANGED",
      facts: { bookings: 1 },
    });
    expect(await member.outcome("GET", "/me")).toBe("200");
  });

  it("of a reactivation says that the temporary password has expired", async () => {
    const { desk, pass } = await openGym();
    const path = `/members/${(await desk.newAccount()).id}`;
    await desk.post(`${path}/deactivate`);
    pass(15 * DAY);
    expect(await desk.post(`${path}/reactivate/preview`)).toEqual({
      hasSignIn: true,
      passwordExpired: true,
    });
  });
});

it("staff can sign everyone out, apart from the device that asks", async () => {
  const { desk, pass } = await openGym();
  const [member, other] = [await desk.member(), await desk.onAnotherDevice()];
  await member.onAnotherDevice();
  pass(10 * MINUTE);
  expect(await desk.outcome("POST", "/members/sign-out")).toBe(
    "403 PASSWORD_NEEDED",
  );
  await desk.post("/me/password/confirm", { password: PASSWORD });
  const stream = await member.stream();
  expect(await desk.post("/members/sign-out")).toEqual({
    people: 2,
    devices: 3,
  });
  await stream.ended;
  expect(
    await Promise.all(
      [member, other, desk].map((who) => who.outcome("GET", "/me")),
    ),
  ).toEqual(["401 SIGNED_OUT", "401 SIGNED_OUT", "200"]);
});

describe("a member with no e-mail address", () => {
  it("has no sign-in until the desk gives them access", async () => {
    const { desk, nobody } = await openGym();
    await desk.post("/members", { fullName: "Her Brother" });
    const { member, temporaryPassword } = await desk.post("/members", {
      fullName: "Ana",
    });
    expect([member.email, member.access, temporaryPassword]).toEqual([
      null,
      "no_sign_in",
      null,
    ]);
    const path = `/members/${member.id}`;
    expect(await desk.outcome("POST", `${path}/reset-password`)).toBe(
      "409 NO_EMAIL",
    );
    expect(await desk.outcome("PATCH", path, { role: "staff" })).toBe(
      "409 NO_SIGN_IN",
    );

    const email = "ana@example.com";
    const given = await desk.post(`${path}/access`, { email });
    expect(await nobody.outcome(...login(email, given.temporaryPassword))).toBe(
      "200",
    );
    expect(await desk.outcome("POST", `${path}/access`, { email })).toBe(
      "409 HAS_SIGN_IN",
    );
  });

  it("loses their sign-in with their address, and does not regain it with a new one", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    await desk.patch(`/members/${member.id}`, { email: null });
    expect(await member.outcome("GET", "/me")).toBe("401 SIGNED_OUT");
    await desk.patch(`/members/${member.id}`, { email: member.email });
    expect(await nobody.outcome(...login(member.email, PASSWORD))).toBe(
      "401 BAD_CREDENTIALS",
    );
  });

  it("cannot be staff or a coach", async () => {
    const { desk } = await openGym();
    expect(
      await desk.outcome("POST", "/members", {
        fullName: "Leo",
        role: "coach",
      }),
    ).toBe("400 INVALID_INPUT");
    expect(
      await desk.outcome("PATCH", `/members/${desk.id}`, { email: null }),
    ).toBe("400 INVALID_INPUT");
  });
});

it("a new member on an unlimited plan needs no number of sessions", async () => {
  const { desk } = await openGym();
  const plan = await desk.post("/plans", { name: "Unlimited", sessions: null });
  const dates = { startDate: "2027-03-01", endDate: "2027-06-01" };
  const create = (membership) =>
    desk.outcome("POST", "/members", { fullName: "Ana", membership });
  expect([
    await create({ ...dates, planId: plan.id }),
    await create(dates),
  ]).toEqual(["200", "400 INVALID_INPUT"]);
});

it("the desk's note is in no reply to its member", async () => {
  const { desk, nobody } = await openGym();
  const member = await desk.member({ note: "Owes for a towel" });
  expect((await desk.get(`/members/${member.id}`)).note).toBe(
    "Owes for a towel",
  );
  const replies = [
    await nobody.ok(...login(member.email, PASSWORD)),
    await member.get("/me"),
    await member.patch("/me", { reminderMinutes: 30 }),
    await member.put("/me/password", {
      currentPassword: PASSWORD,
      newPassword: "seven-green-lanterns",
    }),
  ];
  expect(JSON.stringify(replies)).not.toContain("towel");
});

describe("asking for deletion", () => {
  it("reaches staff once, and ends with an erasure that leaves no old value", async () => {
    const { desk, db } = await openGym();
    const member = await desk.member({
      fullName: "Xaviera Quill",
      phone: "555 0199",
      note: "Bad knee",
    });
    const path = `/members/${member.id}`;
    await desk.patch(path, { fullName: "Xaviera Nib", note: "Bad elbow" });
    for (let turn = 0; turn < 2; turn++)
      await member.post("/me/deletion-request");
    expect(await desk.noticeTypes()).toEqual(["deletion_asked"]);
    expect((await desk.get("/deletion-requests")).items).toMatchObject([
      { memberId: member.id },
    ]);

    await desk.post(`${path}/deactivate`);
    await desk.post(`${path}/erase`);
    expect((await desk.get("/deletion-requests")).items).toEqual([]);
    expect(JSON.stringify(await dump(db))).not.toMatch(
      /xaviera|555 0199|bad (knee|elbow)/i,
    );
  });

  it("can be taken back in silence, or closed by staff with an alert", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    await member.post("/me/deletion-request");
    await member.delete("/me/deletion-request");
    expect(await member.noticeTypes()).toEqual([]);
    await member.post("/me/deletion-request");
    await desk.delete(`/members/${member.id}/deletion-request`);
    expect((await member.get("/me")).deletionAsked).toBeNull();
    expect(await member.noticeTypes()).toEqual(["account_changed"]);
  });
});
