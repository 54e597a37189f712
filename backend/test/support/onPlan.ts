/** A signed-in member on a new plan. With no `sessions` it is unlimited. */
export async function memberOnPlan(desk, { sessions = null, perWeek } = {}) {
  const name = `Plan ${(await desk.get("/plans")).items.length}`;
  const plan = await desk.post("/plans", { name, sessions, perWeek });
  const member = await desk.member();
  await desk.patch(`/members/${member.id}/membership`, { planId: plan.id });
  return member;
}
