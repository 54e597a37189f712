// The second factor: an authenticator's codes (RFC 6238), and recovery codes for when it is lost.
import { Secret, TOTP } from "otpauth";
import type { Row } from "../db/tables";
import { findGenerated, issueGeneratedPassword } from "./passwords";

const RECOVERY_CODES = 10;

type Factor = Pick<
  Row<"member">,
  "factorSecret" | "factorStep" | "recoveryCodes"
>;

export const NO_SECOND_FACTOR: Factor = {
  factorSecret: null,
  factorStep: null,
  recoveryCodes: null,
};

export const hasSecondFactor = ({
  recoveryCodes,
}: Pick<Factor, "recoveryCodes">): boolean => recoveryCodes !== null;

export const recoveryHashes = ({ recoveryCodes }: Factor): string[] =>
  recoveryCodes ? recoveryCodes.split(" ") : [];

export const newFactorSecret = (): string => new Secret().base32;

export function authenticatorUri(
  secret: string,
  gymName: string,
  email: string,
): string {
  // In this kind of address, a colon separates the issuer from the account.
  const issuer = gymName.replaceAll(":", "");
  return new TOTP({ secret, issuer, label: email }).toString();
}

export function newRecoveryCodes(): { codes: string[]; stored: string } {
  const issued = Array.from({ length: RECOVERY_CODES }, issueGeneratedPassword);
  return {
    codes: issued.map(({ password }) => password),
    stored: issued.map(({ passwordHash }) => passwordHash).join(" "),
  };
}

/** For a right code, the change that stops it from working again. */
export function spendCode(
  factor: Factor,
  typed: string,
  nowMs: number,
): Partial<Factor> | undefined {
  if (!factor.factorSecret) return undefined;
  const stepsOff = new TOTP({ secret: factor.factorSecret }).validate({
    token: typed.replace(/\s/g, ""),
    timestamp: nowMs,
    // One step either way allows for slow typing and for a phone's clock.
    window: 1,
    afterCounter: factor.factorStep,
  });
  if (stepsOff !== null)
    return { factorStep: TOTP.counter({ timestamp: nowMs }) + stepsOff };

  const hashes = recoveryHashes(factor);
  const spent = findGenerated(hashes, typed);
  return spent
    ? { recoveryCodes: hashes.filter((hash) => hash !== spent).join(" ") }
    : undefined;
}
