import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCopyButton } from '../actions/use-copy-button';
import { useCore } from '../core/hooks';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Code } from '../ui/Code';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function RecoveryKey({ recoveryKey }: { recoveryKey: string }): ReactNode {
  const { encryption } = useCore();
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const copyButton = useCopyButton(recoveryKey);
  return (
    <Section title={t('encryption.recovery.title')}>
      <Text color="muted">{t('encryption.recovery.advice')}</Text>
      <Code testID="recovery-key">{recoveryKey}</Code>
      <Buttons>
        <Button {...copyButton} />
        <Button
          kind="primary"
          label={t('encryption.recovery.saved')}
          onPress={() => attempt(() => encryption.confirmRecoveryKeySaved(recoveryKey))}
        />
      </Buttons>
    </Section>
  );
}
