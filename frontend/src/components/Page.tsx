import { useRoute } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { refreshScreens } from "../api/caches";
import { COLUMN_WIDTH, GUTTER } from "../constants/layout";
import { useGoBack } from "../hooks/useGoBack";
import { usePalette } from "../theme/colors";
import { Across, Down } from "./Stacks";
import { RoundButton } from "./IconButton";
import { Words } from "./AppText";

/** So that the last control can be scrolled clear of a toast. */
const TOAST_ROOM = 80;

type Props = {
  label: string;
  title: string;
  /** A tab's page has no back button. */
  tab?: boolean;
  actions?: ReactNode;
  /** Stays in view under the title. */
  pinned?: ReactNode;
  /** Stays in view at the foot. */
  footer?: ReactNode;
  /** For children that scroll by themselves. */
  still?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** The frame of every screen: a label, a title, and one centred column. */
export function Page({
  label,
  title,
  tab,
  actions,
  pinned,
  footer,
  still,
  scrollRef,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const goBack = useGoBack();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshScreens().finally(() => setRefreshing(false));
  };
  const heading = (
    <Down gap={2} grow={tab}>
      <Words kind="label">{label}</Words>
      <Words kind="title" level={1}>
        {title}
      </Words>
    </Down>
  );
  const foot = { paddingBottom: (tab ? 0 : insets.bottom) + GUTTER };
  return (
    <View style={styles.page} testID={useRoute().name}>
      <Down gap={12} style={[columnStyle, styles.top]}>
        <Across style={styles.bar}>
          {tab ? (
            heading
          ) : (
            <RoundButton glyph="chevron-back" label="Back" onPress={goBack} />
          )}
          <Across>{actions}</Across>
        </Across>
        {still && !tab && heading}
        {pinned}
      </Down>
      {still ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: foot.paddingBottom + TOAST_ROOM },
          ]}
        >
          {!tab && heading}
          {children}
        </ScrollView>
      )}
      {!!footer && (
        <View style={[styles.ruled, { borderColor: palette.edge }]}>
          <Down style={[columnStyle, styles.footer, foot]}>{footer}</Down>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
  },
  top: { paddingTop: 18, paddingBottom: 10 },
  bar: { justifyContent: "space-between", alignItems: "flex-end" },
  content: { gap: 22, paddingTop: 6 },
  ruled: { borderTopWidth: 1 },
  footer: { paddingTop: 10 },
});

export const columnStyle = styles.column;
