import type { NoteScope } from '@shn/core';
import { LIMITS } from '@shn/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEncryptionStatus } from '../encryption/queries';
import { showList } from '../navigation/places';
import type { useWhyClosed } from '../notebooks/queries';
import { useIsFirstSync } from '../sync/use-sync-status';
import { EmptyState } from '../ui/EmptyState';
import { WaysToStart } from './WaysToStart';

interface Props {
  kind: NoteScope['kind'];
  whyClosed: ReturnType<typeof useWhyClosed>;
  onNewNote: () => void;
}

/** Why a list has no notes, and what to do about it. */
export function EmptyList({ kind, whyClosed, onNewNote }: Props): ReactNode {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  // The notice above the list then says where the notes are.
  if (useEncryptionStatus()?.lockedNotes) return null;
  if (isFirstSync)
    return <EmptyState icon="sync" title={t('sync.syncing')} advice={t('list.arriving')} />;
  if (kind === 'notebook' && whyClosed === 'read-only')
    return <EmptyState icon="people" title={t('list.empty')} advice={t('sharing.othersWrite')} />;
  if (kind === 'notebook' && whyClosed === 'missing')
    return (
      <EmptyState
        icon="notebook"
        title={t('notebooks.missing')}
        advice={t('notebooks.missingAdvice')}
        action={{ label: t('places.all'), onPress: () => showList({}) }}
      />
    );

  switch (kind) {
    case 'search':
      return (
        <EmptyState icon="search" title={t('list.noResults')} advice={t('list.noResultsAdvice')} />
      );
    case 'shared':
      return (
        <EmptyState icon="people" title={t('sharing.empty')} advice={t('sharing.emptyAdvice')} />
      );
    case 'archive':
      return <EmptyState icon="archive" title={t('archive.empty')} advice={t('archive.advice')} />;
    case 'trash':
      return (
        <EmptyState
          icon="trash"
          title={t('trash.isEmpty')}
          advice={t('trash.retention', { count: LIMITS.trashDays })}
        />
      );
    case 'all':
    case 'notebook':
    case 'tag':
    case 'unfiled':
      return (
        <EmptyState
          icon="newNote"
          title={t('list.empty')}
          advice={t('list.emptyAdvice')}
          action={{ label: t('list.firstNote'), onPress: onNewNote }}
        >
          {kind === 'all' && <WaysToStart />}
        </EmptyState>
      );
  }
}
