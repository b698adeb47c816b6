import { localDate, type NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthInWords } from '../i18n/dates';
import { GroupHeading } from '../note-row/GroupHeading';
import { dateGroupOf, isMonth } from './date-groups';
import { useNoteAt, type Listing } from './queries';

interface Props {
  listing: Listing;
  index: number;
  note: NoteSummary;
}

/** Stands above the first note of each group. A row tells that from the one before it, so no list is counted through. */
export function DateHeading({ listing, index, note }: Props): ReactNode {
  const { t } = useTranslation();
  const before = useNoteAt(listing, Math.max(0, index - 1));
  const { sort, scope } = listing;
  if (!before || sort === 'title' || scope.kind === 'search' || scope.kind === 'trash') return null;
  const today = localDate(new Date());
  const group = dateGroupOf(note, sort, today);
  if (index > 0 && group === dateGroupOf(before, sort, today)) return null;
  return (
    <GroupHeading
      title={isMonth(group) ? monthInWords(group) : t(`list.groups.${group}`)}
      isFirst={index === 0}
    />
  );
}
