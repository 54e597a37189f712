import { readFileSync, writeFileSync } from "node:fs";
import { join, relative, sep } from "node:path";
import { CATALOGUES } from "@gym/contract/catalogues";

/** Metro gives its chunks no useful names, so a language's is found by a message that only it has. */
const TELLTALE = "notices.appDescription";

/** Bundles frontend/worker/serviceWorker.ts with the list of this build's files. */
export async function buildServiceWorker(
  web: string,
  files: string[],
): Promise<void> {
  const { build } = await import("esbuild");
  const addressOf = (file: string): string =>
    `/app/${relative(web, file).replaceAll(sep, "/")}`;
  const page = readFileSync(join(web, "index.html"), "utf8");
  const scripts = files
    .filter((file) => file.endsWith(".js"))
    .map((file) => ({
      address: addressOf(file),
      code: readFileSync(file, "utf8"),
    }));
  const languages = Object.entries(CATALOGUES).map(([language, catalogue]) => [
    language,
    scripts.find(({ code }) => code.includes(catalogue[TELLTALE] ?? TELLTALE))
      ?.address,
  ]);
  writeFileSync(
    join(web, "languages.json"),
    JSON.stringify(Object.fromEntries(languages)),
  );
  const all = files.map(addressOf);
  await build({
    entryPoints: ["frontend/worker/serviceWorker.ts"],
    outfile: join(web, "sw.js"),
    bundle: true,
    minify: true,
    target: "safari16",
    define: {
      BUILD: JSON.stringify({
        all,
        // The page itself is here so that a change to it alone also makes a new worker.
        page,
        firstScreen: all.filter(
          (address) =>
            address.endsWith(".ttf") ||
            (address.endsWith(".js") && page.includes(address)),
        ),
      }),
    },
    logLevel: "warning",
  });
}
