import { hasFixedId, subtreeOf, type MoveEffect, type Notebook, type Selection } from '@shn/core';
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

  async function offer(move: Move) {
    const choice = (id: string | null, label: string): MenuItem => ({
      label,
      isChecked: id === move.currentId,
      async run() {
        // A copy is made of what is stored.
        await drafts.saveAll();
        const effect = await core.notebooks.describeMove(move.selection, id);
        const question = id ? t('moving.into', { title: label }) : t('moving.out');
        if (await agreesTo(effect, question)) follow(await move.run(id));
      },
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

  return {
    notes(items, currentId, onMoved) {
      const noteIds = idsOf(items);
      return offer({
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
      });
    },
    notebook: (notebook) =>
      offer({
        title: t('notebooks.moveTo'),
        none: t('notebooks.topLevel'),
        items: [notebook],
        selection: { notebookIds: [notebook.id] },
        currentId: notebook.parentId,
        run: (parentId) => core.notebooks.moveTree(notebook.id, parentId),
      }),
  };
}

/** The notebooks that can take all of these. */
function destinations(tree: Notebook[], items: Held[]): Notebook[] {
  const moved = new Set(idsOf(items));
  const inside = new Set(
    tree.filter(({ id }) => moved.has(id)).flatMap(({ id }) => subtreeOf(tree, id)),
  );
  const staysPrivate = items.some((item) => isBorrowed(item) || hasFixedId(item.id));
  return tree.filter(
    ({ id, role, spaceId }) => !inside.has(id) && role !== 'read' && !(staysPrivate && spaceId),
  );
}

function useAgreement(): (effect: MoveEffect, question: string) => Promise<boolean> {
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
    if (effects.length === 0) return true;
    return confirm({
      title: question,
      message: effects.join('\n\n'),
      action: t('moving.action'),
      isHarmless: losing.length === 0 && !isDecrypted,
    });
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
