import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shortDate } from '../i18n/dates';
import { size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Fact, Progress } from './Fact';

/** What a list says already, and so its rows need not. */
export interface RowSetting {
  /** The notebook that is listed. */
  notebookId?: string;
  isArchive?: boolean;
  /** Rows then show the date that they are sorted by. */
  isByCreation?: boolean;
}

interface Props {
  note: NoteSummary;
  setting?: RowSetting;
  /** What the server holds of it is encrypted. */
  isEncrypted?: boolean;
}

/** A row's last line. */
export function RowFacts({ note, setting = {}, isEncrypted }: Props): ReactNode {
  const { t } = useTranslation();
  const small = { size: size.smallIcon };
  return (
    <View style={styles.facts}>
      {note.pinned && <Icon name="pin" color="accent" label={t('note.pinned')} {...small} />}
      <Text variant="caption" color="muted" style={styles.date}>
        {note.isTodo && note.dueAt
          ? t('note.due', { date: shortDate(note.dueAt) })
          : shortDate(note.deletedAt ?? (setting.isByCreation ? note.createdAt : note.updatedAt))}
      </Text>
      {note.isTodo && note.recurrence && (
        <Icon name="repeat" label={t('repeat.title')} {...small} />
      )}
      <Progress note={note} />
      {!!note.notebookTitle && note.notebookId !== setting.notebookId && (
        <Fact icon="notebook" text={note.notebookTitle} mayShrink />
      )}
      {note.archived && !setting.isArchive && (
        <Icon name="archive" label={t('archive.mark')} {...small} />
      )}
      {isEncrypted && <Icon name="lock" label={t('encryption.mark')} {...small} />}
      {note.reminderAt && <Icon name="reminder" label={t('reminders.one')} {...small} />}
      {note.isShared && <Icon name="people" label={t('sharing.mark')} {...small} />}
      {note.isBoard && <Icon name="board" label={t('boards.kinds.note')} {...small} />}
      {note.conflictOf && <Icon name="conflict" label={t('sync.noteState.conflict')} {...small} />}
      {note.syncState === 'pending' && (
        <Icon name="pending" label={t('sync.noteState.pending')} {...small} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 2,
    overflow: 'hidden',
  },
  date: { flexShrink: 0 },
});
