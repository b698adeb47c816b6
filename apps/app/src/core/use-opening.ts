import { useEffect, useState } from 'react';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { holdSession } from './hold-session';
import type { Session } from './session';

export type Opening =
  | { phase: 'opening' | 'insecure' | 'waiting' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'open'; session: Session };

/** Opens the device's notes, and gives a way to retry. */
export function useOpening(): [Opening, () => void] {
  const [opening, setOpening] = useState<Opening>({
    phase: host.isSecure ? 'opening' : 'insecure',
  });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!host.isSecure) return;
    const { session, release } = holdSession(() =>
      setOpening((now) => (now.phase === 'opening' ? { phase: 'waiting' } : now)),
    );
    session.then(
      (open) => setOpening({ phase: 'open', session: open }),
      (error: unknown) => setOpening({ phase: 'failed', error }),
    );
    return () => void release().catch(log.failed('closing the notes'));
  }, [attempt]);

  return [
    opening,
    () => {
      setOpening({ phase: 'opening' });
      setAttempt(attempt + 1);
    },
  ];
}
