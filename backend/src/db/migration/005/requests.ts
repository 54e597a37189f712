import type { Migration } from "../steps";

export const requests: Migration = () => [];
