import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { useWorkspace } from './hooks';
import { activeTab, noteOf } from './tabs';
import { useTabActions } from './use-tab-actions';

/** What the keys and the palette can do with tabs. */
export function useTabCommands(place: Place): (MenuItem & { keys: string })[] {
  const { t } = useTranslation();
  const { layout } = useWorkspace();
  const tabs = useTabActions(place);
  const close = () => {
    const id = noteOf(activeTab(layout.get().tabs));
    if (id) tabs.close(id);
  };
  return [
    { label: t('workspace.back'), icon: 'previous', keys: 'Mod-[', run: () => tabs.walk(-1) },
    { label: t('workspace.forward'), icon: 'next', keys: 'Mod-]', run: () => tabs.walk(1) },
    {
      label: t('workspace.previousTab'),
      icon: 'tabs',
      keys: 'Mod-Alt-,',
      run: () => tabs.cycle(-1),
    },
    { label: t('workspace.nextTab'), icon: 'tabs', keys: 'Mod-Alt-.', run: () => tabs.cycle(1) },
    { label: t('workspace.closeTab'), icon: 'close', keys: 'Mod-Alt-w', run: close },
  ];
}
