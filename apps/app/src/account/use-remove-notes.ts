import { CoreError } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import { useWarnOfRemoval } from './use-warn-of-removal';

/** Signs out and removes the notes: with a question if the server holds them all, or else a warning. */
export function useRemoveNotes(): { removeNotes: () => void; isRemoving: boolean } {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const confirm = useConfirm();
  const warn = useWarnOfRemoval();
  const { attempt, isBusy } = useAttempt();

  async function removeIfConfirmed() {
    if (!(await drafts.saveAll())) throw new CoreError('unsent-changes');
    await core.sync.withFiles().catch(log.failed('syncing'));
    await core.account.confirmServerHoldsAll();
    const { unsavedRecoveryKey } = await core.encryption.notices();
    const aboutKey = unsavedRecoveryKey ? `\n\n${t('encryption.recovery.unsaved')}` : '';
    const isSure = await confirm({
      title: t('settings.eraseTitle'),
      message: t('settings.eraseMessage') + aboutKey,
      action: t('settings.erase'),
    });
    // This asks the server again, since the question may have stood for long.
    if (isSure) await core.account.signOut({ erase: true });
  }

  async function removeIfWarned(cause: unknown) {
    if (!(cause instanceof CoreError)) throw cause;
    if (await warn(describeError(t, cause)))
      await core.account.signOut({ erase: true, wasWarned: true });
  }

  const removeNotes = () => attempt(() => removeIfConfirmed().catch(removeIfWarned));
  return { removeNotes, isRemoving: isBusy };
}
