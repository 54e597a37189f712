// Builds the server and the web app into dist/, each only if its sources have changed.
// Given "server" or "web", it builds only that one.
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import manifest from "../package.json";
import { runExpo } from "./expo.mjs";

const WEB = "dist/web";

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];
}

async function whenChanged(
  name: string,
  sources: string[],
  build: () => Promise<void>,
): Promise<void> {
  if (process.argv[2] && process.argv[2] !== name) return;
  const hash = createHash("sha256");
  for (const file of [
    "package.json",
    "package-lock.json",
    "scripts/build.mts",
    "contract/src",
    ...sources,
  ].flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  const [stamp, digest] = [`dist/.${name}-built`, hash.digest("hex")];
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, digest);
}

async function buildServer(): Promise<void> {
  const { build } = await import("esbuild");
  rmSync("dist/chunks", { recursive: true, force: true });
  await build({
    entryPoints: {
      cli: "backend/src/cli/main.ts",
      backupWorker: "backend/src/db/backups/worker.ts",
    },
    outdir: "dist",
    outExtension: { ".js": ".mjs" },
    chunkNames: "chunks/[name]-[hash]",
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // Only what has native code is installed beside the bundle.
    external: [...Object.keys(manifest.dependencies), "pg-native"],
    banner: {
      js: 'import { createRequire as __require_from } from "node:module"; const require = __require_from(import.meta.url);',
    },
    logLevel: "warning",
  });
}

async function buildWeb(): Promise<void> {
  const { generateSW } = await import("workbox-build");
  rmSync(WEB, { recursive: true, force: true });
  runExpo("frontend", [
    "export",
    "--platform",
    "web",
    "--output-dir",
    resolve(WEB),
  ]);
  writeFileSync(
    join(WEB, "build.json"),
    JSON.stringify({ version: manifest.version }),
  );
  await generateSW({
    globDirectory: WEB,
    globPatterns: ["**/*.{html,js,ttf,png,ico}"],
    globIgnores: [],
    swDest: join(WEB, "sw.js"),
    navigateFallback: "index.html",
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  for (const file of filesIn(WEB).filter((name) => /\.(js|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, {
        params: { [constants.BROTLI_PARAM_QUALITY]: 10 },
      }),
    );
  }
}

mkdirSync("dist", { recursive: true });
await whenChanged("server", ["backend/src"], buildServer);
await whenChanged(
  "web",
  [
    "frontend/src",
    "frontend/assets",
    "frontend/public",
    "frontend/index.tsx",
    "frontend/app.config.ts",
    "frontend/metro.config.js",
  ],
  buildWeb,
);
