import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE } from "../constants/layout";

/** True on a small phone, or with large text: three columns would then break words apart. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_TEXT_SCALE) < 360;
}
