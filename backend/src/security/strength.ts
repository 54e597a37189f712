import { passwordLengthProblem, type Role } from "@gym/contract";
import { foldText } from "../utils/folding";
import { invalidField } from "../utils/refusal";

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
  email?: string | null;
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
  const personal = [owner.fullName, owner.email ?? ""];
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
