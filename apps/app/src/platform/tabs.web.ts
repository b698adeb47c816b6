// Each tab has a name, under which it keeps its rescued text and holds a lock for as long as it lives.
import type { TextEdit } from '@shn/core';
import { log } from './log.web';
import { STORAGE_NAME } from './page.web';
import type { Tabs } from './types';

const PREFIX = `${STORAGE_NAME} rescued`;
let ownName: string | undefined;

const isOthers = (name: string) => name.startsWith(PREFIX) && name !== ownName;

/** Resolves once the lock is held, which it then is until the tab ends. */
function takeName(): Promise<void> {
  const name = (ownName = `${PREFIX} ${crypto.randomUUID()}`);
  return new Promise((held, failed) => {
    navigator.locks.request(name, () => new Promise<never>(() => held())).catch(failed);
  });
}

async function namesOfOpenTabs(): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.map(({ name = '' }) => name).filter(isOthers);
}

export const tabs: Tabs = {
  keepRescued(edits) {
    if (!ownName) return;
    if (edits.length > 0) localStorage.setItem(ownName, JSON.stringify(edits));
    else localStorage.removeItem(ownName);
  },

  async saveRescued(save) {
    if (!ownName) await takeName();
    const watch = new AbortController();
    const { signal } = watch;
    const saveOnceClosed = (name: string) =>
      navigator.locks
        .request(name, { signal }, async () => {
          const kept = localStorage.getItem(name);
          if (!kept) return;
          await save(JSON.parse(kept) as TextEdit[]);
          localStorage.removeItem(name);
        })
        // The disk may still be full. The text then stays where it is until the next start.
        .catch((error: unknown) => signal.aborted || log.failed('saving rescued text')(error));

    addEventListener(
      'storage',
      ({ key, newValue }) => key && newValue && isOthers(key) && void saveOnceClosed(key),
      { signal },
    );
    const open = await namesOfOpenTabs();
    for (const name of Object.keys(localStorage).filter(isOthers)) {
      const saving = saveOnceClosed(name);
      if (!open.includes(name)) await saving;
    }
    return () => watch.abort();
  },

  async othersClosed() {
    for (const name of await namesOfOpenTabs()) await navigator.locks.request(name, () => null);
  },
};
