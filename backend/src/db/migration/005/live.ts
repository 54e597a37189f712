import type { Migration } from "../steps";

// Signals are only of use for a moment, so none is carried over.
export const live: Migration = (serial) => [
  `drop table signal`,
  `create table signal (seq ${serial}, changes text not null, at text not null)`,
  `update revision set stamp = ''`,
];
