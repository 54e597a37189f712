import Database from "better-sqlite3";

const damage = (message: string): Error =>
  Object.assign(new Error(message), { code: "SQLITE_CORRUPT" });

/** Reads every page and index of a SQLite file, and throws unless it is a whole gym. */
export function checkFile(file: string): void {
  const copy = new Database(file, { fileMustExist: true });
  try {
    if (copy.pragma("integrity_check(1)", { simple: true }) !== "ok")
      throw damage("the data is damaged");
    const isGym =
      (copy.pragma("table_info(migration)") as unknown[]).length > 0 &&
      copy.prepare("select 1 from member limit 1").get();
    if (!isGym) throw damage("it holds no gym");
  } finally {
    copy.close();
  }
}
