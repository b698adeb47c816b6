import type { Core } from '@shn/core';
import { LIMITS } from '@shn/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useTrashActions } from './use-trash-actions';

export function useTrashedNotebooks(): Awaited<ReturnType<Core['trash']['listNotebooks']>> {
  return (
    useLive({
      key: ['trashed notebooks'],
      topics: ['notebook'],
      read: (core) => core.trash.listNotebooks(),
    }) ?? []
  );
}

/** Above the notes in Trash: how long they stay, and the notebooks that are there. */
export function TrashHeader(): ReactNode {
  const { t } = useTranslation();
  const menu = useMenu();
  const trash = useTrashActions();
  return (
    <View style={styles.header}>
      <Text variant="small" color="muted" style={styles.note}>
        {t('trash.retention', { count: LIMITS.trashDays })}
      </Text>
      {useTrashedNotebooks().map((notebook) => (
        <Row
          key={notebook.id}
          icon="notebook"
          label={notebook.title}
          trailing={<Icon name="more" />}
          onPress={(event) => menu(notebook.title, trash.menuItems('notebook', [notebook]), event)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm },
  note: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
