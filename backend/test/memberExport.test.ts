import { csvLines } from "@gym/contract/csv";
import { expect, it } from "vitest";
import { openGym } from "./support/gym";
import { addToTemplate, CLEAN, sending } from "./support/memberLists";

it.each([
  [["=1+1"], `"'=1+1"`],
  [["=1+1\u2028x"], `"'=1+1\u2028x"`],
  [["Ann;=1+1;"], `"Ann;=1+1;"`],
  [["Ann", "a;=1+1\n@x"], `Ann,"a;'=1+1\n'@x"`],
  [["Ann", -3, null], "Ann,-3,"],
])("writes %j so that no spreadsheet runs it", (row, line) =>
  expect(csvLines([row])).toBe(`${line}\r\n`),
);

async function addOneOfEachKind(desk) {
  const plan = await desk.post("/plans", {
    name: "Open",
    sessions: null,
    perWeek: 3,
  });
  const pack = await desk.post("/plans", {
    name: "Pack",
    sessions: { 3: 10, 6: 10, 12: 10 },
  });
  const term = {
    startDate: "2027-04-01",
    endDate: "2027-09-01",
    sessionsTotal: 5,
  };
  await desk.ok(...sending(CLEAN));
  await desk.newAccount({
    fullName: '=SUM(1,2) "x"',
    email: "+sum@example.com",
    phone: "+34 600 000 000",
    note: "First line;=1\n- second, line",
    membership: { ...term, planId: plan.id },
  });
  const regular = await desk.newAccount({
    fullName: "Sum Lee",
    email: undefined,
    membership: { ...term, planId: pack.id },
  });
  const { classTypeId, weekday, time } = await addToTemplate(
    desk,
    "Spin",
    2,
    "18:00",
  );
  await desk.post(`/members/${regular.id}/fixed-slots`, {
    classTypeId,
    weekday,
    time,
  });
  await desk.newAccount({ fullName: "No Plan", membership: undefined });
  await desk.newAccount({ fullName: "Past It", endDate: await desk.day(-1) });
  const held = await desk.newAccount({ fullName: "On Hold" });
  await desk.patch(`/members/${held.id}/membership`, { suspended: true });
}

it("gives each member their true status", async () => {
  const { desk } = await openGym();
  await addOneOfEachKind(desk);
  const gone = await desk.newAccount({ fullName: "Gone Away" });
  await desk.post(`/members/${gone.id}/deactivate`);
  const csv = await desk.get("/members/export");
  for (const [name, status] of [
    ["Inés Muñoz", "Active"],
    ["Past It", "Ended"],
    ["On Hold", "Suspended"],
    ["No Plan", "No membership"],
    ["Gone Away", "Deactivated"],
  ])
    expect(csv).toMatch(new RegExp(`^${name},.*,${status},`, "m"));
});

it.each(["en", "es", "it"])(
  "reads back whole in %s, into another gym and into its own, with no access for the deactivated",
  async (language) => {
    const [{ desk }, { desk: other }] = [await openGym(), await openGym()];
    await addOneOfEachKind(desk);
    await addToTemplate(other, "Spin", 2, "18:00");
    for (const staff of [desk, other]) await staff.patch("/me", { language });
    const before = await desk.get("/members/export");
    await desk.post(`/members/${(await desk.newAccount()).id}/deactivate`);
    const file = await desk.get("/members/export");

    const report = await other.ok(...sending(file));
    expect(report.columns.ignored).toHaveLength(1);
    expect(report.unknownStatuses).toEqual([]);
    expect(await other.get("/members/export")).toBe(before);
    const { rows } = await desk.ok(...sending(file, { update: true }));
    expect(rows.filter((row) => row.action !== "skip" || row.doubtful)).toEqual(
      [],
    );
  },
);
