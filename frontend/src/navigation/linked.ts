import { useCan } from "../hooks/useCan";
import { SCREENS } from "./paths";

type ScreenName = keyof typeof SCREENS;
type Linked<T> = { [K in keyof T]: T[K] & { linking: { path: string } } };

/** Gives each screen its address, and keeps it from whoever lacks its permission. One that is not in SCREENS does not compile. */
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
    return [name, { ...allowed, ...config, linking: { path } }];
  });
  return Object.fromEntries(entries) as Linked<T>;
}
