import type { Notebook, Tag } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useOfferUndo } from '../actions/use-offer-undo';
import { useCore } from '../core/hooks';
import type { Dragged } from '../notebooks/dragged';
import { useNotebooks } from '../notebooks/queries';
import { destinations, useMove } from '../notebooks/use-move';
import { idsOf, mayMove } from '../sharing/rights';
import { useHandler } from '../ui/use-handler';
import type { Drops } from './DropZone';
import type { Line } from './lines';

/** What dropping notes or a notebook on a line does. A hand can slip, so each offers Undo. */
export function useDrops(): Drops {
  const { t } = useTranslation();
  const core = useCore();
  const tree = useNotebooks() ?? [];
  const move = useMove();
  const { attemptAlways } = useAttempt();
  const offerUndo = useOfferUndo();

  async function tag(noteIds: string[], { id, title }: Tag) {
    const notes = await core.notes.describe(noteIds);
    const untagged = idsOf(notes.filter(({ tags }) => !tags.some((it) => it.title === title)));
    await core.tags.add(noteIds, title);
    offerUndo(t('tags.added', { title }), () => core.tags.remove(untagged, id));
  }

  async function moveInto(dragged: Dragged, to: Notebook | null) {
    const title = to?.title ?? t('notebooks.topLevel');
    const undo =
      'notebook' in dragged
        ? await move.notebookTo(dragged.notebook, to)
        : await move.notesTo(await core.notes.describe(dragged.noteIds), to);
    offerUndo(t('moving.done', { title }), undo);
  }

  return {
    accepts: useHandler((line: Line, dragged: Dragged) => {
      if (!('notebook' in dragged))
        return line.kind === 'tag' || (line.kind === 'notebook' && line.notebook.role !== 'read');
      const { notebook } = dragged;
      if (!mayMove(notebook)) return false;
      if (line.kind === 'notebooks heading') return notebook.parentId !== null;
      const isOpenTo = ({ id }: Notebook) =>
        id !== notebook.parentId && idsOf(destinations(tree, [notebook])).includes(id);
      return line.kind === 'notebook' && isOpenTo(line.notebook);
    }),
    drop: useHandler((line: Line, dragged: Dragged) =>
      attemptAlways(() =>
        line.kind === 'tag' && 'noteIds' in dragged
          ? tag(dragged.noteIds, line.tag)
          : moveInto(dragged, line.kind === 'notebook' ? line.notebook : null),
      ),
    ),
  };
}
