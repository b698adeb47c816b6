import type { Operator } from '@shn/core';
import type { AccountSummary } from '@shn/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../account/Fact';
import { emailField, newPasswordFields } from '../account/fields';
import { describeStorage } from '../account/Storage';
import { useRefresh } from '../account/use-server-data';
import { usePrompt } from '../dialogs/prompt';
import { fileSize } from '../i18n/numbers';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Text } from '../ui/Text';
import { TextField, VERBATIM } from '../ui/TextField';

const SEARCH_FROM = 10;
const MOST_SHOWN = 100;

interface Props {
  operator: Operator;
  accounts: AccountSummary[];
  onOpen: (id: string) => void;
}

export function Accounts({ operator, accounts, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const refresh = useRefresh();
  const [search, setSearch] = useState('');
  const found = accounts.filter(({ email }) => email.includes(search.trim().toLowerCase()));
  const used = fileSize(accounts.reduce((sum, { usedBytes }) => sum + usedBytes, 0));

  const add = () =>
    void prompt({
      title: t('admin.add'),
      action: t('common.create'),
      fields: { email: emailField(t), ...newPasswordFields(t) },
      submit: ({ email, newPassword }) => operator.createAccount({ email, password: newPassword }),
    }).then(refresh);
  const describe = (account: AccountSummary) =>
    [
      account.isDisabled && t('admin.disabled'),
      account.isAdmin && t('admin.operator'),
      describeStorage(t, account),
      t('admin.deviceCount', { count: account.devices.length }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <Fact label={t('admin.totals', { count: accounts.length, used })}>
        <Button kind="primary" label={t('admin.add')} onPress={add} />
      </Fact>
      {(accounts.length >= SEARCH_FROM || !!search) && (
        <TextField label={t('admin.find')} value={search} onChangeText={setSearch} {...VERBATIM} />
      )}
      <Rows>
        {found.slice(0, MOST_SHOWN).map((account) => (
          <Row
            key={account.id}
            icon={account.isDisabled ? 'accountDisabled' : account.isAdmin ? 'operator' : 'account'}
            label={account.email}
            detail={describe(account)}
            trailing={<Icon name="next" />}
            onPress={() => onOpen(account.id)}
          />
        ))}
      </Rows>
      {found.length === 0 && <Text color="muted">{t('admin.noMatch')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">{t('admin.more', { count: found.length - MOST_SHOWN })}</Text>
      )}
    </>
  );
}
