import { expect, test } from "./support/fixtures";

test("an unlimited plan that has ended shows nothing left to book", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const plan = await desk.post("/plans", {
    name: "Twice a week",
    sessions: null,
    perWeek: 2,
  });
  const member = await desk.member({ sessions: 0, endDate: "2027-03-01" });
  await desk.patch(`/members/${member.id}/membership`, { planId: plan.id });
  const app = await open(demo, member);
  await app.tab("Sessions");
  await app.seesFigure("Remaining", "∞");
  await app.sees("0 of 2 this week");

  await demo.setClock("2027-03-02T09:00:00Z");
  await app.page.reload();
  await app.sees("Your membership has ended.");
  await app.seesFigure("Remaining", 0);
  await expect(app.text(/this week|Unlimited/)).toHaveCount(0);
});

test("a lapsed regular who waits beside free places is not shown to others as a queue", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const lapsed = await desk.member({ endDate: await desk.day(-1) });
  const gymClass = await desk.gymClass({ draft: true });
  await desk.post(`/members/${lapsed.id}/fixed-slots`, {
    classTypeId: gymClass.classTypeId,
    weekday: 3,
    time: "18:00",
  });
  await desk.publish(gymClass);
  expect((await lapsed.sees(gymClass)).waiting).toBe(1);
  const app = await open(demo, await desk.member());
  await app.jumpTo(`class/${gymClass.id}`);
  await expect(app.part("ClassDetail")).toContainText("10 of 10 free");
  await expect(app.part("ClassDetail")).not.toContainText("Waiting");
});
