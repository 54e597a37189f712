import type { notices as english } from "../en/notices";
import type { Translation } from "../types";

export const notices: Translation<typeof english> = {};
