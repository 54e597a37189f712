import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../constants/layout";
import { usePalette } from "../theme/colors";
import { Glyph, type GlyphName } from "./Icon";
import { Down } from "./Stacks";
import { Words } from "./AppText";

type Props = {
  testID: string;
  glyph: GlyphName;
  title: string;
  subtitle: string;
  display?: boolean;
  children: ReactNode;
};

/** The frame of a screen that stands alone, with no tabs and no way back. */
export function Splash({
  testID,
  glyph,
  title,
  subtitle,
  display,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + 48 }]}
    >
      <Down gap={4} style={styles.head}>
        <View style={[styles.mark, { backgroundColor: palette.text }]}>
          <Glyph name={glyph} size={40} colour="inverse" />
        </View>
        <Words kind={display ? "display" : "title"} level={1} centred>
          {title}
        </Words>
        <Words colour="secondary" centred>
          {subtitle}
        </Words>
      </Down>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 16,
    padding: GUTTER + 4,
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
  },
  head: { alignItems: "center", marginBottom: 20 },
  mark: {
    width: 76,
    height: 76,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 14,
  },
});
