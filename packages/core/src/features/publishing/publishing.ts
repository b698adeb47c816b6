import { createLinkKey, openLinkKey, sealSnapshot } from '@shn/crypto';
import { linkSchema, type NewLink } from '@shn/protocol';
import { dequal } from 'dequal';
import { CoreError } from '../../model';
import { withoutCut } from '../../model/file-links';
import { loadPayload, type Store } from '../../store';
import { pull } from '../../sync/pull/pull';
import { push } from '../../sync/push/push';
import { endLinks, findLiveLinks } from '../../sync/state/public-links';
import { refuseIfStuck } from '../../sync/state/waiting';
import type { Sync } from '../../sync/sync';
import { connection, isBorrowing, loadAccess, type Keychain } from '../../trust';

export interface PublicLink {
  id: string;
  /** Null on a device that lacks the key for it. */
  url: string | null;
  expiresAt: string | null;
}

/** Links that let anyone read a note. The list changes with the topics `note` and `encryption`. */
export class Publishing {
  constructor(
    private readonly store: Store,
    private readonly keychain: Keychain,
    private readonly sync: Sync,
  ) {}

  async list(noteId: string): Promise<PublicLink[]> {
    const { vault } = await this.keychain.current();
    const account = await this.store.get(connection);
    if (!account) return [];
    const links = await this.store.read((db) => findLiveLinks(db, noteId));
    return Promise.all(
      links.map(async (link) => {
        const address = `${account.url}/s/${link.token}`;
        const key = vault && (await openLinkKey(vault, link));
        const url = link.seal ? key && `${address}#${key}` : address;
        return { id: link.id, url, expiresAt: link.expiresAt ?? null };
      }),
    );
  }

  /** Returns the link, which works from now on, files included. One with the same expiry is reused. */
  async publish(noteId: string, expiresAt?: string): Promise<string> {
    const findUrl = async () =>
      (await this.list(noteId)).find((it) => it.url && it.expiresAt === (expiresAt ?? null))?.url;
    await this.sync.withFilesOf(noteId);
    await this.sync.online(async (run) => {
      await pull(run);
      const { outgoing } = await this.keychain.current();
      if (!outgoing) throw new CoreError('locked');
      if ((await push(run)) === 'behind') return 'behind';
      const link = await this.draft(noteId, expiresAt);
      if (await findUrl()) return 'done';
      await run.server.post('/shares', linkSchema, link);
      await pull(run);
      // A link ends with the key that it was made under, which another device may just have changed.
      return dequal(outgoing, (await this.keychain.current()).outgoing) ? 'done' : 'behind';
    });
    const url = await findUrl();
    if (!url) throw new CoreError('server-error', { detail: 'it has not kept the link' });
    return url;
  }

  /** Revokes one of a note's links, or all of them. If that fails part-way, sync finishes it. */
  async unpublish(noteId: string, linkId?: string): Promise<void> {
    await this.sync.now();
    if (!(await this.keychain.current()).outgoing) throw new CoreError('locked');
    if (!(await this.store.write((tx) => endLinks(tx, noteId, linkId))))
      throw new CoreError('no-link');
    await this.sync.now();
  }

  private async draft(noteId: string, expiresAt?: string): Promise<NewLink> {
    const note = await this.store.read((db) => loadPayload(db, 'note', noteId));
    if (!note || note.deletedAt) throw new CoreError('note-not-found', { detail: noteId });
    if (isBorrowing(await this.store.read((db) => loadAccess(db, noteId))))
      throw new CoreError('not-owner');
    const link = { noteId, type: 'public', expiresAt } as const;
    const { mode, vault } = await this.keychain.current();
    // The server must have the note, and a plain page shows its version, which must be the one seen here.
    await this.store.read((db) => refuseIfStuck(db, noteId));
    if (mode === 'off') return link;
    if (mode !== 'on' || !vault) throw new CoreError('locked');
    const { key, seal } = await createLinkKey(vault, link);
    return { ...link, seal, snapshot: await sealSnapshot(vault.primitives, key, withoutCut(note)) };
  }
}
