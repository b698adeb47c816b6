import { fingerprintOf } from '@shn/crypto';
import { emailSchema, LIMITS, type Member, type Permission, type Person } from '@shn/protocol';
import { dequal } from 'dequal';
import { CoreError, type Ports } from '../../model';
import { requireNote, setOf, sql, type Store } from '../../store';
import { saltDocument, seedDocuments } from '../../store/documents';
import { pull } from '../../sync/pull/pull';
import { retryQuarantined } from '../../sync/pull/retry';
import { dismissKept, listKept, releaseWithheld, type KeptNote } from '../../sync/state/kept-notes';
import { dismissLost, listLost, recordLeft, type LostAccess } from '../../sync/state/lost-access';
import { PUBLISHED_NOTES } from '../../sync/state/public-links';
import type { SyncRun } from '../../sync/state/sync-run';
import { refuseIfWaiting } from '../../sync/state/waiting';
import type { Sync } from '../../sync/sync';
import { leaveShare } from '../../sync/upkeep/leave';
import { findPerson, reissue, remainingMembers } from '../../sync/upkeep/reissue';
import {
  hasChangedKeys,
  isBorrowing,
  LENT_ITEMS,
  loadAccess,
  loadPins,
  membersOf,
  needsReissue,
  pin,
  requireConnection,
  type Keys,
} from '../../trust';
import { recordSharedDay } from '../daily/fold';
import { describeSharing, type NoteSharing } from './overview';

/**
 * Sharing notes with other accounts. Each change needs the server, and has taken effect there when
 * it resolves. What it describes changes with the topic `note`.
 */
export class Sharing {
  constructor(
    private readonly store: Store,
    private readonly sync: Sync,
    private readonly ports: Ports,
  ) {}

  describe(noteId: string): Promise<NoteSharing> {
    return this.store.read((db) => describeSharing(db, this.ports.crypto, noteId));
  }

  /** This account's notes that others can see, which a change of encryption affects. */
  listShared(): Promise<({ id: string; title: string; hasLink: boolean } & NoteSharing)[]> {
    return this.store.read(async (db) => {
      const notes = await db.all<{ id: string; title: string; hasLink: number }>(sql`
        SELECT id, title, id IN ${PUBLISHED_NOTES} AS hasLink FROM notes WHERE state != 'absent' 
          AND (id IN ${LENT_ITEMS} OR id IN ${PUBLISHED_NOTES}) ORDER BY title_key`);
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

  /** Invites someone, or changes their rights. */
  async share(noteId: string, address: string, permission: Permission): Promise<void> {
    const email = parseEmail(address);
    const members = await this.changeMembers(noteId, async (members, run, keys) => {
      const member =
        members.find((it) => it.email === email) ?? (await this.invite(run, keys, email));
      const others = members.filter((it) => it !== member);
      if (others.length >= LIMITS.membersPerNote) throw new CoreError('too-many-members');
      const isNew = others.length === members.length;
      await this.store.write(async (tx) => {
        // Inviting someone is the user's choice to send it.
        await releaseWithheld(tx, noteId);
        if (isNew) await saltDocument(tx, noteId);
        if (permission === 'edit') await seedDocuments(tx, setOf([noteId]));
      });
      const changed = { ...member, permission };
      return isNew ? [...members, changed] : members.map((it) => (it === member ? changed : it));
    });
    if (!members.some((it) => it.email === email)) throw new CoreError('cannot-share');
  }

  /** An encrypted note gets a new key in the same write. */
  async unshare(noteId: string, address: string): Promise<void> {
    const email = parseEmail(address);
    let wasMember = false;
    await this.changeMembers(noteId, (members) => {
      wasMember ||= members.some((it) => it.email === email);
      if (!wasMember) throw new CoreError('not-a-member', { detail: email });
      return Promise.resolve(members.filter((it) => it.email !== email));
    });
  }

  /** Gives up someone else's note, on all of this account's devices. */
  async leave(noteId: string): Promise<void> {
    await this.sync.now();
    await this.sync.online(async (run) => {
      const { userId } = await this.store.read(requireConnection);
      const access = await this.store.read((db) => loadAccess(db, noteId));
      if (access?.role === 'revoked') return;
      const me = isBorrowing(access) && membersOf(access).find((it) => it.userId === userId);
      if (!me) throw new CoreError('not-a-member');
      await leaveShare(run.server, noteId, me.shareId);
      await this.store.write((tx) => recordLeft(tx, noteId));
      await pull(run);
    });
  }

  /** Notes made of edits that could no longer go into someone else's. Changes with the topics `sync` and `note`. */
  listKept(): Promise<KeptNote[]> {
    return this.store.read(listKept);
  }

  dismissKept(noteId: string): Promise<void> {
    return this.store.write((tx) => dismissKept(tx, noteId));
  }

  /** Access that was taken away, and that no kept note tells of. Changes with the topics `sync` and `note`. */
  listLost(): Promise<LostAccess[]> {
    return this.store.read(listLost);
  }

  dismissLost(ids: string[]): Promise<void> {
    return this.store.write((tx) => dismissLost(tx, ids));
  }

  /** Lets a withheld note and its files sync, though this account has encryption off. */
  sendInTheClear(noteId: string): Promise<void> {
    return this.store.write((tx) => releaseWithheld(tx, noteId));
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
    noteId: string,
    change: (members: Member[], run: SyncRun, keys: Keys) => Promise<Member[]>,
  ): Promise<Member[]> {
    const readAccess = () => this.store.read((db) => loadAccess(db, noteId));
    await this.sync.now();
    return this.sync.online(async (run) => {
      await pull(run);
      const [keys, access] = [await run.keychain.current(), await readAccess()];
      await this.store.read((db) => requireNote(db, noteId));
      if (access && access.role !== 'owner') throw new CoreError('not-owner');
      if (!keys.outgoing) throw new CoreError('locked');
      // A new roster goes with the note's text, and must not overwrite a version that waits.
      await this.store.read((db) => refuseIfWaiting(db, noteId));

      const before = await remainingMembers(run, keys, access);
      const after = await change(before, run, keys);
      if (dequal(after, membersOf(access)) && !needsReissue(access)) return after;
      if (!access?.roster) await this.store.write((tx) => recordSharedDay(tx, noteId));
      const roster = await reissue(run, keys, noteId, after);
      if (roster === 'behind') return roster;
      await pull(run);
      const confirmed = await readAccess();
      return confirmed?.roster?.serial === roster.serial ? membersOf(confirmed) : 'behind';
    });
  }
}

function parseEmail(address: string): string {
  const { data } = emailSchema.safeParse(address);
  if (!data) throw new CoreError('invalid-email');
  return data;
}

/** Under the address that was asked for, whatever the server says: pins go by it. */
async function requirePerson({ server }: SyncRun, email: string): Promise<Person> {
  const person = await findPerson(server, email);
  if (!person) throw new CoreError('unknown-recipient', { detail: email });
  return { ...person, email };
}
