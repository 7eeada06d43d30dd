import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/**
 * Asks the system to call `runTask` in the background, at most every `intervalMinutes`. Call it from
 * the entry module's top level, because a background launch mounts no component.
 */
export async function registerPeriodicTask(name, intervalMinutes, runTask) {
  TaskManager.defineTask(name, async () => {
    await runTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(name, { minimumInterval: intervalMinutes });
}
