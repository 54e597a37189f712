import { api } from "@gym/contract";
import { useQuery } from "@tanstack/react-query";
import type { Send } from "../../../api/intent";
import { updateMember } from "../../../context/account";
import {
  onDevice,
  syncDeviceAfresh,
  syncedCalendar,
} from "../../../context/deviceSync";
import type { CalendarAnswer } from "../../../device/classCalendar";
import { useGymName } from "../../../hooks/useGymName";
import { useMe } from "../../../hooks/useMe";
import { useColors } from "../../../theme/colors";

export interface CalendarSync {
  on: boolean;
  turnOn: (send: Send) => Promise<CalendarAnswer>;
  turnOnWith: (calendarId: string, send: Send) => Promise<void>;
  turnOff: (send: Send) => Promise<void>;
  add: (sessionId: string, send: Send) => Promise<void>;
}

/** Undefined in a browser. It is on only where the member chose it and this phone has been given a calendar. */
export function useCalendarSync(): CalendarSync | undefined {
  const me = useMe();
  const calendar = syncedCalendar;
  const title = useGymName();
  const color = useColors().newsFill;
  const connected = useQuery({
    queryKey: ["calendar-connected"],
    queryFn: async () => (await calendar?.isConnected()) ?? false,
    networkMode: "always",
    staleTime: 0,
  });
  if (!calendar) return undefined;

  const save = async (calendarSync: boolean, send: Send): Promise<void> => {
    const member = await send(api.changePreferences, {
      body: { calendarSync },
    });
    updateMember(member);
    await syncDeviceAfresh(member);
  };
  return {
    on: me.calendarSync && connected.data === true,
    turnOn: async (send) => {
      const answer = await onDevice(() => calendar.connect({ title, color }));
      if (answer.outcome === "ready") await save(true, send);
      return answer;
    },
    turnOnWith: async (calendarId, send) => {
      await onDevice(() => calendar.choose(calendarId));
      await save(true, send);
    },
    turnOff: async (send) => {
      await save(false, send);
      await onDevice(calendar.disconnect);
    },
    add: async (sessionId, send) => {
      await onDevice(() => calendar.restore(sessionId));
      await save(true, send);
    },
  };
}
