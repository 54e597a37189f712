// Runs the built `gym-booking` command as its own process.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const ROOT = join(__dirname, "..");
export const DIST = join(ROOT, "dist");
const CLI = join(DIST, "cli.mjs");

type Settings = Record<string, string>;

export const scratchFolder = (): string =>
  mkdtempSync(join(tmpdir(), "gym-test-"));

const environment = (env: Settings): Settings => ({
  PATH: process.env.PATH ?? "",
  TZ: "UTC",
  PORT: "0",
  ...env,
});

/** Settings that make a process's clock start at an instant, and run on from there. */
export function clockAt(instant: string | number): Settings {
  const source = `const real = Date.now, ahead = ${new Date(instant).getTime()} - real(); Date.now = () => real() + ahead`;
  return {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(source)}`,
  };
}

export function runCommand(
  args: string[],
  env: Settings = {},
  script = CLI,
): Promise<{ code: unknown; stdout: string; stderr: string }> {
  return new Promise((done) => {
    execFile(
      process.execPath,
      [script, ...args],
      { env: environment(env) },
      (error, stdout, stderr) =>
        done({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

export interface Started {
  url: string;
  port: string;
  pid: number | undefined;
  output: () => string;
  temporaryPassword: string | undefined;
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<unknown>;
}

/** Starts a server and waits until it prints its address. */
export async function startCommand(
  args: string[],
  env: Settings = {},
  script = CLI,
): Promise<Started> {
  const child = spawn(process.execPath, [script, ...args], {
    env: environment(env),
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "exit");
  let output = "";
  const url = await new Promise<string>((found, failed) => {
    const read = (chunk: Buffer): void => {
      output += chunk.toString();
      const address = /(http:\/\/\S+)\/app\//.exec(output)?.[1];
      if (address) found(address);
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    void exited.then(() => failed(new Error(`The server stopped: ${output}`)));
  });
  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    output: () => output,
    temporaryPassword: /^Temporary password: (\S+)$/m.exec(output)?.[1],
    stop: async (signal = "SIGTERM") => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
