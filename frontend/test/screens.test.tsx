import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import {
  closeApp,
  control,
  eventually,
  gym,
  openApp,
  openAs,
  sees,
  source,
  tab,
  tap,
  type,
  withRealServer,
} from "./support/app";
import { phone } from "./support/phone";
import { timePickers } from "./support/timePickers";

withRealServer();

const STORES = {
  ios: "itms-apps://apps.apple.com/app/id1",
  android: "market://details?id=org.example.gymbooking",
};

async function announce(latest, minimum) {
  for (const [platform, storeUrl] of Object.entries(STORES))
    await gym.desk.put(`/app-version/${platform}`, {
      latest,
      minimum,
      storeUrl,
    });
}

describe("a member", () => {
  it("books with one tap, with a toast and a haptic, then cancels", async () => {
    await gym.desk.gymClass();
    await openAs(await gym.desk.member());
    await tap(/^Book Spin/);
    await sees("9 sessions left");
    expect(screen.getByTestId("toast")).toHaveTextContent(/Booked/);
    expect(phone.haptics).toEqual(["success"]);
    await tab("My Bookings");
    await tap(/^Cancel Spin/);
    await tap("Cancel booking");
    await sees(/^Nothing booked yet/);
  });

  it("asks for a recovery on the calendar, and hears the answer over the live stream", async () => {
    await openAs(await gym.desk.member());
    await tab("Sessions");
    await tap("Request recovery session");
    await tap(/^Dates/);
    await tap(/^Use /);
    await tap("Send request");
    await sees("Waiting for the gym to decide");
    const [{ id }] = (await gym.desk.get("/requests")).items;
    await gym.desk.post(`/requests/${id}/decision`, { decision: "approve" });
    await sees("Recovery session approved");
    expect(await control("Find a class")).toBeEnabled();
  });

  it("sees the saved schedule, read-only, after a cold start with the server away", async () => {
    await gym.desk.gymClass();
    await openAs(await gym.desk.member());
    await control(/^Book Spin/);
    await closeApp();
    await gym.stop();
    openApp();
    await sees("Offline");
    expect(await control(/^Book Spin/)).toBeDisabled();
    await gym.restart();
    await eventually(() =>
      expect(screen.getByRole("button", { name: /^Book Spin/ })).toBeEnabled(),
    );
  });
});

it("staff add a class with the phone's time picker, and issue access", async () => {
  await gym.desk.classType();
  await openAs(gym.desk);
  await tap("Start an empty week");
  await tap("Add class");
  await tap("Spin", "radio");
  await tap("Time: 18:00");
  act(() =>
    timePickers()[0].onValueChange({}, new Date("2000-01-01T07:45:00Z")),
  );
  await tap("Add class");
  await sees("60 min");
  expect(await sees("07:45")).toBeOnTheScreen();

  await tab("Members");
  await eventually(() =>
    expect(screen.getByRole("button", { name: "New member" })).toBeEnabled(),
  );
  await tap("New member");
  await type("Full name", "Maya Test");
  await type("E-mail", "maya@example.com");
  await tap("Create and show password");
  expect(await screen.findByTestId("Temporary password")).toHaveTextContent(
    /^\w{4}(-\w{4}){3}$/,
  );
  expect(await control("Share")).toBeEnabled();
});

it("tells a screen reader of a field's error and of a refusal", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  openApp();
  await tap("Sign in");
  await eventually(() =>
    expect(announce).toHaveBeenCalledWith("Password: Enter your password"),
  );
  await type("E-mail", "nobody@example.com");
  await type("Password", "not-the-password");
  await tap("Sign in");
  await eventually(() =>
    expect(announce).toHaveBeenCalledWith(
      "That e-mail and password do not match",
    ),
  );
});

describe("tokens", () => {
  it("live in the keychain only, and are dropped if they outlive a reinstall", async () => {
    const member = await gym.desk.member();
    await openAs(member);
    await closeApp();
    const { refreshToken } = JSON.parse(phone.keychain.get("tokens"));
    expect(
      JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      ),
    ).not.toContain(refreshToken);
    await AsyncStorage.clear();
    openApp();
    await sees("Ask the gym for access");
    expect([...phone.keychain.keys()]).toEqual(["device-key"]);
    await eventually(async () =>
      expect((await member.get("/me/devices")).items).toHaveLength(1),
    );
  });

  it("five calls that get a 401 together cause one refresh", async () => {
    await openAs(await gym.desk.member());
    await closeApp();
    phone.keychain.set(
      "tokens",
      JSON.stringify({
        ...JSON.parse(phone.keychain.get("tokens")),
        accessToken: "stale",
      }),
    );
    const sent = jest.spyOn(source("api/http").http, "request");
    const { api } = require("@gym/contract");
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => source("api/call").call(api.balance)),
    );
    expect(answers.map(({ remaining }) => remaining)).toEqual([
      10, 10, 10, 10, 10,
    ]);
    expect(
      sent.mock.calls.filter(([{ url }]) => url === "/auth/refresh"),
    ).toHaveLength(1);
    sent.mockRestore();
  });
});

describe("a newer version", () => {
  it("opens this platform's store, and is announced once", async () => {
    await announce("1.10.0", "1.0");
    const announced = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    announced.mockClear();
    openApp();
    await tap("Update");
    await eventually(() => expect(phone.opened).toEqual([STORES[Platform.OS]]));
    await act(() => source("api/caches").publicCache.invalidateQueries());
    expect(announced.mock.calls).toEqual([["Version 1.10 is available"]]);
  });

  it("below the minimum, is still there after the store, and goes when the minimum is lowered", async () => {
    await openAs(await gym.desk.member());
    await announce("2.0", "2.0");
    await sees("Update to continue");
    await tap("Update");
    await eventually(() => expect(phone.opened).toEqual([STORES[Platform.OS]]));
    phone.storeOpens = false;
    await tap("Update");
    await sees(STORES[Platform.OS]);
    await tap("Done");
    await sees("Update to continue");
    await announce("1.9", "1.9");
    await sees("No schedule published yet");
    expect(screen.queryByTestId("update-banner")).toBeNull();
  });
});

it("sends no crash report once they are turned off", async () => {
  await openAs(await gym.desk.member());
  const sent = jest.spyOn(source("api/http").http, "request");
  const reports = () =>
    sent.mock.calls
      .filter(([{ url }]) => url === "/diagnostics")
      .map(([{ data }]) => data.message);
  source("api/crashReports").reportCrash(
    new Error("No class for maya@example.com"),
  );
  await tab("Profile");
  await tap("Send crash reports", "switch");
  source("api/crashReports").reportCrash(new Error("Another"));
  expect(reports()).toEqual(["No class for [e-mail]"]);
  sent.mockRestore();
});
