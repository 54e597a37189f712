import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Place } from "../connect";

export interface BackupTask {
  place: Place;
  file: string;
}

export interface BackupFault {
  message: string;
  code?: string;
}

/** Runs `writeBackup` in another thread. `script` is the built worker.ts. */
export async function writeBackupInThread(
  script: string,
  task: BackupTask,
): Promise<void> {
  const worker = new Worker(script, { workerData: task });
  let fault: BackupFault | undefined;
  worker.on("message", (sent: BackupFault) => (fault = sent));
  await once(worker, "exit");
  if (fault) throw Object.assign(new Error(fault.message), fault);
}
