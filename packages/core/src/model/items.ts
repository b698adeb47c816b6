import type { Lineage } from '@shn/protocol';
import type { ItemType, Payloads } from './payloads';

/** What an item holds. A null payload is a tombstone: the item was deleted for good. */
export type Content<Type extends ItemType = ItemType> = {
  [T in Type]: { id: string; type: T; payload: Payloads[T] | null };
}[Type];

/** One version of an item, with what sync knows about it. */
export type Version<Type extends ItemType = ItemType> = Content<Type> & {
  lineage: Lineage;
  /** Higher than that of every version that it builds on. */
  generation: number;
  /** The server's revision that this version is, or is based on. 0 if there is none. */
  revision: number;
  writtenAt: string;
  /** When the server accepted `revision`, by its own clock. */
  storedAt: string | null;
  /** The master key under which the server holds `revision`, if it is sealed. */
  keyId: string | null;
  /** A sealed note's own key, wrapped by that master key. */
  noteKey: string | null;
};

const FILING_PREFIX = 'filing-';

/** Derived, so that two devices filing the same note write the same item. */
export const filingIdOf = (noteId: string): string => FILING_PREFIX + noteId;
export const noteIdOf = (filingId: string): string => filingId.slice(FILING_PREFIX.length);
export const isFilingId = (id: string): boolean => id.startsWith(FILING_PREFIX);

export function ofType<Type extends ItemType>(items: Content[], type: Type): Content<Type>[] {
  return items.filter((item) => item.type === type) as Content<Type>[];
}
