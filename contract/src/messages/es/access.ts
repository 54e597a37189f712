import type { access as english } from "../en/access";
import type { Translation } from "../types";

export const access: Translation<typeof english> = {};
