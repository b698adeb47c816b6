import type { Lineage } from '@shn/protocol';
import sql from 'sql-template-tag';
import { mapInTurns } from '../giving-way';
import type { Version } from '../model/items';
import type { ItemType, Payload, Payloads } from '../model/payloads';
import { setOf, type Queries } from './sql';
import type { Transaction } from './transaction';

type ItemRow = Omit<Version, 'lineage' | 'payload'> & { lineage: string; payload: string | null };

export function parsePayload(json: string | null): Payload | null {
  return json === null ? null : (JSON.parse(json) as Payload);
}

export function printPayload(payload: Payload | null): string | null {
  return payload && JSON.stringify(payload);
}

export async function loadVersions(db: Queries, ids: string[]): Promise<Map<string, Version>> {
  const rows = await db.all<ItemRow>(sql`
    SELECT id, type, revision, lineage, generation, written_at AS writtenAt,
      stored_at AS storedAt, key_id AS keyId, note_key AS noteKey, payload
    FROM items WHERE id IN ${setOf(ids)}`);
  return new Map(
    rows.map((row) => {
      const lineage = JSON.parse(row.lineage) as Lineage;
      return [row.id, { ...row, lineage, payload: parsePayload(row.payload) } as Version];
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
    ]),
    (values) => sql`
      REPLACE INTO items
        (id, type, revision, lineage, generation, written_at, stored_at, key_id, note_key, payload)
      VALUES ${values}`,
  );
}
