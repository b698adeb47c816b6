// What to offer for a note or a notebook. The core refuses the rest.
import type { NoteSummary } from '@shn/core';
import type { TFunction } from 'i18next';

/** A note or a notebook. */
export type Held = Pick<NoteSummary, 'id' | 'role' | 'spaceId'>;

export const isOwn = ({ role }: Held): boolean => role === 'owner';

/** Someone else's shared note or notebook, as against what is inside such a notebook. */
export const isBorrowed = (item: Held): boolean =>
  !isOwn(item) && (item.spaceId ?? item.id) === item.id;

/** Restoring takes the same right. */
export const mayTrash = (item: Held): boolean => item.role !== 'read' && !isBorrowed(item);

/** Where something borrowed hangs is each person's own choice, even a reader's. */
export const mayMove = (item: Held): boolean => item.role !== 'read' || isBorrowed(item);

export const idsOf = (items: Held[]): string[] => items.map(({ id }) => id);

/** The detail of a menu item that acts on only `some` of a selection. */
export function partly(t: TFunction, some: Held[], all: Held[]): string | undefined {
  if (some.length === all.length) return undefined;
  return t('sharing.partly', { some: some.length, all: all.length });
}
