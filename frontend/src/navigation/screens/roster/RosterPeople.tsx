import type { ClassRoster } from "@gym/contract";

export type RosterData = Pick<ClassRoster, "session" | "published">;
