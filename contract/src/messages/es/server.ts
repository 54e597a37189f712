import type { server as english } from "../en/server";
import type { Translation } from "../types";

export const server: Translation<typeof english> = {};
