import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "../constants/layout";
import { Down } from "./Layout";
import { Words } from "./Words";

type Props = {
  title: string;
  intro?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

/** The inside of a sheet. Its footer stays in view while the rest scrolls. */
export function Sheet({ title, intro, footer, children }: Props): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <Down gap={6}>
          <Words kind="sheetTitle" level={1}>
            {title}
          </Words>
          {!!intro && <Words colour="secondary">{intro}</Words>}
        </Down>
        {children}
      </ScrollView>
      {!!footer && <Down style={styles.footer}>{footer}</Down>}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
