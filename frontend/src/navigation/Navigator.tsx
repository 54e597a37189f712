import { DefaultTheme } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { CrashGuard } from "../components/CrashGuard";
import { closeAllSheets } from "../context/sheets";
import { useGymName } from "../hooks/useGymName";
import { useLanguage } from "../hooks/useLanguage";
import { useColors, useIsDark } from "../theme/colors";
import { dropSavedPersonalCache, personalCache } from "../api/caches";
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
  if (Platform.OS === "web") void dropSavedPersonalCache();
  personalCache.clear();
  // A browser loads the page again, since the cause may be a part of an earlier build that the server no longer has.
  if (Platform.OS === "web") location.replace(`${WEB_ROOT}/`);
}

export function Navigator(): ReactElement {
  const colors = useColors();
  const dark = useIsDark();
  const gymName = useGymName();
  useLanguage();
  useEffect(() => void setBackgroundColorAsync(colors.screen), [colors]);
  const navigationColors = {
    ...DefaultTheme.colors,
    background: colors.screen,
    card: colors.card,
    text: colors.text,
    primary: colors.text,
  };
  return (
    <View style={[styles.app, { backgroundColor: colors.screen }]}>
      {Platform.OS !== "web" && <StatusBar style="auto" />}
      <CrashGuard onRetry={startAfresh}>
        <Navigation
          theme={{ ...DefaultTheme, dark, colors: navigationColors }}
          linking={LINKING}
          documentTitle={{ formatter: () => gymName }}
        />
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
