import { fingerprintOf } from '@shn/crypto';
import { LIMITS, type Member, type Permission, type Person } from '@shn/protocol';
import { dequal } from 'dequal';
import { CoreError, hasFixedId, type Ports } from '../../model';
import { itemsIn, loadVersions, setOf, sql } from '../../store';
import type { Queries, Store, Transaction } from '../../store';
import { saltDocument, seedDocuments } from '../../store/documents';
import { overwrite } from '../../sync/pull/apply';
import { pull } from '../../sync/pull/pull';
import { retryQuarantined } from '../../sync/pull/retry';
import { push } from '../../sync/push/push';
import { dismissKept, listKept, releaseWithheld, type KeptNote } from '../../sync/state/kept-notes';
import { dismissLost, listLost, recordLeft, type LostAccess } from '../../sync/state/lost-access';
import { PUBLISHED_NOTES } from '../../sync/state/public-links';
import type { SyncRun } from '../../sync/state/sync-run';
import { refuseIfWaiting } from '../../sync/state/waiting';
import type { Sync } from '../../sync/sync';
import { leaveShare } from '../../sync/upkeep/leave';
import {
  findPerson,
  queueReencryption,
  reissue,
  remainingMembers,
} from '../../sync/upkeep/reissue';
import { dropDocuments, prepareFirstShare } from '../../sync/upkeep/unveil';
import {
  dropQuarantined,
  hasChangedKeys,
  isBorrowing,
  LENT_SPACES,
  loadAccess,
  loadPins,
  loadQuarantined,
  membersOf,
  needsReissue,
  pin,
  requireConnection,
  type Access,
  type Keys,
} from '../../trust';
import { settlePlaces } from '../notebooks/places';
import { parseEmail } from './address';
import { describeSharing, listSharedWithin, type NoteSharing, type SharedThing } from './overview';

/**
 * Sharing notes and notebooks with other accounts. Each change needs the server, and has taken effect there when
 * it resolves. What it describes changes with the topic `note`.
 */
export class Sharing {
  constructor(
    private readonly store: Store,
    private readonly sync: Sync,
    private readonly ports: Ports,
  ) {}

  describe(id: string): Promise<NoteSharing> {
    return this.store.read((db) => describeSharing(db, this.ports.crypto, id));
  }

  /** This account's notes and notebooks that others can see, which a change of encryption affects. */
  listShared(): Promise<(Omit<SharedThing, 'members'> & { hasLink: boolean } & NoteSharing)[]> {
    return this.store.read(async (db) => {
      const notes = await db.all<Omit<SharedThing, 'members'> & { hasLink: number }>(sql`
        SELECT id, title, 'note' AS kind, id IN ${PUBLISHED_NOTES} AS hasLink FROM notes WHERE state != 'absent'
          AND (id IN ${LENT_SPACES} OR id IN ${PUBLISHED_NOTES})
        UNION ALL SELECT id, title, 'notebook', FALSE FROM notebooks WHERE id IN ${LENT_SPACES}
        ORDER BY title COLLATE NOCASE`);
      const describe = (id: string) => describeSharing(db, this.ports.crypto, id);
      return Promise.all(
        notes.map(async (note) => ({
          ...note,
          hasLink: !!note.hasLink,
          ...(await describe(note.id)),
        })),
      );
    });
  }

  /** Call before sharing a notebook, and ask the user if there is anything. */
  listSharedWithin(notebookId: string): Promise<SharedThing[]> {
    return this.store.read((db) => listSharedWithin(db, notebookId));
  }

  /**
   * Invites someone, or changes their rights. A notebook's contents follow with the next sync. If any of them
   * has members of its own, this refuses, unless it `absorbs` those: they then have the notebook's.
   */
  async share(
    id: string,
    address: string,
    permission: Permission,
    { absorbs = false } = {},
  ): Promise<void> {
    const email = parseEmail(address);
    const members = await this.changeMembers(id, async (members, run, keys) => {
      if (members.length === 0 && !absorbs && (await this.listSharedWithin(id)).length > 0)
        throw new CoreError('already-shared');
      const member =
        members.find((it) => it.email === email) ?? (await this.invite(run, keys, email));
      const others = members.filter((it) => it !== member);
      if (others.length >= LIMITS.membersPerNote) throw new CoreError('too-many-members');
      const isNew = others.length === members.length;
      await this.store.write(async (tx) => {
        // Inviting someone is the user's choice to send it.
        await releaseWithheld(tx, id);
        if (isNew) await saltDocument(tx, id);
        if (permission === 'edit') await seedDocuments(tx, setOf([id]));
      });
      // Whoever accepts at once must not find the documents of a notebook's notes on the server.
      const dropped =
        isNew && (await this.store.write((tx) => dropDocuments(tx, itemsIn(setOf([id])))));
      if (dropped && (await push(run)) === 'behind') return 'behind';
      const changed = { ...member, permission };
      return isNew ? [...members, changed] : members.map((it) => (it === member ? changed : it));
    });
    if (!members.some((it) => it.email === email)) throw new CoreError('cannot-share');
    await this.store.write((tx) => settlePlaces(tx, { absorbingId: absorbs ? id : undefined }));
  }

  /** If it is encrypted, it gets a new key in the same write. A notebook's contents follow with the next sync. */
  async unshare(id: string, address: string): Promise<void> {
    const email = parseEmail(address);
    let wasMember = false;
    await this.changeMembers(id, (members) => {
      wasMember ||= members.some((it) => it.email === email);
      if (!wasMember) throw new CoreError('not-a-member', { detail: email });
      return Promise.resolve(members.filter((it) => it.email !== email));
    });
    await this.store.write(async (tx) => {
      await settlePlaces(tx);
      await queueReencryption(tx);
    });
  }

  /** Gives up someone else's note or notebook, on all of this account's devices. */
  async leave(id: string): Promise<void> {
    await this.sync.now();
    await this.sync.online(async (run) => {
      const { userId } = await this.store.read(requireConnection);
      const access = await this.store.read((db) => loadAccess(db, id));
      if (access?.role === 'revoked') return;
      if (access && access.spaceId !== id) throw new CoreError('in-shared-notebook');
      const me = isBorrowing(access) && membersOf(access).find((it) => it.userId === userId);
      if (!me) throw new CoreError('not-a-member');
      await leaveShare(run.server, id, me.shareId);
      await this.store.write((tx) => recordLeft(tx, [id]));
      await pull(run);
    });
  }

  /** Notes made of edits that could no longer go into someone else's. Changes with the topics `sync` and `note`. */
  listKept(): Promise<KeptNote[]> {
    return this.store.read(listKept);
  }

  dismissKept(id: string): Promise<void> {
    return this.store.write((tx) => dismissKept(tx, id));
  }

  /** Access that was taken away, and that no kept note tells of. Changes with the topics `sync` and `note`. */
  listLost(): Promise<LostAccess[]> {
    return this.store.read(listLost);
  }

  dismissLost(ids: string[]): Promise<void> {
    return this.store.write((tx) => dismissLost(tx, ids));
  }

  /** Lets a withheld note and its files sync, though this account has encryption off. */
  sendInTheClear(id: string): Promise<void> {
    return this.store.write((tx) => releaseWithheld(tx, id));
  }

  /** The fingerprint of the keys that the server shows for someone now. */
  fingerprintOf(address: string): Promise<string> {
    return this.sync.online(async (run) => (await this.findKeys(run, address)).fingerprint);
  }

  /** Accepts someone's changed keys, once the user has compared this fingerprint with theirs. */
  trustKeys(address: string, compared: string): Promise<void> {
    return this.sync.online(async (run) => {
      const { userId } = await this.store.read(requireConnection);
      const { person, fingerprint } = await this.findKeys(run, address);
      const digitsOf = (text: string) => text.replace(/\s/g, '').toUpperCase();
      if (digitsOf(fingerprint) !== digitsOf(compared))
        throw new CoreError('recipient-key-changed');
      await this.store.write((tx) => pin(tx, userId, [person], { replaces: true }));
      await retryQuarantined(this.store, await run.keychain.current(), ['tampered']);
    });
  }

  private async findKeys(run: SyncRun, address: string) {
    const person = await requirePerson(run, parseEmail(address));
    if (!person.publicKeys) throw new CoreError('recipient-has-no-key');
    return { person, fingerprint: fingerprintOf(this.ports.crypto, person.publicKeys) };
  }

  private async invite(run: SyncRun, { mode }: Keys, email: string): Promise<Member> {
    const { publicKeys, ...person } = await requirePerson(run, email);
    const { userId } = await this.store.read(requireConnection);
    if (person.userId === userId) throw new CoreError('own-address');
    const member: Member = {
      ...person,
      shareId: this.ports.randomUuid(),
      permission: 'read',
      createdAt: this.ports.clock.now().toISOString(),
    };
    if (mode === 'off') return member;
    if (!publicKeys) throw new CoreError('recipient-has-no-key');
    const pins = await this.store.read((db) => loadPins(db, userId));
    if (hasChangedKeys(pins, { ...person, publicKeys }))
      throw new CoreError('recipient-key-changed');
    return { ...member, publicKeys };
  }

  /** Returns the members as the server has confirmed them. */
  private async changeMembers(
    id: string,
    change: (members: Member[], run: SyncRun, keys: Keys) => Promise<Member[] | 'behind'>,
  ): Promise<Member[]> {
    const readAccess = () => this.store.read((db) => loadAccess(db, id));
    await this.sync.now();
    return this.sync.online(async (run) => {
      await pull(run);
      const [keys, access] = [await run.keychain.current(), await readAccess()];
      await this.store.read((db) => checkShareable(db, id, access));
      if (!keys.outgoing) throw new CoreError('locked');
      await this.store.write((tx) => replaceSpoiltNotebook(tx, id));
      // A new roster goes with the note's text, and must not overwrite a version that waits.
      await this.store.read((db) => refuseIfWaiting(db, id));

      const before = await remainingMembers(run, keys, access);
      const after = await change(before, run, keys);
      if (after === 'behind') return after;
      if (dequal(after, membersOf(access)) && !needsReissue(access)) return after;
      if (!access?.roster) await this.store.write((tx) => prepareFirstShare(tx, id));
      const roster = await reissue(run, keys, id, after);
      if (roster === 'behind') return roster;
      await pull(run);
      const confirmed = await readAccess();
      return confirmed?.roster?.serial === roster.serial ? membersOf(confirmed) : 'behind';
    });
  }
}

/** Otherwise an editor could make it unreadable, and never be removed. It has no text to lose. */
async function replaceSpoiltNotebook(tx: Transaction, id: string): Promise<void> {
  const [item] = await loadQuarantined(tx, ['unreadable', 'newer-version'], [id]);
  const content = item && (await loadVersions(tx, [id])).get(id);
  if (!item || content?.type !== 'notebook') return;
  await overwrite(tx, [{ item, content }]);
  await dropQuarantined(tx, setOf([id]));
}

async function checkShareable(db: Queries, id: string, access: Access | undefined): Promise<void> {
  const { type, payload } = (await loadVersions(db, [id])).get(id) ?? {};
  if (!payload || (type !== 'note' && type !== 'notebook'))
    throw new CoreError('note-not-found', { detail: id });
  if (access && access.role !== 'owner') throw new CoreError('not-owner');
  if (access && access.spaceId !== id) throw new CoreError('in-shared-notebook');
  if (hasFixedId(id)) throw new CoreError('notebook-not-shareable');
}

/** Under the address that was asked for, whatever the server says: pins go by it. */
async function requirePerson({ server }: SyncRun, email: string): Promise<Person> {
  const person = await findPerson(server, email);
  if (!person) throw new CoreError('unknown-recipient', { detail: email });
  return { ...person, email };
}
