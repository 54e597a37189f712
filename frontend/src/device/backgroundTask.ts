import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "check-for-notices";
/** The shortest that Android allows. Either system may wait much longer. */
const INTERVAL_MINUTES = 15;

export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function setBackgroundCheck(on: boolean): Promise<void> {
  return on
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}
