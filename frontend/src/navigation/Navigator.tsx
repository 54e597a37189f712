import { DefaultTheme } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import { CrashGuard } from "../components/CrashGuard";
import { closeAllSheets } from "../context/sheets";
import { useGymName } from "../hooks/useGymName";
import { usePalette } from "../theme/colors";
import { personalCache } from "../api/caches";
import { Navigation } from ".";

const WEB_ROOT = "/app";
const LINKING = {
  enabled: true,
  prefixes: [createURL("/")],
  config: Platform.OS === "web" ? { path: WEB_ROOT } : undefined,
};

/** Leaves behind whatever may have caused a crash: the screen, its sheets and its cached data. */
function startAfresh(): void {
  closeAllSheets();
  personalCache.clear();
  if (Platform.OS === "web") history.replaceState(null, "", `${WEB_ROOT}/`);
}

export function Navigator(): ReactElement {
  const palette = usePalette();
  const dark = useColorScheme() === "dark";
  const gymName = useGymName();
  useEffect(() => void setBackgroundColorAsync(palette.screen), [palette]);
  const colors = {
    ...DefaultTheme.colors,
    background: palette.screen,
    card: palette.card,
    text: palette.text,
    primary: palette.text,
  };
  return (
    <View style={[styles.app, { backgroundColor: palette.screen }]}>
      <StatusBar style="auto" />
      <CrashGuard onRetry={startAfresh}>
        <Navigation
          theme={{ ...DefaultTheme, dark, colors }}
          linking={LINKING}
          documentTitle={{ formatter: () => gymName }}
        />
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
