import type { Operator } from '@shn/core';
import { quotaTextSchema, type AccountChange, type AccountSummary } from '@shn/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Devices } from '../account/Devices';
import { newPasswordFields } from '../account/fields';
import { Storage } from '../account/Storage';
import { useRefresh } from '../account/use-server-data';
import { useAttempt } from '../actions/use-attempt';
import { useConfirm } from '../dialogs/confirm';
import { usePrompt } from '../dialogs/prompt';
import { size } from '../theme/tokens';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Pane } from '../ui/Pane';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { VERBATIM } from '../ui/TextField';
import { useToast } from '../ui/toast';
import { useBackButton } from '../ui/use-back-button';

interface Props {
  operator: Operator;
  account: AccountSummary;
  onClose: () => void;
}

const asTyped = (bytes: number) =>
  bytes % 2 ** 30 === 0 ? `${bytes / 2 ** 30} GB` : `${Math.ceil(bytes / 2 ** 20)} MB`;

export function AccountDetails({ operator, account, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const confirm = useConfirm();
  const toast = useToast();
  const { attempt } = useAttempt();
  const refresh = useRefresh();
  const { id, email, isAdmin, isDisabled, hasTotp, quotaBytes } = account;
  useBackButton(true, onClose);
  const changeTo = (change: AccountChange) => () =>
    attempt(() => operator.changeAccount(id, change).then(refresh), JSON.stringify(change));

  const setQuota = () =>
    void prompt({
      title: t('admin.setQuota'),
      action: t('common.save'),
      fields: {
        quota: {
          ...VERBATIM,
          label: t('admin.quota'),
          hint: t('admin.quotaHint'),
          initial: quotaBytes ? asTyped(quotaBytes) : '',
          selectTextOnFocus: true,
          autoFocus: true,
          check: (text) => !quotaTextSchema.safeParse(text).success && t('admin.quotaHint'),
        },
      },
      submit: ({ quota }) =>
        operator.changeAccount(id, { quotaBytes: quotaTextSchema.parse(quota) }),
    }).then(refresh);
  const resetPassword = () =>
    void prompt({
      title: t('admin.resetPassword'),
      action: t('common.save'),
      intro: <Text color="muted">{t('admin.resetEffect')}</Text>,
      fields: newPasswordFields(t),
      async submit({ newPassword }) {
        await operator.changeAccount(id, { password: newPassword });
        toast({ message: t('security.passwordChanged') });
      },
    }).then(refresh);
  const remove = async () => {
    const title = t('admin.deleteTitle', { email });
    if (await confirm({ title, message: t('admin.deleteMessage'), action: t('admin.delete') })) {
      await operator.deleteAccount(id).then(refresh);
    }
  };

  return (
    <Pane>
      <Bar
        title={email}
        leading={<IconButton icon="back" label={t('common.back')} onPress={onClose} />}
      />
      <Column width={size.settings}>
        <Storage account={account}>
          <Buttons>
            <Button label={t('admin.setQuota')} onPress={setQuota} />
          </Buttons>
        </Storage>
        <Devices
          devices={account.devices}
          signOut={(device) => operator.signOutDevice(id, device)}
        />
        <Section title={t('admin.access')}>
          <Rows>
            <Row icon="lock" label={t('admin.resetPassword')} onPress={resetPassword} />
            {hasTotp && (
              <Row
                icon="device"
                label={t('admin.resetTotp')}
                onPress={changeTo({ hasTotp: false })}
              />
            )}
            <Row
              icon="operator"
              label={t(isAdmin ? 'admin.demote' : 'admin.promote')}
              onPress={changeTo({ isAdmin: !isAdmin })}
            />
            <Row
              icon={isDisabled ? 'account' : 'accountDisabled'}
              label={t(isDisabled ? 'admin.enable' : 'admin.disable')}
              detail={isDisabled ? undefined : t('admin.disableDetail')}
              onPress={changeTo({ isDisabled: !isDisabled })}
            />
            <Row isDanger icon="trash" label={t('admin.delete')} onPress={() => attempt(remove)} />
          </Rows>
        </Section>
      </Column>
    </Pane>
  );
}
