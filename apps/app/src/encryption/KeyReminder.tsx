import type { KeyChange } from '@shn/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { Banner } from '../ui/Banner';
import { useKeyNotices } from './queries';

/** Above a list: asks until the recovery key is saved, and tells of a change that seemed to fail. */
export function KeyReminder(): ReactNode {
  const { t } = useTranslation();
  const { lateChange, unsavedRecoveryKey } = useKeyNotices() ?? {};
  const show = { label: t('encryption.recovery.show'), onPress: () => router.push('/encryption') };
  return (
    <>
      {lateChange && <LateChange change={lateChange} />}
      {!!unsavedRecoveryKey && (
        <Banner icon="lock" message={t('encryption.recovery.unsaved')} actions={[show]} />
      )}
    </>
  );
}

export function LateChange({ change }: { change: KeyChange }): ReactNode {
  const { t } = useTranslation();
  const { encryption } = useCore();
  const { attempt } = useAttempt();
  const dismiss = () => attempt(() => encryption.dismissLateChange());
  return (
    <Banner
      icon="lock"
      message={t(`encryption.late.${change}`)}
      actions={[{ label: t('encryption.late.dismiss'), onPress: dismiss }]}
    />
  );
}
