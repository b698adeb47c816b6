import { openLinkKey, sealSnapshot } from '@shn/crypto';
import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { withoutCut } from '../attachments/linked-files';
import type { Keys } from '../encryption/keychain';
import { hasCode } from '../errors';
import type { Version } from '../model/items';
import { loadVersions } from '../store/item-rows';
import { setOf } from '../store/sql';
import { pull } from '../sync/pull';
import type { SyncRun } from '../sync/run';
import { findLinks } from './link-rows';

/** One link that the server has lost or refuses must not stop sync. */
function passOver(error: unknown): void {
  if (!hasCode(error, 'not-found', 'too-large', 'invalid-request')) throw error;
}

/** Call after a push. Puts back what a restore has lost, and brings encrypted links up to date. */
export async function tendLinks(run: SyncRun, keys: Keys): Promise<void> {
  await putBackLostLinks(run, keys);
  await refreshSnapshots(run, keys);
}

/** Ends the links that are to end. One also ends when the account's encryption changes. */
export async function revokeLinks(run: SyncRun, { outgoing }: Keys): Promise<void> {
  const ending = await run.store.read((db) =>
    findLinks(
      db,
      sql`state = 'revoking' OR (state = 'live' AND link ->> '$.seal.keyId' IS NOT ${outgoing?.keyId})`,
    ),
  );
  for (const { id } of ending) {
    await run.server.send(`/shares/${id}`, { method: 'DELETE' }).catch(passOver);
    await run.store.write(async (tx) => {
      await tx.run(sql`UPDATE public_links SET state = 'revoked' WHERE id = ${id}`);
      tx.announce('note');
    });
  }
  if (ending.length > 0) await pull(run);
}

/** Each waits until the server has this device's version of its note: an older one may say more. */
async function putBackLostLinks(run: SyncRun, { outgoing }: Keys): Promise<void> {
  const { store, server } = run;
  const lost = await store.read((db) =>
    findLinks(
      db,
      sql`state = 'lost' AND note_id NOT IN (SELECT item_id FROM outbox UNION ALL SELECT item_id FROM set_aside)`,
    ),
  );
  if (lost.length === 0) return;
  const account = await store.read((db) => connection.get(db));
  // Version 1.4.0 did not note whose a link was.
  for (const { id, userId = account?.userId, ...link } of lost) {
    const isOurs = userId === account?.userId && (link.seal?.keyId ?? null) === outgoing?.keyId;
    if (isOurs) await server.send(`/shares/${id}`, { method: 'PUT', json: link }).catch(passOver);
  }
  await pull(run);
  const ids = setOf(lost.map(({ id }) => id));
  await store.write((tx) =>
    tx.run(sql`DELETE FROM public_links WHERE state = 'lost' AND id IN ${ids}`),
  );
}

async function refreshSnapshots({ store, server }: SyncRun, { mode, vault }: Keys): Promise<void> {
  if (mode !== 'on' || !vault) return;
  const outdated = await store.read((db) =>
    findLinks(
      db,
      sql`state = 'live' AND note_id NOT IN (SELECT item_id FROM set_aside)
        AND snapshot_of IS NOT (SELECT lineage ->> 0 FROM items WHERE id = note_id)`,
    ),
  );
  for (const link of outdated) {
    const versions = await store.read((db) => loadVersions(db, [link.noteId]));
    const version = versions.get(link.noteId) as Version<'note'> | undefined;
    const [key, note] = [await openLinkKey(vault, link), version?.payload];
    // Whoever holds a link that has expired is to learn nothing new, even from the server.
    const hasExpired =
      link.expiresAt && new Date(link.expiresAt) < new Date(version?.writtenAt ?? 0);
    if (key && !hasExpired) {
      const snapshot =
        note && !note.deletedAt
          ? await sealSnapshot(vault.primitives, key, withoutCut(note))
          : null;
      await server
        .send(`/shares/${link.id}/snapshot`, { method: 'PUT', json: { snapshot } })
        .catch(passOver);
    }
    await store.write((tx) =>
      tx.run(
        sql`UPDATE public_links SET snapshot_of = ${version?.lineage[0] ?? null} WHERE id = ${link.id}`,
      ),
    );
  }
}
