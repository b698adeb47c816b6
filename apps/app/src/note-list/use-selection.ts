import type { NoteScope } from '@shn/core';
import { useEffect, useState } from 'react';
import { useCore } from '../core/hooks';
import { log } from '../platform/log';
import { useBackButton } from '../ui/use-back-button';
import { useHandler } from '../ui/use-handler';

export interface NoteSelection {
  /** Null while not selecting. */
  ids: ReadonlySet<string> | null;
  set(ids: Iterable<string>): void;
  toggle(id: string): void;
  stop(): void;
}

/** What leaves the list leaves the selection, so no action reaches a note that is not shown. */
export function useSelection(scope: NoteScope): NoteSelection {
  const core = useCore();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const stop = () => setIds(null);
  useBackButton(ids !== null, stop);

  const dropUnlisted = useHandler(async () => {
    if (!ids?.size) return;
    const listed = new Set(await core.notes.among([...ids], scope));
    if (listed.size === ids.size) return;
    // Others may have been ticked meanwhile.
    setIds((now) => now && new Set([...now].filter((id) => listed.has(id) || !ids.has(id))));
  });
  const scopeKey = JSON.stringify(scope);
  useEffect(() => {
    const check = () => void dropUnlisted().catch(log.failed('checking the selection'));
    check();
    return core.onChange(({ itemIds }) => itemIds.size > 0 && check());
  }, [core, dropUnlisted, scopeKey, ids]);

  return {
    ids,
    stop,
    set: (chosen) => setIds(new Set(chosen)),
    toggle: (id) =>
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
  };
}
