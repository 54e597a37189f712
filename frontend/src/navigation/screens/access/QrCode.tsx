import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../../theme/colors";
import type { QrDrawing } from "./qrDrawing";
import { QrPicture } from "./QrPicture";

const SIDE = 208;

type Props = { text: string; label: string };

/** Black on white in dark mode too, since not every camera reads an inverted code. */
export function QrCode({ text, label }: Props): ReactElement {
  const colors = useColors();
  const [drawing, setDrawing] = useState<QrDrawing>();
  useEffect(() => {
    // The encoder is loaded only when it is needed. If that fails, the same secret is beside the code as text.
    import("./qrDrawing").then(
      ({ qrDrawing }) => setDrawing(qrDrawing(text)),
      () => {},
    );
  }, [text]);
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.onFill, borderColor: colors.edge },
      ]}
    >
      {drawing && (
        <View accessible role="img" aria-label={label} testID="QrCode">
          <QrPicture {...drawing} side={SIDE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    boxSizing: "content-box",
    width: SIDE,
    height: SIDE,
    borderRadius: 16,
    borderWidth: 1,
    overflow: "hidden",
  },
});
