import { hasCode, type SyncStanding } from '@shn/core';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCore, useLive } from '../core/hooks';
import { useEncryptionStatus } from '../encryption/queries';
import { log } from '../platform/log';
import type { ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';

export interface SyncStatus {
  icon: IconName;
  text: string;
  /** Worth a banner where the sidebar is out of sight. */
  isNotable?: boolean;
  isError?: boolean;
  /** What the user can do about it. */
  action: ButtonProps;
}

export function useSyncStanding(): SyncStanding | undefined {
  return useLive({ key: ['sync'], topics: ['sync'], read: (core) => core.sync.standing() });
}

/** Signed in, and still waiting for the account's notes. */
export function useIsFirstSync(): boolean {
  const { sync } = useCore();
  const isRunning = useSyncExternalStore(sync.subscribe, () => sync.getActivity().isRunning);
  const isSignedIn = useConnection() !== null;
  return useSyncStanding()?.lastSyncAt === null && isSignedIn && isRunning;
}

/** Resolves when the sync is over; the status then says how it went. */
export function useSyncNow(): () => Promise<void> {
  const { sync } = useCore();
  return () => sync.now().catch(log.failed('syncing'));
}

/** The one thing about sync that the user most needs to know. */
export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const { sync, attachments } = useCore();
  const connection = useConnection();
  const syncNow = useSyncNow();
  const { error, progress } = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const files = useSyncExternalStore(
    attachments.subscribe,
    () => attachments.getActivity().remaining,
  );
  const { pending = 0, problems = [], heldDeletions, lastSyncAt } = useSyncStanding() ?? {};
  const { mode, incidents = [], unverifiedItems = 0 } = useEncryptionStatus() ?? {};
  const signIn = { label: t('sync.signIn'), onPress: () => router.push('/connect') };
  const details = { label: t('sync.details'), onPress: () => router.navigate('/settings') };
  const action = { label: t('sync.now'), onPress: () => void syncNow() };
  const failure = { icon: 'alert', isNotable: true, isError: true } as const;

  if (!connection) return { icon: 'device', text: t('sync.local'), action: signIn };
  if (connection.isExpired) return { ...failure, text: t('sync.signedOut'), action: signIn };
  const toKeys = {
    label: t(mode === 'locked' ? 'encryption.locked.unlock' : 'sync.details'),
    onPress: () => router.navigate('/encryption'),
  };
  if (mode === 'locked' || mode === 'decrypt-requested') {
    return { ...failure, icon: 'lock', text: t(`encryption.status.${mode}`), action: toKeys };
  }
  if (incidents.length + unverifiedItems > 0)
    return { ...failure, text: t('encryption.status.warning'), action: toKeys };
  if (progress) {
    const percent = Math.floor((100 * progress.done) / progress.total);
    return {
      icon: 'sync',
      text: t('sync.progress', { percent }),
      isNotable: true,
      action: details,
    };
  }
  if (hasCode(error, 'offline', 'unreachable', 'unknown-host', 'timeout')) {
    return { icon: 'offline', text: t('sync.offline'), isNotable: true, action };
  }
  if (hasCode(error, 'server-error')) return { ...failure, text: t('sync.serverError'), action };
  if (error) return { ...failure, text: t('sync.failed'), action: details };
  if (problems.length > 0)
    return { ...failure, text: t('sync.problems', { count: problems.length }), action: details };
  if (heldDeletions) {
    const toList = { label: t('sync.details'), onPress: () => router.navigate('/') };
    return { icon: 'alert', isError: true, text: t('sync.held.status'), action: toList };
  }
  if (files > 0) return { icon: 'sync', text: t('sync.files', { count: files }), action };
  if (pending > 0) return { icon: 'pending', text: t('sync.pending', { count: pending }), action };
  return lastSyncAt
    ? { icon: 'synced', text: t('sync.synced'), action }
    : { icon: 'sync', text: t('sync.syncing'), action };
}
