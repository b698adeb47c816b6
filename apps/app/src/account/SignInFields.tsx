import { hasCode } from '@shn/core';
import { emailSchema } from '@shn/protocol';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../actions/use-form';
import { TextField, VERBATIM } from '../ui/TextField';

type Name = 'email' | 'password' | 'otp';

export function checkSignIn(
  t: TFunction,
  { email, password }: Record<Name, string>,
): Partial<Record<Name, string | false>> {
  return {
    email: !emailSchema.safeParse(email).success && t('account.emailInvalid'),
    password: !password && t('account.passwordMissing'),
  };
}

export function signInFieldAtFault(error: Error): Name | 'form' {
  if (hasCode(error, 'wrong-credentials')) return 'password';
  return hasCode(error, 'code-required', 'wrong-code') ? 'otp' : 'form';
}

/** The field for a code appears once the server has asked for one. */
export function SignInFields({ field }: Pick<Form<Name>, 'field'>): ReactNode {
  const { t } = useTranslation();
  const [needsCode, setNeedsCode] = useState(false);
  if (field('otp').error && !needsCode) setNeedsCode(true);
  return (
    <>
      <TextField
        label={t('account.email')}
        inputMode="email"
        autoComplete="username"
        {...VERBATIM}
        {...field('email')}
      />
      <TextField
        label={t('account.password')}
        secureTextEntry
        autoComplete="current-password"
        {...VERBATIM}
        {...field('password')}
      />
      {needsCode && (
        <TextField
          label={t('security.totp.code')}
          autoComplete="one-time-code"
          autoFocus
          maxLength={40}
          {...VERBATIM}
          {...field('otp')}
        />
      )}
    </>
  );
}
