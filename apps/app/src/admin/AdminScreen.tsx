import { hasCode, type Operator } from '@shn/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../account/AccountForm';
import { checkSignIn, signInFieldAtFault, SignInFields } from '../account/SignInFields';
import { useServerData } from '../account/use-server-data';
import { useForm } from '../actions/use-form';
import { useConnection, useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { Pane } from '../ui/Pane';
import { Console } from './Console';

/** Uses the device's own session if that is an operator's, and otherwise asks for one. */
export function AdminScreen(): ReactNode {
  const { account } = useCore();
  const connection = useConnection();
  const own = useServerData(
    'operator',
    async () => (await account.asOperator().catch(log.failed('acting as operator'))) ?? null,
  );
  const [signedIn, setSignedIn] = useState<Operator | null>(null);
  const [operator, url] = [signedIn ?? own.data, connection?.url ?? host.ownServerUrl];

  if (!url) return <Redirect href="/connect" />;
  if (own.isPending) return <Pane>{null}</Pane>;
  if (!operator) return <SignIn url={url} onSignedIn={setSignedIn} />;
  const end = () => {
    setSignedIn(null);
    void own.refetch();
  };
  return <Console operator={operator} onEnded={end} />;
}

function SignIn({ url, onSignedIn }: { url: string; onSignedIn: (operator: Operator) => void }) {
  const { t } = useTranslation();
  const { account } = useCore();
  const form = useForm({
    initial: { email: '', password: '', otp: '' },
    validate: (values) => checkSignIn(t, values),
    submit: (values) => account.signInAsOperator({ url, ...values }).then(onSignedIn),
    explain: (error) => ({
      [signInFieldAtFault(error)]: hasCode(error, 'forbidden')
        ? t('admin.notOperator')
        : describeError(t, error),
    }),
  });
  return (
    <AccountForm kind="admin" form={form}>
      <SignInFields field={form.field} />
    </AccountForm>
  );
}
