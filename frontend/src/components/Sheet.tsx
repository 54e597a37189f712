import { useCallback, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER } from "../constants/layout";
import { RevealContext } from "./Field";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

const SPACE_ABOVE_FIELD = 120;

type Props = {
  title: string;
  intro?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

/** The inside of a sheet. Its footer stays in view while the rest scrolls. */
export function Sheet({ title, intro, footer, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const highest = useRef(Infinity);
  const reveal = useCallback((field: View) => {
    if (!content.current) return;
    highest.current = Infinity;
    field.measureLayout(content.current, (_x, y) => {
      highest.current = Math.min(highest.current, y);
      scroller.current?.scrollTo({
        y: Math.max(highest.current - SPACE_ABOVE_FIELD, 0),
      });
    });
  }, []);
  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <VStack gap={6}>
            <AppText kind="sheetTitle" level={1}>
              {title}
            </AppText>
            {!!intro && <AppText color="secondary">{intro}</AppText>}
          </VStack>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {!!footer && <VStack style={styles.footer}>{footer}</VStack>}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, borderRadius: 12 },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
