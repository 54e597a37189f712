import { api, MINUTE_MS } from "@gym/contract";
import { useEffect, useState } from "react";
import { useServer } from "./useServer";

const TICK_MS = 15_000;

export interface GymClock {
  nowMs: number;
  today: string;
  /** The time at the moment of the call, for a tap's handler. */
  readNow: () => number;
}

/** The server's clock and the gym's date, whatever the phone's own clock and zone say. It runs on while offline. */
export function useGymClock(): GymClock {
  const { data, dataUpdatedAt } = useServer(
    api.gym,
    {},
    { staleTime: 60 * MINUTE_MS },
  );
  const [deviceMs, setDeviceMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const skewMs = data ? Date.parse(data.now) - dataUpdatedAt : 0;
  const nowMs = Math.max(deviceMs, dataUpdatedAt) + skewMs;
  const today = new Date(nowMs + (data?.utcOffsetMinutes ?? 0) * MINUTE_MS)
    .toISOString()
    .slice(0, 10);
  return { nowMs, today, readNow: () => Date.now() + skewMs };
}
