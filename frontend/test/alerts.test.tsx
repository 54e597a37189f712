import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  closeApp,
  control,
  eventually,
  gym,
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
    await tap(/^Book Spin/);
    expect(phone.notifications.prompts).toBe(0);
    await eventually(() => expect(phone.notifications.prompts).toBe(1));
    if (Platform.OS === "android") await tap("Allow alarms");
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
    await gym.desk.gymClass({ name: "Yoga", localTime: "20:00" });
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

  it("keep tonight's when a longer lead time has already passed", async () => {
    const { gymClass, holder } = await gym.desk.fullClass({ inMinutes: 180 });
    await openAs(holder);
    await eventually(() =>
      expect(reminders()).toEqual([minutesBefore(gymClass, 60)]),
    );
    const later = await gym.desk.gymClass({ inDays: 3 });
    await holder.book(later);
    await tab("Profile");
    await tap("1 day", "radio");
    await eventually(() =>
      expect(reminders()).toEqual([
        minutesBefore(gymClass, 60),
        minutesBefore(later, 1440),
      ]),
    );
  });

  it("are set again by the launch after a force-stop", async () => {
    const { holder } = await gym.desk.fullClass();
    await openAs(holder);
    await eventually(() => expect(phone.notifications.armed.size).toBe(1));
    await closeApp();
    phone.forceStop();
    // The test's modules outlive the app, which a real launch starts afresh.
    source("device/reminders").distrustSetReminders();
    openApp();
    await eventually(() =>
      expect([phone.notifications.armed.size, reminders().length]).toEqual([
        1, 1,
      ]),
    );
  });

  it("follow the member's language and the gym's clock", async () => {
    const { holder } = await gym.desk.fullClass();
    const words = () =>
      [...phone.notifications.scheduled.values()].map(
        ({ content }) => `${content.title}. ${content.body}`,
      );
    await openAs(holder);
    await eventually(() =>
      expect(words()).toEqual([
        "Spin in 1 hour. Starts at 18:00 · Studio 1 · Leo",
      ]),
    );
    await gym.desk.patch("/settings", { clock: 12 });
    await holder.patch("/me", { language: "it" });
    await eventually(() =>
      expect(words()).toEqual([
        expect.stringMatching(/^Spin tra .*Ora di inizio: 6:00/),
      ]),
    );
    await gym.desk.patch("/settings", { clock: 24 });
    await holder.patch("/me", { language: "en" });
    await eventually(() => expect(words()[0]).toMatch(/Starts at 18:00/));
  });

  it("are the nearest 60", async () => {
    const classes = Array.from({ length: 70 }, (_, n) => ({
      id: `class ${n}`,
      name: "Spin",
      localTime: "18:00",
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
