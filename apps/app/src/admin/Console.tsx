import { hasCode, type Operator } from '@shn/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadState, useServerData } from '../account/use-server-data';
import { useAttempt } from '../actions/use-attempt';
import { BackButton } from '../navigation/BackButton';
import { size } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Column } from '../ui/Column';
import { Pane } from '../ui/Pane';
import { AccountDetails } from './AccountDetails';
import { Accounts } from './Accounts';
import { Backups, Jobs } from './Upkeep';

const TABS = ['accounts', 'jobs', 'backups'] as const;
const POLL_MS = 2000;

export function Console({
  operator,
  onEnded,
}: {
  operator: Operator;
  onEnded: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const [tab, setTab] = useState<(typeof TABS)[number]>('accounts');
  const [openId, setOpenId] = useState<string>();
  const accounts = useServerData('accounts', () => operator.accounts());
  const upkeep = useServerData(
    'upkeep',
    () => operator.upkeep(),
    tab === 'accounts' ? undefined : POLL_MS,
  );

  const hasEnded = hasCode(accounts.error ?? upkeep.error, 'unauthorized', 'forbidden');
  const end = useEffectEvent(onEnded);
  useEffect(() => {
    if (hasEnded) end();
  }, [hasEnded]);

  const open = accounts.data?.find(({ id }) => id === openId);
  if (open)
    return (
      <AccountDetails operator={operator} account={open} onClose={() => setOpenId(undefined)} />
    );

  const isFailing = upkeep.data?.jobs.some(
    ({ failures: [latest], lastDoneAt }) => latest && latest.at > (lastDoneAt ?? ''),
  );
  return (
    <Pane>
      <Bar title={t('admin.title')} leading={<BackButton />}>
        {operator.isTemporary && (
          <Button
            kind="quiet"
            label={t('settings.signOut')}
            onPress={() => attempt(() => operator.close().finally(onEnded))}
          />
        )}
      </Bar>
      <Column width={size.settings}>
        <Choice
          label={t('admin.section')}
          options={TABS.map((value) => ({ value, label: t(`admin.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {isFailing && tab !== 'jobs' && (
          <Banner
            isError
            message={t('admin.jobs.failing')}
            actions={[{ label: t('admin.jobs.show'), onPress: () => setTab('jobs') }]}
          />
        )}
        <ReadState query={tab === 'accounts' ? accounts : upkeep} />
        {tab === 'accounts' && accounts.data && (
          <Accounts operator={operator} accounts={accounts.data} onOpen={setOpenId} />
        )}
        {tab === 'jobs' && upkeep.data && <Jobs operator={operator} {...upkeep.data} />}
        {tab === 'backups' && upkeep.data && <Backups operator={operator} {...upkeep.data} />}
      </Column>
    </Pane>
  );
}
