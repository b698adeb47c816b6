import { noteName, type NoteDetails, type NoteDraft } from '@shn/core';
import type { EditorMode } from '@shn/editor/contract';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { type MenuItem } from '../dialogs/menu';
import { BackButton } from '../navigation/BackButton';
import { type Place } from '../navigation/places';
import { useMove } from '../notebooks/use-move';
import { isReadOnly } from '../sharing/is-read-only';
import { mayMove } from '../sharing/rights';
import { useShareSheet } from '../sharing/share-sheet';
import { useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { Bar } from '../ui/Bar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WayButtons } from '../workspace/WayButtons';
import { ModeButton } from './ModeButton';
import { NoteMenuButton } from './NoteMenuButton';
import { NoteState } from './NoteState';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
  mode: EditorMode;
  /** What only the open note can do, for the second half of its menu. */
  listTools: () => MenuItem[];
  /** Given while the title has scrolled away. The bar then shows it, and leads back to it. */
  onShowStart?: () => void;
}

export function NoteBar({ note, draft, place, mode, listTools, onShowStart }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { attempt } = useAttempt();

  const move = useMove();
  const share = useShareSheet();
  const path = note.notebook?.path.slice(isWide ? 0 : -1).join(' / ') ?? t('notebooks.noNotebook');
  // The stored name lags until typing pauses.
  const name = useSyncExternalStore(draft.subscribe, () => noteName(draft.getState().text));
  const isLive = note.deletedAt === null;
  const notebook = (
    <>
      <Icon name={note.notebook ? 'notebook' : 'unfiled'} size={space.lg} />
      <Text variant="small" color="muted" numberOfLines={1} style={styles.path}>
        {path}
      </Text>
    </>
  );

  return (
    <Bar
      leading={isWide ? <WayButtons place={place} /> : <BackButton place={place} />}
      title={
        onShowStart ? (
          <Touchable onPress={onShowStart} style={styles.notebook}>
            <Text variant="strong" numberOfLines={1} style={styles.path}>
              {name || t('note.untitled')}
            </Text>
          </Touchable>
        ) : isLive && mayMove(note) ? (
          <Touchable
            aria-label={t('note.inNotebook', { path })}
            onPress={() => attempt(() => move.notes([note], note.notebook?.id ?? null))}
            style={styles.notebook}
          >
            {notebook}
          </Touchable>
        ) : (
          <View style={styles.notebook}>{notebook}</View>
        )
      }
    >
      {!isWide && (
        <View style={styles.state}>
          <NoteState note={note} />
        </View>
      )}
      {!isReadOnly(note) && <ModeButton mode={mode} />}
      {isLive && isWide && (
        <IconButton
          icon={note.isShared ? 'people' : 'invite'}
          label={t('sharing.share')}
          onPress={() => share('note', { id: note.id, title: name })}
        />
      )}
      <NoteMenuButton note={{ ...note, name }} {...{ place, listTools }} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  notebook: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  path: { flexShrink: 1 },
  state: { maxWidth: '30%', paddingHorizontal: space.sm },
});
