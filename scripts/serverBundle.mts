import type { BuildOptions } from "esbuild";
import manifest from "../package.json";

/** How the server is bundled, for a release and for `npm run dev`. */
export const SERVER_BUNDLE = {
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
} satisfies BuildOptions;
