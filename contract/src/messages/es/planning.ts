import type { planning as english } from "../en/planning";
import type { Translation } from "../types";

export const planning: Translation<typeof english> = {};
