import { characterCount } from "../fields";
import type { Role } from "../permissions";

export const MIN_PASSWORD_LENGTH: Record<Role, number> = {
  member: 10,
  coach: 15,
  staff: 15,
};
const MAX_PASSWORD_LENGTH = 256;
export const TEMPORARY_PASSWORD_DAYS = 14;
/** How long staff stay signed in at a browser that nobody uses. */
export const DESK_IDLE_HOURS = 12;

export function passwordLengthProblem(
  password: string,
  role: Role,
): string | undefined {
  const length = characterCount(password.normalize("NFC"));
  if (length < MIN_PASSWORD_LENGTH[role])
    return `Use at least ${MIN_PASSWORD_LENGTH[role]} characters`;
  if (length > MAX_PASSWORD_LENGTH)
    return `Use at most ${MAX_PASSWORD_LENGTH} characters`;
  return undefined;
}
