import type { roster as english } from "../en/roster";
import type { Translation } from "../types";

export const roster: Translation<typeof english> = {};
