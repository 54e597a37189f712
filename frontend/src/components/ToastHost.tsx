import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
const ABOVE_TAB_BAR = 72;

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
        {!!body && <AppText kind="small">{body}</AppText>}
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

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      // The shell keeps it above the keyboard. The library would do that on iOS only.
      avoidKeyboard={false}
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
    />
  );
}

const styles = StyleSheet.create({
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
