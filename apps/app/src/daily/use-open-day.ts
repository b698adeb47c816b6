import { localDate } from '@shn/core';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import { useShowNote } from '../shell/places';

/** Opens a day's note, or today's, and starts it if need be. */
export function useOpenDay(): (day?: string) => void {
  const [{ daily }, attempt, showNote] = [useCore(), useAttempt(), useShowNote()];
  return (day = localDate(new Date())) =>
    attempt(async () => showNote({ id: await daily.open(day), day }));
}
