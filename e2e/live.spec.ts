// Every open screen follows, and reads no more than it must.
import { mondayOf } from "@gym/contract";
import { OpenApp } from "../testkit/openApp";
import { expect, test } from "./support/fixtures";

test("a second desk follows a member who is created, renamed and erased", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const app = await open(demo, desk);
  await app.goto("members");
  await app.isOn("Members");
  const { id } = await desk.newAccount({ fullName: "Ann Early" });
  await app.sees("Ann Early");
  await app.openMember("Ann Early");
  await desk.patch(`/members/${id}`, { fullName: "Ann Late" });
  await app.sees("Ann Late");
  // The list was out of view during the change.
  await app.tap("Back");
  await app.sees("Ann Late");
  await desk.post(`/members/${id}/deactivate`);
  await desk.post(`/members/${id}/erase`);
  await expect(app.text("Ann Late")).toHaveCount(0);
});

test("Schedule follows free places, a waitlist rank and one's other device", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const roomy = await desk.gymClass({ name: "Yoga", localTime: "07:00" });
  const { gymClass: full } = await desk.fullClass();
  const [member, ahead] = await desk.members(2);
  const entry = await ahead.queue(full);
  await member.queue(full);
  const app = await open(demo, member);
  await expect(app.card(full)).toContainText("Waitlisted #2");
  await ahead.delete(`/waitlist/${entry.id}`);
  await expect(app.card(full)).toContainText("Waitlisted #1");
  await ahead.book(roomy);
  await expect(app.card(roomy)).toContainText("9 of 10 free");
  await member.book(roomy);
  await expect(app.card(roomy)).toContainText("Booked");
});

test("an open sheet follows a colleague, and sends only what was changed in it", async ({
  demo,
  open,
}) => {
  const app = await open(demo, demo.desk);
  await app.goto("settings");
  await app.tap(/^Language and clock/);
  await demo.desk.patch("/settings", { cancelCutoffMinutes: 30, clock: 12 });
  await expect(app.top.getByRole("radio", { name: "12-hour" })).toBeChecked();
  await app.choose("Italiano");
  const [request] = await Promise.all([
    app.page.waitForRequest(`${demo.url}/settings`),
    app.tap("Save"),
  ]);
  expect(request.postDataJSON()).toEqual({ language: "it" });
});

test("an edit of a field that a colleague has just changed is asked again", async ({
  demo,
  open,
}) => {
  const app = await open(demo, demo.desk);
  await app.goto("settings");
  await app.tap(/^Cancel cutoff/);
  await app.fill("Cancel cutoff, minutes", "45");
  await demo.desk.patch("/settings", { cancelCutoffMinutes: 30 });
  await app.tap("Save");
  await app.sees("so nothing was done");
  expect((await demo.desk.get("/settings")).cancelCutoffMinutes).toBe(30);
  await app.tap("Save");
  await app.seesToast("Settings saved");
  expect((await demo.desk.get("/settings")).cancelCutoffMinutes).toBe(45);
});

test("the benchmark's app makes the real app's requests", async ({
  demo,
  open,
}) => {
  const { desk, url } = demo;
  const gymClass = await desk.gymClass();
  const draft = await desk.gymClass({ inDays: 9, draft: true });
  const [member, other] = await desk.members(2);
  const real = [];
  const app = await open(demo, member, {
    before: (page) =>
      page.on("request", (request) => {
        const path = request.url().slice(url.length);
        if (request.method() === "GET" && !path.startsWith("/app/"))
          real.push(path);
      }),
  });
  await expect(app.card(gymClass)).toContainText("10 of 10 free");
  await expect.poll(() => real).toContain("/me/stream");
  await app.quiet();
  const week = { id: gymClass.weekId, startDate: mondayOf(gymClass.localDate) };
  const standIn = await new OpenApp(
    url,
    member.accessToken,
    await desk.day(),
  ).open(week);

  const readsAfter = async (change, shown) => {
    real.length = standIn.requests.length = 0;
    await change();
    await shown();
    await app.quiet();
    await standIn.settled();
    expect(real.toSorted()).toEqual(standIn.requests.toSorted());
    return real.length;
  };
  const shows = (text) => () => expect(app.card(gymClass)).toContainText(text);
  expect({
    published: await readsAfter(
      () => desk.publish(draft),
      () =>
        expect.poll(() => real).toContain(`/weeks/${draft.weekId}/sessions`),
    ),
    anotherBooks: await readsAfter(
      () => other.book(gymClass),
      shows("9 of 10 free"),
    ),
    edited: await readsAfter(
      () => desk.patch(`/sessions/${gymClass.id}`, { instructor: "Nora" }),
      shows("Nora"),
    ),
    books: await readsAfter(() => app.tap(/^Book /), shows("Booked")),
  }).toMatchObject({ published: 2, anotherBooks: 0, edited: 1 });
  standIn.stream.close();
});
