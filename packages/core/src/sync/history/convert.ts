import {
  versionPageSchema,
  type Conversion,
  type VersionKey,
  type WireVersion,
} from '@shn/protocol';
import { dequal } from 'dequal';
import { hasCode, nullIf } from '../../model';
import { packText, unpackText } from '../../model/past-text';
import type { Queries } from '../../store';
import { loadVersionByUid } from '../../store/history';
import type { Keys } from '../../trust';
import { loadSpaces, openVersion, sealVersion } from '../../trust/past-versions';
import type { SyncRun } from '../state/sync-run';

type Parts = Pick<SyncRun, 'store' | 'server'>;

/**
 * Puts every version that the server holds for this account in the form that `keys` ask for, whether or
 * not this device has it. The server says which are left, so this resumes by itself.
 */
export async function convertVersions(parts: Parts, keys: Keys): Promise<void> {
  let after: VersionKey | undefined;
  for (;;) {
    const page = await parts.server
      .json('/history/unconverted', versionPageSchema, { query: after })
      .catch(nullIf('not-found'));
    const last = page?.versions.at(-1);
    if (!page || !last || (after && `${last.noteId} ${last.id}` <= `${after.noteId} ${after.id}`))
      return;
    const converted: Conversion['versions'] = [];
    for (const version of page.versions) converted.push(...(await convert(parts, keys, version)));
    await send(parts, converted);
    after = { noteId: last.noteId, id: last.id };
  }
}

/**
 * One that does not open, as under a key that was given up, is sealed anew from this device's copy. With
 * no copy it is left for another device, unless it is in the clear.
 */
async function convert({ store }: Parts, keys: Keys, version: WireVersion) {
  await store.giveWay();
  const { noteId, id, keyId } = version;
  const spaces = await store.read((db) => loadSpaces(db, version));
  const sealing = async (content: object) => [
    { noteId, id, form: await sealVersion(keys, spaces, version, content, store.giveWay) },
  ];
  const { content, doubt } = await openVersion(keys, spaces, version, store.giveWay);
  const isOpen = typeof content === 'object' && content !== null;
  if (isOpen && !doubt) return sealing(content);

  const own = await store.read((db) => loadOwnCopy(db, version));
  if (!isOpen) return own ? sealing(packText(own.text, own.base)) : keyId ? [] : [{ noteId, id }];
  // Sealing must not vouch for what the server may have written.
  const theirs = own && unpackText(content, own.base);
  const isSound = theirs && dequal(packText(own.text), packText(theirs));
  return sealing(isSound ? content : { ...content, isUnverified: true });
}

/** Undefined unless this device has the version, with that audience, and its base. */
async function loadOwnCopy(db: Queries, { noteId, id, baseId, audience }: WireVersion) {
  const text = await loadVersionByUid(db, noteId, id);
  const base = baseId ? await loadVersionByUid(db, noteId, baseId) : undefined;
  if (!text || (baseId && !base) || !dequal(text.audience, audience ?? null)) return undefined;
  return { text, base };
}

/** A version whose sealed form is too large to send is deleted, so as not to stay in the clear. */
async function send(parts: Parts, versions: Conversion['versions']): Promise<void> {
  const [first, second] = versions;
  if (!first) return;
  try {
    await parts.server.send('/history/convert', { method: 'POST', json: { versions } });
  } catch (error) {
    if (!hasCode(error, 'too-large', 'invalid-request') || (!second && !first.form)) throw error;
    if (second) for (const version of versions) await send(parts, [version]);
    else if (first.form?.keyId) await send(parts, [{ noteId: first.noteId, id: first.id }]);
  }
}
