import type { Topic } from "@gym/contract";

/** Who hears when a row of a table changes. Staff always do. */
export interface Signal<Column = string> {
  topic: Topic | Topic[];
  /** The column that names the member whose row it is. */
  member?: Column;
  /** The column that names a class. Everyone hears of a published one. */
  class?: Column;
  everyone?: true;
}

/** One entry for each table, each after those that it refers to. Null where no screen shows the table. */
export type Signals<Tables> = {
  [T in keyof Tables]: Signal<keyof Tables[T] & string> | null;
};
