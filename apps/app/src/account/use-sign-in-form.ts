import { hasCode } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '../actions/use-form';
import { useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { checkSignIn, signInFieldAtFault } from './SignInFields';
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

interface Start {
  url: string;
  email?: string;
  /** The address has no field, so what is wrong with it is said of the whole form. */
  isUrlFixed?: boolean;
}

/** Connects this device to an account, and goes on to its notes. */
export function useSignInForm({
  url,
  email = '',
  isUrlFixed,
}: Start): Form<'url' | 'email' | 'password' | 'otp'> {
  const { t } = useTranslation();
  const { account } = useCore();
  const enterApp = useEnterApp();
  const answers = useSignInAnswers();
  const fieldAtFault = (error: Error) =>
    !isUrlFixed && hasCode(error, ...ABOUT_THE_ADDRESS) ? 'url' : signInFieldAtFault(error);
  return useForm({
    initial: { url, email, password: '', otp: '' },
    validate: (values) => ({
      url: !values.url.trim() && t('errors.invalid-url'),
      ...checkSignIn(t, values),
    }),
    submit: (credentials) => account.signIn(credentials, answers).then(enterApp),
    explain: (error) => ({ [fieldAtFault(error)]: describeError(t, error) }),
  });
}
