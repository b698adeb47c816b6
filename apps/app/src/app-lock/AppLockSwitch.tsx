import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLock } from '../platform/device-lock';
import { SettingSwitch } from '../setting-rows/SettingSwitch';
import { useToast } from '../ui/toast';

/** Both ways it takes the phone's check, which also proves that the user can pass it. */
export function AppLockSwitch(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const mayChange = async (isTurningOn: boolean) => {
    const answer = await deviceLock?.ask(t('appLock.confirm'));
    if (answer !== 'not-set-up') return answer === 'passed';
    if (isTurningOn) toast({ message: t('appLock.notSetUp') });
    return !isTurningOn;
  };
  return deviceLock && <SettingSwitch name="appLock" mayChange={mayChange} />;
}
