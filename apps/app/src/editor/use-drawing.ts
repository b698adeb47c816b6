import type { UnfinishedDrawing } from '@shn/core';
import { useEffect, useState } from 'react';
import { useCore } from '../core/hooks';
import { log } from '../platform/log';

/** What the canvas opens on. `svg` is empty for a new drawing. */
export interface OpenDrawing extends UnfinishedDrawing {
  isUnsaved?: boolean;
}

/** The drawing on the canvas, if any. A note opens with the one that was left unfinished in it. */
export function useDrawing(
  noteId: string,
  mayEdit: boolean,
): [OpenDrawing | null, (drawing: OpenDrawing | null) => void] {
  const { notes } = useCore();
  const [drawing, setDrawing] = useState<OpenDrawing | null>(null);
  useEffect(() => {
    if (!mayEdit) return;
    notes
      .unfinishedDrawing(noteId)
      .then((left) => left && setDrawing((open) => open ?? { ...left, isUnsaved: true }))
      .catch(log.failed('reading an unfinished drawing'));
  }, [notes, noteId, mayEdit]);
  return [drawing, setDrawing];
}
