import type { EncryptionStatus } from '@shn/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { dateAndTime } from '../i18n/dates';
import { Code } from '../ui/Code';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';
import { useBackButton } from '../ui/use-back-button';
import { PasswordForm } from './PasswordForm';

const TASKS = ['changePassword', 'replaceRecoveryKey', 'reencrypt', 'decrypt'] as const;
type Task = (typeof TASKS)[number];

interface Props {
  masterKey: NonNullable<EncryptionStatus['key']>;
}

/** With encryption on and unlocked: the key, and what can be done with it. */
export function KeyControls({ masterKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { encryption } = useCore();
  const toast = useToast();
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);
  useBackButton(task !== null, close);

  const forms: Record<Task, Omit<ComponentProps<typeof PasswordForm>, 'action'>> = {
    changePassword: {
      asks: 'passwordOrKey',
      choosesNew: true,
      submit: ({ current, chosen }) =>
        encryption
          .changePassword(current, chosen)
          .then(() => toast({ message: t('encryption.passwordChanged') })),
    },
    replaceRecoveryKey: {
      asks: 'passwordOrKey',
      submit: ({ current }) => encryption.replaceRecoveryKey(current),
    },
    reencrypt: {
      asks: 'password',
      submit: ({ current }) => encryption.reencrypt(current),
    },
    decrypt: { asks: 'passwordOrKey', submit: ({ current }) => encryption.decrypt(current) },
  };

  if (task) {
    const { label, detail } = t(`encryption.tasks.${task}`, { returnObjects: true });
    return (
      <Section title={label}>
        <Text color="muted">{detail}</Text>
        <PasswordForm
          {...forms[task]}
          action={{ label, kind: task === 'decrypt' ? 'danger' : 'primary' }}
          submit={(typed) => forms[task].submit(typed).then(close)}
          onCancel={close}
        />
      </Section>
    );
  }
  return (
    <>
      <Section title={t('encryption.on')}>
        <Text color="muted">
          {t('encryption.keyFacts', {
            algorithm: masterKey.algorithm,
            time: dateAndTime(masterKey.createdAt),
          })}
        </Text>
        <Text variant="label">{t('encryption.fingerprint')}</Text>
        <Code testID="fingerprint">{masterKey.fingerprint}</Code>
      </Section>
      <Rows>
        {TASKS.map((name) => (
          <Row
            key={name}
            {...t(`encryption.tasks.${name}`, { returnObjects: true })}
            isDanger={name === 'decrypt'}
            trailing={<Icon name="next" />}
            onPress={() => setTask(name)}
          />
        ))}
      </Rows>
    </>
  );
}
