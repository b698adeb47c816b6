import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Place } from '../navigation/places';
import { useIsWide } from '../theme/theme';
import { Pane } from '../ui/Pane';
import { useDiscardOnClosing } from './blank-notes';
import { NoteLoader } from './NoteLoader';

/** A narrow window's note. A wide one draws its notes itself, in tabs. */
export function NoteScreen(): ReactNode {
  const place = useLocalSearchParams<Place>();
  const id = place.id ?? '';
  useDiscardOnClosing(place.fresh && id);
  // A note further down the stack is saved and closed, so that each note has one editor at most.
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  return <Pane>{isFocused && !isWide && <NoteLoader key={id} id={id} place={place} />}</Pane>;
}
