import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  closeApp,
  control,
  eventually,
  gym,
  idle,
  minutesBefore,
  openApp,
  openAs,
  reminders,
  runBackgroundTask,
  sees,
  signIn,
  source,
  tab,
  tap,
  withRealServer,
} from "./support/app";
import { phone } from "./support/phone";

withRealServer();

describe("reminders", () => {
  it("ask for permission only after the first booking, and for exact alarms on Android", async () => {
    const gymClass = await gym.desk.gymClass();
    openApp();
    await signIn(await gym.desk.member());
    await control(/^Book Spin/);
    await idle(1200);
    expect(phone.notifications.prompts).toBe(0);
    await tap(/^Book Spin/);
    await eventually(() => expect(phone.notifications.prompts).toBe(1));
    if (Platform.OS === "android") await tap("Allow alarms");
    await idle(500);
    await eventually(() =>
      expect(reminders()).toEqual([minutesBefore(gymClass, 60)]),
    );
    expect(phone.intents).toEqual(
      Platform.OS === "android"
        ? ["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]
        : [],
    );
  });

  it("when denied, leave the app working, with a banner that leads to settings", async () => {
    Object.assign(phone, { pushToken: null }).notifications.answer = "denied";
    const { holder } = await gym.desk.fullClass();
    await gym.desk.gymClass({ name: "Yoga" });
    openApp();
    await signIn(holder);
    await tap("Turn on");
    expect(phone.opened).toEqual(["settings"]);
    await tap(/^Book Yoga/);
    await sees("8 sessions left");
  });

  it("cover a promotion, and follow a moved class and a new lead time", async () => {
    const [{ gymClass, freeThePlace }, member] = [
      await gym.desk.fullClass(),
      await gym.desk.member(),
    ];
    await member.queue(gymClass);
    await openAs(member);
    await sees("Waitlisted #1");
    await freeThePlace();
    await eventually(() =>
      expect(reminders()).toEqual([minutesBefore(gymClass, 60)]),
    );
    const moved = await gym.desk.patch(`/sessions/${gymClass.id}`, {
      localTime: "20:00",
    });
    await eventually(() =>
      expect(reminders()).toEqual([minutesBefore(moved, 60)]),
    );
    await tab("Profile");
    await tap("15 minutes", "radio");
    await eventually(() =>
      expect(reminders()).toEqual([minutesBefore(moved, 15)]),
    );
    await tap("Off", "radio");
    await eventually(() => expect(reminders()).toEqual([]));
  });

  it("are the nearest 60", async () => {
    const classes = Array.from({ length: 70 }, (_, n) => ({
      id: `class ${n}`,
      name: "Spin",
      startsAt: new Date(Date.now() + (n + 2) * 3_600_000).toISOString(),
    }));
    await source("device/reminders").reconcileReminders(
      [...classes].reverse(),
      60,
    );
    expect(reminders()).toEqual(
      classes.slice(0, 60).map((gymClass) => minutesBefore(gymClass, 60)),
    );
  });
});

describe("alerts", () => {
  it("reach a closed app once, through its background check, and open their class from a cold start", async () => {
    const { gymClass, holder } = await gym.desk.fullClass();
    await openAs(holder);
    await eventually(() => expect(reminders()).toHaveLength(1));
    await closeApp();
    await gym.desk.post(`/sessions/${gymClass.id}/cancel`);
    await runBackgroundTask();
    await runBackgroundTask();
    expect([
      phone.notifications.shown.map(({ content }) => content.title),
      reminders(),
    ]).toEqual([["Class cancelled"], []]);

    phone.notifications.tapped = phone.notifications.shown[0];
    openApp();
    await screen.findByTestId("ClassDetail");
    await sees("Cancelled by gym");
    expect(screen.queryByTestId("toast")).toBeNull();
  });

  it.each([
    ["waitlist_promoted", "ClassDetail"],
    ["class_changed", "ClassDetail"],
    ["recovery_decided", "Recovery"],
    ["renewal_decided", "Profile"],
  ])(
    "of type %s, fired through the local gateway, show and then open %s",
    async (type, subject) => {
      const gateway = source("device/pushGateway").createLocalPushGateway();
      const { id } = await gym.desk.gymClass();
      const notice = {
        id,
        type,
        title: "Fired",
        body: "By the test",
        sessionId: id,
        requestId: type.endsWith("decided") ? id : null,
        creditId: null,
      };
      const sent = jest.spyOn(source("api/http").http, "request");
      await openAs(await gym.desk.member(), gateway);
      act(() => gateway.fireReceive(notice));
      await sees("By the test");
      act(() => gateway.fireOpen(notice));
      await screen.findByTestId(subject);
      expect(sent).toHaveBeenCalledWith(
        expect.objectContaining({
          url: "/me/device-token",
          data: { token: "local-push-token", platform: Platform.OS },
        }),
      );
      sent.mockRestore();
    },
  );
});
