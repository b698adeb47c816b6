import { localDate } from '@shn/core';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { useShowNote } from '../navigation/places';

/** Opens a day's note, or today's, and starts it if need be. */
export function useOpenDay(): (day?: string) => void {
  const { core, drafts } = useSession();
  const { attempt } = useAttempt();
  const showNote = useShowNote();
  return (day = localDate(new Date())) =>
    attempt(async () => {
      // The open note may be the template.
      await drafts.saveAll();
      showNote({ id: await core.daily.open(day), day });
    }, day);
}
