import type { Migration } from "../steps";

export const membership: Migration = () => [];
