import type { Outage } from "@gym/contract";

/** The error codes of SQLite, PostgreSQL and the operating system, by what they mean to whoever runs the gym. */
const CODES: Record<Outage, RegExp> = {
  // SQLite reports a write past a quota or a limit on file size as an I/O error.
  disk_full:
    /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC|EDQUOT|EFBIG)/,
  read_only: /^(SQLITE_(READONLY|CANTOPEN|PERM)|25006|EROFS|EACCES|EPERM)/,
  locked: /^(SQLITE_BUSY|55P03|57014|40P01)/,
  damaged: /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/,
  unreachable:
    /^(ECONN|ETIMEDOUT|EPIPE|EHOST|ENOTFOUND|EAI_AGAIN|08|25P03|53|57P|SQLITE_IOERR)/,
};

// pg gives these no code.
const LOST_CONNECTION =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|Query read timeout/;

/** What is wrong with the database or its disk. Undefined for any other error. */
export function outageOf(error: unknown): Outage | undefined {
  const { code, message } = error as { code?: unknown; message?: unknown };
  if (LOST_CONNECTION.test(String(message))) return "unreachable";
  return (Object.keys(CODES) as Outage[]).find((outage) =>
    CODES[outage].test(String(code)),
  );
}
