import type { Migration } from "../steps";

export const booking: Migration = () => [];
