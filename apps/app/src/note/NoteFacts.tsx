import type { NoteDetails } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortDate } from '../i18n/dates';
import { useTagPicker } from '../tags/tag-picker';
import { themedStyles, useIsWide } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NoteState } from './NoteState';

/**
 * The line under the title: tags, length, the last edit, and whether the server has it. A phone
 * shows only the tags, and leaves the rest to the note's details.
 */
export function NoteFacts({ note, words }: { note: NoteDetails; words?: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const pickTags = useTagPicker();
  const isWide = useIsWide();
  // Those in the text show there. Here they would push it down as they are typed.
  const hasTags = note.filedTags.length > 0;
  if (!isWide && !hasTags) return null;
  return (
    <View style={styles.facts}>
      <Touchable
        accessibilityHint={hasTags ? t('tags.edit') : undefined}
        disabled={note.deletedAt !== null}
        onPress={() => pickTags([note.id])}
        style={styles.tags}
      >
        {note.filedTags.map(({ id, title }) => (
          <Text key={id} variant="small" color="accent" numberOfLines={1} style={styles.tag}>
            #{title}
          </Text>
        ))}
        {!hasTags && <Icon name="tag" size={size.smallIcon} />}
        {!hasTags && (
          <Text variant="small" color="muted">
            {t('tags.add')}
          </Text>
        )}
      </Touchable>
      {isWide && (
        <NoteState note={note}>
          {words ? `${t('editor.words', { count: words })} · ` : ''}
          {shortDate(note.updatedAt)} ·{' '}
        </NoteState>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  tags: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.xs,
    marginStart: -space.sm,
    padding: space.sm,
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
    overflow: 'hidden',
  },
}));
