import type { NoteSummary } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useConnection, useCore } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import type { MenuItem } from '../dialogs/menu';
import { Text } from '../ui/Text';
import { InviteForm } from './InviteForm';
import { People } from './People';
import { PublicLinks } from './PublicLinks';
import { useNoteSharing } from './queries';

type Note = Pick<NoteSummary, 'id' | 'title'>;

export function useShareSheet(): (note: Note) => void {
  const show = useShowDialog();
  const { t } = useTranslation();
  return ({ id, title }) =>
    void show({ title: t('sharing.title', { title: title || t('note.untitled') }) }, (close) => (
      <ShareSheet noteId={id} close={() => close()} />
    ));
}

/** What takes the place of Trash in the menu of someone else's note. */
export function useLeaveItem(): (noteIds: string[], onLeft: () => void) => MenuItem {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const confirm = useConfirm();
  const { label, ...question } = t('sharing.leave', { returnObjects: true });
  return (noteIds, onLeft) => ({
    label,
    icon: 'signOut',
    isDanger: true,
    async run() {
      if (!(await confirm(question))) return;
      for (const id of noteIds) await sharing.leave(id);
      onLeft();
    },
  });
}

function ShareSheet({ noteId, close }: { noteId: string; close: () => void }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const shared = useNoteSharing(noteId);
  const canShare = connection && shared?.role === 'owner';
  return (
    <DialogForm submit={{ kind: 'secondary', label: t('common.done'), onPress: close }}>
      {!connection && <Text color="muted">{t('sharing.needsServer')}</Text>}
      {canShare && <InviteForm noteId={noteId} />}
      {shared && <People noteId={noteId} shared={shared} />}
      {canShare && <PublicLinks noteId={noteId} />}
    </DialogForm>
  );
}
