import Database from "better-sqlite3";

const damage = (message: string): Error =>
  Object.assign(new Error(message), { code: "SQLITE_CORRUPT" });

/** Throws unless a SQLite file is a whole gym. A quick check reads every page, but does not compare each index with its table. */
export function checkFile(file: string, { quick = false } = {}): void {
  const copy = new Database(file, { fileMustExist: true });
  try {
    const check = quick ? "quick_check(1)" : "integrity_check(1)";
    if (copy.pragma(check, { simple: true }) !== "ok")
      throw damage("the data is damaged");
    const isGym =
      (copy.pragma("table_info(migration)") as unknown[]).length > 0 &&
      copy.prepare("select 1 from member limit 1").get();
    if (!isGym) throw damage("it holds no gym");
  } finally {
    copy.close();
  }
}
