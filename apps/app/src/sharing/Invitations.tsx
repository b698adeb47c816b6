import type { Invitation } from '@shn/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { showList } from '../navigation/places';
import { useNaming } from '../people/names';
import { Banner } from '../ui/Banner';
import { useToast } from '../ui/toast';
import { isBorrowed } from './rights';
import { useEnding } from './use-ending';
import { useOnline } from './use-online';

function announce(t: TFunction, { title, noteCount }: Invitation, person: string): string {
  if (noteCount !== null) return t('invitations.notes', { person, notes: noteCount });
  return title === null
    ? t('invitations.sealed', { person })
    : t('invitations.notebook', { person, title });
}

/** What others want to share. One at a time, so that the list stays in view. */
export function Invitations(): ReactNode {
  const [first, ...others] =
    useLive({
      key: ['invitations'],
      topics: ['sync', 'account'],
      read: (core) => core.invitations.list(),
    }) ?? [];
  return first && <Pending key={first.id} invitation={first} others={others.length} />;
}

function Pending({ invitation, others }: { invitation: Invitation; others: number }) {
  const { t } = useTranslation();
  const { invitations, notebooks } = useCore();
  const { attempt, isBusy } = useAttempt();
  const online = useOnline();
  const ending = useEnding();
  const toast = useToast();
  const told = announce(t, invitation, useNaming()(invitation.from));

  const accept = async () => {
    const before = new Set((await notebooks.list()).map(({ id }) => id));
    await invitations.accept(invitation.id);
    // An invitation does not tell its notebook's id.
    const joined = (await notebooks.list()).find((it) => isBorrowed(it) && !before.has(it.id));
    const show = () => showList(joined ? { notebook: joined.id } : { view: 'shared' });
    const isHere = !!joined || invitation.noteCount !== null;
    toast({
      message: joined
        ? t('invitations.joined', { title: joined.title })
        : t('invitations.accepted'),
      action: isHere ? { label: t('common.open'), onPress: show } : undefined,
    });
  };
  const answer = (label: string, run: () => Promise<void>) => ({
    label,
    disabled: isBusy,
    onPress: () => attempt(run),
  });

  return (
    <Banner
      icon="invite"
      message={others > 0 ? `${told} ${t('invitations.others', { others })}` : told}
      actions={[
        answer(t('people.block.action'), () => ending.block(invitation.from)),
        answer(t('invitations.decline.action'), () => ending.decline(invitation.id)),
        { ...answer(t('invitations.accept'), () => online(accept)), kind: 'primary' },
      ]}
    />
  );
}
