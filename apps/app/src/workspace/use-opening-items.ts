import { useTranslation } from 'react-i18next';
import { menuGroup, type MenuItem } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { useIsWide } from '../theme/theme';
import { useTabActions } from './use-tab-actions';

/** For a note's menu: the other ways in which a wide window can open it. */
export function useOpeningItems(place: Place): (id: string) => MenuItem[] {
  const { t } = useTranslation();
  const tabs = useTabActions(place);
  const isWide = useIsWide();
  return (id) =>
    menuGroup([
      isWide && { label: t('workspace.inNewTab'), icon: 'tabs', run: () => tabs.openInNewTab(id) },
      isWide && { label: t('workspace.beside'), icon: 'split', run: () => tabs.openBeside(id) },
    ]);
}
