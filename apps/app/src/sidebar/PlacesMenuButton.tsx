import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { SCREENS } from '../navigation/screens';
import { IconButton } from '../ui/IconButton';
import { useToggleInSetting } from './use-toggle-in-setting';

const HIDEABLE = [
  { name: 'today', icon: 'today', label: 'daily.today' },
  ...SCREENS.map((screen) => ({ ...screen, label: `${screen.name}.title` as const })),
  { name: 'unfiled', icon: 'unfiled', label: 'places.unfiled' },
  { name: 'trash', icon: 'trash', label: 'places.trash' },
] as const;

/** Chooses which of the fixed places the sidebar shows. */
export function PlacesMenuButton(): ReactNode {
  const { t } = useTranslation();
  const { hiddenPlaces } = useSettings();
  const toggleIn = useToggleInSetting();
  const menu = useMenu();
  const items = HIDEABLE.map(({ name, icon, label }) => ({
    label: t(label),
    icon,
    isChecked: !hiddenPlaces.includes(name),
    run: () => toggleIn('hiddenPlaces', name),
  }));
  return (
    <IconButton
      icon="more"
      label={t('places.choose')}
      onPress={(event) => menu(t('places.choose'), items, event)}
    />
  );
}
