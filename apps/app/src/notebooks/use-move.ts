import { hasFixedId, subtreeOf } from '@shn/core';
import type { MoveEffect, Notebook, NoteDetails, Selection, Undo } from '@shn/core';
import { router, useNavigationContainerRef } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { useMenu, type MenuItem } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { useNaming } from '../people/names';
import { idsOf, isBorrowed, type Held } from '../sharing/rights';

/** Each offers the notebooks, and says first if the choice changes who can read. */
export interface Moving {
  notes(notes: Held[], currentId?: string | null, onMoved?: () => void): Promise<void>;
  notebook(notebook: Notebook): Promise<void>;
  /** These two take the choice as made. They resolve to the way back, unless the user was asked first. */
  notesTo(notes: NoteDetails[], to: Notebook | null): Promise<Undo | null>;
  notebookTo(notebook: Notebook, to: Notebook | null): Promise<Undo | null>;
}

interface Move {
  title: string;
  /** What to call having no notebook. */
  none: string;
  items: Held[];
  selection: Selection;
  currentId?: string | null;
  /** Resolves to the id of each copy, by that of its original. */
  run: (notebookId: string | null) => Promise<Map<string, string>>;
}

export function useMove(): Moving {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const menu = useMenu();
  const agreesTo = useAgreement();
  const follow = useFollowCopies();

  /** Resolves to whether it was done without a question. */
  async function carryOut(move: Move, to: Pick<Notebook, 'id' | 'title'> | null) {
    // A copy is made of what is stored.
    await drafts.saveAll();
    const effect = await core.notebooks.describeMove(move.selection, to?.id ?? null);
    const answer = await agreesTo(
      effect,
      to ? t('moving.into', { title: to.title }) : t('moving.out'),
    );
    if (answer !== 'no') follow(await move.run(to?.id ?? null));
    return answer === 'unasked';
  }

  async function offer(move: Move) {
    const choice = (id: string | null, label: string): MenuItem => ({
      label,
      isChecked: id === move.currentId,
      run: () => carryOut(move, id ? { id, title: label } : null),
    });
    menu(move.title, [
      { ...choice(null, move.none), icon: 'unfiled' },
      ...destinations(await core.notebooks.list(), move.items).map(
        ({ id, title, path, spaceId }): MenuItem => ({
          ...choice(id, title),
          icon: spaceId === id ? 'people' : 'notebook',
          depth: path.length - 1,
        }),
      ),
    ]);
  }

  function ofNotes(items: Held[], currentId?: string | null, onMoved?: () => void): Move {
    const noteIds = idsOf(items);
    return {
      title: t('note.moveTo'),
      none: t('notebooks.noNotebook'),
      selection: { noteIds },
      ...{ items, currentId },
      async run(notebookId) {
        const newIds = await core.notes.move(noteIds, notebookId);
        onMoved?.();
        const pairs = noteIds.map((id, index) => [id, newIds[index] ?? id] as const);
        return new Map(pairs.filter(([before, after]) => before !== after));
      },
    };
  }

  const ofNotebook = (notebook: Notebook): Move => ({
    title: t('notebooks.moveTo'),
    none: t('notebooks.topLevel'),
    items: [notebook],
    selection: { notebookIds: [notebook.id] },
    currentId: notebook.parentId,
    run: (parentId) => core.notebooks.moveTree(notebook.id, parentId),
  });

  return {
    notes: (...args) => offer(ofNotes(...args)),
    notebook: (notebook) => offer(ofNotebook(notebook)),
    async notesTo(notes, to) {
      if (!(await carryOut(ofNotes(notes), to))) return null;
      return async () => {
        for (const home of new Set(notes.map(({ notebook }) => notebook?.id)))
          await core.notes.move(
            idsOf(notes.filter((it) => it.notebook?.id === home)),
            home ?? null,
          );
      };
    },
    async notebookTo(notebook, to) {
      if (!(await carryOut(ofNotebook(notebook), to))) return null;
      return async () => {
        await core.notebooks.moveTree(notebook.id, notebook.parentId);
      };
    },
  };
}

/** The notebooks that can take all of these. */
export function destinations(tree: Notebook[], items: Held[]): Notebook[] {
  const moved = new Set(idsOf(items));
  const inside = new Set(
    tree.filter(({ id }) => moved.has(id)).flatMap(({ id }) => subtreeOf(tree, id)),
  );
  const staysPrivate = items.some((item) => isBorrowed(item) || hasFixedId(item.id));
  return tree.filter(
    ({ id, role, spaceId }) => !inside.has(id) && role !== 'read' && !(staysPrivate && spaceId),
  );
}

function useAgreement(): (
  effect: MoveEffect,
  question: string,
) => Promise<'yes' | 'no' | 'unasked'> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const name = useNaming();
  return async ({ gaining, losing, isCopy, isDecrypted }, question) => {
    const effects = [
      gaining.length > 0 && t('moving.gaining', { people: name(...gaining) }),
      losing.length > 0 && t('moving.losing', { people: name(...losing) }),
      isCopy && t('moving.copy'),
      isDecrypted && t('moving.decrypted'),
    ].filter(Boolean);
    if (effects.length === 0) return 'unasked';
    const agrees = await confirm({
      title: question,
      message: effects.join('\n\n'),
      action: t('moving.action'),
      isHarmless: losing.length === 0 && !isDecrypted,
    });
    return agrees ? 'yes' : 'no';
  };
}

/** The originals are in Trash, so the note and the notebook in view give way to their copies. */
function useFollowCopies(): (copyIds: Map<string, string>) => void {
  const navigation = useNavigationContainerRef() as {
    getCurrentRoute(): { params?: Place } | undefined;
  };
  return (copyIds) => {
    const shown = navigation.getCurrentRoute()?.params;
    const [id, notebook] = [shown?.id, shown?.notebook].map((it) => copyIds.get(it ?? ''));
    if (id ?? notebook) router.setParams({ ...(id && { id }), ...(notebook && { notebook }) });
  };
}
