import type { Language } from "@gym/contract";
import type { Flag } from "../columns";
import type { Signals } from "./signals";

export interface GymTables {
  gym: {
    name: string;
    timeZone: string;
    cancelCutoffMinutes: number;
    confirmed: Flag;
    language: Language;
    clock: 12 | 24;
    waitlistCutoffMinutes: number | null;
    maxUpcomingBookings: number | null;
    weeksAhead: number | null;
    staffNeedSecondFactor: Flag;
  };
}

export const gymTables: Signals<GymTables> = {
  gym: { topic: "gym", everyone: true },
};
