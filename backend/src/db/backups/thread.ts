import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Place } from "../connect";

/** Write a checked backup of a place to a file, or only check a file. */
export type BackupTask = { backUp: Place; file: string } | { check: string };

export interface BackupFault {
  message: string;
  code?: string;
}

/** `script` is the built worker.ts. */
export async function runInThread(
  script: string,
  task: BackupTask,
): Promise<void> {
  const worker = new Worker(script, { workerData: task });
  let fault: BackupFault | undefined;
  worker.on("message", (sent: BackupFault) => (fault = sent));
  await once(worker, "exit");
  if (fault) throw Object.assign(new Error(fault.message), fault);
}
