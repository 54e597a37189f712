import type { membership as english } from "../en/membership";
import type { Translation } from "../types";

export const membership: Translation<typeof english> = {};
