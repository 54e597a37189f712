import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import type { ExpoConfig } from "expo/config";
import manifest from "../package.json";
import english from "./assets/locales/en.json";

const development = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID ?? "org.example.gymbooking"}${development ? ".dev" : ""}`;
const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";

const config: ExpoConfig = {
  name: `${process.env.APP_NAME ?? "Gym Classes"}${development ? " (Dev)" : ""}`,
  slug: "gym-booking",
  version: manifest.version,
  scheme: "gymbooking",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  // What the system itself says on the app's behalf, in each of the app's languages.
  locales: Object.fromEntries(
    readdirSync(join(__dirname, "assets/locales")).map((file) => [
      basename(file, ".json"),
      `./assets/locales/${file}`,
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // A backup would carry one person's cache onto another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark-light.png",
      backgroundColor: "#000000",
    },
    googleServicesFile: process.env.ANDROID_PUSH_CONFIG,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [
    // Built with Xcode 27 and without scenes, the app would not launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: development }],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-notifications",
      { icon: "./assets/mark-light.png", defaultChannel: "classes" },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: english.ios.NSCalendarsFullAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark-dark.png",
        imageWidth: 180,
        backgroundColor: "#fafafa",
        dark: { image: "./assets/mark-light.png", backgroundColor: "#0a0a0a" },
      },
    ],
    "expo-background-task",
    "expo-font",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
