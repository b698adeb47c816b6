import { subtreeOf, type Notebook } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { useDrawer } from '../navigation/drawer';
import { showList } from '../navigation/places';
import { useExportItem } from '../transfer/use-export-item';
import { useTrashActions } from '../trash/use-trash-actions';

interface Destination {
  title: string;
  /** What to call having no notebook. */
  none: string;
  currentId?: string | null;
  /** A notebook to leave out, with all that is under it. */
  exceptId?: string;
  choose: (id: string | null) => Promise<void>;
}

export interface NotebookActions {
  /** Asks for a name, and shows the new notebook. */
  create(parentId?: string): void;
  pick(destination: Destination): Promise<void>;
  menuItems(notebook: Notebook): MenuItem[];
}

export function useNotebookActions(): NotebookActions {
  const { t } = useTranslation();
  const { notebooks } = useCore();
  const trash = useTrashActions();
  const prompt = usePrompt();
  const menu = useMenu();
  const setDrawer = useDrawer();
  const exportItem = useExportItem();

  const create: NotebookActions['create'] = (parentId) =>
    void prompt({
      title: t('notebooks.new'),
      action: t('common.create'),
      fields: oneLine(t),
      async submit({ text }) {
        showList({ notebook: await notebooks.create(text, parentId) });
        setDrawer(false);
      },
    });

  const pick: NotebookActions['pick'] = async ({ title, none, currentId, exceptId, choose }) => {
    const tree = await notebooks.list();
    const excluded = new Set(exceptId ? subtreeOf(tree, exceptId) : []);
    const places = tree
      .filter(({ id }) => !excluded.has(id))
      .map(({ id, title, path }) => ({
        id,
        label: title,
        icon: 'notebook' as const,
        depth: path.length - 1,
      }));
    menu(
      title,
      [{ id: null, label: none, icon: 'unfiled' as const }, ...places].map(({ id, ...item }) => ({
        ...item,
        isChecked: id === currentId,
        run: () => choose(id),
      })),
    );
  };

  const menuItems: NotebookActions['menuItems'] = ({ id, title, parentId }) => [
    { label: t('notebooks.newInside'), icon: 'newNotebook', run: () => create(id) },
    {
      label: t('common.rename'),
      icon: 'edit',
      run: () =>
        prompt({
          title: t('common.rename'),
          action: t('common.rename'),
          fields: oneLine(t, title),
          submit: ({ text }) => notebooks.rename(id, text),
        }),
    },
    {
      label: t('notebooks.moveTo'),
      icon: 'move',
      run: () =>
        pick({
          title: t('notebooks.moveTo'),
          none: t('notebooks.topLevel'),
          currentId: parentId,
          exceptId: id,
          choose: async (to) => void (await notebooks.move(id, to)),
        }),
    },
    exportItem({ kind: 'notebook', id }, title),
    {
      label: t('trash.put'),
      icon: 'trash',
      isDanger: true,
      run() {
        // First, so that a long move does not pull the user away from wherever they go next.
        showList({});
        return trash.put({ notebookIds: [id] });
      },
    },
  ];

  return { create, pick, menuItems };
}
