import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE, WIDE_WIDTH } from "../constants/layout";
import { textSize } from "../device/textSize";

interface Breakpoints {
  /** A small phone, or larger text: three columns would break words apart. */
  cramped: boolean;
  /** Large text: even two would. */
  stacked: boolean;
  /** Space for a grid or a table, with an item open beside it. */
  wide: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, fontScale } = useWindowDimensions();
  const points = width / textSize(Math.min(fontScale, MAX_TEXT_SCALE));
  return {
    cramped: points < 360,
    stacked: points < 310,
    wide: points >= WIDE_WIDTH,
  };
}
