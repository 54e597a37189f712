import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { freePort } from "../../testkit/ports";

/** Runs Expo's development server on loopback. `address` is where browsers and phones reach it. */
export function startMetro(address: string): {
  port: Promise<number>;
  stop: () => void;
} {
  let stop = (): void => {};
  const cli = fileURLToPath(import.meta.resolve("expo/bin/cli"));
  async function start(): Promise<number> {
    const port = await freePort();
    const expo = spawn(
      process.execPath,
      [cli, "start", "--dev-client", "--localhost", "--port", String(port)],
      {
        cwd: "frontend",
        stdio: ["ignore", "pipe", "inherit"],
        env: {
          ...process.env,
          // Under CI, Metro would not watch for changes.
          CI: "0",
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_NO_TYPESCRIPT_SETUP: "1",
          // Keeps Expo from downloading its debugger, and from announcing itself on the network.
          EXPO_UNSTABLE_HEADLESS: "1",
          EXPO_PACKAGER_PROXY_URL: address,
          EXPO_PUBLIC_API_URL: address,
          APP_VARIANT: "development",
        },
      },
    );
    stop = () => expo.kill();
    return new Promise((ready, failed) => {
      expo.on("exit", () => failed(new Error("Expo has stopped")));
      createInterface(expo.stdout).on("line", (line) =>
        line.includes("Waiting on") ? ready(port) : console.log(line),
      );
    });
  }
  return { port: start(), stop: () => stop() };
}
