import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const MINUTES_BETWEEN_RUNS = 60;

/**
 * Work that the system may run while the app is closed, at times of its own choosing.
 * Call this as the app's script loads: such a start renders no screen.
 */
export function defineBackgroundWork(name, work) {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    schedule() {
      // Where the phone does not allow it, the work is done when the app is opened.
      registerTaskAsync(name, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(() => {});
    },
  };
}
