import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Code } from '../ui/Code';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';

export function RecoveryKey({ recoveryKey }: { recoveryKey: string }): ReactNode {
  const { encryption } = useCore();
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const toast = useToast();
  const copy = async () =>
    toast({
      message: t(
        (await setStringAsync(recoveryKey))
          ? 'encryption.recovery.copied'
          : 'encryption.recovery.notCopied',
      ),
    });
  return (
    <Section title={t('encryption.recovery.title')}>
      <Text color="muted">{t('encryption.recovery.advice')}</Text>
      <Code testID="recovery-key">{recoveryKey}</Code>
      <Buttons>
        <Button label={t('encryption.recovery.copy')} onPress={() => attempt(copy, 'copy')} />
        <Button
          kind="primary"
          label={t('encryption.recovery.saved')}
          onPress={() => attempt(() => encryption.confirmRecoveryKeySaved(recoveryKey))}
        />
      </Buttons>
    </Section>
  );
}
