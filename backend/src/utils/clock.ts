/** Milliseconds since 1970. The only source of the time on the server. */
export type Clock = () => number;

export interface SettableClock {
  now: Clock;
  /** Stops the clock at an instant; null sets it running again. */
  set: (ms: number | null) => void;
}

export function settableClock(): SettableClock {
  let stoppedAt: number | null = null;
  return {
    now: () => stoppedAt ?? Date.now(),
    set: (ms) => {
      stoppedAt = ms;
    },
  };
}

export const isoOf = (ms: number): string => new Date(ms).toISOString();
