import type { WebPush } from './types';

const pushManager = async () => (await navigator.serviceWorker.ready).pushManager;

const browserPush: WebPush = {
  async subscribe(applicationServerKey) {
    const request = async () =>
      (await (await pushManager()).subscribe({ userVisibleOnly: true, applicationServerKey }))
        .endpoint;
    return request().catch(async (error: unknown) => {
      // The subscription that is in the way was made for another server.
      if ((error as Error).name !== 'InvalidStateError') throw error;
      await browserPush.unsubscribe();
      return request();
    });
  },
  async unsubscribe() {
    await (await (await pushManager()).getSubscription())?.unsubscribe();
  },
};

export const webPush = 'PushManager' in globalThis ? browserPush : null;
