import type { ComponentType, ReactElement } from "react";
import { useLocaleKey } from "../context/language";
import { useCan } from "../hooks/useCan";
import { SCREENS } from "./paths";

type ScreenName = keyof typeof SCREENS;
type Linked<T> = { [K in keyof T]: T[K] & { linking: { path: string } } };

/** The screen stays mounted while its words change, so that nothing typed into it is lost. */
function inLanguage(Screen: ComponentType<object>): ComponentType<object> {
  return function InLanguage(props: object): ReactElement {
    useLocaleKey();
    return <Screen {...props} />;
  };
}

/** Gives each screen its address and language, and keeps it from whoever lacks its permission. One that is not in SCREENS does not compile. */
export function linked<const T extends Partial<Record<ScreenName, object>>>(
  screens: T & Record<Exclude<keyof T, ScreenName>, never>,
): Linked<T> {
  const entries = Object.entries(screens).map(([name, config]) => {
    const { path, needs } = SCREENS[name as ScreenName];
    const allowed = needs && {
      if: function useAllowed() {
        return useCan(needs);
      },
    };
    const screen = inLanguage(
      (config as { screen: ComponentType<object> }).screen,
    );
    return [name, { ...allowed, ...config, screen, linking: { path } }];
  });
  return Object.fromEntries(entries) as Linked<T>;
}
