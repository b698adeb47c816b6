import type { NoteSummary } from '@shn/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useCore } from '../core/hooks';
import { host } from '../platform/host';
import { log } from '../platform/log';

const isInBackground = () => AppState.currentState === 'background';

/** Call where a note is shown. What others change in it counts as seen while the screen is in view. */
export function useMarkSeen(note: NoteSummary | null | undefined): void {
  const { notes } = useCore();
  const shownId = useIsFocused() ? note?.id : undefined;
  const mark = useEffectEvent((id: string) => {
    if (!isInBackground()) notes.markSeen([id]).catch(log.failed('marking a note as seen'));
  });

  useEffect(() => {
    if (shownId && note?.isUnseen) mark(shownId);
  }, [shownId, note]);

  useEffect(() => {
    if (!shownId) return undefined;
    const stop = host.onReturn(() => mark(shownId));
    return () => {
      stop();
      // A change is on screen before `note` tells of it, and the reader may leave in between.
      mark(shownId);
    };
  }, [shownId]);
}
