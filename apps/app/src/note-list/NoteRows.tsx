import { FlashList } from '@shopify/flash-list';
import type { NoteSummary } from '@shn/core';
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useConnection } from '../core/hooks';
import { useIsEncrypted } from '../encryption/queries';
import type { Place } from '../navigation/places';
import { NoteRow } from '../note-row/NoteRow';
import type { RowSetting } from '../note-row/RowFacts';
import { dragging } from '../notebooks/dragged';
import { useSyncNow } from '../sync/use-sync-status';
import { size, space } from '../theme/tokens';
import { arrowKeys } from '../ui/arrow-keys';
import { middlePress, secondaryPress } from '../ui/secondary-press';
import { Swipeable } from '../ui/motion/Swipeable';
import { DateHeading } from './DateHeading';
import { pageSizeOf, useNoteAt, type Listing } from './queries';
import { useRowActions, type RowActions } from './use-row-actions';
import type { NoteSelection } from './use-selection';

/** The id of the note that is open. As a prop, it would redraw the whole list when it changed. */
export const OpenNoteContext = createContext<string | undefined>(undefined);

/** Long enough for the next key of a search, which makes the rows out of view needless. */
const SETTLING_MS = 200;
const A_SCREENFUL = { initialDrawBatchSize: 12 };
const NO_ANCHOR = { disabled: true };

interface Props {
  place: Place;
  listing: Listing;
  selection: NoteSelection;
  count: number;
  header?: ReactElement;
  empty: ReactElement;
}

/** The list is only its row numbers; each row in view fetches its own note. */
export function NoteRows({ place, listing, selection, count, header, empty }: Props): ReactNode {
  const connection = useConnection();
  const syncNow = useSyncNow();
  const foundBy = listing.scope.kind === 'search' ? listing.scope.text : undefined;
  const actions = useRowActions(place, selection, foundBy);
  const isEncrypted = useIsEncrypted();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  };

  // The rows in view come first. Laying out all the others can wait until those are shown.
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  const length = isSettled ? count : Math.min(count, pageSizeOf(listing));
  const positions = useMemo(() => Array.from({ length }, (_, index) => index), [length]);

  const selected = selection.ids;
  const setting = useMemo(() => settingOf(listing), [listing]);
  const renderRow = useCallback(
    ({ item }: { item: number }) => (
      <RowAt index={item} {...{ listing, selected, foundBy, isEncrypted, setting, actions }} />
    ),
    [listing, selected, foundBy, isEncrypted, setting, actions],
  );

  return (
    <FlashList
      testID="note-list"
      {...arrowKeys.within}
      data={positions}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={count === 0 ? styles.empty : styles.rows}
      drawDistance={isSettled ? 800 : 0}
      overrideProps={A_SCREENFUL}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={connection ? refresh : undefined}
    />
  );
}

const settingOf = ({ scope, sort }: Listing): RowSetting => ({
  notebookId: scope.kind === 'notebook' ? scope.id : undefined,
  isArchive: scope.kind === 'archive',
  isByCreation: sort === 'created' && scope.kind !== 'search',
});

interface RowProps {
  setting: RowSetting;
  foundBy: string | undefined;
  isEncrypted: boolean;
  actions: RowActions;
}

interface PositionProps extends RowProps {
  index: number;
  listing: Listing;
  selected: NoteSelection['ids'];
}

function RowAt({ index, listing, selected, ...row }: PositionProps) {
  const note = useNoteAt(listing, index);
  const openId = use(OpenNoteContext);
  if (!note) return <NoteRow note={undefined} />;
  return (
    <>
      <DateHeading {...{ listing, index, note }} />
      <Row {...row} note={note} isActive={note.id === openId} isSelected={selected?.has(note.id)} />
    </>
  );
}

const Row = memo(function Row({
  actions,
  ...row
}: RowProps & { note: NoteSummary; isActive: boolean; isSelected: boolean | undefined }) {
  const { note, isSelected } = row;
  return (
    <Swipeable id={note.id} {...(isSelected === undefined && actions.swipes(note))}>
      <NoteRow
        {...row}
        onPress={(event) => actions.press(note, row.isActive, event)}
        ref={dragging.source(() => ({ noteIds: actions.carriedWith(note) }))}
        {...arrowKeys.stop(isSelected === undefined && !note.isBoard)}
        {...middlePress(() => actions.openInNewTab(note))}
        {...secondaryPress(
          (event) => actions.openMenu(note, event),
          () => actions.toggle(note),
        )}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // Room for the floating button.
  rows: { paddingBottom: size.bar + space.xxl },
  empty: { flexGrow: 1 },
});
