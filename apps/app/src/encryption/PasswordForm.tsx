import { hasCode, ratePassword } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../actions/use-form';
import { describeError } from '../i18n/describe-error';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { TextField, VERBATIM } from '../ui/TextField';

interface Props {
  /** What proves that the user may do this. With nothing, encryption is not on yet. */
  asks?: 'password' | 'passwordOrKey';
  /** Whether the user also chooses a new master password. */
  choosesNew?: boolean;
  action: Pick<ButtonProps, 'label' | 'kind'>;
  submit: (typed: { current: string; chosen: string }) => Promise<unknown>;
  onCancel?: () => void;
}

const SECRET = { secureTextEntry: true, ...VERBATIM };

function fieldAtFault(error: Error) {
  if (hasCode(error, 'same-password')) return 'chosen';
  return hasCode(error, 'wrong-master-password') ? 'current' : 'form';
}

/** The fields and button of anything that takes the master password, or sets it. */
export function PasswordForm({ asks, choosesNew, action, submit, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initial: { current: '', chosen: '', again: '' },
    validate: ({ current, chosen, again }) => ({
      current: !!asks && !current && t('errors.empty-password'),
      chosen: choosesNew && !chosen && t('errors.empty-password'),
      again: again !== chosen && t('account.passwordsDiffer'),
    }),
    submit,
    explain: (error) => ({
      // Unlike an edit, a change of keys cannot wait for the network.
      [fieldAtFault(error)]: hasCode(error, 'offline')
        ? t('encryption.needsServer')
        : describeError(t, error),
    }),
  });
  const { chosen } = form.values;

  return (
    <>
      {asks && (
        <TextField
          label={t(`encryption.fields.${asks}`)}
          autoFocus
          {...SECRET}
          {...form.field('current')}
        />
      )}
      {choosesNew && (
        <>
          <TextField
            label={t(asks ? 'encryption.fields.newPassword' : 'encryption.fields.password')}
            hint={t(
              chosen ? `encryption.strength.${ratePassword(chosen)}` : 'encryption.strength.none',
            )}
            autoComplete="new-password"
            {...SECRET}
            {...form.field('chosen')}
          />
          <TextField
            label={t('account.passwordAgain')}
            autoComplete="new-password"
            {...SECRET}
            {...form.field('again')}
          />
        </>
      )}
      {!!form.error && <Banner isError message={form.error} />}
      <Buttons>
        <Button kind="primary" {...action} isBusy={form.isBusy} onPress={form.submit} />
        {onCancel && <Button label={t('common.cancel')} onPress={onCancel} />}
      </Buttons>
    </>
  );
}
