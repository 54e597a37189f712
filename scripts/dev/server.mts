import { fork, type ChildProcess } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  watch,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { context } from "esbuild";
import manifest from "../../package.json";
import { SERVER_BUNDLE } from "../serverBundle.mjs";

const WATCHED = ["backend/src", "contract/src"];
/** Editors save a file in several steps. */
const SETTLE_MS = 30;

/** The gym and its sign-ins outlast a restart, unless the code that made them has changed. */
function sampleVersion(sources: string[]): string {
  const hash = createHash("sha256");
  for (const file of sources.filter((name) =>
    /^backend\/src\/(demo|db\/migration)\//.test(name),
  ))
    hash.update(readFileSync(file));
  return hash.digest("hex").slice(0, 12);
}

/** Metro serves the app itself, but the server still has its icons and says its version. */
function makeWebDir(scratch: string): string {
  const webDir = join(scratch, "web");
  cpSync("frontend/public", webDir, { recursive: true });
  writeFileSync(
    join(webDir, "build.json"),
    JSON.stringify({ version: manifest.version }),
  );
  return webDir;
}

/** Builds and runs the server, and again after each save. `port` rejects while the code does not build or start. */
export function watchServer(): {
  port: () => Promise<number>;
  stop: () => void;
} {
  const scratch = mkdtempSync(join(tmpdir(), "gym-dev-"));
  // Inside node_modules, so that the bundle finds the native modules.
  const out = `node_modules/.cache/gym-dev-${process.pid}`;
  const webDir = makeWebDir(scratch);
  const bundler = context({
    ...SERVER_BUNDLE,
    entryPoints: { server: "backend/src/demo/devServer.ts" },
    outdir: out,
    metafile: true,
  });
  let child: ChildProcess | undefined;

  async function restart(): Promise<number> {
    child?.kill("SIGKILL");
    const { metafile } = await (await bundler).rebuild();
    const DATA_DIR = join(scratch, sampleVersion(Object.keys(metafile.inputs)));
    child = fork(join(out, "server.mjs"), [webDir], {
      execArgv: [],
      env: { ...process.env, DATA_DIR, HOST: "127.0.0.1", PORT: "0" },
    });
    const [port] = (await Promise.race([
      once(child, "message"),
      once(child, "exit").then(() => []),
    ])) as [number?];
    if (port) return port;
    // It may have stopped half way through making the sample gym.
    rmSync(DATA_DIR, { recursive: true, force: true });
    throw new Error("The server did not start. See the terminal");
  }

  let current = restart();
  let settling: NodeJS.Timeout | undefined;
  for (const folder of WATCHED)
    watch(folder, { recursive: true }, () => {
      clearTimeout(settling);
      settling = setTimeout(() => {
        current = current.then(restart, restart);
        current.then(
          () => console.log("The server restarted"),
          () => {},
        );
      }, SETTLE_MS);
    });

  return {
    port: () => current,
    stop: () => {
      child?.kill("SIGKILL");
      for (const folder of [scratch, out])
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
