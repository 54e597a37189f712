import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors";

/** Sits on the top right corner of its parent, whose label must say what it means. */
export function UnreadDot(): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: useColors().newsFill }]} />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: -1,
    right: -1,
    width: 10,
    height: 10,
    borderRadius: 5,
  },
});
