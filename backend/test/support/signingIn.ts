import { URI } from "otpauth";
import { PASSWORD } from "../../../testkit/desk";

/** The arguments of a sign-in call. `more` adds to its body. */
export const login = (email, password, options, more) => [
  "POST",
  "/auth/login",
  { email, password, ...more },
  options,
];

export const refreshing = (refreshToken, more) => [
  "POST",
  "/auth/refresh",
  { refreshToken, ...more },
];

/** Turns a person's second factor on. `codeAt` is their authenticator. */
export async function addSecondFactor(person, nowMs) {
  const { uri } = await person.post("/me/second-factor", {
    password: PASSWORD,
  });
  const codeAt = (timestamp) => URI.parse(uri).generate({ timestamp });
  const { recoveryCodes } = await person.put("/me/second-factor", {
    code: codeAt(nowMs),
  });
  return { uri, codeAt, recoveryCodes };
}
