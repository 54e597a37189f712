import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { COLUMN_WIDTH } from "../constants/layout";
import { hideToast, type ToastMessage } from "../context/toasts";
import { usePalette } from "../theme/colors";
import { Glyph } from "./Icon";
import { Across, Down } from "./Stacks";
import { RoundButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { Words } from "./AppText";

const GLYPHS = {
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
  const palette = usePalette();
  return (
    <Across
      gap={10}
      role="alert"
      testID="toast"
      style={[
        styles.card,
        { backgroundColor: palette.field, borderColor: palette.rule },
      ]}
    >
      <Glyph name={GLYPHS[tone]} size={22} colour={tone} />
      <Down grow gap={1}>
        <Words kind="strong">{title}</Words>
        {!!body && <Words kind="small">{body}</Words>}
      </Down>
      {action && (
        <Tappable
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <Words kind="strong" colour="news" centred>
            {action.label}
          </Words>
        </Tappable>
      )}
      <RoundButton
        bare
        glyph="close"
        label="Dismiss message"
        onPress={hideToast}
      />
    </Across>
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
