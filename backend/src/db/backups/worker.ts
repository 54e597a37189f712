// A thread of its own, because copying and checking a large gym would hold up everything else for seconds.
import { parentPort, workerData } from "node:worker_threads";
import { checkFile } from "./checking";
import type { BackupFault, BackupTask } from "./thread";
import { writeBackup } from "./writing";

async function run(task: BackupTask): Promise<void> {
  if ("check" in task) checkFile(task.check);
  else await writeBackup(task.backUp, task.file);
}

// An error loses its code on the way to another thread, so it is sent as plain data.
run(workerData as BackupTask).catch(({ message, code }: BackupFault) =>
  parentPort?.postMessage({ message, code }),
);
