import type { BackgroundTask } from './types';

/** Only a tab can open the notes, so a closed web app does not sync. */
export const backgroundTask: BackgroundTask = {
  define: () => undefined,
  setEnabled: () => Promise.resolve(),
};
