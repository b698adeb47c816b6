import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../core/hooks';
import { log } from '../platform/log';
import { tabs } from '../platform/tabs';

/** Discards a new note that is still blank when its screen closes. Being covered is not closing. */
export function useDiscardOnClosing(freshId: string | undefined): void {
  const { core, drafts } = useSession();
  useEffect(() => {
    if (!freshId) return;
    const discard = async () => {
      if (await drafts.saveAll()) await core.notes.discardIfBlank(freshId);
    };
    return () => void discard().catch(log.failed('discarding a blank note'));
  }, [core, drafts, freshId]);
}

/** Discards the new notes that were blank when the app last ended, but for one that is open again. */
export function useDiscardAbandoned(openId: string | undefined): void {
  const { core } = useSession();
  const isOpen = useEffectEvent((id: string) => id === openId);
  useEffect(() => {
    const discard = async () => {
      const ids = await core.notes.listAbandoned();
      // In another tab, one of them may be open.
      if (!(await tabs.isAlone())) return;
      // Another device may have written in one since. Until that is known, they all stay.
      if (ids.length > 0 && (await core.account.get())) await core.sync.now();
      for (const id of ids) if (!isOpen(id)) await core.notes.discardIfBlank(id);
    };
    discard().catch(log.failed('discarding blank notes'));
  }, [core]);
}
