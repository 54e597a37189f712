import { t } from "@gym/contract";
import { useRoute } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { refreshScreens } from "../api/caches";
import { COLUMN_WIDTH, GUTTER } from "../constants/layout";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { useGoBack } from "../hooks/useGoBack";
import { useColors } from "../theme/colors";
import { FormScrollView } from "./FormScrollView";
import { HStack, VStack } from "./Stacks";
import { IconButton } from "./IconButton";
import { AppText } from "./AppText";

/** So that the last control can be scrolled clear of a toast. */
const TOAST_SPACE = 80;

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
  /** Fills a wide window, in place of one centred column. */
  wide?: boolean;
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
  wide,
  scrollRef,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const goBack = useGoBack();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshScreens().finally(() => setRefreshing(false));
  };
  const heading = (
    <VStack gap={2} grow={tab}>
      <AppText kind="label">{label}</AppText>
      <AppText kind="title" level={1}>
        {title}
      </AppText>
    </VStack>
  );
  const column = [
    styles.column,
    useBreakpoints().wide && wide && styles.filling,
  ];
  const foot = { paddingBottom: (tab ? 0 : insets.bottom) + GUTTER };
  return (
    <View style={styles.page} testID={useRoute().name}>
      <VStack gap={12} style={[column, styles.top]}>
        <HStack style={styles.bar}>
          {tab ? (
            heading
          ) : (
            <IconButton
              icon="chevron-back"
              label={t("common.back")}
              onPress={goBack}
            />
          )}
          <HStack style={styles.actions}>{actions}</HStack>
        </HStack>
        {still && !tab && heading}
        {pinned}
      </VStack>
      {still ? (
        children
      ) : (
        <FormScrollView
          ref={scrollRef}
          refreshControl={
            <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: foot.paddingBottom + TOAST_SPACE },
          ]}
        >
          {!tab && heading}
          {children}
        </FormScrollView>
      )}
      {!!footer && (
        <View style={[styles.ruled, { borderColor: colors.edge }]}>
          <VStack style={[column, styles.footer, foot]}>{footer}</VStack>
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
  filling: { maxWidth: "100%" },
  top: { paddingTop: 18, paddingBottom: 10 },
  bar: { justifyContent: "space-between", alignItems: "flex-end" },
  actions: { flexShrink: 0 },
  content: { gap: 22, paddingTop: 6 },
  ruled: { borderTopWidth: 1 },
  footer: { paddingTop: 10 },
});

export const columnStyle = styles.column;
