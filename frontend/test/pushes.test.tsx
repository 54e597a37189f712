// Pushes as the real server gives them to the relay, delivered to the phone's fake.
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { mockRelay } from "../../backend/test/support/pushServices";
import {
  closeApp,
  eventually,
  gym,
  openApp,
  openAs,
  runBackgroundTask,
  sees,
  source,
  tab,
  tap,
  withRealServer,
} from "./support/app";
import { deliverPush, phone } from "./support/phone";

let relay;
const settings = { APP_ID: "org.example.gymbooking" };
beforeEach(async () => {
  relay = await mockRelay();
  settings.PUSH_RELAY_URL = relay.url;
});
afterEach(() => relay.close());
withRealServer(settings);

const titlesShown = () =>
  phone.notifications.shown.map(({ content }) => content.title);
const nextPush = async (type) => {
  const find = () =>
    relay.accepted.find((push) => JSON.stringify(push).includes(type));
  await eventually(() => expect(find()).toBeDefined());
  return find();
};

async function registered() {
  const full = await gym.desk.fullClass();
  await openAs(full.holder);
  await tab("Profile");
  await sees("They arrive even while the app is closed");
  await runBackgroundTask();
  phone.notifications.shown = [];
  return {
    ...full,
    cancelClass: () => gym.desk.post(`/sessions/${full.gymClass.id}/cancel`),
  };
}

it("a push to a closed app is not repeated by the background check, and a tap opens its class", async () => {
  const { cancelClass } = await registered();
  expect(phone.notifications.channelsAtRegistration).toEqual(
    Platform.OS === "android" ? ["classes"] : [],
  );
  await closeApp();
  await cancelClass();
  await deliverPush(await nextPush("class_cancelled"), { appIsOpen: false });
  await eventually(async () => {
    const { items } = await source("api/call").call(
      require("@gym/contract").api.notices,
      { query: {} },
    );
    expect(items[0].pushed).toBe(true);
  });
  const [pushed] = phone.notifications.shown;
  await runBackgroundTask();
  expect(titlesShown()).toEqual(["Class cancelled"]);
  phone.notifications.tapped = pushed;
  openApp();
  await screen.findByTestId("ClassDetail");
});

it("an alert that the relay could not deliver is shown by the background check", async () => {
  const { cancelClass } = await registered();
  await closeApp();
  relay.error = "ServiceUnavailable";
  await cancelClass();
  await runBackgroundTask();
  expect(titlesShown()).toEqual(["Class cancelled"]);
});

it("an alert that the relay took and lost is shown when the app opens", async () => {
  const { cancelClass } = await registered();
  await closeApp();
  await cancelClass();
  await nextPush("class_cancelled");
  openApp();
  await sees("Class cancelled");
});

it("an open app shows an alert as a toast, and a test as the system's banner", async () => {
  const { cancelClass } = await registered();
  await tap("Send a test alert");
  await deliverPush(await nextPush("Test alert"), { appIsOpen: true });
  await cancelClass();
  await deliverPush(await nextPush("class_cancelled"), { appIsOpen: true });
  await sees("Class cancelled");
  expect(titlesShown()).toEqual(["Test alert"]);
});

it("signing out clears the tray, and does not wait for the push service", async () => {
  const { cancelClass } = await registered();
  await cancelClass();
  await deliverPush(await nextPush("class_cancelled"), { appIsOpen: false });
  let answer;
  phone.notifications.unregistering = new Promise(
    (resolve) => (answer = resolve),
  );
  await act(() => source("context/account").signOut());
  expect([titlesShown(), phone.notifications.registered]).toEqual([[], true]);
  answer();
  await eventually(() => expect(phone.notifications.registered).toBe(false));
});
