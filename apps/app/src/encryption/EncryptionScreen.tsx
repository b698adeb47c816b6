import type { EncryptionStatus } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { goBack } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { AffectedShares } from '../sharing/AffectedShares';
import { size } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Column } from '../ui/Column';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';
import { Conversion } from './Conversion';
import { KeyControls } from './KeyControls';
import { LateChange } from './KeyReminder';
import { PasswordForm } from './PasswordForm';
import { useEncryptionStatus, useKeyNotices } from './queries';
import { RecoveryKey } from './RecoveryKey';
import { Warnings } from './Warnings';

export function EncryptionScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useEncryptionStatus();
  const notices = useKeyNotices();
  return (
    <Screen title={t('encryption.title')} isNested>
      {status && notices && (
        <Column width={size.settings}>
          <Conversion status={status} />
          <Warnings status={status} />
          {notices.lateChange && <LateChange change={notices.lateChange} />}
          {notices.unsavedRecoveryKey ? (
            <RecoveryKey recoveryKey={notices.unsavedRecoveryKey} />
          ) : (
            <Controls key={`${status.mode} ${notices.lateChange}`} status={status} />
          )}
        </Column>
      )}
    </Screen>
  );
}

function Controls({ status }: { status: EncryptionStatus }) {
  const { t } = useTranslation();
  const { encryption } = useCore();
  const { attempt } = useAttempt();
  const toast = useToast();
  const { mode, key, lockedNotes, isKeyReplaced } = status;

  if (mode === 'on' && key) return <KeyControls masterKey={key} />;
  if (mode === 'decrypt-requested') {
    return (
      <Section title={t('encryption.requested.title')}>
        <Text color="muted">{t('encryption.requested.advice')}</Text>
        <Buttons>
          <Button
            kind="primary"
            label={t('encryption.requested.keep')}
            onPress={() => attempt(() => encryption.keepEncrypted())}
          />
          <Button
            label={t('encryption.requested.agree')}
            onPress={() => attempt(() => encryption.confirmDecrypt())}
          />
        </Buttons>
      </Section>
    );
  }
  if (mode === 'locked' || lockedNotes > 0) {
    const unlock = ({ current }: { current: string }) =>
      encryption.unlock(current, () => {
        toast({ message: t('encryption.locked.unlocked') });
        goBack();
      });
    return (
      <Section title={t('encryption.locked.title')}>
        {isKeyReplaced && <Banner message={t('encryption.locked.keyReplaced')} />}
        <Text color="muted">{t('encryption.locked.advice')}</Text>
        <PasswordForm
          asks="passwordOrKey"
          action={{ label: t('encryption.locked.unlock') }}
          submit={unlock}
        />
      </Section>
    );
  }
  return (
    <Section title={t('encryption.off.title')}>
      <Text color="muted">{t('encryption.off.promise')}</Text>
      <Text color="muted">{t('encryption.off.limits')}</Text>
      <AffectedShares />
      <PasswordForm
        choosesNew
        action={{ label: t('encryption.off.enable') }}
        submit={({ chosen }) => encryption.enable(chosen)}
      />
    </Section>
  );
}
