import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { mayTrash } from '../sharing/rights';
import { useToast } from '../ui/toast';

/** Each answers with the note that the title now leads to, or with null. */
export interface MissingNote {
  /** For a link that was followed. */
  offer: (title: string) => Promise<string | null>;
  /** For someone who has just chosen to create it. */
  create: (title: string) => Promise<string | null>;
}

/** What to do about a title that no note has. One in Trash is restored, never given a twin. */
export function useMissingNote(notebookId: string | undefined): MissingNote {
  const { t } = useTranslation();
  const { notes, trash } = useCore();
  const confirm = useConfirm();
  const toast = useToast();

  async function supply(title: string, mayCreate: () => Promise<boolean>) {
    const [note] = await notes.describe(await notes.listTitled(title));
    if (!note) return (await mayCreate()) ? notes.create({ title, notebookId }) : null;
    if (!note.deletedAt) return note.id;
    const inTrash = t('editor.missing.inTrash', { title });
    if (!mayTrash(note)) {
      toast({ message: inTrash });
      return null;
    }
    const question = { message: t('editor.missing.restore'), action: t('trash.restore') };
    if (!(await confirm({ ...question, title: inTrash, isHarmless: true }))) return null;
    await trash.restore({ noteIds: [note.id] });
    return note.id;
  }

  return {
    offer: (title) =>
      supply(title, () =>
        confirm({
          title: t('editor.missing.none', { title }),
          message: t('editor.missing.create'),
          action: t('editor.labels.createNote'),
          isHarmless: true,
        }),
      ),
    create: (title) => supply(title, () => Promise.resolve(true)),
  };
}
