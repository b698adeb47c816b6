import { extendLineage, type WriteId } from '@shn/protocol';
import sql, { raw } from 'sql-template-tag';
import { withLinkedFiles } from '../attachments/linked-files';
import { recordHistory } from '../history/record';
import { withDocumentsInStep } from '../live/in-step';
import type { Content, Version } from '../model/items';
import type { ItemType } from '../model/payloads';
import type { Database, GiveWay } from '../ports';
import { checkRights } from '../sharing/rights';
import { forgetOrigins } from '../sync/origins';
import { recordSameTexts } from '../sync/same-texts';
import { loadVersions, saveVersions } from './item-rows';
import { project } from './projections';
import { listTablesInUse } from './shelves';
import { Queries, setOf } from './sql';

/** What a listener may care about: a type of item, or a part of the device's own state. */
export type Topic = ItemType | 'sync' | 'settings' | 'account' | 'files' | 'encryption';

/** What one commit changed. */
export interface Change {
  topics: Set<Topic>;
  itemIds: Set<string>;
  /** Whether it left something new to send. */
  isLocal: boolean;
}

/** The one path by which items change: row, derived tables, history and outbox move together. */
export class Transaction extends Queries {
  readonly change: Change = { topics: new Set(), itemIds: new Set(), isLocal: false };
  /** `time` as it is stored. */
  readonly now: string;

  constructor(
    database: Database,
    readonly time: Date,
    readonly newId: () => string,
    private readonly nextWriteId: () => WriteId,
    readonly giveWay: GiveWay,
  ) {
    super(database);
    this.now = time.toISOString();
  }

  /** Saves edits made on this device and queues them for the server. */
  async put(edits: Content[]): Promise<void> {
    if (edits.length === 0) return;
    const ids = edits.map(({ id }) => id);
    const before = await loadVersions(this, ids);
    await checkRights(this, edits, before);
    if (before.size > 0) await this.keepAsBases([...before.keys()]);
    const completed = await withDocumentsInStep(
      this,
      await withLinkedFiles(this, edits, before),
      before,
    );
    const versions = completed.map((edit) => {
      const parent = before.get(edit.id);
      return this.newVersion(edit, parent ? [parent] : []);
    });
    await this.replace(versions, before);
    await this.enqueue(ids);
  }

  /** A version made now from `parents`, to be sent on top of the first one's revision. */
  newVersion({ id, type, payload }: Content, parents: Version[]): Version {
    const tombstone = type === 'note' && payload && parents.find((parent) => !parent.payload);
    return {
      id,
      type,
      payload: tombstone ? { ...payload, revivedAfter: tombstone.lineage[0] } : payload,
      lineage: extendLineage(this.nextWriteId(), ...parents.map(({ lineage }) => lineage)),
      generation: Math.max(0, ...parents.map(({ generation }) => generation)) + 1,
      revision: parents[0]?.revision ?? 0,
      storedAt: parents[0]?.storedAt ?? null,
      keyId: parents[0]?.keyId ?? null,
      noteKey: parents[0]?.noteKey ?? null,
      writtenAt: this.now,
    } as Version;
  }

  /** Makes `versions` current. Features use `put`; sync calls this and tends the outbox itself. */
  async replace(versions: Version[], before: Map<string, Version>): Promise<void> {
    await saveVersions(this, versions);
    await project(this, versions, before);
    await recordHistory(this, versions, before);
    await recordSameTexts(this, versions, before);
    await forgetOrigins(this, versions);
    for (const { id, type } of versions) {
      this.change.itemIds.add(id);
      this.announce(type);
    }
  }

  async enqueue(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.run(sql`REPLACE INTO outbox (item_id) SELECT value FROM ${setOf(ids)}`);
    this.change.isLocal = true;
    this.announce('sync');
  }

  announce(topic: Topic): void {
    this.change.topics.add(topic);
  }

  async eraseEverything(): Promise<void> {
    for (const table of await listTablesInUse(this)) await this.run(sql`DELETE FROM ${raw(table)}`);
    await this.run(sql`INSERT INTO search (search) VALUES ('delete-all')`);
    for (const topic of [
      'note',
      'notebook',
      'tag',
      'search',
      'sync',
      'settings',
      'account',
      'files',
      'encryption',
    ] as const) {
      this.announce(topic);
    }
  }

  /** Another device may build on any version that has left this one, so a merge may need it. */
  private keepAsBases(ids: string[]): Promise<void> {
    return this.run(sql`
      INSERT INTO bases (item_id, write_id, payload)
      SELECT id, lineage ->> 0, payload FROM items LEFT JOIN outbox ON item_id = id
      WHERE id IN ${setOf(ids)} AND was_sent IS NOT 0`);
  }
}
