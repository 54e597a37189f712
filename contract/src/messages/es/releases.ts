import type { releases as english } from "../en/releases";
import type { Translation } from "../types";

export const releases: Translation<typeof english> = {};
