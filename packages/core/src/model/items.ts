import type { Lineage, WriteId } from '@shn/protocol';
import { checkName } from './names';
import {
  PAYLOAD_VERSION,
  type ItemType,
  type Payload,
  type Payloads,
  type Place,
} from './payloads';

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
  /** The shared notebook that it is in. A tombstone stays in the one where it was made. */
  spaceId: string | null;
  /** In an encrypted shared notebook, the key under which the server holds `revision`. */
  epoch: string | null;
  /** This device wrote it, and no server brought it. */
  isMadeHere: boolean;
};

/** An earlier version that the server has or may have, kept so that a merge can start from it. */
export interface Base {
  writeId: WriteId;
  payload: Payload | null;
}

/** What the device remembers of an item whose current version the server has not confirmed. */
export interface Pending {
  /** Oldest first. */
  bases: Base[];
  /** The version is no edit: it only undoes a mass deletion until the user has decided. */
  isHeld: boolean;
}

const FILING_PREFIX = 'filing-';

/** Derived, so that two devices filing the same note write the same item. */
export const filingIdOf = (noteId: string): string => FILING_PREFIX + noteId;
export const noteIdOf = (filingId: string): string => filingId.slice(FILING_PREFIX.length);
export const isFilingId = (id: string): boolean => id.startsWith(FILING_PREFIX);

export const idsOf = <Id>(items: { id: Id }[]): Id[] => items.map(({ id }) => id);

export function ofType<Type extends ItemType>(items: Content[], type: Type): Content<Type>[] {
  return items.filter((item) => item.type === type) as Content<Type>[];
}

export function newNotebook(
  id: string,
  title: string,
  parentId: string | null,
  createdAt: string,
  place?: Place,
): Content<'notebook'> {
  const payload = { title: checkName(title), parentId, createdAt, deletedAt: null };
  return {
    id,
    type: 'notebook',
    payload: { v: PAYLOAD_VERSION, ...payload, ...(place && { place }) },
  };
}

/** The app's own notebooks. Their ids are fixed, so that two devices which each need one create one between them. */
export const CONFLICTS_NOTEBOOK_ID = '00000000-0000-4000-8000-000000000001';
export const DAILY_NOTEBOOK_ID = '00000000-0000-4000-8000-000000000002';

/** Every account has its own under that id, so none can be shared. */
export const hasFixedId = (id: string): boolean =>
  id === CONFLICTS_NOTEBOOK_ID || id === DAILY_NOTEBOOK_ID;
