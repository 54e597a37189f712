export interface Loop {
  /** Runs the task now or, if it is running, once more straight after. */
  wake: () => void;
  stop: () => Promise<void>;
}

/** Runs a task whenever it is woken and at an interval besides, never twice at once. */
export function startLoop(
  intervalMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): Loop {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  const run = async (): Promise<void> => {
    while (wanted && !stopped) {
      wanted = false;
      await task().catch(onError);
    }
    running = undefined;
  };
  const wake = (): void => {
    wanted = true;
    if (!stopped) running ??= run();
  };
  const timer = setInterval(wake, intervalMs);
  return {
    wake,
    stop: async () => {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
