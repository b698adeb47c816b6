import type { NoteSummary } from '@shn/core';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCore } from '../core/hooks';
import { host } from '../platform/host';
import { log } from '../platform/log';

/** Call where a note is shown. What others change in it counts as seen while the screen is in view. */
export function useMarkSeen(note: NoteSummary | null | undefined): void {
  const { notes } = useCore();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!note?.isUnseen || !isFocused) return undefined;
    const mark = () => void notes.markSeen([note.id]).catch(log.failed('marking a note as seen'));
    if (AppState.currentState === 'background') return host.onReturn(mark);
    mark();
    return undefined;
  }, [notes, note, isFocused]);
}
