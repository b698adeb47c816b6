import { hasCode } from '@shn/core';
import { emailSchema, LIMITS, newPasswordSchema } from '@shn/protocol';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../actions/use-form';
import { useConnection, useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { showList } from '../navigation/places';
import { host } from '../platform/host';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';
import { TextField, VERBATIM } from '../ui/TextField';
import { AccountForm } from './AccountForm';
import { useEnterApp } from './use-enter-app';
import { useSignInAnswers } from './use-sign-in-answers';
import { WayBack } from './WayBack';

/** Where the one-time link that a new server prints leads. */
export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useCore();
  const enterApp = useEnterApp();
  const answers = useSignInAnswers();
  const { '#': code = '' } = useLocalSearchParams<{ '#'?: string }>();
  const url = host.ownServerUrl ?? '';
  const [isSpent, setSpent] = useState(false);
  const passwordHint = t('account.passwordHint', { count: LIMITS.passwordLength.min });
  const form = useForm({
    initial: { email: '', password: '', again: '' },
    validate: ({ email, password, again }) => ({
      email: !emailSchema.safeParse(email).success && t('account.emailInvalid'),
      password: !newPasswordSchema.safeParse(password).success && passwordHint,
      again: again !== password && t('account.passwordsDiffer'),
    }),
    submit: ({ email, password }) =>
      account
        .setUpServer({ url, code, email, password }, answers)
        .then(enterApp, (error: unknown) => {
          if (!hasCode(error, 'forbidden')) throw error;
          setSpent(true);
        }),
    explain: (error) => ({ form: describeError(t, error) }),
  });
  if (!url) return <Redirect href="/connect" />;
  if (isSpent) return <Spent />;

  const newPassword = { secureTextEntry: true, autoComplete: 'new-password', ...VERBATIM } as const;
  return (
    <AccountForm kind="setup" form={form}>
      <TextField
        label={t('account.email')}
        inputMode="email"
        autoComplete="username"
        autoFocus
        {...VERBATIM}
        {...form.field('email')}
      />
      <TextField
        label={t('account.password')}
        hint={passwordHint}
        {...newPassword}
        {...form.field('password')}
      />
      <TextField label={t('account.passwordAgain')} {...newPassword} {...form.field('again')} />
    </AccountForm>
  );
}

function Spent() {
  const { t } = useTranslation();
  const action =
    useConnection()?.isExpired === false
      ? { label: t('places.all'), onPress: () => showList({}) }
      : { label: t('account.connect.submit'), onPress: () => router.replace('/connect') };
  return (
    <Pane>
      <WayBack />
      <EmptyState
        icon="link"
        title={t('account.setup.spent')}
        advice={t('account.setup.spentAdvice')}
        action={{ kind: 'primary', ...action }}
      />
    </Pane>
  );
}
