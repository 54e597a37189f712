import type { insights as english } from "../en/insights";
import type { Translation } from "../types";

export const insights: Translation<typeof english> = {};
