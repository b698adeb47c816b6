import type { SharedThing } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useConnection, useCore } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { useNaming } from '../people/names';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Text } from '../ui/Text';
import { InviteForm } from './InviteForm';
import { People } from './People';
import { PublicLinks } from './PublicLinks';
import { useSharing } from './queries';
import { useEnding } from './use-ending';

type Subject = Omit<SharedThing, 'members'>;

export function useShareSheet(): (kind: Subject['kind'], item: Omit<Subject, 'kind'>) => void {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const show = useShowDialog();
  const confirm = useConfirm();
  const name = useNaming();
  const ending = useEnding();
  const { attemptAlways } = useAttempt();
  const titleOf = ({ title }: { title: string }) => title || t('note.untitled');

  const agreesToAbsorb = (things: SharedThing[]) =>
    confirm({
      title: t('sharing.absorb.title'),
      message: [
        t('sharing.absorb.message'),
        ...things.map((it) =>
          t(`sharing.absorb.${it.kind}`, { title: titleOf(it), people: name(...it.members) }),
        ),
      ].join('\n\n'),
      action: t('sharing.absorb.action'),
      isHarmless: true,
    });

  async function open(subject: Subject) {
    const inside = subject.kind === 'notebook' ? await sharing.listSharedWithin(subject.id) : [];
    const absorbs = inside.length > 0;
    if (absorbs && !(await agreesToAbsorb(inside))) return;
    await show({ title: t('sharing.title', { title: titleOf(subject) }) }, (close, closeThen) => (
      <ShareSheet
        {...{ subject, absorbs }}
        onDone={() => close()}
        onShowNotebook={(notebook) => closeThen(() => share('notebook', notebook))}
        onBlock={(email) => closeThen(() => attemptAlways(() => ending.block(email)))}
      />
    ));
  }

  const share: ReturnType<typeof useShareSheet> = (kind, { id, title }) =>
    attemptAlways(() => open({ kind, id, title }));
  return share;
}

interface Props {
  subject: Subject;
  absorbs: boolean;
  onDone: () => void;
  onShowNotebook: (notebook: Omit<Subject, 'kind'>) => void;
  onBlock: (email: string) => void;
}

function ShareSheet({ subject: { id, kind }, absorbs, onDone, onShowNotebook, onBlock }: Props) {
  const { t } = useTranslation();
  const connection = useConnection();
  const shared = useSharing(id);
  const { owner, within, reencrypting } = shared ?? {};
  const isOwn = !!connection && shared?.role === 'owner';
  const canInvite = isOwn && !within;
  return (
    <DialogForm submit={{ kind: 'secondary', label: t('common.done'), onPress: onDone }}>
      {!connection && <Text color="muted">{t('sharing.needsServer')}</Text>}
      {within && (
        <Banner
          icon="notebook"
          message={t('sharing.within', { title: within.title })}
          actions={[{ label: t('sharing.showNotebook'), onPress: () => onShowNotebook(within) }]}
        />
      )}
      {canInvite && kind === 'notebook' && (
        <Text variant="small" color="muted">
          {t('sharing.notebookAdvice')}
        </Text>
      )}
      {canInvite && <InviteForm {...{ id, absorbs }} />}
      {shared && <People {...{ id, shared }} />}
      {reencrypting && (
        <Banner
          icon="lock"
          message={t('sharing.reencrypting', reencrypting)}
          progress={reencrypting.done / reencrypting.total}
        />
      )}
      {isOwn && kind === 'note' && <PublicLinks noteId={id} />}
      {connection && owner && (
        <Buttons>
          <Button label={t('people.block.owner')} onPress={() => onBlock(owner.email)} />
        </Buttons>
      )}
    </DialogForm>
  );
}
