import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from '../ui/Row';
import { useEncryptionStatus } from './queries';

/** Above a list: the notes that cannot be read yet. They have no titles to show, so one row is all. */
export function LockedNotes(): ReactNode {
  const [{ t }, count] = [useTranslation(), useEncryptionStatus()?.lockedNotes];
  if (!count) return null;
  return (
    <View style={styles.locked}>
      <Row
        isActive
        icon="lock"
        label={t('encryption.locked.notes', { count })}
        detail={t('encryption.locked.notesDetail')}
        onPress={() => router.navigate('/encryption')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
