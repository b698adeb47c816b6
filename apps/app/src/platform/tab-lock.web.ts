import { STORAGE_NAME } from './page.web';
import type { Handover } from './types';

const ASK_AGAIN_MS = 500;

/**
 * Resolves once this tab alone holds the notes, asking any other tab to hand them over. When it is
 * asked in turn, it lets go after `giveUp` and `onRelease`. A closed tab's lock goes by itself.
 */
export function holdTabLock(handover: Handover, onRelease: () => void): Promise<void> {
  const channel = new BroadcastChannel(STORAGE_NAME);
  channel.postMessage('wanted');
  const asking = setInterval(() => {
    handover.onWaiting();
    channel.postMessage('wanted');
  }, ASK_AGAIN_MS);

  const nextRequest = () => new Promise((resolve) => (channel.onmessage = resolve));
  return new Promise((acquired, failed) => {
    navigator.locks
      .request(STORAGE_NAME, async () => {
        clearInterval(asking);
        acquired();
        do await nextRequest();
        while (!(await handover.giveUp()));
        channel.close();
        onRelease();
      })
      .catch(failed);
  });
}
