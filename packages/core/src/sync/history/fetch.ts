import { LIMITS, timeOf, versionPageSchema, type WireVersion } from '@shn/protocol';
import { CoreError, nullIf } from '../../model';
import { unpackText, type PastText } from '../../model/past-text';
import { loadPayload, type Transaction } from '../../store';
import * as rows from '../../store/history';
import { readSteadyTime } from '../../store/steady-time';
import { requireConnection } from '../../trust';
import { loadSpaces, openVersion } from '../../trust/past-versions';
import type { SyncRun } from '../state/sync-run';

type Parts = Pick<SyncRun, 'store' | 'server' | 'keychain'>;

interface Fetched {
  wire: WireVersion;
  text: PastText;
}

/** Takes in the versions of a note that this device lacks. One that cannot be trusted is left out. */
export async function fetchVersions(parts: Parts, noteId: string): Promise<void> {
  const { store, server, keychain } = parts;
  const { userId } = await store.read(requireConnection);
  if ((await keychain.current()).mode === 'locked') throw new CoreError('locked');
  const { versionsPerNote } = LIMITS.history;
  const own = await store.read((db) => rows.listVersions(db, noteId));
  const known = new Set(own.slice(0, versionsPerNote).map(({ uid }) => uid));

  while (known.size <= 2 * versionsPerNote) {
    const query = { noteId, except: [...known] };
    // A note that has yet to reach the server has no history there.
    const page = await server
      .post('/history/read', versionPageSchema, query)
      .catch(nullIf('not-found'));
    const fresh = page?.versions.filter((it) => it.noteId === noteId && !known.has(it.id)) ?? [];
    const fetched = await openAll(parts, fresh);
    await store.write(async (tx) => {
      const isSameAccount = (await requireConnection(tx)).userId === userId;
      if (isSameAccount && (await loadPayload(tx, 'note', noteId))) await keep(tx, noteId, fetched);
    });
    if (!page?.hasMore || fresh.length === 0) return;
    for (const { id } of fresh) known.add(id);
  }
}

async function openAll({ store, keychain }: Parts, versions: WireVersion[]): Promise<Fetched[]> {
  const [keys, fetched] = [await keychain.current(), new Map<string, Fetched>()];
  for (const wire of versions) {
    await store.giveWay();
    const { noteId, baseId } = wire;
    const spaces = await store.read((db) => loadSpaces(db, wire));
    const { content, doubt } = await openVersion(keys, spaces, wire, store.giveWay);
    const base = baseId
      ? (fetched.get(baseId)?.text ??
        (await store.read((db) => rows.loadVersionByUid(db, noteId, baseId))))
      : undefined;
    const text = doubt !== 'plain' && (base || !baseId) && unpackText(content, base);
    if (text)
      fetched.set(wire.id, { wire, text: { ...text, isUnverified: text.isUnverified || !!doubt } });
  }
  return [...fetched.values()];
}

async function keep(tx: Transaction, noteId: string, fetched: Fetched[]): Promise<void> {
  if (fetched.length === 0) return;
  const now = await readSteadyTime(tx);
  const known = new Set((await rows.listVersions(tx, noteId)).map(({ uid }) => uid));
  const versions = fetched
    .filter(({ wire }) => !known.has(wire.id))
    .sort((a, b) => b.wire.age - a.wire.age)
    .map(({ wire: { id, baseId, audience, age, removalAge }, text }): rows.NewVersion => ({
      ...text,
      noteId,
      uid: id,
      audience: audience ?? null,
      state: baseId ? 'part' : 'whole',
      replacedAt: timeOf(age, now),
      removedAt: removalAge === undefined ? null : timeOf(removalAge, now),
    }));
  await rows.insertVersions(tx, versions, await rows.loadLastVersions(tx, [noteId]));
  tx.announce('history');
}
