// How passwords are made, stored and checked.
import { randomBytes, randomInt } from "node:crypto";
import { hash, hashSync, verify, verifySync } from "@node-rs/argon2";

interface Cost {
  memoryCost: number;
  timeCost: number;
}

// Both are salted Argon2id. A password that a person thought of needs a slow hash, because it can be guessed.
const CHOSEN_COST: Cost = { memoryCost: 19_456, timeCost: 2 };
// A generated one has 79 random bits, which no hardware can search, so a light hash loses nothing and lets
// an import issue thousands in a second.
const GENERATED_COST: Cost = { memoryCost: 256, timeCost: 1 };

const prefixOf = ({ memoryCost, timeCost }: Cost): string =>
  `$argon2id$v=19$m=${memoryCost},t=${timeCost},p=1$`;

const unpadded = (bytes: number): string =>
  randomBytes(bytes).toString("base64").replaceAll("=", "");

/** Well formed, and the hash of no known password. */
const decoyHash = (cost: Cost): string =>
  `${prefixOf(cost)}${unpadded(16)}$${unpadded(32)}`;

const CHOSEN_DECOY = decoyHash(CHOSEN_COST);
const GENERATED_DECOY = decoyHash(GENERATED_COST);

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFC"), CHOSEN_COST);
}

// No 0, 1, i, l or o, which are misread. Sixteen of these carry 79 bits.
const READABLE = "abcdefghjkmnpqrstuvwxyz23456789";
const CODE_LENGTH = 16;
const BARE_CODE = new RegExp(`^[${READABLE}]{${CODE_LENGTH}}$`);

const inGroups = (code: string): string => code.replace(/(.{4})(?=.)/g, "$1-");

/** Four groups of four characters that are easy to read aloud. */
function generatePassword(): string {
  return inGroups(
    Array.from(
      { length: CODE_LENGTH },
      () => READABLE[randomInt(READABLE.length)],
    ).join(""),
  );
}

/** What was typed, as it was generated, whatever its capitals, spaces and hyphens. Undefined if it cannot be a generated password. */
function asGenerated(typed: string): string | undefined {
  const bare = typed.toLowerCase().replace(/[\s\p{Pd}]/gu, "");
  return BARE_CODE.test(bare) ? inGroups(bare) : undefined;
}

export interface IssuedPassword {
  password: string;
  passwordHash: string;
}

/** A new temporary password. It takes about a tenth of a millisecond. */
export function issueGeneratedPassword(): IssuedPassword {
  const password = generatePassword();
  return { password, passwordHash: hashSync(password, GENERATED_COST) };
}

/** Which of these hashes, all from `issueGeneratedPassword`, is of what was typed. */
export function findGenerated(
  hashes: string[],
  typed: string,
): string | undefined {
  const generated = asGenerated(typed);
  return generated && hashes.find((stored) => verifySync(stored, generated));
}

interface StoredPassword {
  passwordHash: string | null;
  temporaryUntil: string | null;
}

/**
 * A temporary password is also accepted as people copy it from a slip. The work done depends only on what
 * was typed, so the time taken says nothing about the account, or whether there is one.
 */
export async function passwordMatches(
  account: StoredPassword | undefined,
  typed: string,
): Promise<boolean> {
  const stored = account?.passwordHash ?? CHOSEN_DECOY;
  const [slowHash, lightHash] = stored.startsWith(prefixOf(GENERATED_COST))
    ? [CHOSEN_DECOY, stored]
    : [stored, GENERATED_DECOY];
  const exact = typed.normalize("NFC");
  const generated = asGenerated(exact);

  let matches = await verify(lightHash, generated ?? exact);
  // Version 1.0.0 stored generated passwords with the slow hash, so each reading is tried against that too.
  for (const reading of new Set([exact, exact.trim(), generated ?? exact])) {
    const allowed = reading === exact || Boolean(account?.temporaryUntil);
    if ((await verify(slowHash, reading)) && allowed) matches = true;
  }
  return matches;
}

export async function issuePassword(typed?: string): Promise<IssuedPassword> {
  return typed === undefined
    ? issueGeneratedPassword()
    : { password: typed, passwordHash: await hashPassword(typed) };
}
