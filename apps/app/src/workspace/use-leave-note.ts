import { goBack, type Place } from '../navigation/places';
import { useIsWide } from '../theme/theme';
import { useTabActions } from './use-tab-actions';

/** Leaves the note at `place`: its tab closes if there are others, and otherwise its screen. */
export function useLeaveNote(place: Place = {}): () => void {
  const tabs = useTabActions(place);
  const isWide = useIsWide();
  return () => (isWide && place.id ? tabs.leave(place.id) : goBack(place));
}
