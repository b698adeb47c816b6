import type { NoteSummary } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { useReminderActions } from '../reminders/use-reminder-actions';
import { useLeaveItem, useShareSheet } from '../sharing/share-sheet';
import { useTagPicker } from '../tags/tag-picker';
import { useTrashActions } from '../trash/use-trash-actions';
import type { SwipeAction } from '../ui/motion/Swipeable';

export interface NoteActions {
  move(ids: string[], currentId?: string | null, onMoved?: () => void): Promise<void>;
  /** What can be done with one note or many. `onLeft` runs once they have gone somewhere else. */
  menuItems(notes: NoteSummary[], onLeft?: (to: 'notebook' | 'elsewhere') => void): MenuItem[];
  /** Only what can be undone, since a swipe is easily made by accident. */
  swipes(note: NoteSummary): { start?: SwipeAction; end?: SwipeAction };
}

export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const core = useCore();
  const trash = useTrashActions();
  const notebooks = useNotebookActions();
  const pickTags = useTagPicker();
  const reminders = useReminderActions();
  const share = useShareSheet();
  const leaveItem = useLeaveItem();
  const { attemptAlways } = useAttempt();

  const move: NoteActions['move'] = (ids, currentId, onMoved) =>
    notebooks.pick({
      title: t('note.moveTo'),
      none: t('notebooks.noNotebook'),
      currentId,
      choose: (notebookId) => core.notes.move(ids, notebookId).then(onMoved),
    });

  const menuItems: NoteActions['menuItems'] = (notes, onLeft) => {
    const noteIds = notes.map(({ id }) => id);
    const leave = () => onLeft?.('elsewhere');
    if (notes.some(({ deletedAt }) => deletedAt)) return trash.menuItems({ noteIds }, leave);

    const pinning = notes.every(({ pinned }) => pinned) ? 'unpin' : 'pin';
    const conversions =
      notes.length > 1 || notes[0]?.role === 'read'
        ? []
        : notes.map(({ id, isTodo }): MenuItem => ({
            label: t(isTodo ? 'note.makeNote' : 'note.makeTodo'),
            icon: isTodo ? 'note' : 'checked',
            run: () => core.notes.setTodo(id, { isTodo: !isTodo }),
          }));
    const [only] = notes.length === 1 ? notes : [];
    const reminding: MenuItem[] = only
      ? [{ label: t('reminders.add'), icon: 'reminder', run: () => reminders.pick(only) }]
      : [];
    const sharing = (notes.length > 1 ? [] : notes).map((note): MenuItem => ({
      label: t('sharing.share'),
      icon: 'invite',
      run: () => share(note),
    }));
    const seeing: MenuItem[] = notes.some(({ isUnseen }) => isUnseen)
      ? [{ label: t('sharing.markSeen'), icon: 'check', run: () => core.notes.markSeen(noteIds) }]
      : [];
    const removal: MenuItem = notes.every(({ role }) => role !== 'owner')
      ? leaveItem(noteIds, leave)
      : {
          label: t('trash.put'),
          icon: 'trash',
          isDanger: true,
          run: () => trash.put({ noteIds }).then(leave),
        };
    return [
      ...seeing,
      ...sharing,
      {
        label: t(`note.${pinning}`),
        icon: pinning,
        run: () => core.notes.setPinned(noteIds, pinning === 'pin'),
      },
      {
        label: t('note.moveTo'),
        icon: 'move',
        run: () => move(noteIds, undefined, () => onLeft?.('notebook')),
      },
      { label: t('tags.edit'), icon: 'tag', run: () => pickTags(noteIds) },
      ...reminding,
      ...conversions,
      removal,
    ];
  };

  const swipes: NoteActions['swipes'] = ({ id, pinned, deletedAt, role }) => {
    const noteIds = [id];
    const swipe = (icon: SwipeAction['icon'], run: () => unknown) => ({
      icon,
      run: () => attemptAlways(run),
    });
    if (deletedAt) return { start: swipe('restore', trash.menuItems({ noteIds })[0].run) };
    return {
      start: swipe(pinned ? 'unpin' : 'pin', () => core.notes.setPinned(noteIds, !pinned)),
      ...(role === 'owner' && {
        end: { ...swipe('trash', () => trash.put({ noteIds })), isDanger: true },
      }),
    };
  };

  return { move, menuItems, swipes };
}
