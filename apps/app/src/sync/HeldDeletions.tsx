import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { Banner } from '../ui/Banner';
import { useToast } from '../ui/toast';
import { useSyncStanding } from './queries';

/** Above a list: most notes were deleted for good elsewhere, and wait here for the user's word. */
export function HeldDeletions(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useCore();
  const { attempt } = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const count = useSyncStanding()?.heldDeletions;
  if (!count) return null;

  const accept = async () => {
    const isSure = await confirm({
      title: t('sync.held.question', { count }),
      message: t('sync.held.warning'),
      action: t('trash.deleteForever'),
    });
    if (isSure) await sync.decideDeletions('accept');
  };
  const keep = async () => {
    await sync.decideDeletions('keep');
    toast({ message: t('sync.held.kept') });
  };
  return (
    <Banner
      isError
      message={t('sync.held.notice', { count })}
      actions={[
        { label: t('sync.held.accept'), onPress: () => attempt(accept) },
        { label: t('sync.held.keep'), onPress: () => attempt(keep) },
      ]}
    />
  );
}
