import type { NoteSummary } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { useMove } from '../notebooks/use-move';
import { useReminderActions } from '../reminders/use-reminder-actions';
import { idsOf, isBorrowed, mayMove, mayTrash, partly } from '../sharing/rights';
import { useShareSheet } from '../sharing/share-sheet';
import { useEnding } from '../sharing/use-ending';
import { useTagPicker } from '../tags/tag-picker';
import { useTrashActions } from '../trash/use-trash-actions';
import type { SwipeAction } from '../ui/motion/Swipeable';
import { useArchive } from './use-archive';
import { useCopyingItems } from './use-copying-items';

export interface NoteActions {
  /** What can be done with one note or many. `onLeft` runs once they have gone somewhere else. */
  menuItems(notes: NoteSummary[], onLeft?: (to: 'notebook' | 'elsewhere') => void): MenuItem[];
  /** Only what can be undone, since a swipe is easily made by accident. */
  swipes(note: NoteSummary): { start?: SwipeAction; end?: SwipeAction };
}

export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const core = useCore();
  const trash = useTrashActions();
  const move = useMove();
  const pickTags = useTagPicker();
  const reminders = useReminderActions();
  const share = useShareSheet();
  const ending = useEnding();
  const archive = useArchive();
  const copyingItems = useCopyingItems();
  const { attemptAlways } = useAttempt();

  const menuItems: NoteActions['menuItems'] = (notes, onLeft) => {
    const noteIds = idsOf(notes);
    const leave = () => onLeft?.('elsewhere');
    if (notes.some(({ deletedAt }) => deletedAt)) return trash.menuItems('note', notes, leave);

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
      run: () => share('note', { id: note.id, title: note.name }),
    }));
    const seeing: MenuItem[] = notes.some(({ isUnseen }) => isUnseen)
      ? [{ label: t('sharing.markSeen'), icon: 'check', run: () => core.notes.markSeen(noteIds) }]
      : [];
    const [movable, trashable] = [notes.filter(mayMove), notes.filter(mayTrash)];
    const moving: MenuItem = {
      label: t('note.moveTo'),
      detail: partly(t, movable, notes),
      icon: 'move',
      run: () => move.notes(movable, undefined, () => onLeft?.('notebook')),
    };
    const archiving: MenuItem = notes.every(({ archived }) => archived)
      ? { label: t('archive.takeOut'), icon: 'unarchive', run: () => archive(notes, false) }
      : { label: t('archive.put'), icon: 'archive', run: () => archive(notes, true).then(leave) };
    const trashing: MenuItem = {
      label: t('trash.put'),
      detail: partly(t, trashable, notes),
      icon: 'trash',
      isDanger: true,
      run: () => trash.put({ noteIds: idsOf(trashable) }).then(leave),
    };
    return [
      ...seeing,
      ...sharing,
      {
        label: t(`note.${pinning}`),
        icon: pinning,
        run: () => core.notes.setPinned(noteIds, pinning === 'pin'),
      },
      ...(movable.length > 0 ? [moving] : []),
      { label: t('tags.edit'), icon: 'tag', run: () => pickTags(noteIds) },
      ...reminding,
      ...conversions,
      ...(only ? copyingItems(only) : []),
      archiving,
      ...(notes.every(isBorrowed) ? [ending.leaveItem('note', noteIds, leave)] : []),
      ...(trashable.length > 0 ? [trashing] : []),
    ];
  };

  const swipes: NoteActions['swipes'] = (note) => {
    const { id, pinned, deletedAt } = note;
    const noteIds = [id];
    const swipe = (icon: SwipeAction['icon'], run: () => unknown) => ({
      icon,
      run: () => attemptAlways(run),
    });
    if (deletedAt)
      return mayTrash(note) ? { start: swipe('restore', () => trash.restore({ noteIds })) } : {};
    return {
      start: note.archived
        ? swipe('unarchive', () => archive([note], false))
        : swipe(pinned ? 'unpin' : 'pin', () => core.notes.setPinned(noteIds, !pinned)),
      ...(mayTrash(note) && {
        end: { ...swipe('trash', () => trash.put({ noteIds })), isDanger: true },
      }),
    };
  };

  return { menuItems, swipes };
}
