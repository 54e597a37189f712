import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../constants/layout";
import { useColors } from "../theme/colors";
import { FormScrollView } from "./FormScrollView";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

type Props = {
  title: string;
  intro?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

/** The inside of a sheet. Its footer stays in view while the rest scrolls, and a rule then shows that there is more. */
export function Sheet({ title, intro, footer, children }: Props): ReactElement {
  const colors = useColors();
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const borderColor = colors[fullHeight > shownHeight + 1 ? "rule" : "clear"];
  return (
    <>
      {/* Takes the dialog's first focus, which would otherwise draw a ring around the whole sheet. */}
      <View tabIndex={-1} style={styles.start} />
      <FormScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        persistentScrollbar
        onLayout={({ nativeEvent }) =>
          setShownHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setFullHeight(height)}
      >
        <VStack gap={6}>
          <AppText kind="sheetTitle" level={1}>
            {title}
          </AppText>
          {!!intro && <AppText color="secondary">{intro}</AppText>}
        </VStack>
        {children}
      </FormScrollView>
      {!!footer && (
        <VStack style={[styles.footer, { borderColor }]}>{footer}</VStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { outlineWidth: 0, outlineStyle: "solid" },
  scroll: { flexGrow: 0, flexShrink: 1, borderRadius: 12 },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, borderTopWidth: 1 },
});
