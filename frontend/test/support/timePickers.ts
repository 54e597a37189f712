import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { phone } from "./phone";

/** The props of each time picker that has opened: a dialog on Android, and part of the screen on iOS. */
export const timePickers = () =>
  Platform.OS === "android"
    ? phone.timeDialogs
    : screen.UNSAFE_getAllByType("DateTimePicker").map(({ props }) => props);
