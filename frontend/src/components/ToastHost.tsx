import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { COLUMN_WIDTH } from "../constants/layout";
import { hideToast, type ToastMessage } from "../context/toasts";
import { useColors } from "../theme/colors";
import { Icon } from "./Icon";
import { HStack, VStack } from "./Stacks";
import { IconButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

const ICONS = {
  good: "checkmark-circle",
  news: "notifications",
  danger: "alert-circle",
} as const;
const TAB_BAR_HEIGHT = 62;

function ToastCard({
  title,
  body,
  tone = "good",
  action,
}: ToastMessage): ReactElement {
  const colors = useColors();
  return (
    <HStack
      gap={10}
      role="alert"
      testID="toast"
      style={[
        styles.card,
        { backgroundColor: colors.field, borderColor: colors.rule },
      ]}
    >
      <Icon name={ICONS[tone]} size={22} color={tone} />
      <VStack grow gap={1}>
        <AppText kind="strong">{title}</AppText>
        {!!body && (
          <AppText kind="small" numberOfLines={4}>
            {body}
          </AppText>
        )}
      </VStack>
      {action && (
        <Tappable
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <AppText kind="strong" color="news" centered>
            {action.label}
          </AppText>
        </Tappable>
      )}
      <IconButton
        bare
        icon="close"
        label={t("common.dismissMessage")}
        onPress={hideToast}
      />
    </HStack>
  );
}

// The library only moves a hidden toast off screen, where a keyboard or a screen reader would still find it.
const CONFIG: ToastConfig = {
  message: ({ props, isVisible }) =>
    isVisible && <ToastCard {...(props as ToastMessage)} />,
};

/** It ends above the tab bar, so that a toast sliding in cannot take a tap that was meant for a tab. */
export function ToastHost(): ReactElement {
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;
  return (
    <View style={[styles.stage, { bottom }]}>
      <Toast
        config={CONFIG}
        type="message"
        position="bottom"
        // The shell keeps it above the keyboard. The library would do that on iOS only.
        avoidKeyboard={false}
        bottomOffset={10}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  card: {
    width: "92%",
    maxWidth: COLUMN_WIDTH - 24,
    minHeight: 56,
    borderRadius: 16,
    borderWidth: StyleSheet.hairlineWidth,
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 8,
  },
});
