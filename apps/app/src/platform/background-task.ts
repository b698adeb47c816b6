import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { log } from './log';
import type { BackgroundTask } from './types';

const NAME = 'sync';
/** The least that either system allows. Both treat it as a wish. */
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        (error: unknown) => {
          log.failed('working in the background')(error);
          return BackgroundTaskResult.Failed;
        },
      ),
    ),
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(NAME),
};
