import type { Lineage } from '@shn/protocol';
import { CoreError, mapInTurns } from '../model';
import type { ItemType, NotePayload, Payload, Payloads, Version } from '../model';
import { raw, setOf, sql, type Queries, type Sql } from './sql';
import type { Transaction } from './transaction';

type ItemRow = Omit<Version, 'lineage' | 'payload' | 'isMadeHere'> & {
  lineage: string;
  payload: string | null;
  isMadeHere: number;
};

/** What the server holds of an item. */
export type Receipt = Pick<Version, 'id' | 'revision' | 'storedAt' | 'keyId' | 'noteKey' | 'epoch'>;

/** The ids of the items, tombstones included, that meet a condition on `id` or `type`. */
export const itemsWhere = (condition: Sql): Sql => sql`(SELECT id FROM items WHERE ${condition})`;
export const ALL_ITEMS = sql`(SELECT id FROM items)`;
/** Every item, with the `keyId` that the server holds it under. */
export const ITEM_KEYS = sql`(SELECT id, key_id AS keyId FROM items)`;
/** A condition for `itemsWhere`: the server holds it under this key. Null stands for none. */
export const isUnderKey = (keyId: string | null): Sql => sql`(key_id IS ${keyId})`;

/** The items that are in a shared notebook, tombstones included, each with its `spaceId` and `epoch`. */
export const PLACED_ITEMS = sql`(SELECT id, space_id AS spaceId, epoch FROM items
  INDEXED BY items_by_space WHERE space_id IS NOT NULL)`;
/** What is in a set of shared notebooks. */
export const itemsIn = (spaceIds: Sql): Sql => sql`(SELECT items.id FROM ${spaceIds} AS space
  CROSS JOIN items INDEXED BY items_by_space ON space_id = space.id)`;
/** For other tables' queries: the shared notebook that the item with this id is in, or null. */
export const spaceOf = (id: Sql): Sql => sql`(SELECT space_id FROM items INDEXED BY placed_items
  WHERE items.id = ${id} AND space_id IS NOT NULL)`;

const FACTS = {
  payload: 'payload',
  size: 'octet_length(payload)',
  writeId: 'lineage ->> 0',
  revision: 'revision',
  storedAt: 'stored_at',
};

/** For other tables' queries: a fact about the item with this id, or null. Qualify a column named `id`. */
export const factOf = (id: Sql, fact: keyof typeof FACTS): Sql =>
  sql`(SELECT ${raw(FACTS[fact])} FROM items WHERE items.id = ${id})`;
/** The same for a field of its payload. */
export const fieldOf = (id: Sql, field: string): Sql =>
  sql`(SELECT payload ->> ${field} FROM items WHERE items.id = ${id})`;

export function parsePayload(json: string | null): Payload | null {
  return json === null ? null : (JSON.parse(json) as Payload);
}

export function printPayload(payload: Payload | null): string | null {
  return payload && JSON.stringify(payload);
}

export async function loadVersions(db: Queries, ids: string[]): Promise<Map<string, Version>> {
  const rows = await db.all<ItemRow>(sql`
    SELECT id, type, revision, lineage, generation, written_at AS writtenAt,
      stored_at AS storedAt, key_id AS keyId, note_key AS noteKey, payload,
      space_id AS spaceId, epoch, is_made_here AS isMadeHere
    FROM items WHERE id IN ${setOf(ids)}`);
  return new Map(
    rows.map((row) => {
      const lineage = JSON.parse(row.lineage) as Lineage;
      const [payload, isMadeHere] = [parsePayload(row.payload), !!row.isMadeHere];
      return [row.id, { ...row, lineage, payload, isMadeHere } as Version];
    }),
  );
}

/** The payloads of those ids that are items of this type and not tombstones. */
export async function loadPayloads<Type extends ItemType>(
  db: Queries,
  type: Type,
  ids: string[],
): Promise<Map<string, Payloads[Type]>> {
  const rows = await db.all<{ id: string; payload: string }>(sql`
    SELECT id, payload FROM items
    WHERE id IN ${setOf(ids)} AND type = ${type} AND payload IS NOT NULL`);
  return new Map(rows.map(({ id, payload }) => [id, JSON.parse(payload) as Payloads[Type]]));
}

export async function loadPayload<Type extends ItemType>(
  db: Queries,
  type: Type,
  id: string,
): Promise<Payloads[Type] | undefined> {
  return (await loadPayloads(db, type, [id])).get(id);
}

export async function requireNote(db: Queries, id: string): Promise<NotePayload> {
  const note = await loadPayload(db, 'note', id);
  if (!note) throw new CoreError('note-not-found', { detail: id });
  return note;
}

export async function saveVersions(db: Transaction, versions: Version[]): Promise<void> {
  await db.runBulk(
    await mapInTurns(db.giveWay, versions, (version) => [
      version.id,
      version.type,
      version.revision,
      JSON.stringify(version.lineage),
      version.generation,
      version.writtenAt,
      version.storedAt,
      version.keyId,
      version.noteKey,
      printPayload(version.payload),
      version.spaceId,
      version.epoch,
      Number(version.isMadeHere),
    ]),
    (values) => sql`
      REPLACE INTO items
        (id, type, revision, lineage, generation, written_at, stored_at, key_id, note_key, payload,
          space_id, epoch, is_made_here)
      VALUES ${values}`,
  );
}

export function deleteItemRows(db: Queries, ids: string[]): Promise<void> {
  return db.run(sql`DELETE FROM items WHERE id IN ${setOf(ids)}`);
}

export function recordReceipts(db: Queries, receipts: Receipt[]): Promise<void> {
  return db.runBulk(
    receipts.map((it) => [it.id, it.revision, it.storedAt, it.keyId, it.noteKey, it.epoch]),
    (values) => sql`
      UPDATE items SET revision = column2, stored_at = column3, key_id = column4, note_key = column5,
        epoch = column6
      FROM (VALUES ${values}) WHERE id = column1`,
  );
}

/** The server holds another version of these than the device does. */
export function markUnconfirmed(db: Queries, ids: Sql): Promise<void> {
  return db.run(sql`UPDATE items SET stored_at = NULL WHERE id IN ${ids}`);
}

export function forgetReceipts(db: Queries): Promise<void> {
  return db.run(sql`UPDATE items SET revision = 0, stored_at = NULL, key_id = NULL, epoch = NULL`);
}

/** Takes the tombstones of a set out of their shared notebooks, and returns their ids. */
export function unplaceTombstones(db: Queries, ids: Sql): Promise<string[]> {
  return db.column(
    sql`UPDATE items SET space_id = NULL WHERE id IN ${ids} AND payload IS NULL RETURNING id`,
  );
}

export function forgetNoteKeys(db: Queries): Promise<void> {
  return db.run(sql`UPDATE items SET note_key = NULL WHERE note_key IS NOT NULL`);
}
