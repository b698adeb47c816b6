import type { AccountSummary } from '@shn/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fileSize } from '../i18n/numbers';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function describeStorage(t: TFunction, { usedBytes, quotaBytes }: AccountSummary): string {
  const used = fileSize(usedBytes);
  return quotaBytes
    ? t('security.usedOf', { used, quota: fileSize(quotaBytes) })
    : t('security.used', { used });
}

export function Storage({
  account,
  children,
}: {
  account: AccountSummary;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { usedBytes, quotaBytes } = account;
  return (
    <Section title={t('security.storage')}>
      <Text>{describeStorage(t, account)}</Text>
      {quotaBytes !== null && (
        <ProgressBar label={t('security.storage')} done={usedBytes / quotaBytes} />
      )}
      {children}
    </Section>
  );
}
