import type { booking as english } from "../en/booking";
import type { Translation } from "../types";

export const booking: Translation<typeof english> = {};
