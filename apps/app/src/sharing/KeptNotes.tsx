import type { KeptNote } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { Banner } from '../ui/Banner';

/** With an id, only that one. */
export function useKeptNotes(onlyId?: string): KeptNote[] {
  const kept = useLive({
    key: ['kept-notes'],
    topics: ['sync', 'note'],
    read: (core) => core.sharing.listKept(),
  });
  return kept?.filter(({ id }) => id === (onlyId ?? id)) ?? [];
}

/** Edits could not go into someone else's note, and have become notes of the user's own. */
export function KeptNotes({ onlyId }: { onlyId?: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const { attempt } = useAttempt();
  const confirm = useConfirm();
  const kept = useKeptNotes(onlyId);
  // One at a time, so that the list stays in view. One that only needs reading goes first.
  const note = kept.find(({ isWithheld }) => !isWithheld) ?? kept[0];
  if (!note) return null;

  const told = t(`sharing.kept.${note.reason}`, { title: note.title || t('note.untitled') });
  if (!note.isWithheld) {
    const close = () => attempt(() => sharing.dismissKept(note.id), note.id);
    return <Banner message={told} actions={[{ label: t('common.close'), onPress: close }]} />;
  }

  const send = async () => {
    const isSure = await confirm({
      title: t('sharing.kept.question'),
      message: t('sharing.kept.warning'),
      action: t('sharing.kept.send'),
    });
    if (isSure) await sharing.sendInTheClear(note.id);
  };
  return (
    <Banner
      icon="lock"
      message={`${told} ${t('sharing.kept.withheld')}`}
      actions={[{ label: t('sharing.kept.send'), onPress: () => attempt(send) }]}
    />
  );
}
