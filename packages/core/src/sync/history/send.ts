import { ageOf, LIMITS, versionResultsSchema } from '@shn/protocol';
import type { VersionHeader, VersionStatus, WireVersion } from '@shn/protocol';
import { CoreError, hasCode } from '../../model';
import { packText } from '../../model/past-text';
import { anyOf, sql, type Store, type Transaction } from '../../store';
import * as rows from '../../store/history';
import { countSendable, PENDING_ITEMS } from '../../store/outbox';
import { readSteadyTime } from '../../store/steady-time';
import { lenderOf, type Keys } from '../../trust';
import { loadSpaces, maySendVersion, sealVersion } from '../../trust/past-versions';
import { advanceCursor, readCursor } from '../state/cursor';
import type { SyncRun } from '../state/sync-run';
import { WAITING_ITEMS } from '../state/waiting';

/** A note's versions follow it, so the server knows the note as this device does. */
const NOTES_THAT_WAIT = anyOf(PENDING_ITEMS, WAITING_ITEMS);

interface Outgoing {
  version: rows.KeptVersion;
  base: rows.KeptVersion | undefined;
  wire: WireVersion;
}

/** Sends the versions that are due, after the notes. It gives way as soon as there is an edit to send. */
export async function sendVersions(run: SyncRun): Promise<void> {
  const { store, keychain } = run;
  let limit: number = LIMITS.history.batchVersions;
  do {
    const due = await store.read((db) => rows.listDueVersions(db, NOTES_THAT_WAIT, limit));
    const keys = await keychain.current();
    if (due.length === 0 || !keys.outgoing || keys.state.needsPublishing) return;
    const batch = await pack(store, keys, due);
    try {
      if (batch.length > 0) await send(run, batch);
    } catch (error) {
      if (!(error instanceof CoreError) || hasCode(error, 'cursor-unknown', 'unauthorized'))
        throw error;
      // A run that fails holds back the next edit, so these wait for the next run in silence.
      store.log.failed('sending history')(error);
      if (!hasCode(error, 'too-large', 'invalid-request')) return;
      limit = Math.ceil(batch.length / 4);
      if (batch.length === 1) await store.write((tx) => takeResults(tx, batch, ['refused']));
    }
  } while (!(await store.read((db) => countSendable(db, WAITING_ITEMS))));
}

async function send({ store, server }: SyncRun, batch: Outgoing[]): Promise<void> {
  const cursor = await store.read(readCursor);
  const json = { cursor, versions: batch.map(({ wire }) => wire) };
  const answer = await server.post('/history', versionResultsSchema, json);
  await store.write(async (tx) => {
    await advanceCursor(tx, cursor, answer.cursor);
    await takeResults(tx, batch, answer.results);
  });
}

/** As many of them as fill a batch. Those that are not this account's to send are marked so. */
async function pack(store: Store, keys: Keys, due: rows.ListedVersion[]): Promise<Outgoing[]> {
  const now = await store.write(readSteadyTime);
  const [batch, local]: [Outgoing[], rows.ListedVersion[]] = [[], []];
  const bases = new Map<string, Awaited<ReturnType<typeof rows.loadBaseOnServer>>>();
  let bytes = 0;
  for (const listed of due) {
    await store.giveWay();
    const { noteId, uid: id } = listed;
    const header: VersionHeader = { noteId, id, audience: listed.audience ?? undefined };
    const spaces = await store.read((db) => loadSpaces(db, header));
    const maySend = maySendVersion(spaces, header);
    if (!maySend) local.push({ ...listed, state: 'local' });
    const version = maySend && (await store.read((db) => rows.loadVersion(db, listed.id)));
    if (!version) continue;

    const family = JSON.stringify([noteId, listed.audience]);
    const last = bases.get(family) ?? (await store.read((db) => rows.loadBaseOnServer(db, listed)));
    const [whole, part] = [packText(version), last && packText(version, last.version)];
    // Parts grow as the note moves away from their base, until a new base is the cheaper.
    const isPart = last && sizeOf(part) * (last.followers / 2 + 2) < sizeOf(whole);
    const base = isPart && last.version.uid !== id ? last.version : undefined;
    bases.set(family, {
      version: base ?? version,
      followers: base && last ? last.followers + 1 : 0,
    });

    header.baseId = base?.uid;
    const form = await sealVersion(keys, spaces, header, base ? part : whole, store.giveWay);
    const { replacedAt, removedAt, body } = version;
    const removalAge = removedAt === null ? undefined : ageOf(removedAt, now);
    const facts = { age: ageOf(replacedAt, now), removalAge, length: body.length };
    bytes += form.data.length;
    if (batch.length > 0 && bytes > LIMITS.history.batchBytes) break;
    batch.push({ version, base, wire: { ...header, ...form, ...facts } });
  }
  if (local.length > 0) await store.write((tx) => rows.recordStates(tx, local));
  return batch;
}

const sizeOf = (content: unknown) => JSON.stringify(content).length;

async function takeResults(tx: Transaction, batch: Outgoing[], results: VersionStatus[]) {
  const [answered, lostBases]: [rows.KeptVersion[], rows.KeptVersion[]] = [[], []];
  for (const [index, { version, base }] of batch.entries()) {
    const result = results[index] ?? 'refused';
    // The version stays due, and goes against another base or whole.
    if (result === 'no-base' && base) lostBases.push(base);
    else answered.push({ ...version, state: result === 'no-base' ? 'refused' : result });
  }
  await rows.recordStates(tx, answered);
  const wereWhole = lostBases.filter(({ state }) => state === 'whole');
  await rows.recordStates(
    tx,
    wereWhole.map((base) => ({ ...base, state: 'part' })),
  );

  // Sending the rest of that owner's versions would be in vain, until the app next starts.
  const full = answered.filter(({ state }) => state === 'no-room').map(({ noteId }) => noteId);
  for (const noteId of new Set(full)) {
    const [owner, fullOwner] = [sql`history.note_id`, sql`${noteId}`].map((id) =>
      lenderOf(id, 'userId'),
    );
    await rows.markDueAsWithoutRoom(tx, sql`${owner} IS ${fullOwner}`);
  }
  tx.announce('history');
}
