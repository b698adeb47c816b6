import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../core/hooks';
import { log } from '../platform/log';
import { tabs } from '../platform/tabs';
import { useWorkspace } from '../workspace/hooks';
import { isAmongSeveral } from '../workspace/tabs';
import { useDiscardBlank } from '../workspace/use-discard-blank';

/** Discards a new note that is still blank when its screen closes. Being covered is not closing. */
export function useDiscardOnClosing(freshId: string | undefined): void {
  const discard = useDiscardBlank();
  useEffect(() => (freshId ? () => discard(freshId) : undefined), [discard, freshId]);
}

/** Discards the new notes that were blank when the app last ended, but for those that are open again. */
export function useDiscardAbandoned(openId: string | undefined): void {
  const { core } = useSession();
  const workspace = useWorkspace();
  const isOpen = useEffectEvent(
    (id: string) => id === openId || isAmongSeveral(workspace.layout.get().tabs, id),
  );
  useEffect(() => {
    const discard = async () => {
      const ids = await core.notes.listAbandoned();
      if (ids.length === 0) return;
      // One of them may be open in another browser tab.
      await tabs.othersClosed();
      // Another device may have written in one since. Until that is known, they all stay.
      if (await core.account.get()) await core.sync.now();
      for (const id of ids) if (!isOpen(id)) await core.notes.discardIfBlank(id);
      await workspace.forgetIfGone(ids);
    };
    discard().catch(log.failed('discarding blank notes'));
  }, [core, workspace]);
}
