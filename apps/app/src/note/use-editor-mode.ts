import type { NoteDetails, NoteDraft } from '@shn/core';
import type { EditorMode } from '@shn/editor/contract';
import { useEffect, useEffectEvent } from 'react';
import { useCore, useSettings } from '../core/hooks';
import { log } from '../platform/log';
import { isReadOnly } from '../sharing/is-read-only';

/** The mode that was last used. An empty note has nothing to preview, so opening one leaves Preview. */
export function useEditorMode(note: NoteDetails, draft: NoteDraft): EditorMode {
  const { settings } = useCore();
  const { editorMode } = useSettings();
  const onOpened = useEffectEvent(() => {
    if (editorMode === 'preview' && !isReadOnly(note) && !draft.getState().text.body.trim())
      settings.update({ editorMode: 'edit' }).catch(log.failed('leaving Preview'));
  });
  useEffect(() => onOpened(), []);
  return isReadOnly(note) ? 'preview' : editorMode;
}
