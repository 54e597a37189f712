import type { Migration } from "../steps";

export const members: Migration = () => [];
