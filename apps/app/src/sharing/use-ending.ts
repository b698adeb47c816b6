import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import type { MenuItem } from '../dialogs/menu';
import { useNaming } from '../people/names';
import { useToast } from '../ui/toast';
import { useOnline } from './use-online';

export interface Ending {
  /** What takes the place of Trash in the menu of someone else's note or notebook. */
  leaveItem(kind: 'note' | 'notebook', ids: string[], onLeft: () => void): MenuItem;
  decline(invitationId: string): Promise<void>;
  block(email: string): Promise<void>;
}

/** The ways to refuse what others share. Only they can offer it again, so each asks first. */
export function useEnding(): Ending {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const name = useNaming();

  async function end(question: Parameters<typeof confirm>[0], work: () => Promise<void>) {
    if (!(await confirm(question))) return;
    await drafts.saveAll();
    await online(work);
  }

  return {
    leaveItem(kind, ids, onLeft) {
      const { label, ...question } = t(
        kind === 'note' ? 'sharing.leave' : 'sharing.leaveNotebook',
        {
          returnObjects: true,
        },
      );
      const leave = async () => {
        for (const id of ids) await core.sharing.leave(id);
        onLeft();
      };
      return { label, icon: 'signOut', isDanger: true, run: () => end(question, leave) };
    },

    decline: (id) =>
      end(t('invitations.decline', { returnObjects: true }), () => core.invitations.decline(id)),

    block(email) {
      const person = name(email);
      const question = {
        title: t('people.block.title'),
        message: t('people.block.message', { person }),
        action: t('people.block.action'),
      };
      return end(question, async () => {
        await core.invitations.block(email);
        toast({ message: t('people.block.done', { person }) });
      });
    },
  };
}
