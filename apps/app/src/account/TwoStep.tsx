import { hasCode } from '@shn/core';
import type { AccountSummary } from '@shn/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCopyButton } from '../actions/use-copy-button';
import { useCore } from '../core/hooks';
import { usePrompt } from '../dialogs/prompt';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Code } from '../ui/Code';
import { Text } from '../ui/Text';
import { VERBATIM } from '../ui/TextField';
import { Fact } from './Fact';
import { currentPasswordField } from './fields';
import { QrCode } from './QrCode';
import { useRefresh } from './use-server-data';

export function TwoStep({ account }: { account: AccountSummary }): ReactNode {
  const { t } = useTranslation();
  const { security } = useCore().account;
  const prompt = usePrompt();
  const refresh = useRefresh();
  const { attempt } = useAttempt();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const copyButton = useCopyButton(recoveryCodes?.join('\n') ?? '');
  const [title, password] = [t('security.totp.title'), currentPasswordField(t)];

  const turnOn = async () => {
    const { secret, uri } = await security.offerTotp();
    const codes = await prompt({
      title,
      action: t('security.totp.turnOn'),
      intro: (
        <>
          <Text color="muted">{t('security.totp.scan')}</Text>
          <QrCode text={uri} label={t('security.totp.picture')} />
          <Code testID="totp-key">{secret.replace(/.{4}(?!$)/g, '$& ')}</Code>
        </>
      ),
      fields: {
        otp: {
          ...VERBATIM,
          label: t('security.totp.code'),
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
          explain: (error) => hasCode(error, 'wrong-code') && t('errors.wrong-code'),
        },
        password,
      },
      submit: (values) => security.enableTotp({ ...values, secret }),
    });
    setRecoveryCodes(codes);
    await refresh();
  };
  const turnOff = () =>
    prompt({
      title,
      action: t('security.totp.turnOff'),
      intro: <Text color="muted">{t('security.totp.offEffect')}</Text>,
      fields: { password },
      submit: (values) => security.disableTotp(values.password),
    }).then(refresh);

  const { hasTotp, recoveryCodesLeft: count } = account;
  return recoveryCodes ? (
    <>
      <Fact label={t('security.totp.recoveryTitle')} detail={t('security.totp.recoveryAdvice')} />
      <Code testID="recovery-codes">{recoveryCodes.join('\n')}</Code>
      <Buttons>
        <Button {...copyButton} />
        <Button
          kind="primary"
          label={t('security.totp.saved')}
          onPress={() => setRecoveryCodes(undefined)}
        />
      </Buttons>
    </>
  ) : (
    <Fact
      label={title}
      detail={hasTotp ? t('security.totp.on', { count }) : t('security.totp.off')}
    >
      <Button
        label={t(hasTotp ? 'security.totp.turnOff' : 'security.totp.turnOn')}
        onPress={() => attempt(hasTotp ? turnOff : turnOn)}
      />
    </Fact>
  );
}
