import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../core/hooks';
import { useOpenDay } from '../daily/use-open-day';
import { useDrawer } from '../navigation/drawer';
import { SCREENS } from '../navigation/screens';
import { host } from '../platform/host';
import { size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** The sidebar's ways to what is not a list of notes: icons for a mouse, which can ask for their names. */
export function ScreenButtons(): ReactNode {
  const { t } = useTranslation();
  const { hiddenPlaces } = useSettings();
  const setDrawer = useDrawer();
  const openDay = useOpenDay();
  const current = usePathname();
  const buttons = [
    { name: 'today', icon: 'today' as const, label: t('daily.today'), go: () => openDay() },
    ...SCREENS.map(({ name, icon }) => ({
      name,
      icon,
      label: t(`${name}.title`),
      go: () => router.navigate(`/${name}`),
    })),
  ].filter(({ name }) => !hiddenPlaces.includes(name));

  const Button = host.hasMouse ? IconButton : Row;
  return (
    <View style={styles.buttons}>
      {buttons.map(({ name, icon, label, go }) => (
        <Button
          key={name}
          {...{ icon, label }}
          isActive={current === `/${name}`}
          onPress={() => {
            setDrawer(false);
            go();
          }}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: space.xs },
  button: host.hasMouse
    ? { minHeight: size.row + space.xs }
    : { width: '50%', gap: space.sm, paddingEnd: 0 },
});
