import { LIMITS } from '@shn/protocol';
import { CoreError, idsOf, sameText, type NoteFile, type NoteText, type Ports } from '../../model';
import { requireNote, type Queries, type Store, type Transaction } from '../../store';
import {
  listVersions,
  loadVersion,
  type KeptVersion,
  type ListedVersion,
} from '../../store/history';
import { readSteadyTime, surelyDaysBefore } from '../../store/steady-time';
import { loadFiles } from '../../sync/files/file-rows';
import { fetchVersions } from '../../sync/history/fetch';
import type { Session } from '../../sync/server/session';
import { loadAccess, readOwner, type Keychain } from '../../trust';
import { followRename } from '../links/renaming';
import { replaceText } from './replace-text';

export interface PastVersion {
  /** On this device. */
  id: number;
  /** On every device. */
  uid: string;
  editedAt: string;
  /** Who wrote it, and on which device, by that device's word. Null where that is not known. */
  email: string | null;
  device: string | null;
  /** With encryption on, the server or an outsider could have written it. */
  isUnverified: boolean;
  /** The server lacks it, since the note's owner has used up their storage. */
  hasNoRoom: boolean;
}

/** The earlier versions of notes. What it lists changes with the topics `note` and `history`. */
export class History {
  constructor(
    private readonly store: Store,
    private readonly session: Session,
    private readonly keychain: Keychain,
    private readonly ports: Ports,
  ) {}

  /** Adds the versions that other devices have kept. With no server there are none. */
  async fetch(noteId: string): Promise<void> {
    if (!(await this.session.get())) return;
    if (!(await this.ports.network.isOnline())) throw new CoreError('offline');
    const { store, keychain } = this;
    await fetchVersions({ store, keychain, server: await this.session.authorised() }, noteId);
  }

  /** Those that this device has, newest first. */
  list(noteId: string): Promise<PastVersion[]> {
    return this.store.read(async (db) => {
      // Only its owner can have written a note before it was in an account.
      const owner = (await loadAccess(db, noteId))?.roster?.owner ?? (await readOwner(db));
      const versions = await withoutRepeats(db, await listVersions(db, noteId));
      return versions.map(({ id, uid, editedAt, author, isUnverified, state }) => ({
        ...{ id, uid, editedAt, isUnverified, hasNoRoom: state === 'no-room' },
        email: author && (author.email ?? owner?.email.toLowerCase() ?? null),
        device: author?.device ?? null,
      }));
    });
  }

  /** Null once the version has been thinned out. */
  async read(versionId: number): Promise<NoteText | null> {
    const version = await this.store.read((db) => loadVersion(db, versionId));
    return version ? { title: version.title, body: version.body } : null;
  }

  /** The text that this replaces becomes a version in its turn. */
  restore(versionId: number): Promise<void> {
    return this.store.write(async (tx) => {
      const version = await loadVersion(tx, versionId);
      if (!version) throw new CoreError('note-not-found');
      const { title } = await requireNote(tx, version.noteId);
      await replaceText(tx, version.noteId, version, await findUnknownFiles(tx, version));
      await followRename(tx, version.noteId, title);
    });
  }
}

/** Devices may keep one text under different ids. Of such a run, the one that says most is shown. */
async function withoutRepeats(db: Queries, versions: ListedVersion[]): Promise<ListedVersion[]> {
  const worthOf = (it: ListedVersion) => (it.isUnverified ? 0 : 2) + (it.author ? 1 : 0);
  const shown: ListedVersion[] = [];
  for (const version of versions) {
    const last = shown.at(-1);
    if (!last || !(await haveSameText(db, last, version))) shown.push(version);
    else if (worthOf(version) >= worthOf(last)) shown[shown.length - 1] = version;
  }
  return shown;
}

async function haveSameText(db: Queries, a: ListedVersion, b: ListedVersion): Promise<boolean> {
  if (a.length !== b.length || a.title !== b.title) return false;
  const [first, second] = [await loadVersion(db, a.id), await loadVersion(db, b.id)];
  return !!first && !!second && sameText(first, second);
}

/** A link lists a file that this device knows. The others must be listed, while the server keeps them. */
async function findUnknownFiles(tx: Transaction, version: KeptVersion): Promise<NoteFile[]> {
  const cutoff = surelyDaysBefore(await readSteadyTime(tx), LIMITS.trashDays);
  if ((version.removedAt ?? version.replacedAt) < cutoff) return [];
  const known = await loadFiles(tx, idsOf(version.files));
  return version.files.filter(({ id }) => !known.has(id));
}
