import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';

/** Above a list: the notes that cannot be read yet. They have no titles to show, so one row is all. */
export function LockedNotes({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      isActive
      icon="lock"
      label={t('encryption.locked.notes', { count })}
      detail={t('encryption.locked.notesDetail')}
      onPress={() => router.navigate('/encryption')}
    />
  );
}
