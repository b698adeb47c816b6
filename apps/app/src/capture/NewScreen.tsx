import { localDate, type Core } from '@shn/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { goBack, type Place } from '../navigation/places';
import { Pane } from '../ui/Pane';

async function start({ daily, notes }: Core, kind?: string): Promise<Place> {
  const day = localDate(new Date());
  if (kind === 'today') return { id: await daily.open(day), day };
  return { id: await notes.start({ isTodo: kind === 'todo' }), fresh: '1' };
}

/** Where a launcher shortcut leads. It gives way to the note, so that Back starts no second one. */
export function NewScreen(): ReactNode {
  const core = useCore();
  const { attemptAlways } = useAttempt();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const begin = useEffectEvent(() =>
    attemptAlways(() =>
      start(core, kind).then(
        (params) => router.replace({ pathname: '/note', params }),
        (error: unknown) => {
          goBack();
          throw error;
        },
      ),
    ),
  );
  useEffect(() => begin(), []);
  return <Pane>{null}</Pane>;
}
