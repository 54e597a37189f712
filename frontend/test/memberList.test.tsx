import { act } from "@testing-library/react-native";
import { Person } from "../../testkit/person";
import {
  eventually,
  gym,
  openAs,
  sees,
  source,
  tab,
  tap,
  withRealServer,
} from "./support/app";
import { phone } from "./support/phone";

withRealServer();

async function pick(bytes) {
  phone.files.toPick = { name: "members.csv", bytes };
  await openAs(gym.desk);
  await tab("Members");
  await tap("Import or export");
  await tap("Choose a file");
}

it("imports a picked file, prints and shares its slips, and keeps no copy after a sign-out", async () => {
  await pick(async () =>
    new TextEncoder().encode("Name,Email\nZoë Lee,zoe@example.com"),
  );
  await tap("Import 1 member");
  await tap("Print slips");
  await tap("Save or share slips");
  await eventually(() => expect(phone.files.shared).toHaveLength(1));

  const [slip] = phone.files.shared;
  const [, password] = /Temporary password: (\S+)/.exec(slip);
  expect(slip).toContain(gym.url);
  expect(phone.files.printed).toEqual([expect.stringContaining(password)]);
  const zoe = await new Person(gym.url, {
    email: "zoe@example.com",
    password,
  }).signIn();
  expect((await zoe.get("/me")).fullName).toBe("Zoë Lee");

  await act(() => source("context/account").signOut());
  expect([...phone.files.saved]).toEqual([]);
});

it("says so when the picked file cannot be read", async () => {
  await pick(() => Promise.reject(new Error("The file is not on this phone")));
  await sees("That file could not be read");
});
