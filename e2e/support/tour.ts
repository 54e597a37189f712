// Visits every screen in the navigator, on the sample gym. A screen that is added to SCREENS is visited too, or fails here.
import { can } from "@gym/contract";
import { SCREENS } from "../../frontend/src/navigation/paths";
import { Person } from "../../testkit/person";
import { DEMO_PASSWORD } from "../../testkit/gyms";

const SPECIAL = ["SignIn", "SecureAccount", "UpdateRequired", "BookingsOnly"];

export const MAYA = { email: "member@demo.test", password: DEMO_PASSWORD };

export async function sampleIds({ url, desk }) {
  const maya = await new Person(url, MAYA).signIn();
  const { waitlistEntries } = await maya.get("/me/bookings");
  const [recovery] = (await maya.get("/recovery-requests")).items;
  const pending = (
    await desk.get("/requests?status=pending&kind=recovery")
  ).items.at(-1);
  const draft = (await desk.get("/weeks?include=drafts")).items.at(-1);
  const { sessionId } = waitlistEntries[0];
  return {
    ClassDetail: sessionId,
    Roster: sessionId,
    FindClass: recovery.credit.id,
    Recovery: recovery.id,
    Publish: draft.id,
    Decision: pending.id,
    MemberPage: maya.id,
    MemberHistory: maya.id,
    GrantRecovery: maya.id,
  };
}

export async function settled(app) {
  await app.page
    .getByRole("progressbar")
    .first()
    .waitFor({ state: "detached" });
  await app.page.evaluate(() => document.fonts.ready);
  await app.quiet(100);
  await app.page.waitForFunction(() =>
    [...document.querySelectorAll("[data-testid=sheet]")].every(
      (sheet) => new DOMMatrix(getComputedStyle(sheet).transform).isIdentity,
    ),
  );
}

/** Each ordinary screen, with who can open it. Without `ids`, only those that need none. */
export function stopsOf(ids) {
  return Object.entries(SCREENS)
    .filter(
      ([name, { path }]) =>
        !SPECIAL.includes(name) && (ids || !path.includes(":")),
    )
    .map(([name, { path, needs }]) => ({
      name,
      who: !needs || can("member", needs) ? "member" : "staff",
      path: path.replace(/:\w+/, ids?.[name]),
    }));
}

/** Calls `look` on each screen that an app which is not blocked can show. */
export async function tour(sample, open, options, look, meanwhile) {
  const ids = await sampleIds(sample);
  const visit = async (app, name) => {
    await app.isOn(name);
    await settled(app);
    await look(app, name);
  };
  const member = await open(sample, undefined, options);
  await visit(member, "SignIn");
  await member.signIn(MAYA);
  const staff = await open(sample, sample.desk, options);
  for (const { name, who, path } of stopsOf(ids)) {
    const app = { member, staff }[who];
    await app.jumpTo(path);
    await visit(app, name);
  }
  await meanwhile?.({ member, staff, ids });

  const late = await open(sample, await sample.desk.newAccount(), options);
  await sample.setClock(`${await sample.desk.day(15)}T12:00:00Z`);
  await visit(late, "SecureAccount");
}
