import { fingerprintOf } from '@shn/crypto';
import { LIMITS, type Member, type Permission, type Person } from '@shn/protocol';
import { CoreError, type Ports } from '../../model';
import { itemsIn, setOf, sql, type Store } from '../../store';
import { saltDocument, seedDocuments } from '../../store/documents';
import { pull } from '../../sync/pull/pull';
import { retryQuarantined } from '../../sync/pull/retry';
import { push } from '../../sync/push/push';
import { dismissKept, listKept, releaseWithheld, type KeptNote } from '../../sync/state/kept-notes';
import { dismissLost, listLost, recordLeft, type LostAccess } from '../../sync/state/lost-access';
import { PUBLISHED_NOTES } from '../../sync/state/public-links';
import type { SyncRun } from '../../sync/state/sync-run';
import type { Sync } from '../../sync/sync';
import { leaveShare } from '../../sync/upkeep/leave';
import { findPerson, queueReencryption } from '../../sync/upkeep/reissue';
import { dropDocuments } from '../../sync/upkeep/unveil';
import { hasChangedKeys, isBorrowing, LENT_SPACES, loadAccess, loadPins } from '../../trust';
import { membersOf, pin, requireConnection, type Keys } from '../../trust';
import { settlePlaces } from '../notebooks/places';
import { parseEmail } from './address';
import { changeMembers } from './change-members';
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
    const members = await changeMembers(this.store, this.sync, id, async (members, run, keys) => {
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
    await changeMembers(this.store, this.sync, id, (members) => {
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
}

/** Under the address that was asked for, whatever the server says: pins go by it. */
async function requirePerson({ server }: SyncRun, email: string): Promise<Person> {
  const person = await findPerson(server, email);
  if (!person) throw new CoreError('unknown-recipient', { detail: email });
  return { ...person, email };
}
