import { defineConfig } from "vitest/config";
import { WORKERS } from "../testkit/workers.js";

/** It spies on a library, which needs a module registry of its own. */
const SPYING = "test/passwordHashes.test.ts";

export default defineConfig({
  test: {
    maxWorkers: WORKERS,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      // Loading the server afresh for each file would take a quarter of the run.
      {
        extends: true,
        test: {
          name: "server",
          isolate: false,
          include: ["test/*.test.ts"],
          exclude: [SPYING],
        },
      },
      { extends: true, test: { name: "spying", include: [SPYING] } },
    ],
  },
});
