import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../../theme/colors";
import { qrDrawing } from "./qrDrawing";

const SIDE = 196;

type Props = { text: string; label: string };

/** Black on white in dark mode too, since not every camera reads an inverted code. */
export function QrCode({ text, label }: Props): ReactElement {
  const colors = useColors();
  const { size, path } = qrDrawing(text);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="QrCode"
      style={[
        styles.frame,
        { backgroundColor: colors.onFill, borderColor: colors.edge },
      ]}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    borderRadius: 16,
    borderWidth: 1,
    overflow: "hidden",
  },
});
