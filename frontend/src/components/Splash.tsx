import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../constants/layout";
import { useColors } from "../theme/colors";
import { FormScrollView } from "./FormScrollView";
import { Icon, type IconName } from "./Icon";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

type Props = {
  testID: string;
  icon: IconName;
  title: string;
  subtitle: string;
  display?: boolean;
  children: ReactNode;
};

/** The frame of a screen that stands alone, with no tabs and no way back. */
export function Splash({
  testID,
  icon,
  title,
  subtitle,
  display,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      testID={testID}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + 48 }]}
    >
      <VStack gap={4} style={styles.head}>
        <View style={[styles.mark, { backgroundColor: colors.text }]}>
          <Icon name={icon} size={40} color="inverse" />
        </View>
        <AppText kind={display ? "display" : "title"} level={1} centered>
          {title}
        </AppText>
        <AppText color="secondary" centered>
          {subtitle}
        </AppText>
      </VStack>
      {children}
    </FormScrollView>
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
