import type { EncryptionStatus } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { dateAndTime } from '../i18n/dates';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Section } from '../ui/Section';

/** What the server has done that it should not have. */
export function Warnings({
  status: { incidents, unverifiedItems, mode },
}: {
  status: EncryptionStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { encryption } = useCore();
  const { attempt } = useAttempt();
  const confirm = useConfirm();
  if (incidents.length === 0 && unverifiedItems === 0) return null;

  const decision = (choice: 'accept' | 'discard', act: () => Promise<void>) => {
    const question = t(`encryption.unverified.${choice}`, { returnObjects: true });
    return {
      label: question.action,
      onPress: () => attempt(async () => (await confirm(question)) && act()),
    };
  };
  const decisions = [
    decision('accept', () => encryption.acceptUnverified()),
    decision('discard', () => encryption.discardUnverified()),
  ];

  return (
    <Section title={t('encryption.warnings')}>
      {incidents.map(({ kind, lastAt }) => (
        <Banner
          key={kind}
          isError={kind !== 'rolled-back'}
          message={`${t(`encryption.incidents.${kind}`)} (${dateAndTime(lastAt)})`}
        />
      ))}
      {unverifiedItems > 0 && (
        <Banner
          message={t('encryption.unverified.count', { count: unverifiedItems })}
          actions={mode === 'on' ? decisions : []}
        />
      )}
      {incidents.length > 0 && (
        <Buttons>
          <Button
            label={t('encryption.dismiss')}
            onPress={() => attempt(() => encryption.dismissIncidents(), 'dismiss')}
          />
        </Buttons>
      )}
    </Section>
  );
}
