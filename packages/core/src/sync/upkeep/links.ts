import { openLinkKey, sealSnapshot } from '@shn/crypto';
import { idsOf, nullIf, type Version } from '../../model';
import { withoutCut } from '../../model/file-links';
import { loadVersions } from '../../store';
import { connection, type Keys } from '../../trust';
import { pull } from '../pull/pull';
import * as links from '../state/public-links';
import type { SyncRun } from '../state/sync-run';

/** One link that the server has lost or refuses must not stop sync. */
const passOver = nullIf('not-found', 'too-large', 'invalid-request');

/** Call after a push. Puts back what a restore has lost, and brings encrypted links up to date. */
export async function updateLinks(run: SyncRun, keys: Keys): Promise<void> {
  await putBackLostLinks(run, keys);
  await refreshSnapshots(run, keys);
}

export async function revokeLinks(run: SyncRun, { outgoing }: Keys): Promise<void> {
  const ending = await run.store.read((db) => links.findLinksToEnd(db, outgoing?.keyId ?? null));
  for (const { id } of ending) {
    await run.server.send(`/shares/${id}`, { method: 'DELETE' }).catch(passOver);
    await run.store.write((tx) => links.markLinkRevoked(tx, id));
  }
  if (ending.length > 0) await pull(run);
}

async function putBackLostLinks(run: SyncRun, { outgoing }: Keys): Promise<void> {
  const { store, server } = run;
  const lost = await store.read(links.findLinksToPutBack);
  if (lost.length === 0) return;
  const account = await store.get(connection);
  // Version 1.4.0 did not note whose a link was.
  for (const { id, userId = account?.userId, ...link } of lost) {
    const isOurs = userId === account?.userId && (link.seal?.keyId ?? null) === outgoing?.keyId;
    if (isOurs) await server.send(`/shares/${id}`, { method: 'PUT', json: link }).catch(passOver);
  }
  await pull(run);
  await store.write((tx) => links.forgetLinks(tx, idsOf(lost)));
}

async function refreshSnapshots({ store, server }: SyncRun, { mode, vault }: Keys): Promise<void> {
  if (mode !== 'on' || !vault) return;
  for (const link of await store.read(links.findOutdatedSnapshots)) {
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
    await store.write((tx) => links.recordSnapshot(tx, link.id, version?.lineage[0] ?? null));
  }
}
