import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { listOf, useShowNote, type Place } from '../navigation/places';
import { useTag } from '../tags/queries';

/** Starts a note that belongs in the list at `place`, and opens it. */
export function useNewNote(place: Place): (kind: 'note' | 'todo') => void {
  const { notes } = useCore();
  const { attempt } = useAttempt();
  const showNote = useShowNote();
  const tag = useTag(place.tag);
  return (kind) =>
    attempt(async () => {
      const id = await notes.start({
        notebookId: place.notebook,
        tags: tag && [tag.title],
        isTodo: kind === 'todo',
      });
      showNote({ ...(place.view !== 'archive' && listOf(place)), id, fresh: '1' });
    }, kind);
}
