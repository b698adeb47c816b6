import { LIMITS, timeOf } from '@shn/protocol';
import type { Conversion, VersionBatch, VersionForm, VersionResults } from '@shn/protocol';
import type { VersionStatus, WireVersion } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError, keysChanged } from '../http/api-error';
import { roomForHistory } from '../resources/quota';
import { advanceFeed, checkCursor, formatCursor, readHead } from '../tables/feed-marks';
import { listItemStates } from '../tables/items';
import { listOtherReaders } from '../tables/memberships';
import { lockUsers, readActiveKeyId } from '../tables/users';
import * as table from '../tables/versions';
import { findHistoryAccess, type HistoryAccess } from './access';
import { thinNote } from './thin';

/** A row's keys and times, so that empty versions are not free. */
const ROW_BYTES = 200;
/** A box is base64, and a conversion adds a field. */
const SEALING = { factor: 1.5, bytes: 200 };
/** Decrypting undoes the base64 and the compression. */
const UNSEALING = { ...SEALING, factor: (LIMITS.compression * 3) / 4 };

/** A note whose history the writer may add to. */
interface Target extends HistoryAccess {
  keyId: string | undefined;
  versions: Map<string, table.VersionFacts>;
  /** The bytes that its owner has left, shared with their other notes in the batch. */
  room: { bytes: number };
}

function columnsOf({ keyId, epoch, data }: VersionForm, audience: string | null) {
  const bytes = ROW_BYTES + Buffer.byteLength(data) + (audience?.length ?? 0);
  return { key_id: keyId ?? null, epoch: epoch ?? null, data, bytes };
}

/** Stores the versions that are new, and thins their notes' histories. */
export function writeVersions(
  { db, now }: Context,
  userId: string,
  { versions, cursor }: VersionBatch,
): Promise<VersionResults> {
  const [noteIds, time] = [[...new Set(versions.map(({ noteId }) => noteId))], now().toISOString()];
  return transact(db, async (tx) => {
    await lockUsers(tx, [userId, ...(await listOtherReaders(tx, userId, noteIds))]);
    const readUpTo = await checkCursor(tx, userId, cursor);
    const targets = await loadTargets(tx, userId, noteIds);
    const results: VersionStatus[] = [];
    for (const version of versions)
      results.push(await store(tx, targets.get(version.noteId), version, time));
    for (const target of targets.values()) await thinNote(tx, target, time);

    // Nothing enters the feed, but a restore to before this write must not know the writer's cursor.
    const position = await advanceFeed(tx, userId, 1);
    const head = await readHead(tx, userId);
    return { results, cursor: formatCursor(readUpTo === position - 1 ? position : readUpTo, head) };
  });
}

async function loadTargets(tx: Db, userId: string, noteIds: string[]) {
  const [targets, rooms] = [new Map<string, Target>(), new Map<string, Target['room']>()];
  for (const { id, type, deleted, owner_id } of await listItemStates(tx, userId, noteIds)) {
    const access = await findHistoryAccess(tx, userId, id);
    if (!access?.mayWrite || type !== 'note' || deleted) continue;
    const room = rooms.get(owner_id) ?? { bytes: await roomForHistory(tx, owner_id) };
    rooms.set(owner_id, room);
    const versions = new Map((await table.listVersionFacts(tx, access)).map((it) => [it.id, it]));
    targets.set(id, { ...access, keyId: await readActiveKeyId(tx, owner_id), versions, room });
  }
  return targets;
}

async function store(
  tx: Db,
  target: Target | undefined,
  version: WireVersion,
  now: string,
): Promise<VersionStatus> {
  if (!target?.includes(version.audience) || version.keyId !== target.keyId) return 'refused';
  if (version.epoch && target.epoch && version.epoch !== target.epoch) return 'refused';
  const { id, baseId = null, age, removalAge, length } = version;
  const audience = version.audience ? JSON.stringify(version.audience) : null;
  const removed_at = removalAge === undefined ? null : timeOf(removalAge, now);

  const known = target.versions.get(id);
  if (known) {
    if (known.audience !== audience) return 'refused';
    if (removed_at && removed_at > (known.removed_at ?? ''))
      await table.updateVersion(tx, known, { removed_at });
    return known.base_id === null ? 'whole' : 'part';
  }

  const base = baseId === null ? null : target.versions.get(baseId);
  if (base !== null && (base?.base_id !== null || base.audience !== audience)) return 'no-base';
  if (target.versions.size >= LIMITS.history.versionsPerNote) return 'refused';
  const { owner_id, item_id, room } = target;
  const times = { replaced_at: timeOf(age, now), removed_at };
  const header = { owner_id, item_id, id, base_id: baseId, audience, length };
  const row = { ...header, ...times, ...columnsOf(version, audience) };
  if (row.bytes > room.bytes) return 'no-room';

  await table.insertVersion(tx, row);
  room.bytes -= row.bytes;
  target.versions.set(id, row);
  return base ? 'part' : 'whole';
}

/** Puts the user's own versions in the form that their keyring asks for. No quota stops that. */
export function convertVersions(
  { db }: Context,
  userId: string,
  { versions }: Conversion,
): Promise<void> {
  return transact(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const keyId = await readActiveKeyId(tx, userId);
    for (const { noteId, id, form } of versions) {
      if (form && form.keyId !== keyId) throw keysChanged();
      const row = await table.findVersion(tx, { owner_id: userId, item_id: noteId, id });
      if (!row || row.key_id === (keyId ?? null)) continue;
      const columns = form && columnsOf(form, row.audience);
      const growth = keyId ? SEALING : UNSEALING;
      if (columns && columns.bytes > row.bytes * growth.factor + growth.bytes)
        throw new ApiError('too-large', 'A version must not grow by more than its sealing');
      await (columns ? table.updateVersion(tx, row, columns) : table.deleteVersions(tx, row, [id]));
    }
  });
}
