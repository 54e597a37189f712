// Exports both phone bundles, and holds the generated native projects to the permissions that the app uses.
import { deepStrictEqual } from "node:assert";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import frontend from "../frontend/package.json";
import { runExpo } from "./expo.mjs";

const ANDROID = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_CALENDAR",
];
const IOS = [
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
  // From expo-dev-client, whose build phase takes it out of release builds.
  "NSLocalNetworkUsageDescription",
];

const found = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name = ""]) => name);

function permissionsIn(manifest: string, removed: boolean): string[] {
  const tags = found(
    readFileSync(manifest, "utf8"),
    /(<uses-permission\b[^>]*>)/g,
  );
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .flatMap((tag) => found(tag, /android\.permission\.(\w+)/g));
}

/** A build merges each library's manifest into the app's, less what the app removes. */
function androidPermissions(project: string): string[] {
  const own = join(project, "android/app/src/main/AndroidManifest.xml");
  const libraries = Object.keys(frontend.dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const asked = [own, ...libraries.filter(existsSync)].flatMap((manifest) =>
    permissionsIn(manifest, false),
  );
  return [...new Set(asked)]
    .filter((name) => !permissionsIn(own, true).includes(name))
    .sort();
}

function iosPermissions(project: string): string[] {
  const plist = readFileSync(
    join(project, "ios/GymClasses/Info.plist"),
    "utf8",
  );
  return found(plist, /<key>(NS\w+UsageDescription)</g).sort();
}

// Prebuild writes into the project, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), "gym-native-"));
try {
  const project = join(copy, "frontend");
  cpSync("frontend", project, { recursive: true });
  cpSync("package.json", join(copy, "package.json"));
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  runExpo(project, ["prebuild", "--no-install"]);
  deepStrictEqual(
    { android: androidPermissions(project), ios: iosPermissions(project) },
    { android: ANDROID, ios: IOS },
  );
  console.log(
    "The native projects ask for the listed permissions and no others.",
  );

  for (const platform of ["ios", "android"]) {
    const folder = join(copy, platform);
    // Hermes' compiler has no build for Linux on Arm.
    runExpo("frontend", [
      "export",
      "--platform",
      platform,
      "--output-dir",
      folder,
      ...(process.arch === "arm64" ? ["--no-bytecode"] : []),
    ]);
    console.log(
      `Exported ${platform}: ${readdirSync(join(folder, "_expo/static/js", platform)).join()}`,
    );
  }
} finally {
  rmSync(copy, { recursive: true });
}
