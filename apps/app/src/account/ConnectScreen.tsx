import { hasCode } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { useNoteCount } from '../note-list/queries';
import { host } from '../platform/host';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/use-form';
import { AccountForm, VERBATIM } from './AccountForm';
import { checkSignIn, signInFieldAtFault, SignInFields } from './SignInFields';
import { useEnterApp } from './use-enter-app';

const LEAVES_DEVICE_UNENCRYPTED = /^\s*http:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])([:/]|$))./i;

function fieldAtFault(error: Error) {
  return hasCode(error, 'invalid-url', 'not-a-notes-server', 'unreachable', 'timeout')
    ? 'url'
    : signInFieldAtFault(error);
}

export function ConnectScreen(): ReactNode {
  const [{ t }, { account }, connection, enterApp] = [
    useTranslation(),
    useCore(),
    useConnection(),
    useEnterApp(),
  ];
  const localNotes = useNoteCount({ kind: 'all' });
  const form = useForm({
    initial: {
      url: connection?.url ?? host.ownServerUrl ?? '',
      email: connection?.email ?? '',
      password: '',
      otp: '',
    },
    validate: ({ url, ...values }) => ({
      url: !url.trim() && t('errors.invalid-url'),
      ...checkSignIn(t, values),
    }),
    submit: (credentials) => account.signIn(credentials).then(enterApp),
    explain: (error) => ({ [fieldAtFault(error)]: describeError(t, error) }),
  });
  const { url, email } = form.values;
  const isSameAccount = connection?.url === url && connection.email === email;

  return (
    <AccountForm kind="connect" form={form}>
      <TextField
        label={t('account.url')}
        placeholder={t('account.urlExample')}
        hint={LEAVES_DEVICE_UNENCRYPTED.test(url) ? t('account.plainHttp') : undefined}
        inputMode="url"
        {...VERBATIM}
        {...form.field('url')}
      />
      <SignInFields field={form.field} />
      {!!localNotes && !isSameAccount && (
        <Text variant="small" color="muted">
          {t('account.connect.localNotes', { count: localNotes })}
        </Text>
      )}
    </AccountForm>
  );
}
