import * as argon2 from "@node-rs/argon2";
import { expect, it, vi } from "vitest";
import {
  hashPassword,
  issueGeneratedPassword,
  passwordMatches,
} from "../src/security/passwords";

vi.mock("@node-rs/argon2", { spy: true });

const costOf = (hash) => hash.split("$").slice(1, 4).join(" ");

it("hashes a chosen password slowly, and a generated one lightly, each with its own salt", async () => {
  expect(costOf(await hashPassword("any"))).toBe(
    "argon2id v=19 m=19456,t=2,p=1",
  );
  const issued = Array.from({ length: 100 }, issueGeneratedPassword);
  expect(costOf(issued[0].passwordHash)).toBe("argon2id v=19 m=256,t=1,p=1");
  const salts = issued.map(({ passwordHash }) => passwordHash.split("$")[4]);
  expect(new Set(salts).size).toBe(100);
});

it.each(["wrong", " wrong ", "X7KQ M2VD 9RTC HW4E "])(
  "does the same hashing for every kind of account, and for none, given %j",
  async (typed) => {
    const accounts = [
      undefined,
      { passwordHash: null, temporaryUntil: null },
      { passwordHash: await hashPassword("own"), temporaryUntil: null },
      { passwordHash: await hashPassword("typed"), temporaryUntil: "2100" },
      { ...issueGeneratedPassword(), temporaryUntil: "2100" },
    ];
    const work = [];
    for (const account of accounts) {
      argon2.verify.mockClear();
      expect(await passwordMatches(account, typed)).toBe(false);
      work.push(argon2.verify.mock.calls.map(([hash]) => costOf(hash)));
    }
    expect(work[0]).toContain("argon2id v=19 m=19456,t=2,p=1");
    expect(work).toEqual(Array(accounts.length).fill(work[0]));
  },
);
