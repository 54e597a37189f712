import type { Migration } from "../steps";

export const access: Migration = () => [];
