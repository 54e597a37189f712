// What each account must have before it may be used.
import { characterCount } from "../fields";
import { msg } from "../messages/message";
import type { Message } from "../messages/types";
import { can, type Role } from "../permissions";

export const MIN_PASSWORD_LENGTH: Record<Role, number> = {
  member: 10,
  coach: 15,
  staff: 15,
};
const MAX_PASSWORD_LENGTH = 256;
export const TEMPORARY_PASSWORD_DAYS = 14;
/** How long staff stay signed in at a browser that nobody uses. */
export const DESK_IDLE_HOURS = 12;
/** For this long after a password is entered, a sensitive change does not ask for it again. */
export const PASSWORD_FRESH_MINUTES = 10;

export function passwordLengthProblem(
  password: string,
  role: Role,
): Message | undefined {
  const length = characterCount(password.normalize("NFC"));
  if (length < MIN_PASSWORD_LENGTH[role])
    return msg("password.tooShort", { min: MIN_PASSWORD_LENGTH[role] });
  if (length > MAX_PASSWORD_LENGTH)
    return msg("field.tooLong", { max: MAX_PASSWORD_LENGTH });
  return undefined;
}

/** Staff and coaches: the accounts that can see other people. */
export const worksAtGym = (role: Role): boolean => can(role, "viewRosters");

export function mustHaveSecondFactor(
  role: Role,
  gymRequires: boolean,
): boolean {
  return gymRequires && can(role, "manageMembers");
}
