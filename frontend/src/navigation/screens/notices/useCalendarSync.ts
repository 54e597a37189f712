import { api } from "@gym/contract";
import { useQuery } from "@tanstack/react-query";
import { call } from "../../../api/call";
import { updateMember } from "../../../context/account";
import {
  onDevice,
  syncDeviceAfresh,
  syncedCalendar,
} from "../../../context/deviceSync";
import type { CalendarAnswer } from "../../../device/classCalendar";
import { useGymName } from "../../../hooks/useGymName";
import { useMe } from "../../../hooks/useMe";

export interface CalendarSync {
  on: boolean;
  turnOn: () => Promise<CalendarAnswer>;
  turnOnWith: (calendarId: string) => Promise<void>;
  turnOff: () => Promise<void>;
  add: (sessionId: string) => Promise<void>;
}

/** Undefined in a browser. It is on only where the member chose it and this phone has been given a calendar. */
export function useCalendarSync(): CalendarSync | undefined {
  const me = useMe();
  const calendar = syncedCalendar;
  const gymName = useGymName();
  const connected = useQuery({
    queryKey: ["calendar-connected"],
    queryFn: async () => (await calendar?.isConnected()) ?? false,
    networkMode: "always",
    staleTime: 0,
  });
  if (!calendar) return undefined;

  const save = async (calendarSync: boolean): Promise<void> => {
    const member = await call(api.changePreferences, {
      body: { calendarSync },
    });
    updateMember(member);
    await syncDeviceAfresh(member);
  };
  return {
    on: me.calendarSync && connected.data === true,
    turnOn: async () => {
      const answer = await onDevice(() => calendar.connect(gymName));
      if (answer.outcome === "ready") await save(true);
      return answer;
    },
    turnOnWith: async (calendarId) => {
      await onDevice(() => calendar.choose(calendarId));
      await save(true);
    },
    turnOff: async () => {
      await save(false);
      await onDevice(calendar.disconnect);
    },
    add: async (sessionId) => {
      await onDevice(() => calendar.restore(sessionId));
      await save(true);
    },
  };
}
