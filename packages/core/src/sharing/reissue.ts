import { sealRoster, signRoster, type KeyedRoster } from '@shn/crypto';
import { batchResultSchema, personSchema } from '@shn/protocol';
import type { Member, Person, Roster, Withdrawal } from '@shn/protocol';
import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { findVouchedFiles } from '../attachments/listings';
import { forgetConflictBases } from '../conflicts/copies';
import type { Keys } from '../encryption/keychain';
import { CoreError, hasCode } from '../errors';
import { seedDocuments } from '../live/in-step';
import type { Http } from '../server/http';
import { loadVersions } from '../store/item-rows';
import { setOf } from '../store/sql';
import { encodeShared } from '../sync/codec';
import { readCursor } from '../sync/cursor';
import { markRefused } from '../sync/outbox';
import { pull } from '../sync/pull';
import type { SyncRun } from '../sync/run';
import { BELOW_FORMER_SERIAL, readFormerSerial } from './former-serials';
import { leaveSharesForOtherKeys } from './leave';
import { lendFilesAgain } from './lend-again';
import { hasChangedKeys, loadPins } from './pins';
import { AWAITING_OWNERS } from './shut-notes';
import { findStandings, loadStanding, membersOf, type Standing } from './standing';
import { withdraw } from './withdraw';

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
  const { version, standing, formerSerial, account, cursor } = await store.write(async (tx) => {
    await forgetConflictBases(tx, setOf([noteId]));
    await tx.run(sql`
      INSERT INTO outbox (item_id, was_sent) SELECT id, 1 FROM items WHERE id = ${noteId}
      ON CONFLICT DO UPDATE SET was_sent = 1`);
    return {
      version: (await loadVersions(tx, [noteId])).get(noteId),
      standing: await loadStanding(tx, noteId),
      formerSerial: await readFormerSerial(tx, noteId),
      account: await connection.get(tx),
      cursor: await readCursor(tx),
    };
  });
  if (!account) throw new CoreError('not-connected');
  if (!version) throw new CoreError('note-not-found');

  const serverSerial = standing?.serverSerial ?? 0;
  const keyed = await issue(keys, noteId, {
    serial: Math.max(serverSerial, standing?.roster?.serial ?? 0, formerSerial) + 1,
    owner: { userId: account.userId, email: account.email.toLowerCase() },
    members: members.map(({ wrappedKey, ...member }) => member),
  });
  const { roster } = keyed;
  const vouched = await store.read((db) => findVouchedFiles(db, [version]));
  const { item } = await encodeShared(version, vouched, keys, {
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
  standing: Standing | undefined,
): Promise<Member[]> {
  const members = membersOf(standing);
  if (mode !== 'on' || !standing?.roster || standing.roster.seal) return members;
  const { userId } = standing.roster.owner;
  const pins = await store.read((db) => loadPins(db, userId));
  const able: Member[] = [];
  for (const member of members) {
    const person = await findPerson(server, member.email);
    const keyed = { ...member, publicKeys: person?.publicKeys };
    if (keyed.publicKeys && !hasChangedKeys(pins, keyed)) able.push(keyed);
  }
  return able;
}

/** Renews each roster that is disputed, names someone who has left, or is under a former key or serial. */
export async function tendRosters(run: SyncRun, keys: Keys): Promise<'done' | 'behind'> {
  const { store } = run;
  await leaveSharesForOtherKeys(run);
  const stale = await store.write(async (tx) => {
    // A restored server never knew of these shares, so it would not tell of their end either.
    const forgotten = await tx.all<Withdrawal>(sql`
      SELECT note_id AS id FROM rosters WHERE role IN ('edit', 'read') AND server_serial = 0
        AND note_id NOT IN (SELECT item_id FROM set_aside) AND note_id NOT IN ${AWAITING_OWNERS}`);
    await withdraw(tx, forgotten);
    await tx.run(sql`
      UPDATE rosters SET is_stale = 1 WHERE role = 'owner' AND roster != 'null'
        AND (roster ->> '$.seal.keyId' IS NOT ${keys.outgoing?.keyId} OR note_id IN ${BELOW_FORMER_SERIAL})`);
    await seedDocuments(
      tx,
      sql`(SELECT note_id FROM rosters WHERE role = 'owner' AND EXISTS (
        SELECT 1 FROM json_each(roster, '$.members') WHERE value ->> 'permission' = 'edit'))`,
    );
    return findStandings(
      tx,
      sql`is_stale AND EXISTS (SELECT 1 FROM items WHERE id = note_id)
        AND note_id NOT IN (SELECT item_id FROM set_aside)
        AND note_id NOT IN (SELECT item_id FROM outbox WHERE problem IS NOT NULL)`,
    );
  });

  await lendFilesAgain(run);
  for (const [id, standing] of stale) {
    try {
      const members = await remainingMembers(run, keys, standing);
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
