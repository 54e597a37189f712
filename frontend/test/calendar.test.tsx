import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  closeApp,
  control,
  events,
  eventually,
  gym,
  openApp,
  openAs,
  reminders,
  sees,
  signIn,
  source,
  tab,
  tap,
  withRealServer,
} from "./support/app";
import { phone } from "./support/phone";

withRealServer();

async function toggle() {
  await tab("Profile");
  await eventually(() =>
    expect(screen.getByRole("switch", { name: "Calendar sync" })).toBeEnabled(),
  );
  await tap("Calendar sync", "switch");
}

async function synced() {
  const full = await gym.desk.fullClass();
  await openAs(full.holder);
  await toggle();
  await eventually(() => expect(events()).toEqual([full.gymClass.startsAt]));
  return full;
}

it("Acceptance check 11: calendar permission denied", async () => {
  phone.calendar.answer = "denied";
  const { holder } = await gym.desk.fullClass();
  await openAs(holder);
  await eventually(() => expect(reminders()).toHaveLength(1));
  expect(phone.calendar.prompts).toBe(0);
  await toggle();
  await sees(/Calendar access is off/);
  await eventually(() =>
    expect(
      screen.getByRole("switch", { name: "Calendar sync" }),
    ).not.toBeChecked(),
  );
  expect([
    phone.calendar.prompts,
    (await holder.get("/me")).calendarSync,
  ]).toEqual([1, false]);
});

it("keeps one event for each booking in a local calendar, moves it, and removes all when turned off", async () => {
  const { gymClass } = await synced();
  const [{ source }] = phone.calendar.events.values();
  expect(source.isLocalAccount ?? source.type === "local").toBe(true);
  const moved = await gym.desk.patch(`/sessions/${gymClass.id}`, {
    localTime: "20:00",
  });
  await eventually(() => expect(events()).toEqual([moved.startsAt]));
  await toggle();
  await eventually(() =>
    expect([events(), phone.calendar.calendars.size]).toEqual([[], 0]),
  );
});

it("leaves an event that the member deleted alone, until they add it again", async () => {
  const { gymClass } = await synced();
  phone.calendar.events.clear();
  await gym.desk.patch(`/sessions/${gymClass.id}`, { room: "Hall" });
  await tap("View");
  await screen.findByTestId("ClassDetail");
  await eventually(() => expect(phone.calendar.lookups).toBe(1));
  await source("context/deviceSync").onDevice(() => {});
  expect(events()).toEqual([]);
  await tap("Add to calendar");
  await eventually(() => expect(events()).toEqual([gymClass.startsAt]));
});

it("has a colour, and is not read again for a class that is over or unchanged", async () => {
  const { gymClass } = await synced();
  expect([...phone.calendar.calendars.values()][0].color).toMatch(/^#/);
  const { reconcile } = source("device/classCalendar").classCalendar;
  await closeApp();
  const past = {
    ...gymClass,
    id: "past",
    startsAt: "2020-01-01T18:00:00.000Z",
    endsAt: "2020-01-01T19:00:00.000Z",
  };
  await reconcile([gymClass, past]);
  await reconcile([gymClass]);
  expect([events(), phone.calendar.lookups]).toEqual([
    [past.startsAt, gymClass.startsAt],
    0,
  ]);
});

it("removes a cancelled class's event of which only the id was kept", async () => {
  const { gymClass } = await synced();
  await closeApp();
  await AsyncStorage.removeItem("personal:calendarEventDetails");
  await gym.desk.post(`/sessions/${gymClass.id}/cancel`);
  openApp();
  await eventually(() => expect(events()).toEqual([]));
});

it("offers to turn sync on from Add to calendar", async () => {
  const { gymClass, holder } = await gym.desk.fullClass();
  await openAs(holder);
  await tap(/18:00/);
  await tap("Add to calendar");
  await control("Turn on");
  expect(phone.calendar.prompts).toBe(0);
  await tap("Turn on");
  await eventually(() => expect(events()).toEqual([gymClass.startsAt]));
});

it("a class cancelled while the app was closed loses its reminder and its event at the next sync", async () => {
  const { gymClass } = await synced();
  await closeApp();
  await gym.desk.post(`/sessions/${gymClass.id}/cancel`);
  expect([events().length, reminders().length]).toEqual([1, 1]);
  openApp();
  await eventually(() => expect([events(), reminders()]).toEqual([[], []]));
});

it("a forced sign-out says why and leaves only the e-mail, so the next person sees nothing of the last", async () => {
  const { holder } = await synced();
  await gym.desk.post(`/members/${holder.id}/sign-out`);
  await sees("The gym signed you out of all your devices");
  // This one waits its turn behind the forced one.
  await source("context/account").signOut(
    "The gym signed you out of all your devices",
  );
  expect([
    events(),
    reminders(),
    phone.calendar.calendars.size,
    [...phone.keychain.keys()],
    phone.tasks.size,
    phone.notifications.registered,
  ]).toEqual([[], [], 0, ["device-key"], 0, false]);
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
    "device",
    "locale",
    "public-cache",
  ]);
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(holder.email);

  await signIn(await gym.desk.member());
  await tab("My Bookings");
  await sees(/^Nothing booked yet/);
  expect([events(), reminders()]).toEqual([[], []]);
});

if (Platform.OS === "ios") {
  it("with no local calendar, writes nothing unless the member, told why, picks one", async () => {
    phone.calendar.iCloud = true;
    const { gymClass, holder } = await gym.desk.fullClass();
    await openAs(holder);
    await toggle();
    await sees(/no calendar that stays on the phone/);
    await tap("Do not add my classes");
    expect([
      events(),
      [...phone.calendar.calendars.values()].map(({ title }) => title),
    ]).toEqual([[], ["Home"]]);
    await toggle();
    await tap("Home (iCloud)");
    await eventually(() => expect(events()).toEqual([gymClass.startsAt]));
    await tap("Sign out");
    await eventually(() =>
      expect([events(), phone.calendar.calendars.size]).toEqual([[], 1]),
    );
  });
}
