import { sealRoster, signRoster, type KeyedRoster } from '@shn/crypto';
import { batchResultSchema, personSchema } from '@shn/protocol';
import type { Member, Person, Roster } from '@shn/protocol';
import { CoreError, hasCode, nullIf } from '../../model';
import { ALL_ITEMS, among, except, setOf, sql } from '../../store';
import { seedDocuments } from '../../store/documents';
import { markRefused, STUCK_ITEMS, takeForSending } from '../../store/outbox';
import { hasChangedKeys, loadPins, QUARANTINED_ITEMS, requireConnection } from '../../trust';
import type { Keys } from '../../trust';
import * as rosters from '../../trust/rosters';
import { sealShared } from '../../trust/seal';
import { lendFilesAgain } from '../files/lend-again';
import { findVouchedFiles } from '../files/listings';
import { forgetConflictBases } from '../pull/conflict-copies';
import { pull } from '../pull/pull';
import { withdraw } from '../pull/withdraw';
import type { Http } from '../server/http';
import { readCursor } from '../state/cursor';
import { AWAITING_OWNERS } from '../state/shut-notes';
import type { SyncRun } from '../state/sync-run';
import { leaveSharesForOtherKeys } from './leave';

/** Null if no account has that address. */
export function findPerson(server: Http, email: string): Promise<Person | null> {
  return server.post('/people/find', personSchema, { email }).catch(nullIf('not-found'));
}

/**
 * Sends a note under a new roster, and a new key if encryption is on. Nothing changes on this
 * device until a pull brings the roster back, so it never believes in one that the server refused.
 */
export async function reissue(
  { store, server }: SyncRun,
  keys: Keys,
  noteId: string,
  members: Member[],
): Promise<Roster | 'behind'> {
  const { email, userId } = await store.read(requireConnection);
  const { version, serverSerial, serial, cursor } = await store.write(async (tx) => {
    await forgetConflictBases(tx, setOf([noteId]));
    const [version] = await takeForSending(tx, [noteId]);
    const access = await rosters.loadAccess(tx, noteId);
    const serial = await rosters.nextSerial(tx, noteId, access);
    return {
      version,
      serverSerial: access?.serverSerial ?? 0,
      serial,
      cursor: await readCursor(tx),
    };
  });
  if (!version) throw new CoreError('note-not-found');

  const { roster, noteKey } = await issue(keys, noteId, {
    serial,
    owner: { userId, email: email.toLowerCase() },
    members: members.map(({ wrappedKey, ...member }) => member),
  });
  const vouched = await store.read((db) => findVouchedFiles(db, [version]));
  const access = { role: 'owner', roster, noteKey, serverSerial } as const;
  const items = [{ ...(await sealShared(version, vouched, keys, access)).item, roster }];
  const { results } = await server.post('/items/batch', batchResultSchema, { cursor, items });
  const [result] = results;
  if (result?.status === 'stored') return roster;
  if (result?.status !== 'refused' || result.reason === 'keys-changed') return 'behind';
  throw new CoreError(result.reason);
}

async function issue({ mode, vault }: Keys, noteId: string, roster: Roster): Promise<KeyedRoster> {
  if (mode === 'on' && vault) return sealRoster(vault, noteId, roster);
  if (mode !== 'off') throw new CoreError('locked');
  // Members who knew the note encrypted take it in the clear only on its owner's word.
  return { roster: vault ? signRoster(vault, noteId, roster) : roster, noteKey: null };
}

/** The members who can go on. When a plain note is first encrypted, those without keys cannot. */
export async function remainingMembers(
  { store, server }: SyncRun,
  { mode }: Keys,
  access: rosters.Access | undefined,
): Promise<Member[]> {
  const members = rosters.membersOf(access);
  if (mode !== 'on' || !access?.roster || access.roster.seal) return members;
  const { userId } = access.roster.owner;
  const pins = await store.read((db) => loadPins(db, userId));
  const able: Member[] = [];
  for (const member of members) {
    const person = await findPerson(server, member.email);
    const keyed = { ...member, publicKeys: person?.publicKeys };
    if (keyed.publicKeys && !hasChangedKeys(pins, keyed)) able.push(keyed);
  }
  return able;
}

/** Gives the server a new roster for each of this account's notes whose roster is stale or lost. */
export async function renewRosters(run: SyncRun, keys: Keys): Promise<'done' | 'behind'> {
  const { store } = run;
  await leaveSharesForOtherKeys(run);
  const stale = await store.write(async (tx) => {
    // A restored server never knew of these shares, so it would not tell of their end either.
    const forgotten = except(rosters.LOST_BORROWED_ITEMS, QUARANTINED_ITEMS, AWAITING_OWNERS);
    await withdraw(tx, await tx.all(sql`SELECT id FROM ${forgotten}`));
    await rosters.markStale(tx, keys.outgoing?.keyId ?? null);
    await seedDocuments(tx, rosters.NOTES_WITH_EDITORS);
    const present = among(rosters.NOTES_TO_REISSUE, ALL_ITEMS);
    return rosters.loadAccesses(tx, except(present, QUARANTINED_ITEMS, STUCK_ITEMS));
  });

  await lendFilesAgain(run);
  for (const [id, access] of stale) {
    try {
      const members = await remainingMembers(run, keys, access);
      if ((await reissue(run, keys, id, members)) === 'behind') return 'behind';
    } catch (error) {
      if (!hasCode(error, 'too-large', 'forbidden', 'invalid-request', 'quota-exceeded'))
        throw error;
      await store.write((tx) => markRefused(tx, id, error.code));
    }
  }
  if (stale.size > 0) await pull(run);
  return 'done';
}
