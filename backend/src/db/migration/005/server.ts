import type { Migration } from "../steps";

export const server: Migration = () => [];
