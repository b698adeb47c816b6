import { sealRoster, signRoster, type KeyedRoster } from '@shn/crypto';
import { batchResultSchema, personSchema } from '@shn/protocol';
import type { Member, Person, Roster, Withdrawal } from '@shn/protocol';
import sql from 'sql-template-tag';
import { CoreError, hasCode } from '../../model/errors';
import { seedDocuments } from '../../store/documents';
import { ALL_ITEMS } from '../../store/items';
import { markRefused, STUCK_ITEMS, takeForSending } from '../../store/outbox';
import { anyOf, setOf } from '../../store/sql';
import { connection } from '../../trust/connection';
import type { Keys } from '../../trust/keychain';
import { hasChangedKeys, loadPins } from '../../trust/pins';
import { QUARANTINED_ITEMS } from '../../trust/quarantine';
import {
  loadAccess,
  loadAccesses,
  LOST_BORROWED_NOTES,
  markStaleRosters,
  membersOf,
  nextSerial,
  NOTES_TO_REISSUE,
  NOTES_WITH_EDITORS,
  type Access,
} from '../../trust/rosters';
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
  return server
    .json('/people/find', personSchema, { method: 'POST', json: { email } })
    .catch((error: unknown) => {
      if (hasCode(error, 'not-found')) return null;
      throw error;
    });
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
  const { version, access, serial, account, cursor } = await store.write(async (tx) => {
    await forgetConflictBases(tx, setOf([noteId]));
    const [[version], access] = [await takeForSending(tx, [noteId]), await loadAccess(tx, noteId)];
    const serial = await nextSerial(tx, noteId, access);
    return {
      version,
      access,
      serial,
      account: await connection.get(tx),
      cursor: await readCursor(tx),
    };
  });
  if (!account) throw new CoreError('not-connected');
  if (!version) throw new CoreError('note-not-found');

  const serverSerial = access?.serverSerial ?? 0;
  const keyed = await issue(keys, noteId, {
    serial,
    owner: { userId: account.userId, email: account.email.toLowerCase() },
    members: members.map(({ wrappedKey, ...member }) => member),
  });
  const { roster } = keyed;
  const vouched = await store.read((db) => findVouchedFiles(db, [version]));
  const { item } = await sealShared(version, vouched, keys, {
    ...keyed,
    role: 'owner',
    serverSerial,
  });
  const json = { cursor, items: [{ ...item, roster }] };
  const { results } = await server.json('/items/batch', batchResultSchema, {
    method: 'POST',
    json,
  });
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
  access: Access | undefined,
): Promise<Member[]> {
  const members = membersOf(access);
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
    const forgotten = await tx.all<Withdrawal>(sql`
      SELECT id FROM ${LOST_BORROWED_NOTES} WHERE id NOT IN ${anyOf(QUARANTINED_ITEMS, AWAITING_OWNERS)}`);
    await withdraw(tx, forgotten);
    await markStaleRosters(tx, keys.outgoing?.keyId ?? null);
    await seedDocuments(tx, NOTES_WITH_EDITORS);
    return loadAccesses(
      tx,
      sql`(SELECT id FROM ${NOTES_TO_REISSUE}
        WHERE id IN ${ALL_ITEMS} AND id NOT IN ${anyOf(QUARANTINED_ITEMS, STUCK_ITEMS)})`,
    );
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
