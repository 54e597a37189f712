import "./src/utils/zodSetup";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import "./src/context/earlyLanguage";
import { App } from "./src/App";
import { checkInBackground } from "./src/context/backgroundCheck";
import { defineBackgroundCheck } from "./src/device/backgroundTask";

// The system may start the app for this task alone, with no screen.
defineBackgroundCheck(checkInBackground);
registerRootComponent(App);
