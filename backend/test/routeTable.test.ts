// Walks the routes that Fastify really holds. A route is for staff only unless it is named here.
import { api, can, previewOf } from "@gym/contract";
import { expect, it } from "vitest";
import { dump, openGym } from "./support/gym";

const OPEN = [
  "GET /",
  "GET /app",
  "GET /app/*",
  "GET /app/manifest.webmanifest",
  "GET /app-version",
  "GET /gym",
  "GET /health",
  "GET /openapi.json",
  "GET /push-key",
  "GET /privacy",
  "POST /auth/login",
  "POST /auth/logout",
  "POST /auth/refresh",
  "POST /diagnostics",
];

const FOR_MEMBERS = Object.values(api)
  .filter(({ access }) => can("member", access))
  .flatMap((spec) => (spec.facts ? [spec, previewOf(spec)] : [spec]))
  .map(({ method, url }) => `${method} ${url}`);

it("opens to members only the schedule and what is their own", () => {
  const theirs =
    /^\w+ \/me\b|^GET \/(weeks(\/:id\/sessions)?|sessions\/:id|announcements|closures)$|^(POST|GET|DELETE) \/(bookings|waitlist|recovery-requests|renewal-requests)(\/(:id|:id\/move|repeat))?(\/preview)?$/;
  expect(FOR_MEMBERS.filter((name) => !theirs.test(name))).toEqual([]);
});

/** A member who has one of everything, and every id that leads to it. */
async function furnish(desk) {
  const owner = await desk.member({
    fullName: "Olga Owner",
    email: "olga@example.com",
  });
  const [gymClass, full] = [await desk.gymClass(), await desk.fullClass()];
  const credit = await desk.grant(owner);
  const things = [
    owner,
    credit,
    await owner.book(gymClass),
    await owner.queue(full.gymClass),
    await owner.post("/recovery-requests", {
      fromDate: "2027-03-20",
      toDate: "2027-03-21",
      note: "Olga's note",
    }),
    await owner.post("/renewal-requests", { months: 3 }),
    await desk.post(`/members/${owner.id}/fixed-slots`, {
      classTypeId: gymClass.classTypeId,
      weekday: 1,
      time: "07:00",
    }),
    ...(await owner.get("/me/devices")).items,
    ...(await owner.notices()),
  ];
  return { owner, credit, gymClass, privateIds: things.map(({ id }) => id) };
}

it("lets nobody, a member, another member and staff reach only what is theirs, on every route", async () => {
  const { desk, nobody, routes, db } = await openGym();
  const { owner, credit, gymClass, privateIds } = await furnish(desk);
  const other = await desk.member();
  const grab = {
    role: "staff",
    memberId: owner.id,
    id: owner.id,
    creditId: credit.id,
    sessionId: gymClass.id,
    email: "new@example.com",
    fullName: "Intruder",
    password: "violet-kettle-window",
    active: false,
    status: "pending",
    months: 3,
  };
  const attempt = (who, { method, url }, id) =>
    who.raw(
      method,
      `${url.replace(":id", id).replace(":platform", "ios").replace("*", "")}?memberId=${owner.id}`,
      /GET|HEAD/.test(method) ? undefined : grab,
    );
  const ownersRows = async () =>
    Object.values(await dump(db))
      .flat()
      .filter((row) => privateIds.some((id) => row.includes(id)));
  const accounts = () =>
    db
      .selectFrom("member")
      .select(["id", "role", "active"])
      .orderBy("id")
      .execute();
  const before = [await ownersRows(), await accounts()];
  const nameOf = ({ method, url }) => `${method.replace("HEAD", "GET")} ${url}`;
  expect(routes.map(nameOf)).toEqual(
    expect.arrayContaining([...OPEN, ...FOR_MEMBERS]),
  );

  const staffOnly = [];
  for (const route of routes) {
    const name = nameOf(route);
    const { status } = await attempt(nobody, route, owner.id);
    if (!OPEN.includes(name)) expect(status, `${name} as nobody`).toBe(401);
    if (name === "GET /me/stream") continue;

    if (!OPEN.includes(name) && !FOR_MEMBERS.includes(name)) {
      for (const member of [owner, other])
        expect(
          (await attempt(member, route, owner.id)).status,
          `${name} as a member`,
        ).toBe(403);
      staffOnly.push(route);
      continue;
    }
    for (const who of [nobody, other, desk]) {
      for (const id of route.url.includes(":id")
        ? [...privateIds, gymClass.id, gymClass.weekId]
        : [""]) {
        const reply = await attempt(who, route, id);
        // Staff are alerted to a member's request.
        if (who === desk && name === "GET /me/notices") continue;
        expect(reply.text, `${name} shows another's data`).not.toMatch(
          new RegExp(["olga", ...privateIds].join("|"), "i"),
        );
        if (who !== nobody && privateIds.includes(id))
          expect(
            who === desk ? [403, 404] : [404],
            `${name} with another's id`,
          ).toContain(reply.status);
      }
    }
  }
  expect([await ownersRows(), await accounts()]).toEqual(before);

  for (const route of staffOnly)
    expect([401, 403, 500], `${nameOf(route)} as staff`).not.toContain(
      (await attempt(desk, route, other.id)).status,
    );
});

it.each([
  "/auth/register",
  "/auth/signup",
  "/signup",
  "/register",
  "/demo/clock",
])("has no %s", async (path) => {
  const { nobody } = await openGym();
  for (const method of ["POST", "PUT"])
    expect(
      await nobody.outcome(method, path, { email: "new@example.com" }),
    ).toBe("404 NOT_FOUND");
});

it("takes an empty query value as one that was left out", async () => {
  const { desk } = await openGym();
  for (const path of [
    "/app-version?platform=",
    "/requests?status=&kind=",
    "/members?membership=&limit=",
  ])
    expect(await desk.get(path)).toEqual(await desk.get(path.split("?")[0]));
});
