import type { Connection } from '@shn/core';
import { isLoopback } from '@shn/core';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { SettingRow } from '../setting-rows/SettingRow';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

const QrCode = lazy(async () => ({ default: (await import('../account/QrCode')).QrCode }));

/** A code for a phone's camera, which opens the app with this account's sign-in filled in. */
export function ConnectPhoneRow({
  connection: { url, email },
}: {
  connection: Connection;
}): ReactNode {
  const { t } = useTranslation();
  const show = useShowDialog();
  const title = t('account.phone.title');
  const link = `shn://connect?url=${encodeURIComponent(url)}&email=${encodeURIComponent(email)}`;
  const showCode = () =>
    void show({ title }, (close) => (
      <DialogForm submit={{ label: t('common.done'), onPress: () => close() }}>
        {isLoopback(url) ? (
          <Banner message={t('account.phone.loopback')} />
        ) : (
          <>
            <Suspense>
              <QrCode text={link} label={link} />
            </Suspense>
            <Text color="muted">{t('account.phone.advice')}</Text>
          </>
        )}
      </DialogForm>
    ));
  return <SettingRow icon="qrCode" label={title} onPress={showCode} />;
}
