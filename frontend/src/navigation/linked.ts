import { PATHS } from "./paths";

type Linked<T> = { [K in keyof T]: T[K] & { linking: { path: string } } };

/** Gives each screen its address. One that has none in PATHS does not compile. */
export function linked<
  const T extends Partial<Record<keyof typeof PATHS, object>>,
>(screens: T & Record<Exclude<keyof T, keyof typeof PATHS>, never>): Linked<T> {
  const entries = Object.entries(screens).map(([name, config]) => [
    name,
    { ...config, linking: { path: PATHS[name as keyof typeof PATHS] } },
  ]);
  return Object.fromEntries(entries) as Linked<T>;
}
