// Installs the package outside the checkout, from its tarball, globally and from git, then signs in and books through each.
import { equal, match } from "node:assert";
import { execFileSync } from "node:child_process";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { startNewGym } from "./gyms";
import { ROOT, scratchFolder } from "./process";

// Without the settings that `npm run` exports, which would point an install back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync("npm", args, {
    cwd,
    // Where better-sqlite3 must be compiled, optimizing it would take minutes for each install.
    env: { ...env, CFLAGS: "-O0", CXXFLAGS: "-O0" },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

function packInto(folder) {
  const output = npm(ROOT, "pack", "--silent", "--pack-destination", folder);
  return join(folder, output.trim().split("\n").at(-1));
}

// Each way of installing returns the installed command.
function intoProject(folder, source) {
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  return join(folder, "node_modules/.bin/gym-booking");
}

/** The command in docs/hosting.md, with a prefix of its own. */
function globally(folder, source) {
  npm(
    folder,
    "install",
    "--global",
    "--allow-scripts=better-sqlite3",
    "--prefix",
    folder,
    source,
  );
  return join(folder, "bin/gym-booking");
}

async function check(label, install) {
  const folder = scratchFolder();
  const { desk, stop } = await startNewGym(
    { DATA_DIR: join(folder, "data") },
    install(folder),
  );
  try {
    const member = await desk.member();
    equal((await member.book(await desk.gymClass())).status, "booked");
    const [, script] = /<script src="([^"]+)"/.exec(await member.get("/app/"));
    await member.get(script);
    const { en } = await member.get("/app/languages.json");
    match(await member.get(en), /Sign in to book your classes/);
    // Stopping waits for the first backup, which needs the package's second script.
    await stop();
    match(readdirSync(join(folder, "data/backups")).join(), /daily-[\d-]+\.db/);
    console.log(
      `Installed ${label}: served the web app, signed in, booked and backed up.`,
    );
  } finally {
    await stop();
    rmSync(folder, { recursive: true });
  }
}

async function main() {
  await check("from the tarball", (folder) =>
    intoProject(folder, packInto(folder)),
  );
  await check("globally", (folder) => globally(folder, packInto(folder)));
  await check("from git", (folder) =>
    intoProject(folder, `git+${pathToFileURL(ROOT)}`),
  );
}

void main();
