import type { Release } from "@gym/contract";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { NO_RELEASE } from "./releases";

/** The web app's latest version is the one being served. Its scripts' names tell two builds of one version apart. */
export async function servedRelease(webDir: string): Promise<Release> {
  const read = (file: string) => readFile(join(webDir, file), "utf8");
  const { version } = JSON.parse(await read("build.json")) as {
    version: string;
  };
  const tags = (await read("index.html")).matchAll(/<script src="([^"]+)"/g);
  const scripts = [...tags].flatMap(([, src]) => src ?? []);
  return { ...NO_RELEASE, latest: version, scripts };
}
