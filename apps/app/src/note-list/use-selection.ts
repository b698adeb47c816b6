import { useState } from 'react';
import { useBackButton } from '../ui/use-back-button';

export interface NoteSelection {
  /** Null while not selecting. */
  ids: ReadonlySet<string> | null;
  set(ids: Iterable<string>): void;
  toggle(id: string): void;
  stop(): void;
}

export function useSelection(): NoteSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const stop = () => setIds(null);
  useBackButton(ids !== null, stop);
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
