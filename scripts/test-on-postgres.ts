// Runs the server's tests on a PostgreSQL server that it starts and removes itself.
import { spawnSync } from "node:child_process";
import { startCluster } from "../testkit/postgres";

void startCluster({ sync: false }).then(({ url, remove }) => {
  const env = { ...process.env, TEST_DATABASE_URL: url };
  process.exitCode =
    spawnSync(
      "npm",
      ["test", "-w", "backend", "--", ...process.argv.slice(2)],
      { stdio: "inherit", env },
    ).status ?? 1;
  remove();
});
