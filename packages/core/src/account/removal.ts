import { FILE_FORMS, LIMITS, resourceIdOf, uploadStatesSchema } from '@shn/protocol';
import sql from 'sql-template-tag';
import { countUnsentFiles, IS_LISTED, IS_OWED } from '../attachments/file-rows';
import { readKeyState } from '../encryption/key-state';
import { CoreError, hasCode } from '../errors';
import { countUnsentLinks } from '../publishing/link-rows';
import { BORROWED_NOTES } from '../sharing/standing';
import { inBatches } from '../store/batches';
import { setOf, type Queries } from '../store/sql';
import { countUnsent } from '../sync/outbox';
import { pull } from '../sync/pull';
import type { SyncRun } from '../sync/run';

/** Asks the server, now, whether it holds every note and file of this device. Sends it none. */
export async function confirmServerHoldsAll(run: SyncRun | null): Promise<void> {
  if (!run) throw new CoreError('not-connected');
  // A server that knows the cursor has everything that it ever confirmed to this device.
  await pull(run).catch((error: unknown) => {
    throw hasCode(error, 'cursor-unknown') ? new CoreError('unsent-changes') : error;
  });
  await askAboutFiles(run);
  await run.store.read(refuseIfOnlyHere);
}

/** Throws if, by what the server last said, this device has the only usable copy of something. */
export async function refuseIfOnlyHere(db: Queries): Promise<void> {
  const { needsPublishing, isRequired, offered, trusted } = await readKeyState(db);
  const unsent =
    (await countUnsent(db)) + (await countUnsentFiles(db)) + (await countUnsentLinks(db));
  // With encryption on, no other device believes a version that is still in the clear.
  const unsealed = await db.count(sql`
    SELECT EXISTS (SELECT 1 FROM items WHERE key_id IS NULL AND id NOT IN ${BORROWED_NOTES})`);
  if (needsPublishing || unsent > 0 || (trusted?.isOn && unsealed))
    throw new CoreError('unsent-changes');
  // The server's version of these cannot be read here, and so perhaps nowhere.
  const unreadable = await db.count(
    sql`SELECT count(*) FROM set_aside JOIN items ON id = item_id WHERE payload IS NOT NULL`,
  );
  if (unreadable > 0) throw new CoreError(isRequired && offered ? 'locked' : 'note-set-aside');
}

/** No cursor covers files. Those that have gone from the server become unsent again. */
async function askAboutFiles({ store, server }: SyncRun): Promise<void> {
  const fileIds = await store.read((db) =>
    db.column<string>(sql`SELECT id FROM files WHERE is_local AND (${IS_LISTED} OR ${IS_OWED})`),
  );
  for (const batch of inBatches(fileIds, LIMITS.batchItems / FILE_FORMS.length)) {
    const formsOf = (id: string) => FILE_FORMS.map((form) => resourceIdOf(id, form));
    const states = await server.json('/resources/states', uploadStatesSchema, {
      method: 'POST',
      json: { ids: batch.flatMap(formsOf) },
    });
    const held = new Set(
      states.filter((it) => it.complete || it.borrowedBytes !== undefined).map(({ id }) => id),
    );
    const absent = batch.filter((id) => !formsOf(id).some((form) => held.has(form)));
    if (absent.length === 0) continue;
    await store.write(async (tx) => {
      await tx.run(sql`UPDATE files SET on_server = 'absent' WHERE id IN ${setOf(absent)}`);
      tx.announce('files');
    });
    throw new CoreError('unsent-changes');
  }
}
