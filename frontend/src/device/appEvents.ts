export interface AppEvents {
  onUncaught: (listener: (error: unknown) => void) => void;
  /** Where a page can be reloaded or closed, has the browser ask first. Returns how to stop. */
  askBeforeUnload?: () => () => void;
  /** Where a screen can be left open on a shared desk. Returns how to stop watching. */
  onUntouchedFor?: (ms: number, listener: () => void) => () => void;
}

declare const ErrorUtils: import("react-native").ErrorUtils;

export const appEvents: AppEvents = {
  onUncaught: (listener) => {
    const standard = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) => {
      listener(error);
      standard(error, fatal);
    });
  },
};
