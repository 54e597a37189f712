// Installs the package outside the checkout, from its tarball and from git, then signs in and books through each.
import { equal, match } from "node:assert";
import { execFileSync } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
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
    env,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

async function check(label, sourceIn) {
  const folder = scratchFolder();
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", sourceIn(folder));
  const { desk, stop } = await startNewGym(
    { DATA_DIR: join(folder, "data") },
    join(folder, "node_modules/.bin/gym-booking"),
  );
  try {
    const member = await desk.member();
    equal((await member.book(await desk.gymClass())).status, "booked");
    const [, script] = /<script src="([^"]+)"/.exec(await member.get("/app/"));
    match(await member.get(script), /Sign in to book your classes/);
    console.log(
      `Installed from ${label}: served the web app, signed in and booked.`,
    );
  } finally {
    await stop();
    rmSync(folder, { recursive: true });
  }
}

async function main() {
  await check("the tarball", (folder) =>
    join(
      folder,
      npm(ROOT, "pack", "--silent", "--pack-destination", folder)
        .trim()
        .split("\n")
        .at(-1),
    ),
  );
  await check("git", () => `git+${pathToFileURL(ROOT)}`);
}

void main();
