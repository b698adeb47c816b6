import { DOWNLOAD_CHOICES, type Connection } from '@shn/core';
import { router } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwner } from '../account/queries';
import { SetAsideList } from '../account/SetAsideList';
import { useRemoveNotes } from '../account/use-remove-notes';
import { useConnection, useCore, useSettings } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { EvictionStatus } from '../eviction/EvictionNotice';
import { dateAndTime } from '../i18n/dates';
import { describeError } from '../i18n/describe-error';
import { PushSwitch } from '../reminders/push';
import { LinkRow } from '../setting-rows/LinkRow';
import { MenuRow } from '../setting-rows/MenuRow';
import { useSyncStanding } from '../sync/queries';
import { SyncProblems } from '../sync/SyncProblems';
import { useSyncNow, useSyncStatus } from '../sync/use-sync-status';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AdminRow } from './AdminRow';
import { ConnectPhoneRow } from './ConnectPhoneRow';
import { IntervalField } from './IntervalField';

const connect = () => router.push('/connect');

export function ServerSection(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const owner = useOwner();
  return (
    <Section title={t('settings.server')}>
      {connection ? (
        <Connected connection={connection} />
      ) : (
        <>
          <Text color="muted">{t('settings.notConnected')}</Text>
          {owner && (
            <Text color="muted">
              {t('account.belongTo', { email: owner.email, url: owner.url })}
            </Text>
          )}
          <Buttons>
            <Button kind="primary" label={t('welcome.connect')} onPress={connect} />
          </Buttons>
        </>
      )}
      <EvictionStatus />
      <SetAsideList />
    </Section>
  );
}

function Connected({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { account, settings, sync } = useCore();
  const menu = useMenu();
  const { removeNotes, isRemoving } = useRemoveNotes();
  const status = useSyncStatus();
  const standing = useSyncStanding();
  const syncNow = useSyncNow();
  const { downloads } = useSettings();
  const { isRunning } = useSyncExternalStore(sync.subscribe, sync.getActivity);

  const signOut = () =>
    menu(t('settings.signOut'), [
      { label: t('settings.signOutKeep'), icon: 'signOut', run: () => account.signOut() },
      { label: t('settings.signOutErase'), icon: 'trash', isDanger: true, run: removeNotes },
    ]);

  return (
    <>
      <View>
        <Text>{connection.email}</Text>
        <Text variant="small" color="muted">
          {connection.url}
        </Text>
        {standing?.lastSyncAt && (
          <Text variant="small" color="muted">
            {t('sync.last', { time: dateAndTime(standing.lastSyncAt) })}
          </Text>
        )}
      </View>
      <Banner
        icon={status.icon}
        isError={status.isError}
        message={status.error ? describeError(t, status.error) : status.text}
      />
      <SyncProblems />
      <Buttons>
        {connection.isExpired ? (
          <Button kind="primary" label={t('sync.signIn')} onPress={connect} />
        ) : (
          <Button label={t('sync.now')} isBusy={isRunning} onPress={() => void syncNow()} />
        )}
        <Button label={t('settings.signOut')} isBusy={isRemoving} onPress={signOut} />
      </Buttons>
      {!connection.isExpired && (
        <LinkRow
          icon="account"
          label={t('security.title')}
          detail={t('security.settingsDetail')}
          to="/account"
        />
      )}
      {!connection.isExpired && <AdminRow />}
      <ConnectPhoneRow connection={connection} />
      <MenuRow
        icon="attachment"
        label={t('settings.downloads')}
        options={DOWNLOAD_CHOICES.map((value) => ({
          value,
          label: t(`settings.downloadChoices.${value}`),
        }))}
        value={downloads}
        onChange={(choice) => settings.update({ downloads: choice }).then(syncNow)}
      />
      <IntervalField />
      <PushSwitch />
    </>
  );
}
