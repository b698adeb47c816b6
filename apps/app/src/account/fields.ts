import { hasCode } from '@shn/core';
import { emailSchema, LIMITS, newPasswordSchema } from '@shn/protocol';
import type { TFunction } from 'i18next';
import type { Field } from '../dialogs/prompt';
import { VERBATIM } from '../ui/TextField';

export function emailField(t: TFunction): Field {
  return {
    ...VERBATIM,
    label: t('account.email'),
    inputMode: 'email',
    autoFocus: true,
    check: (text) => !emailSchema.safeParse(text).success && t('account.emailInvalid'),
    explain: (error) => hasCode(error, 'email-taken') && t('errors.email-taken'),
  };
}

export function currentPasswordField(t: TFunction): Field {
  return {
    ...VERBATIM,
    label: t('security.currentPassword'),
    secureTextEntry: true,
    autoComplete: 'current-password',
    check: (text) => !text && t('account.passwordMissing'),
    explain: (error) => hasCode(error, 'wrong-credentials') && t('security.wrongPassword'),
  };
}

export function newPasswordFields(t: TFunction): Record<'newPassword' | 'again', Field> {
  const hint = t('account.passwordHint', { count: LIMITS.passwordLength.min });
  const secret = { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' } as const;
  return {
    newPassword: {
      ...secret,
      label: t('security.newPassword'),
      hint,
      check: (text) => !newPasswordSchema.safeParse(text).success && hint,
    },
    again: {
      ...secret,
      label: t('account.passwordAgain'),
      check: (text, { newPassword }) => text !== newPassword && t('account.passwordsDiffer'),
    },
  };
}
