import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { showList } from '../navigation/places';
import { Button } from '../ui/Button';
import { Fact } from './Fact';
import { useSetAsideNotes } from './queries';

/** The notes that wait on this device for another account, each with a way to them that needs no server. */
export function SetAsideList(): ReactNode {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const { attempt } = useAttempt();
  const confirm = useConfirm();
  const question = t('account.setAside.bringBack', { returnObjects: true });

  const bringBack = async (id: number) => {
    if (!(await confirm(question))) return;
    await drafts.saveAll();
    await core.account.bringBack(id);
    showList({});
  };
  return useSetAsideNotes()?.map(({ id, owner, noteCount }) => (
    <Fact
      key={id}
      label={t('account.setAside.count', { notes: noteCount })}
      detail={owner ? `${owner.email} · ${owner.url}` : undefined}
    >
      <Button label={question.action} onPress={() => attempt(() => bringBack(id))} />
    </Fact>
  ));
}
