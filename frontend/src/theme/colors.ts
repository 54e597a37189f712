import { Appearance } from "react-native";
import { create } from "zustand";

// The only colours in the app. Each text colour keeps a contrast of 4.5 on every ground that it is used on.
const LIGHT = {
  screen: "#fafafa",
  card: "#ffffff",
  field: "#eff2f5",
  text: "#000000",
  secondary: "#666666",
  inverse: "#ffffff",
  edge: "rgba(0,0,0,0.06)",
  rule: "#c7c7cc",
  scrim: "rgba(0,0,0,0.5)",
  news: "#3449c9",
  newsGround: "#e6eafc",
  newsFill: "#4560ea",
  good: "#1a7431",
  goodGround: "#e3f7e8",
  danger: "#c9251c",
  dangerGround: "#ffeceb",
  dangerFill: "#d92b21",
  onFill: "#ffffff",
  clear: "transparent",
};

const DARK: Colors = {
  ...LIGHT,
  screen: "#0a0a0a",
  card: "#141414",
  field: "#1c1c1e",
  text: "#ffffff",
  secondary: "#999999",
  inverse: "#000000",
  edge: "rgba(255,255,255,0.07)",
  rule: "#48484a",
  scrim: "rgba(0,0,0,0.7)",
  news: "#a3b3ff",
  newsGround: "#181e3d",
  good: "#4cd472",
  goodGround: "#12281a",
  danger: "#ff6f66",
  dangerGround: "#301514",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

// Not useColorScheme, which asks the browser at each drawing. Asked just as the scheme changes, Chromium never reports the change.
export const useIsDark = create<boolean>(
  () => Appearance.getColorScheme() === "dark",
);
Appearance.addChangeListener(({ colorScheme }) =>
  useIsDark.setState(colorScheme === "dark"),
);

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

export type Tone = "neutral" | "news" | "good" | "danger";

export const TONES: Record<Tone, { ink: ColorName; ground: ColorName }> = {
  neutral: { ink: "text", ground: "field" },
  news: { ink: "news", ground: "newsGround" },
  good: { ink: "good", ground: "goodGround" },
  danger: { ink: "danger", ground: "dangerGround" },
};
