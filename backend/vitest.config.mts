import { defineConfig } from "vitest/config";
import { WORKERS } from "../testkit/workers.js";

export default defineConfig({
  test: {
    maxWorkers: WORKERS,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
