// The phone's own services, faked after the installed libraries' types and source. `phone` is their state.
import { Platform } from "react-native";

const fresh = () => ({
  keychain: new Map(),
  opened: [],
  storeOpens: true,
  intents: [],
  haptics: [],
  tasks: new Set(),
  pushToken: "device-token",
  timeDialogs: [],
  files: {
    toPick: null,
    folders: new Set(),
    saved: new Map(),
    shared: [],
    printed: [],
  },
  notifications: {
    answer: "granted",
    status: "undetermined",
    prompts: 0,
    channels: [],
    scheduled: new Map(),
    /** The ids that have an alarm. Android drops these at a force-stop, and still lists them. */
    armed: new Set(),
    /** Set to a promise that is slow to settle, for a phone that cannot reach its push service. */
    unregistering: null,
    channelsAtRegistration: null,
    shown: [],
    tapped: null,
    registered: false,
  },
  calendar: {
    answer: "granted",
    status: "undetermined",
    prompts: 0,
    iCloud: false,
    calendars: new Map(),
    events: new Map(),
    lastId: 0,
    lookups: 0,
  },
});

export const phone = {
  ...fresh(),
  definedTasks: new Map(),
  onTap: new Set(),
  onReceive: new Set(),
  notificationHandler: null,
  forceStop: () =>
    Platform.OS === "android" && phone.notifications.armed.clear(),
  reset: () => Object.assign(phone, fresh()),
};

const permission = ({ status }) => ({
  status,
  granted: status === "granted",
  canAskAgain: status !== "denied",
  expires: "never",
});

function prompt(service) {
  if (service.status === "undetermined")
    Object.assign(service, {
      status: service.answer,
      prompts: service.prompts + 1,
    });
  return permission(service);
}

/** What the system does with a notification. An open app is asked whether to show it, and is told of it. */
async function present(request, appIsOpen) {
  const notification = { request };
  const { shouldShowBanner } = appIsOpen
    ? await phone.notificationHandler.handleNotification(notification)
    : { shouldShowBanner: true };
  if (appIsOpen) for (const listener of phone.onReceive) listener(notification);
  if (shouldShowBanner) phone.notifications.shown.push(request);
}

/** Delivers one of gorush's notifications, in the shape that expo-notifications gives it on each platform. */
export function deliverPush(push, { appIsOpen }) {
  const { title, message, data } = push;
  const request =
    Platform.OS === "ios"
      ? {
          identifier: push.collapse_id,
          content: { title, body: message, data: data.body },
          trigger: { type: "push", payload: data },
        }
      : {
          identifier: data.tag,
          content: {
            title: data.title,
            body: data.message,
            data: JSON.parse(data.body),
          },
          trigger: {
            type: "push",
            channelId: data.channelId,
            remoteMessage: { data },
          },
        };
  return present(request, appIsOpen);
}

const listenersIn = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: (handler) => (phone.notificationHandler = handler),
  setNotificationChannelAsync: async (id) =>
    phone.notifications.channels.push(id),
  getPermissionsAsync: async () => permission(phone.notifications),
  // Android 13 shows no prompt until a channel exists.
  requestPermissionsAsync: async () =>
    (Platform.OS === "android" && phone.notifications.channels.length === 0
      ? permission
      : prompt)(phone.notifications),
  getDevicePushTokenAsync: async () => {
    if (!phone.pushToken) throw new Error("This build has no push set-up");
    phone.notifications.registered = true;
    phone.notifications.channelsAtRegistration ??= [
      ...phone.notifications.channels,
    ];
    return { type: Platform.OS, data: phone.pushToken };
  },
  unregisterForNotificationsAsync: async () => {
    await phone.notifications.unregistering;
    phone.notifications.registered = false;
  },
  scheduleNotificationAsync: async (request) => {
    if (request.trigger?.type === "date") {
      phone.notifications.scheduled.set(request.identifier, request);
      phone.notifications.armed.add(request.identifier);
    } else phone.notifications.shown.push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [
    ...phone.notifications.scheduled.values(),
  ],
  cancelScheduledNotificationAsync: async (id) =>
    void phone.notifications.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () =>
    phone.notifications.scheduled.clear(),
  dismissAllNotificationsAsync: async () => (phone.notifications.shown = []),
  getLastNotificationResponse: () =>
    phone.notifications.tapped && {
      notification: { request: phone.notifications.tapped },
    },
  clearLastNotificationResponse: () => (phone.notifications.tapped = null),
  addNotificationReceivedListener: listenersIn(phone.onReceive),
  addNotificationResponseReceivedListener: listenersIn(phone.onTap),
};

const LOCAL = { id: "local", type: "local", name: "On My iPhone" };
const ICLOUD = { id: "icloud", type: "caldav", name: "iCloud" };

function calendarState() {
  if (phone.calendar.status !== "granted")
    throw new Error("Missing calendar permission");
  return phone.calendar;
}

function stored(collection, fields) {
  const id = String(++calendarState().lastId);
  const item = {
    ...fields,
    id,
    update: async (changes) => void Object.assign(item, changes),
    delete: async () => void collection.delete(id),
  };
  collection.set(id, item);
  return item;
}

function addCalendar(fields) {
  const eventsIn = () =>
    [...calendarState().events.values()].filter(
      ({ calendarId }) => calendarId === calendar.id,
    );
  const calendar = stored(calendarState().calendars, {
    ...fields,
    allowsModifications: true,
    createEvent: async (details) =>
      stored(calendarState().events, {
        ...details,
        calendarId: calendar.id,
        source: fields.source,
      }),
    listEvents: async (from, to) => {
      calendarState().lookups += 1;
      return eventsIn().filter(
        ({ startDate, endDate }) => endDate >= from && startDate <= to,
      );
    },
  });
  const deleteCalendar = calendar.delete;
  calendar.delete = () =>
    Promise.all([
      ...eventsIn().map((event) => event.delete()),
      deleteCalendar(),
    ]);
  return calendar;
}

export const calendarModule = {
  EntityTypes: { EVENT: "event" },
  SourceType: { LOCAL: "local" },
  CalendarAccessLevel: { OWNER: "owner" },
  getCalendarPermissions: async () => permission(phone.calendar),
  requestCalendarPermissions: async () => prompt(phone.calendar),
  getSourcesSync: () => {
    if (Platform.OS !== "ios") throw new Error("Not available on Android");
    return [ICLOUD, LOCAL];
  },
  // iOS falls back to iCloud without a source, and hides local calendars while iCloud is on.
  createCalendar: async ({ sourceId, source, ...fields }) =>
    addCalendar({
      ...fields,
      source: source ?? (sourceId === LOCAL.id ? LOCAL : ICLOUD),
    }),
  getCalendars: async (entityType) => {
    if (entityType !== "event") throw new Error("Missing reminders permission");
    const { iCloud, calendars } = calendarState();
    if (
      iCloud &&
      ![...calendars.values()].some(({ title }) => title === "Home")
    )
      addCalendar({ title: "Home", source: ICLOUD });
    return [...calendars.values()].filter(
      ({ source }) => !iCloud || source !== LOCAL,
    );
  },
  ExpoCalendarEvent: {
    // On iOS an event's `id` is its calendarItemIdentifier, but this looks up an eventIdentifier.
    get: async (id) =>
      (Platform.OS === "ios" ? undefined : calendarState().events.get(id)) ??
      Promise.reject(new Error("Event not found")),
  },
};

class Place {
  constructor(parent, name) {
    Object.assign(this, { parent, uri: `${parent.uri}/${name}` });
  }
}

export const fileSystemModule = {
  Paths: { cache: { uri: "file:///cache" } },
  Directory: class extends Place {
    get exists() {
      return phone.files.folders.has(this.uri);
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error("It already exists");
      phone.files.folders.add(this.uri);
    }
    delete() {
      if (!phone.files.folders.delete(this.uri))
        throw new Error("It does not exist");
      for (const uri of phone.files.saved.keys())
        if (uri.startsWith(this.uri)) phone.files.saved.delete(uri);
    }
  },
  File: class extends Place {
    static pickFileAsync = async () => ({
      result: phone.files.toPick,
      canceled: !phone.files.toPick,
    });
    write(text) {
      if (!this.parent.exists) throw new Error("Its folder does not exist");
      phone.files.saved.set(this.uri, text);
    }
  },
};
