export interface Shortcuts {
  /** Escape. */
  close: () => void;
  /** A slash, where the screen has no search box. */
  openSearch?: () => void;
}

/** Only a browser has shortcuts. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => {};
