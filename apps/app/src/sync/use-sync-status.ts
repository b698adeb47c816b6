import { hasCode } from '@shn/core';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCore } from '../core/hooks';
import { useEncryptionStatus } from '../encryption/queries';
import { log } from '../platform/log';
import type { ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { useHasUnsavedText, useStuckFiles, useSyncStanding } from './queries';

export interface SyncStatus {
  icon: IconName;
  text: string;
  /** Why syncing has stopped, if it has. */
  error?: Error;
  /** Worth a banner where the sidebar is out of sight. */
  isNotable?: boolean;
  isError?: boolean;
  /** What the user can do about it. */
  action: ButtonProps;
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
  const { error: syncError, progress } = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const fileError = useSyncExternalStore(
    attachments.subscribe,
    () => attachments.getActivity().error,
  );
  const error = syncError ?? fileError ?? undefined;
  const moving = useSyncExternalStore(
    attachments.subscribe,
    () => attachments.getActivity().remaining,
  );
  const standing = useSyncStanding();
  const { problems = [], pendingFiles = 0, awaitedFiles = 0 } = standing ?? {};
  const stuck = problems.length + useStuckFiles().length;
  const pending = Math.max(standing?.pending ?? 0, Number(useHasUnsavedText()));
  const { mode, incidents = [], unverifiedItems = 0, conversion } = useEncryptionStatus() ?? {};
  const signIn = { label: t('sync.signIn'), onPress: () => router.push('/connect') };
  const details = { label: t('sync.details'), onPress: () => router.navigate('/settings') };
  const action = { label: t('sync.now'), onPress: () => void syncNow() };
  const failure = { icon: 'alert', isNotable: true, isError: true, error } as const;

  if (!connection) return { icon: 'device', text: t('sync.local'), action: signIn };
  if (connection.isExpired) return { ...failure, text: t('sync.signedOut'), action: signIn };
  const toKeys = {
    label: t(mode === 'locked' ? 'encryption.locked.unlock' : 'sync.details'),
    onPress: () => router.navigate('/encryption'),
  };
  if (mode === 'locked' || mode === 'decrypt-requested') {
    return { ...failure, icon: 'lock', text: t(`encryption.status.${mode}`), action: toKeys };
  }
  // While another device converts the account, items in the clear are to be expected.
  if (unverifiedItems > 0 && conversion && incidents.length === 0)
    return { icon: 'sync', text: t('encryption.converted.on', { ...conversion }), action: toKeys };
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
    return { icon: 'offline', text: t('sync.offline'), isNotable: true, error, action };
  }
  if (hasCode(error, 'app-outdated'))
    return { ...failure, text: t('sync.appOutdated'), action: details };
  if (hasCode(error, 'server-outdated'))
    return { ...failure, text: t('sync.serverOutdated'), action: details };
  if (hasCode(error, 'server-error')) return { ...failure, text: t('sync.serverError'), action };
  const isFull = problems.some(({ problem, owner }) => problem === 'quota-exceeded' && !owner);
  if (isFull || hasCode(error, 'quota-exceeded'))
    return { ...failure, text: t('sync.full'), action: details };
  if (error) return { ...failure, text: t('sync.failed'), action: details };
  if (stuck > 0) return { ...failure, text: t('sync.problems', { count: stuck }), action: details };
  const toList = { label: t('sync.details'), onPress: () => router.navigate('/') };
  if (standing?.heldDeletions)
    return { icon: 'alert', isError: true, text: t('sync.held.status'), action: toList };
  if (standing?.withheldNotes)
    return { icon: 'device', text: t('sharing.kept.status'), action: toList };
  if (standing?.awaitingOwners)
    return { icon: 'pending', text: t('sharing.awaitingOwners'), action };
  const files = Math.max(moving, pendingFiles);
  if (files > 0) return { icon: 'sync', text: t('sync.files', { count: files }), action };
  if (pending > 0) return { icon: 'pending', text: t('sync.pending', { count: pending }), action };
  if (awaitedFiles > 0) return { icon: 'pending', text: t('sync.awaitedFiles'), action };
  return standing?.isSynced
    ? { icon: 'synced', text: t('sync.synced'), action }
    : { icon: 'sync', text: t('sync.syncing'), action };
}
