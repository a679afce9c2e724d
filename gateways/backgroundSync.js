import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

/**
 * @typedef {object} BackgroundSync
 * @property {(runSync: () => Promise<void>) => void} defineTask Call it at module scope in the entry
 *   file: the system may start the bundle for the task without mounting any component.
 * @property {() => Promise<void>} register Asks the system to run the task periodically.
 * @property {() => Promise<void>} unregister
 */

const TASK_NAME = "greentag-sync";
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** @type {BackgroundSync} */
export const backgroundSync = {
  defineTask(runSync) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runSync();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
