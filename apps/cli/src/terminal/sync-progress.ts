import type { Core } from '@shn/core';
import { showProgress } from './output';

/** Shows, from now on, how far each sync has got. */
export function showSyncProgress({ sync, attachments }: Core): void {
  const onActivity = () => {
    const { progress } = sync.getActivity();
    const { remaining } = attachments.getActivity();
    const files = remaining > 0 ? `Attachments to go: ${remaining}` : '';
    showProgress(progress ? `Syncing ${progress.done}/${progress.total}` : files);
  };
  sync.subscribe(onActivity);
  attachments.subscribe(onActivity);
}
