// Which passwords a person may choose.
import {
  msg,
  passwordLengthProblem,
  type Message,
  type Role,
} from "@gym/contract";
import { foldText } from "../utils/folding";
import { invalidField } from "../utils/refusal";
import { isBreached } from "./breachedPasswords";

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
): Promise<Message | undefined> {
  const lengthProblem = passwordLengthProblem(password, owner.role);
  if (lengthProblem) return lengthProblem;
  const personal = [owner.fullName, owner.email ?? ""];
  if (isMadeOf(password, personal)) return msg("password.personal");
  if (isMadeOf(password, [gymName, "gym", ...personal]))
    return msg("password.gymName");
  const { guessableBecause } = await import("./guessability");
  return (
    guessableBecause(password, [gymName, ...personal]) ??
    ((await isBreached(password)) ? msg("password.breached") : undefined)
  );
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
