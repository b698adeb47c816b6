import type { NoteDetails, NoteDraft } from '@shn/core';
import type { EditorMode } from '@shn/editor/contract';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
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
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NoteMenuButton } from './NoteMenuButton';

const MODES = ['edit', 'split', 'preview'] as const;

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
  const { settings } = useCore();
  const isWide = useIsWide();
  const { attempt, attemptAlways } = useAttempt();

  const move = useMove();
  const share = useShareSheet();
  const path = note.notebook?.path.slice(isWide ? 0 : -1).join(' / ') ?? t('notebooks.noNotebook');
  // The stored title lags until typing pauses.
  const title = useSyncExternalStore(draft.subscribe, () => draft.getState().text.title);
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
      leading={!isWide && <BackButton place={place} />}
      title={
        onShowStart ? (
          <Touchable onPress={onShowStart} style={styles.notebook}>
            <Text variant="strong" numberOfLines={1} style={styles.path}>
              {title || t('note.untitled')}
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
      {!isReadOnly(note) && (
        <Choice
          label={t('editor.mode')}
          options={MODES.map((value) => ({
            value,
            label: t(`editor.modes.${value}`),
            icon: value,
          }))}
          value={mode}
          onChange={(editorMode) => attemptAlways(() => settings.update({ editorMode }))}
        />
      )}
      {isLive && isWide && (
        <IconButton
          icon={note.isShared ? 'people' : 'invite'}
          label={t('sharing.share')}
          onPress={() => share('note', { id: note.id, title })}
        />
      )}
      <NoteMenuButton note={{ ...note, title }} {...{ place, listTools }} />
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
});
