import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { reportCrash } from "../api/crashReports";
import { DISPLAY_FONT } from "../constants/layout";
import { launch } from "../context/launch";
import { keepFilesForOffline } from "../device/offlineFiles";

void preventAutoHideAsync();

/** True once the first screen can be drawn. */
export function useLaunch(): boolean {
  const [launched, setLaunched] = useState(false);
  const [fontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT]: LibreCaslonText_400Regular,
    ...Ionicons.font,
  });
  useEffect(
    () =>
      void launch()
        .catch(reportCrash)
        .finally(() => setLaunched(true)),
    [],
  );
  // A browser swaps fonts in as they come. A phone has them at hand, but would not redraw for them.
  const ready =
    launched && (Platform.OS === "web" || fontsLoaded || fontError !== null);
  useEffect(() => {
    if (!ready) return;
    void hideAsync();
    keepFilesForOffline();
  }, [ready]);
  return ready;
}
