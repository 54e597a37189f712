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
