import type { ExpoConfig } from "expo/config";
import manifest from "../package.json";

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
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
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
        calendarPermission:
          "Your booked classes are added to a calendar on this phone, and removed when you cancel.",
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
