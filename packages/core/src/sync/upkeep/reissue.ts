import { sealRoster, signRoster, type KeyedRoster } from '@shn/crypto';
import { batchResultSchema, personSchema } from '@shn/protocol';
import type { Member, Person, Roster } from '@shn/protocol';
import { CoreError, hasCode, nullIf } from '../../model';
import { ALL_ITEMS, among, except, setOf, type Transaction } from '../../store';
import { seedDocuments } from '../../store/documents';
import {
  markRefused,
  offerAgain,
  PENDING_ITEMS,
  STUCK_ITEMS,
  takeForSending,
} from '../../store/outbox';
import { hasChangedKeys, loadPins, QUARANTINED_ITEMS, requireConnection } from '../../trust';
import type { Keys } from '../../trust';
import { cachingCiphers } from '../../trust/ciphers';
import * as rosters from '../../trust';
import { sealShared } from '../../trust/seal';
import { findVouchedFiles } from '../files/listings';
import { forgetConflictBases } from '../pull/conflict-copies';
import { pull } from '../pull/pull';
import type { Http } from '../server/http';
import { readCursor } from '../state/cursor';
import { recordOffer, settleOffers } from '../state/offered-keys';
import type { SyncRun } from '../state/sync-run';
import { keepStrandedFiles, leaveSharesForOtherKeys, withdrawForgotten } from './leave';

/** Null if no account has that address. */
export function findPerson(server: Http, email: string): Promise<Person | null> {
  return server.post('/people/find', personSchema, { email }).catch(nullIf('not-found'));
}

/**
 * Sends a note or notebook under a new roster. Nothing changes on this device until a pull brings
 * the roster back, so it never believes in one that the server refused.
 */
export async function reissue(
  { store, server }: SyncRun,
  keys: Keys,
  spaceId: string,
  members: Member[],
): Promise<Roster | 'behind'> {
  const { email, userId } = await store.read(requireConnection);
  const { version, access, serial, cursor } = await store.write(async (tx) => {
    await forgetConflictBases(tx, setOf([spaceId]));
    const [version] = await takeForSending(tx, [spaceId]);
    const access = (await rosters.loadRosters(tx, [spaceId])).get(spaceId);
    const serial = await rosters.nextSerial(tx, spaceId, access);
    return { version, access, serial, cursor: await readCursor(tx) };
  });
  if (!version) throw new CoreError('note-not-found');
  if (version.spaceId) return 'behind';

  const draft = {
    serial,
    owner: { userId, email: email.toLowerCase() },
    members: members.map(({ wrappedKey, ...member }) => member),
    ...(keys.mode === 'off' && access?.roster?.plainAt && { plainAt: access.roster.plainAt }),
  };
  const present = version.type === 'notebook' && mayKeepKey(access, members, keys);
  const { roster, spaceKey } = await issue(keys, spaceId, draft, {
    present: present ? access?.spaceKey : null,
    former: Object.values(rosters.lastingEpochs(version.type, access)),
  });
  if (present) await store.write((tx) => recordOffer(tx, spaceId, roster));
  const vouched = await store.read((db) => findVouchedFiles(db, [version]));
  const space = {
    role: 'owner',
    roster,
    spaceKey,
    serverSerial: access?.serverSerial ?? 0,
  } as const;
  const { item } = await sealShared(version, vouched, cachingCiphers(keys.primitives), space);
  const items = [{ ...item, roster }];
  const { results } = await server.post('/items/batch', batchResultSchema, { cursor, items });
  const [result] = results;
  if (result?.status === 'stored') return roster;
  if (result?.status !== 'refused' || result.reason === 'keys-changed') return 'behind';
  throw new CoreError(result.reason);
}

/** A new key means sending all of a notebook again, so it waits until someone who has the key must lose it. */
function mayKeepKey(access: rosters.Access | undefined, members: Member[], keys: Keys): boolean {
  const roster = access?.state === 'agreed' ? access.roster : null;
  if (!roster?.seal || roster.seal.keyId !== keys.outgoing?.keyId) return false;
  return roster.members.every(({ shareId }) => members.some((it) => it.shareId === shareId));
}

async function issue(
  { mode, vault }: Keys,
  spaceId: string,
  roster: Roster,
  spaceKeys: Parameters<typeof sealRoster>[3],
): Promise<KeyedRoster> {
  if (mode === 'on' && vault) return sealRoster(vault, spaceId, roster, spaceKeys);
  if (mode !== 'off') throw new CoreError('locked');
  // Members who knew the space encrypted take it in the clear only on its owner's word.
  return { roster: vault ? signRoster(vault, spaceId, roster) : roster, spaceKey: null };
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

/** Gives the server a new roster for each of this account's spaces whose roster is stale or lost. */
export async function renewRosters(run: SyncRun, keys: Keys): Promise<'done' | 'behind'> {
  const { store } = run;
  await leaveSharesForOtherKeys(run);
  const stale = await store.write(async (tx) => {
    await withdrawForgotten(tx);
    await keepStrandedFiles(tx);
    await rosters.markStale(tx, keys.outgoing?.keyId ?? null);
    await settleOffers(tx);
    await seedDocuments(tx, rosters.SPACES_WITH_EDITORS);
    const present = among(rosters.SPACES_TO_REISSUE, ALL_ITEMS);
    return rosters.loadRosters(tx, except(present, QUARANTINED_ITEMS, STUCK_ITEMS));
  });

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
  await store.write(queueReencryption);
  return 'done';
}

/** Queues what is in this account's shared notebooks under a key that a former member has. */
export async function queueReencryption(tx: Transaction): Promise<void> {
  const ids = await tx.ids(except(rosters.ITEMS_UNDER_FORMER_KEYS, PENDING_ITEMS));
  if (ids.length === 0) return;
  await offerAgain(tx, setOf(ids));
  tx.change.isLocal = true;
}
