import type { dates as english } from "../en/dates";
import type { Translation } from "../types";

export const dates: Translation<typeof english> = {};
