import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDrawer } from '../navigation/drawer';
import type { Place } from '../navigation/places';
import { SyncStatusButton } from '../sync/SyncStatus';
import { themedStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Contained } from '../ui/Contained';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Pane } from '../ui/Pane';
import { Text } from '../ui/Text';
import { Places } from './Places';
import { PlacesMenuButton } from './PlacesMenuButton';

/** `place` is null on a screen that belongs to no list. */
export function Sidebar({ place }: { place: Place | null }): ReactNode {
  return (
    <Pane ground="inset">
      <Brand />
      <Contained>
        <Places place={place} />
      </Contained>
      <Footer />
    </Pane>
  );
}

const Brand = memo(function Brand() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Logo size={space.xl} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {t('common.appName')}
      </Text>
      <PlacesMenuButton />
    </View>
  );
});

const Footer = memo(function Footer() {
  const styles = useStyles();
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  return (
    <View style={styles.footer}>
      <SyncStatusButton />
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => {
          setDrawer(false);
          router.navigate('/settings');
        }}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    minHeight: size.bar,
    paddingStart: space.lg + 2,
    paddingEnd: space.sm,
  },
  name: { flex: 1 },
  footer: { flexDirection: 'row', padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
