import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { useColors, type ColorName } from "../theme/colors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = "text" }: Props): ReactElement {
  return (
    <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
  );
}
