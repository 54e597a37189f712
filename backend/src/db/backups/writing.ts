import { connect, sqliteFile, type Place } from "../connect";
import { checkFile } from "./checking";
import { writeWholeFile } from "./files";
import { copyPagesOut } from "./pages";

async function copyDatabase(place: Place, file: string): Promise<void> {
  if (!place.DATABASE_URL) return copyPagesOut(sqliteFile(place), file);
  // Loaded only now, since it brings in the migrations, which the backup thread otherwise does without.
  const { copyRowsOut } = await import("./rows");
  const engine = await connect(place);
  await copyRowsOut(engine, file).finally(() => engine.db.destroy());
}

/** Writes the database, as of one moment, to a SQLite file. A copy that fails its check is not kept. */
export function writeBackup(place: Place, file: string): Promise<void> {
  return writeWholeFile(file, async (partial) => {
    await copyDatabase(place, partial);
    checkFile(partial);
  });
}

/** For a database that is about to be replaced, which is worth keeping even if it is damaged. */
export function writeUncheckedCopy(place: Place, file: string): Promise<void> {
  return writeWholeFile(file, (partial) => copyDatabase(place, partial));
}
