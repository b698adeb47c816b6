import type { LostAccess as Loss } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { Banner } from '../ui/Banner';

/** What the user has yet to be told of. With an id, only of that. */
export function useLostAccess(onlyId?: string): Loss[] {
  const lost = useLive({
    key: ['lost access'],
    topics: ['sync', 'note'],
    read: (core) => core.sharing.listLost(),
  });
  return lost?.filter(({ id }) => id === (onlyId ?? id)) ?? [];
}

/** Shares have ended, or are now for reading only. Those that fared alike are told of together. */
export function LostAccess({ onlyId }: { onlyId?: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const { attempt } = useAttempt();
  const lost = useLostAccess(onlyId);
  const [first] = lost;
  if (!first) return null;

  const ids = lost.filter(({ role }) => role === first.role).map(({ id }) => id);
  const told = t(`sharing.lost.${first.role}`, { title: first.title || t('note.untitled') });
  const others = ids.length - 1;
  const close = () => attempt(() => sharing.dismissLost(ids), first.id);
  return (
    <Banner
      icon="people"
      message={others > 0 ? `${told} ${t('sharing.lost.others', { others })}` : told}
      actions={[{ label: t('common.close'), onPress: close }]}
    />
  );
}
