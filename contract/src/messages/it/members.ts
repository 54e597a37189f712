import type { members as english } from "../en/members";
import type { Translation } from "../types";

export const members: Translation<typeof english> = {};
