import * as BackgroundTask from "expo-background-task"
import { defineTask } from "expo-task-manager"
import type { BackgroundTaskAdapter } from "./types/notifications"

const TASK_NAME = "periodic-task"
/** The shortest that Android allows. The library's default is 12 hours. */
const MIN_INTERVAL_MINUTES = 15

export function createBackgroundTaskAdapter(): BackgroundTaskAdapter {
  return {
    define(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      )
    },
    register: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MIN_INTERVAL_MINUTES,
      }),
    unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  }
}
