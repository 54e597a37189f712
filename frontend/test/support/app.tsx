// The whole app, drawn under the preset, talking to the real server.
import { rmSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { startNewGym } from "../../../testkit/gyms";
import { scratchFolder, startCommand } from "../../../testkit/process";
import { phone } from "./phone";

configure({ asyncUtilTimeout: 60_000 });

export const gym = {};

/** The app reads its server's address when it is loaded, so it is loaded only once that is known. */
export const source = (path) => require(`../../src/${path}`);

const pause = (ms) => new Promise((done) => setTimeout(done, ms));

export function withRealServer(settings = {}) {
  let [port, folder] = ["0", undefined];
  beforeAll(() => {
    if (Platform.OS === "android")
      jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
    // Replies from a real server arrive when they will, outside act(). Under the worklets mock, no gesture callback is a worklet.
    const report = console.error;
    jest
      .spyOn(console, "error")
      .mockImplementation(
        (text, ...rest) =>
          /act\(|callbacks in the gesture/.test(text) || report(text, ...rest),
      );
  });
  beforeEach(async () => {
    folder = scratchFolder();
    Object.assign(
      gym,
      await startNewGym({ ...settings, DATA_DIR: folder, PORT: port }),
    );
    gym.restart = async () =>
      Object.assign(
        gym,
        await startCommand(["serve"], {
          ...settings,
          DATA_DIR: folder,
          PORT: port,
        }),
      );
    [port, process.env.EXPO_PUBLIC_API_URL] = [gym.port, gym.url];
    // Compiling the app can outlast the desk's idle connection, which must be seen to close before it is used.
    source("App");
    await pause(50);
  });
  afterEach(async () => {
    await act(() => source("context/account").signOut());
    cleanup();
    source("api/caches").publicCache.clear();
    source("api/connection").setReachable(true);
    // Longer than the caches put off a save, so that none lands in the next test.
    await pause(400);
    const { useDeviceMemory } = source("device/deviceMemory");
    useDeviceMemory.setState(useDeviceMemory.getInitialState());
    await Promise.all([AsyncStorage.clear(), gym.stop("SIGKILL")]);
    rmSync(folder, { recursive: true });
    phone.reset();
  });
}

export function openApp(gateway) {
  const [{ App }, { GatewayContext }] = [
    source("App"),
    source("context/gateway"),
  ];
  render(
    gateway ? (
      <GatewayContext value={gateway}>
        <App />
      </GatewayContext>
    ) : (
      <App />
    ),
  );
}

/** Lets the cache be saved, then closes the app. */
export async function closeApp() {
  const { personalCache } = source("api/caches");
  const readAt = (queries) =>
    queries
      .filter(({ state }) => state.data !== undefined)
      .map(({ state }) => state.dataUpdatedAt);
  await eventually(async () => {
    const saved = JSON.parse(await AsyncStorage.getItem("personal:cache"));
    expect(personalCache.isFetching()).toBe(0);
    // Nothing is saved for someone who is signed out.
    if (source("context/account").useAccount.getState().member)
      expect(readAt(saved.clientState.queries)).toEqual(
        readAt(personalCache.getQueryCache().getAll()),
      );
  });
  screen.unmount();
}

export const sees = async (text) => (await screen.findAllByText(text))[0];
export const control = async (name, role = "button") =>
  (await screen.findAllByRole(role, { name })).at(-1);
const takesTaps = (node) =>
  !node ||
  (StyleSheet.flatten(node.props.style)?.pointerEvents !== "none" &&
    takesTaps(node.parent));

/** Waits, as a finger would, for a sheet to settle. */
export async function tap(name, role) {
  await eventually(() =>
    expect(
      takesTaps(screen.getAllByRole(role ?? "button", { name }).at(-1)),
    ).toBe(true),
  );
  fireEvent.press(await control(name, role));
}

// iOS has no role for a tab, so there its label says what it is.
export const tab = (name) =>
  Platform.OS === "ios"
    ? tap(new RegExp(`^${name.source?.replace("^", "") ?? name}.*, tab, `))
    : tap(name, "tab");
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const eventually = (check) => waitFor(check);

export async function signIn({ email, password }) {
  await type("E-mail", email);
  await type("Password", password);
  await tap("Sign in");
  await (Platform.OS === "ios"
    ? control(/, tab, 1 of /)
    : screen.findAllByRole("tab"));
}

/** Opens the app on a phone that has already allowed notifications, and signs in. */
export async function openAs(person, gateway) {
  phone.notifications.status = "granted";
  source("device/deviceMemory").useDeviceMemory.setState({
    askedForNotifications: true,
  });
  openApp(gateway);
  await signIn(person);
}

export const reminders = () =>
  [...phone.notifications.scheduled.values()]
    .filter(({ identifier }) => phone.notifications.armed.has(identifier))
    .map(({ trigger }) => new Date(trigger.date).toISOString())
    .sort();
export const events = () =>
  [...phone.calendar.events.values()]
    .map(({ startDate }) => startDate.toISOString())
    .sort();
export const minutesBefore = ({ startsAt }, minutes) =>
  new Date(Date.parse(startsAt) - minutes * 60_000).toISOString();

/** Runs the task that the system would, as it would in a closed app. */
export async function runBackgroundTask() {
  source("device/backgroundTask").defineBackgroundCheck(
    source("context/backgroundCheck").checkInBackground,
  );
  for (const name of phone.tasks) await phone.definedTasks.get(name)();
}
