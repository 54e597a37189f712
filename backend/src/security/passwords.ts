import { randomBytes, randomInt } from "node:crypto";
import { passwordLengthProblem, type Role } from "@gym/contract";
import { hash, verify } from "@node-rs/argon2";
import { foldText } from "../utils/folding";
import { invalidField } from "../utils/refusal";

// Argon2id (the library's default) with 19 MiB and two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFC"), COST);
}

const unpadded = (bytes: number): string =>
  randomBytes(bytes).toString("base64").replaceAll("=", "");

/** Well formed, and the hash of no known password. */
export const UNMATCHABLE_HASH = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${unpadded(16)}$${unpadded(32)}`;

/** Takes as long for an unknown account as for a known one. */
export function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? UNMATCHABLE_HASH, password.normalize("NFC"));
}

// No 0, 1, i, l or o, which are misread. Sixteen of these carry 79 bits.
const READABLE = "abcdefghjkmnpqrstuvwxyz23456789";

export function generatePassword(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join(
      "",
    );
  return Array.from({ length: 4 }, group).join("-");
}

export interface IssuedPassword {
  password: string;
  passwordHash: string;
}

export async function issuePassword(
  password = generatePassword(),
): Promise<IssuedPassword> {
  return { password, passwordHash: await hashPassword(password) };
}

const SHORT_REPEAT = /^(?=.{0,31}$)(.{1,3})\1+$/u;
const MIN_OWN_LETTERS = 4;

/** True when, with the words of these names taken out, hardly a letter is left. */
function isMadeOf(password: string, names: string[]): boolean {
  const letters = foldText(password).replace(/\P{L}/gu, "");
  const words = names
    .flatMap((name) => foldText(name).match(/\p{L}{2,}/gu) ?? [])
    .sort((a, b) => b.length - a.length);
  const rest = words.reduce((left, word) => left.replaceAll(word, ""), letters);
  return letters.length - rest.length >= 3 && rest.length < MIN_OWN_LETTERS;
}

interface Owner {
  role: Role;
  fullName: string;
  email: string;
}

async function weaknessOf(
  password: string,
  owner: Owner,
  gymName: string,
): Promise<string | undefined> {
  const lengthProblem = passwordLengthProblem(password, owner.role);
  if (lengthProblem) return lengthProblem;
  const { COMMON_PASSWORDS } = await import("./commonPasswords");
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    return "That is one of the most common passwords. Choose another";
  }
  if (SHORT_REPEAT.test(password))
    return "A few characters over and over are easy to guess";
  const personal = [owner.fullName, owner.email];
  if (isMadeOf(password, personal))
    return "A password made of your name or e-mail is easy to guess";
  if (isMadeOf(password, [gymName, "gym", ...personal]))
    return "A password made of the gym's name is easy to guess";
  return undefined;
}

export async function refuseWeakPassword(
  field: string,
  password: string,
  owner: Owner,
  gymName: string,
): Promise<void> {
  const weakness = await weaknessOf(password, owner, gymName);
  if (weakness) throw invalidField(field, weakness);
}
