import { NoteBoard, type Board, type Card, type CardPlace, type Column } from '@shn/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useConfirm } from '../dialogs/confirm';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { followToNote } from '../navigation/places';
import { useTagChanges } from '../tags/use-tag-changes';
import { useHandler } from '../ui/use-handler';
import type { CardActions } from './BoardCard';

interface BoardActions {
  /** The same object at each render, so that cards which have not changed are not drawn again. */
  cards: CardActions;
  addCard(column: Column): void;
  addColumn: () => void;
  openColumnMenu(column: Column, event: GestureResponderEvent): void;
}

export function useBoardActions(
  board: Board,
  columns: Column[],
  onColumnAdded: () => void,
): BoardActions {
  const { t } = useTranslation();
  const { attempt, attemptAlways } = useAttempt();
  const tagChanges = useTagChanges();
  const confirm = useConfirm();
  const menu = useMenu();
  const prompt = usePrompt();
  const askName = (
    title: string,
    submit: (text: string) => Promise<void>,
    initial?: string,
    label?: string,
  ) =>
    void prompt({
      title,
      action: t('common.save'),
      fields: oneLine(t, initial, label),
      submit: ({ text }) => submit(text),
    });
  const ask: typeof askName = (title, submit, initial) =>
    askName(title, submit, initial, t('boards.text'));

  const edit = ({ id }: Card) => {
    if (board instanceof NoteBoard)
      ask(t('boards.editCard'), (text) => board.editCard(id, text), NoteBoard.textOf(id));
  };
  const remove = async ({ id, title, details }: Card) => {
    const message = [title, details].filter(Boolean).join('\n');
    const question = { title: t('boards.deleteCard'), message, action: t('boards.delete') };
    if (board instanceof NoteBoard && !(await confirm(question))) return;
    tagChanges.offerUndo(t('tags.editedInNote'), await board.removeCard(id));
  };
  const move = async (id: string, to: CardPlace) =>
    tagChanges.offerUndo(t('tags.editedInNote'), await board.moveCard(id, to));

  const movesOf = ({ id }: Card): MenuItem[] =>
    columns.flatMap(({ id: columnId, title, cards }): MenuItem[] => {
      const index = cards.findIndex((card) => card.id === id);
      const to = (at: number) => () => move(id, { columnId, beforeId: cards[at]?.id ?? null });
      if (index < 0) return [{ label: t('boards.moveTo', { title }), icon: 'move', run: to(-1) }];
      const up: MenuItem = { label: t('boards.up'), icon: 'up', run: to(index - 1) };
      const down: MenuItem = { label: t('boards.down'), icon: 'down', run: to(index + 2) };
      return [...(index > 0 ? [up] : []), ...(index < cards.length - 1 ? [down] : [])];
    });

  const open = useHandler((card: Card) =>
    card.noteId ? followToNote({}, card.noteId) : edit(card),
  );
  const tick = useHandler(({ id, isDone }: Card) => attempt(() => board.tickCard(id, !isDone), id));
  const drop = useHandler(({ id }: Card, to: CardPlace) => attemptAlways(() => move(id, to)));
  const openMenu = useHandler((card: Card, event: GestureResponderEvent) => {
    const isLine = board instanceof NoteBoard;
    const removal = t(isLine ? 'boards.deleteCard' : 'boards.removeCard');
    menu(
      card.title,
      [
        ...movesOf(card),
        isLine && { label: t('boards.editCard'), icon: 'edit', run: () => edit(card) },
        { label: removal, icon: 'trash', isDanger: true, run: () => remove(card) },
      ],
      event,
    );
  });
  const cards = useMemo(() => ({ open, tick, drop, openMenu }), [open, tick, drop, openMenu]);

  return {
    cards,
    addCard: ({ id }) => ask(t('boards.addCard'), (text) => board.addCard(id, text)),
    addColumn: () =>
      askName(t('boards.addColumn'), (title) => board.addColumn(title).then(onColumnAdded)),
    openColumnMenu({ id, title, cards }, event) {
      const rename = async () => {
        const reach = board instanceof NoteBoard ? {} : await tagChanges.askReach({ id, title });
        if (!reach) return;
        askName(
          t('common.rename'),
          async (name) => tagChanges.announceRename(await board.renameColumn(id, name, reach)),
          title,
        );
      };
      menu(
        title,
        [
          { label: t('common.rename'), icon: 'edit', run: rename },
          id !== columns[0]?.id && {
            label: t('boards.left'),
            icon: 'earlier',
            run: () => board.moveColumn(id, -1),
          },
          id !== columns.at(-1)?.id && {
            label: t('boards.right'),
            icon: 'later',
            run: () => board.moveColumn(id, 1),
          },
          columns.length > 1 && {
            label: t('boards.delete'),
            ...(cards.length > 0 && { disabled: true, detail: t('boards.emptyFirst') }),
            icon: 'trash',
            isDanger: true,
            run: () => board.removeColumn(id),
          },
        ],
        event,
      );
    },
  };
}
