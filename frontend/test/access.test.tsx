import { screen } from "@testing-library/react-native";
import { addSecondFactor } from "../../backend/test/support/signingIn";
import {
  control,
  eventually,
  gym,
  openApp,
  openAs,
  sees,
  tab,
  tap,
  type,
  withRealServer,
} from "./support/app";

withRealServer();

it("the desk hands a new member over with a QR code and a password that works", async () => {
  await openAs(gym.desk);
  await tab("Members");
  await tap("New member");
  await type("Full name", "Maya Test");
  await type("E-mail", "maya@example.com");
  await sees("Sessions");
  await tap("Create and show password");
  await screen.findByLabelText("QR code that signs them in");
  const password = screen.getByTestId("Temporary password").props.children;
  await gym.desk.post("/auth/login", { email: "maya@example.com", password });
  await sees("Maya Test has signed in.");
});

it("asks for a code where the account has a second factor", async () => {
  const member = await gym.desk.member();
  const { recoveryCodes } = await addSecondFactor(member, Date.now());
  openApp();
  await type("E-mail", member.email);
  await type("Password", member.password);
  await tap("Sign in");
  await type("Code", recoveryCodes[0]);
  await tap("Sign in");
  await sees("No schedule published yet");
});

it("a sign-out with the server down reaches it later, and the phone is still a known device", async () => {
  const member = await gym.desk.member();
  await openAs(member);
  await tab("Profile");
  await gym.stop("SIGKILL");
  await tap("Sign out");
  await control("Sign in");
  await gym.restart();
  await eventually(async () =>
    expect((await member.get("/me/devices")).items).toHaveLength(1),
  );

  await type("Password", member.password);
  await tap("Sign in");
  await sees("No schedule published yet");
  expect(await member.noticeTypes()).toEqual(["new_device"]);
});
