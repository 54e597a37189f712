import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { usePalette, type Colour } from "../theme/colors";

export type GlyphName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: GlyphName; size?: number; colour?: Colour };

export function Glyph({
  name,
  size = 20,
  colour = "text",
}: Props): ReactElement {
  return (
    <Ionicons
      name={name}
      size={size}
      color={usePalette()[colour]}
      aria-hidden
    />
  );
}
