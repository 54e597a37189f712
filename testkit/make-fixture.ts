// Makes the sample database of a new format: the newest sample, opened by the built command and used for a while.
// Beside it go the tokens, an issued password and what the server answered, which every later version must repeat.
import { copyFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { Desk } from "./desk";
import { DEMO_PASSWORD } from "./gyms";
import { Person } from "./person";
import {
  clockAt,
  ROOT,
  runCommand,
  scratchFolder,
  startCommand,
} from "./process";

const FIXTURES = join(ROOT, "backend/test/fixtures");
/** A little after the first sample was made, so that its classes and make-ups are still to come. */
const NOW = "2027-01-06T10:00:00.000Z";

async function answersOf(person, paths) {
  const { email, password, accessToken, refreshToken } = person;
  const answers = {};
  for (const path of paths) answers[path] = await person.get(path);
  return { email, password, accessToken, refreshToken, answers };
}

const MEMBER_PATHS = [
  "/me/sessions",
  "/me/bookings",
  "/me/fixed-slots",
  "/me/notices",
  "/recovery-requests",
  "/renewal-requests",
];

async function liveInGym(desk, member, format) {
  const person = (name) => ({
    fullName: `${name} Ñandú`,
    email: `${name}${format}@example.com`.toLowerCase(),
  });
  const [issued, gone, regular] = [
    await desk.newAccount(person("Issued")),
    await desk.member(person("Gone")),
    await desk.member(person("Regular")),
  ];
  const weeks = (await desk.get("/weeks")).items;
  const { items } = await desk.get(`/weeks/${weeks.at(-1).id}/sessions`);
  const [cancelled, moved] = items.filter(
    ({ freePlaces, status }) => freePlaces > 1 && status === "scheduled",
  );
  await gone.book(moved);
  await regular.book(cancelled);
  await regular.book(moved, (await desk.grant(regular, 0, 25)).id);
  await regular.post("/renewal-requests", { months: 6 });
  await regular.put("/me/device-token", {
    token: `t${format}`,
    platform: "ios",
  });
  await desk.post(`/members/${regular.id}/sessions`, {
    count: 2,
    reason: 'A "gift"',
  });
  await desk.post(`/sessions/${cancelled.id}/cancel`, {
    changeNote: "Burst pipe",
  });
  await desk.patch(`/sessions/${moved.id}`, { room: "Roof" });
  for (const step of ["deactivate", "erase"])
    await desk.post(`/members/${gone.id}/${step}`);
  const classes = `/weeks/${moved.weekId}/sessions`;
  const people = [
    await answersOf(desk, [
      "/requests",
      "/template",
      `/members/${regular.id}/ledger`,
      classes,
    ]),
    await answersOf(member, MEMBER_PATHS),
    await answersOf(regular, [...MEMBER_PATHS, classes]),
  ];
  return { issued: { email: issued.email, password: issued.password }, people };
}

function formatOf(file) {
  const db = new Database(file);
  const format = db.prepare("select max(version) from migration").pluck().get();
  db.close();
  return format;
}

async function main(cli) {
  const settings = { DATA_DIR: scratchFolder(), ...clockAt(NOW) };
  const database = join(settings.DATA_DIR, "gym.db");
  const newest = readdirSync(FIXTURES)
    .filter((name) => name.endsWith(".db"))
    .sort((a, b) => a.localeCompare(b, "en", { numeric: true }))
    .at(-1);
  copyFileSync(join(FIXTURES, newest), database);
  const { url, stop } = await startCommand(["serve"], settings, cli);
  try {
    const format = formatOf(database);
    const account = (name) => ({
      email: `${name}@demo.test`,
      password: DEMO_PASSWORD,
    });
    const recorded = await liveInGym(
      await new Desk(url, account("staff")).signIn(),
      await new Person(url, account("member")).signIn(),
      format,
    );
    const name = join(FIXTURES, `format-${format}`);
    rmSync(`${name}.db`, { force: true });
    const { code, stderr } = await runCommand(
      ["backup", `${name}.db`],
      settings,
      cli,
    );
    if (code) throw new Error(stderr);
    writeFileSync(`${name}.json`, JSON.stringify({ now: NOW, ...recorded }));
    console.log(`Wrote ${name}.db and its .json`);
  } finally {
    await stop();
    rmSync(settings.DATA_DIR, { recursive: true });
  }
}

// An older release's command may be given in place of this checkout's.
void main(process.argv[2]);
