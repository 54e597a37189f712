import type { Migration } from "../steps";

export const planning: Migration = () => [];
