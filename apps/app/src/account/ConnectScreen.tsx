import { hasCode, isLoopback } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../actions/use-form';
import { useConnection, useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { useNoteCount } from '../note-list/queries';
import { host } from '../platform/host';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { TextField, VERBATIM } from '../ui/TextField';
import { AccountForm } from './AccountForm';
import { useOwner } from './queries';
import { checkSignIn, signInFieldAtFault, SignInFields } from './SignInFields';
import { useEnterApp } from './use-enter-app';
import { useSignInAnswers } from './use-sign-in-answers';

const ABOUT_THE_ADDRESS = [
  'invalid-url',
  'unknown-host',
  'untrusted-certificate',
  'unreachable',
  'timeout',
  'not-a-notes-server',
] as const;

const leavesDeviceUnencrypted = (url: string) => /^\s*http:\/\/./i.test(url) && !isLoopback(url);

function fieldAtFault(error: Error) {
  return hasCode(error, ...ABOUT_THE_ADDRESS) ? 'url' : signInFieldAtFault(error);
}

export function ConnectScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useCore();
  const connection = useConnection();
  const enterApp = useEnterApp();
  const answers = useSignInAnswers();
  const owner = useOwner();
  const localNotes = useNoteCount({ kind: 'all' });
  // From the code that another device shows. The web app signs in to its own server.
  const params = useLocalSearchParams<{ url?: string; email?: string }>();
  const scanned = host.ownServerUrl ? {} : params;
  const form = useForm({
    initial: {
      url: scanned.url ?? connection?.url ?? host.ownServerUrl ?? '',
      email: scanned.email ?? connection?.email ?? '',
      password: '',
      otp: '',
    },
    validate: ({ url, ...values }) => ({
      url: !url.trim() && t('errors.invalid-url'),
      ...checkSignIn(t, values),
    }),
    submit: (credentials) => account.signIn(credentials, answers).then(enterApp),
    explain: (error) => ({ [fieldAtFault(error)]: describeError(t, error) }),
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
