// Checks what can be checked of the phone apps without Xcode or Android Studio: the generated projects and both bundles.
import { deepStrictEqual, match, ok, throws } from "node:assert";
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
import { CATALOGUES } from "@gym/contract/catalogues";
import frontend from "../frontend/package.json";
import { runExpo } from "./expo.mjs";

const LANGUAGES = Object.keys(CATALOGUES);
const SERVER_URL = "https://gym.example";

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

function checkProjects(project: string): void {
  const ios = (file: string): string =>
    readFileSync(join(project, "ios/GymClasses", file), "utf8");
  const plist = ios("Info.plist");
  deepStrictEqual(
    {
      android: androidPermissions(project),
      ios: found(plist, /<key>(NS\w+UsageDescription)</g).sort(),
    },
    { android: ANDROID, ios: IOS },
  );
  // Without these, an app built with Xcode 27 does not launch on iOS 27.
  match(plist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  match(ios("AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
  for (const language of LANGUAGES)
    match(
      ios(`Supporting/${language}.lproj/InfoPlist.strings`),
      /NSCalendarsFullAccessUsageDescription/,
    );
  console.log(
    "The native projects use scenes, and ask for the listed permissions and no others, in each language.",
  );
}

/** Returns the bundle and its source map. Hermes' bytecode keeps strings as text, so they can be searched for. */
function exported(platform: string, folder: string, serverUrl: string): string {
  // Hermes' compiler has no build for Linux on Arm.
  const flags = process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(
    "frontend",
    [
      "export",
      "--platform",
      platform,
      "--output-dir",
      folder,
      "--source-maps",
      ...flags,
    ],
    {
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: serverUrl,
    },
  );
  const bundles = join(folder, "_expo/static/js", platform);
  return readdirSync(bundles)
    .map((file) => readFileSync(join(bundles, file), "latin1"))
    .join();
}

function checkBundle(platform: string, folder: string): void {
  const bundle = exported(platform, folder, SERVER_URL);
  ok(
    bundle.includes(SERVER_URL),
    `The ${platform} bundle lacks the server's address`,
  );
  // Hermes has no Intl.PluralRules. The source map names each file of the polyfill that was bundled.
  for (const file of [
    "polyfill-force",
    ...LANGUAGES.map((language) => `locale-data/${language}`),
  ])
    ok(
      bundle.includes(`/intl-pluralrules/${file}.js"`),
      `The ${platform} bundle lacks the plural rules in ${file}.js`,
    );
  console.log(
    `The ${platform} bundle has the server's address, and plural rules for ${LANGUAGES.join(", ")}.`,
  );
}

// Prebuild writes into the project, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), "gym-native-"));
try {
  const project = join(copy, "frontend");
  cpSync("frontend", project, { recursive: true });
  cpSync("package.json", join(copy, "package.json"));
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  runExpo(project, ["prebuild", "--no-install"], { EXPO_NO_DOTENV: "1" });
  checkProjects(project);

  throws(() => exported("ios", join(copy, "refused"), ""), /https address/);
  console.log("A release bundle with no https address is refused.");
  for (const platform of ["ios", "android"])
    checkBundle(platform, join(copy, platform));
} finally {
  rmSync(copy, { recursive: true });
}
