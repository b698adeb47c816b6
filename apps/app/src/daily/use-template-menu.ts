import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { listOf, useShowNote, type Place } from '../navigation/places';

const VARIABLES = '{{date}} {{time}}\n\n';

/** The menu item that starts a note from a template, in the list at `place`. */
export function useTemplateMenu(place: Place): MenuItem {
  const { t } = useTranslation();
  const {
    core: { templates },
    drafts,
  } = useSession();
  const menu = useMenu();
  const showNote = useShowNote();
  const open = (id: string) => showNote({ ...listOf(place), id, fresh: '1' });
  return {
    label: t('templates.use'),
    icon: 'template',
    run: async () => {
      // The open note may be a template.
      await drafts.saveAll();
      menu(t('templates.title'), [
        ...(await templates.list()).map(({ id, title }): MenuItem => ({
          label: title || t('note.untitled'),
          icon: 'template',
          run: () => templates.use(id, { notebookId: place.notebook }).then(open),
        })),
        {
          label: t('templates.new'),
          icon: 'add',
          run: () => templates.create(VARIABLES).then(open),
        },
      ]);
    },
  };
}
