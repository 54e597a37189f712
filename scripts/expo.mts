import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** Runs Expo's command line with no network and no telemetry. Its output is shown only if it fails. */
export function runExpo(
  cwd: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): void {
  const cli = new URL(import.meta.resolve("expo/bin/cli"));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [fileURLToPath(cli), ...args],
    {
      cwd,
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
        ...env,
      },
    },
  );
  if (status !== 0)
    throw new Error(`expo ${args.join(" ")} failed:\n${stdout}${stderr}`);
}
