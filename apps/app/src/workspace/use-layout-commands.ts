import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../dialogs/menu';
import { useLayout, useWorkspace } from './hooks';

/** Show or hide the panes around a note. */
export function useLayoutCommands(): (MenuItem & { keys: string })[] {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showsSidebar = useLayout((layout) => layout.showsSidebar);
  const showsList = useLayout((layout) => layout.showsList);
  const isTextOnly = useLayout((layout) => layout.isTextOnly);
  return [
    {
      label: t('workspace.sidebar'),
      icon: 'panes',
      keys: 'Mod-Alt-s',
      isChecked: showsSidebar,
      run: () => workspace.update({ showsSidebar: !showsSidebar, isTextOnly: false }),
    },
    {
      label: t('workspace.list'),
      icon: 'list',
      keys: 'Mod-Alt-l',
      isChecked: showsList,
      run: () => workspace.update({ showsList: !showsList, isTextOnly: false }),
    },
    {
      label: t('workspace.textOnly'),
      icon: 'textOnly',
      keys: 'Mod-Alt-z',
      isChecked: isTextOnly,
      run: () => workspace.update({ isTextOnly: !isTextOnly }),
    },
  ];
}
