// A thread of its own, because copying and checking a large gym would hold up every request for seconds.
import { parentPort, workerData } from "node:worker_threads";
import type { BackupFault, BackupTask } from "./thread";
import { writeBackup } from "./writing";

const { place, file } = workerData as BackupTask;

// An error loses its code on the way to another thread, so it is sent as plain data.
writeBackup(place, file).catch(({ message, code }: BackupFault) =>
  parentPort?.postMessage({ message, code }),
);
