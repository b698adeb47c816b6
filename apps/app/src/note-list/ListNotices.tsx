import { isQueryCutShort } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyReminder } from '../encryption/KeyReminder';
import { LockedNotes } from '../encryption/LockedNotes';
import { useEncryptionStatus } from '../encryption/queries';
import { EvictionNotice } from '../eviction/EvictionNotice';
import { Invitations } from '../sharing/Invitations';
import { KeptNotes } from '../sharing/KeptNotes';
import { LostAccess } from '../sharing/LostAccess';
import { SharedBy } from '../sharing/SharedBy';
import { HeldDeletions } from '../sync/HeldDeletions';
import { SyncBanner } from '../sync/SyncStatus';
import { useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { useNoteCount } from './queries';

interface Props {
  query: string;
  notebookId: string | undefined;
}

/** Whatever must be said above a list. */
export function ListNotices({ query, notebookId }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { mode, lockedNotes = 0 } = useEncryptionStatus() ?? {};
  // The sidebar shows the state of sync, and the locked notes' row says why it waits.
  const isSyncExplained = isWide || (mode === 'locked' && lockedNotes > 0);
  const hasNotes = !!useNoteCount({ kind: 'all' });
  return (
    <View style={styles.notices}>
      {!!notebookId && <SharedBy id={notebookId} />}
      {isQueryCutShort(query) && <Banner message={t('search.cutShort')} />}
      {!isSyncExplained && <SyncBanner />}
      <HeldDeletions />
      <KeptNotes />
      <LostAccess />
      <Invitations />
      <KeyReminder />
      {hasNotes && <EvictionNotice />}
      {lockedNotes > 0 && <LockedNotes count={lockedNotes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
