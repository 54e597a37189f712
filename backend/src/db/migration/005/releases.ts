import type { Migration } from "../steps";

export const releases: Migration = () => [];
