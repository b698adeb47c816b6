import { isLoopback } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../core/hooks';
import { useNoteCount } from '../note-list/queries';
import { host } from '../platform/host';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { TextField, VERBATIM } from '../ui/TextField';
import { AccountForm } from './AccountForm';
import { useOwner } from './queries';
import { SignInFields } from './SignInFields';
import { useSignInForm } from './use-sign-in-form';

const leavesDeviceUnencrypted = (url: string) => /^\s*http:\/\/./i.test(url) && !isLoopback(url);

export function ConnectScreen(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const owner = useOwner();
  const localNotes = useNoteCount({ kind: 'all' });
  // From the code that another device shows. The web app signs in to its own server.
  const params = useLocalSearchParams<{ url?: string; email?: string }>();
  const scanned = host.ownServerUrl ? {} : params;
  const form = useSignInForm({
    url: scanned.url ?? connection?.url ?? host.ownServerUrl ?? '',
    email: scanned.email ?? connection?.email,
  });
  const { url } = form.values;

  return (
    <AccountForm kind="connect" form={form}>
      {connection?.isExpired && <Banner icon="server" message={t('errors.unauthorized')} />}
      <TextField
        label={t('account.url')}
        placeholder={t('account.urlExample')}
        inputMode="url"
        {...VERBATIM}
        {...form.field('url')}
      />
      {leavesDeviceUnencrypted(url) && <Banner isError message={t('account.plainHttp')} />}
      <SignInFields field={form.field} />
      {!!localNotes && owner === null && (
        <Text variant="small" color="muted">
          {t('account.connect.localNotes', { count: localNotes })}
        </Text>
      )}
    </AccountForm>
  );
}
