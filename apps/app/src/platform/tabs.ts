import type { Tabs } from './types';

export const tabs: Tabs = {
  keepRescued: () => undefined,
  saveRescued: () => Promise.resolve(() => undefined),
  othersClosed: () => Promise.resolve(),
};
