import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDay } from '../daily/use-open-day';
import { useDrawer } from '../navigation/drawer';
import { SCREENS } from '../navigation/screens';
import { Row } from '../ui/Row';

/** The sidebar's ways to what is not a list of notes. */
export function ScreenRows(): ReactNode {
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  const openDay = useOpenDay();
  const current = usePathname();
  const leavingDrawer = (go: () => void) => () => {
    setDrawer(false);
    go();
  };
  return (
    <>
      <Row icon="today" label={t('daily.today')} onPress={leavingDrawer(() => openDay())} />
      {SCREENS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          label={t(`${name}.title`)}
          isActive={current === `/${name}`}
          onPress={leavingDrawer(() => router.navigate(`/${name}`))}
        />
      ))}
    </>
  );
}
