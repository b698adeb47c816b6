import { addDays, localDate, type NoteSummary } from '@shn/core';

/** Each reaches this many days back. */
const RECENT = { today: 0, yesterday: 1, week: 7, month: 30 };

export type DateGroup = 'pinned' | keyof typeof RECENT | `${number}-${number}`;

/** The heading that a note stands under in a list by date. Past 30 days it is its month, as YYYY-MM. */
export function dateGroupOf(
  note: Pick<NoteSummary, 'pinned' | 'createdAt' | 'updatedAt'>,
  sort: 'created' | 'updated',
  today: string,
): DateGroup {
  if (note.pinned) return 'pinned';
  const day = localDate(new Date(note[`${sort}At`]));
  const [recent] = Object.entries(RECENT).find(([, days]) => day >= addDays(today, -days)) ?? [];
  return (recent ?? day.slice(0, 7)) as DateGroup;
}

export const isMonth = (group: DateGroup): group is `${number}-${number}` => /^\d/.test(group);
