import { isRosterSigned, openRosterAsMember, openRosterAsOwner } from '@shn/crypto';
import type { Item, Roster } from '@shn/protocol';
import { dequal } from 'dequal';
import sql from 'sql-template-tag';
import { readOwner } from '../account/ownership';
import { expectsPlain, type Keys } from '../encryption/keychain';
import { setOf, type Queries } from '../store/sql';
import type { ReadProblem } from '../sync/codec';
import { hasChangedKeys, loadPins, type Pins } from './pins';
import { isGuest, loadStandings, type Standing } from './standing';

/** What the device knows that bears on the rosters of some items. */
export interface Knowledge {
  userId: string | undefined;
  standings: Map<string, Standing>;
  pins: Pins;
  /** Those of the items that it holds already. */
  held: Set<string>;
}

export interface Admission {
  /** What to believe from now on, if that has changed. */
  standing?: Standing;
  /** `own` is like any item of this account's. */
  reading: ReadProblem | 'own' | 'plain' | { noteKey: string };
}

export async function gatherKnowledge(db: Queries, items: Item[]): Promise<Knowledge> {
  // What was fetched while locked may be unlocked after signing out.
  const userId = (await readOwner(db))?.userId ?? undefined;
  const shared = items.filter(({ roster }) => roster).map(({ id }) => id);
  const ids = items.map(({ id }) => id);
  return {
    userId,
    standings: await loadStandings(db, ids),
    pins: await loadPins(db, userId ?? ''),
    held: new Set(await db.column<string>(sql`SELECT id FROM items WHERE id IN ${setOf(shared)}`)),
  };
}

export function isSomeoneElses({ roster }: Item, userId: string | undefined): boolean {
  return roster !== undefined && roster.owner.userId !== userId;
}

/** Decides what to believe of an item's roster, and so under which key the item must open. */
export async function admit(item: Item, keys: Keys, knowledge: Knowledge): Promise<Admission> {
  const known = knowledge.standings.get(item.id);
  if (!item.roster && !known) return { reading: 'own' };
  if (item.type !== 'note') return { reading: 'tampered' };
  if (!knowledge.userId) return { reading: 'locked' };
  if (item.roster && isSomeoneElses(item, knowledge.userId))
    return admitAsGuest(item, item.roster, keys, knowledge);
  if (isGuest(known)) return { reading: 'tampered' };
  return admitAsOwner(item, keys, known?.role === 'owner' ? known : undefined);
}

const shareIdsOf = (roster: Roster | null) => roster?.members.map(({ shareId }) => shareId) ?? [];

/** A roster that the owner does not believe is disputed: sync replaces it with the owner's own. */
async function admitAsOwner(item: Item, keys: Keys, known?: Standing): Promise<Admission> {
  const [shown, mine, { mode, vault }] = [item.roster, known?.roster ?? null, keys];
  const isBehind = (shown?.serial ?? 0) < (mine?.serial ?? 0);
  // Believing that someone has gone is always safe, whoever says so.
  const dropped = mine?.members.filter(
    ({ shareId, permission }) =>
      !isBehind &&
      !shown?.members.some((it) => it.shareId === shareId && it.permission === permission),
  );
  const left = item.leftShareIds ?? [];
  const standingOn = (roster: Roster | null, noteKey: string | null, gone: string[]): Standing => {
    const [before, now] = [shareIdsOf(mine), shareIdsOf(roster)];
    // A serial alone would not do: the server may hold back a roster, and show it after a revocation.
    const ended = new Set([
      ...(known?.leftShareIds ?? []),
      ...before.filter((id) => !now.includes(id)),
      ...gone,
    ]);
    return {
      ...{ role: 'owner', roster, noteKey, serverSerial: shown?.serial ?? 0 },
      leftShareIds: [...ended],
      isStale: roster !== (shown ?? null) || now.some((id) => ended.has(id)),
    };
  };
  const disputed = standingOn(mine, known?.noteKey ?? null, [
    ...left,
    ...(dropped ?? []).map(({ shareId }) => shareId),
  ]);

  if (!shown) return { standing: disputed, reading: 'own' };
  if (!shown.seal) {
    if (item.cipherText) return { standing: disputed, reading: 'tampered' };
    const isBelieved = !isBehind && expectsPlain(keys) && !(mode === 'on' && mine?.seal);
    return { standing: isBelieved ? standingOn(shown, null, left) : disputed, reading: 'own' };
  }

  if (!vault) return { reading: 'locked' };
  const { keyId } = vault.keyring;
  const isOutdated = isBehind || (mine?.seal?.keyId === keyId && shown.seal.keyId !== keyId);
  const noteKey = await openRosterAsOwner(vault, item.id, shown);
  if (!noteKey) {
    if (await vault.findKey(shown.seal.keyId)) return { standing: disputed, reading: 'tampered' };
    // A member may have written it, so no device of this account need ever be able to send it again.
    const isGivenUp = isOutdated && mode === 'on' && vault.follows(shown.seal.keyId);
    return { standing: disputed, reading: isGivenUp ? 'outdated' : 'unverified' };
  }
  if (!isOutdated) return { standing: standingOn(shown, noteKey, left), reading: { noteKey } };
  // Someone whose share has been revoked since holds that key.
  return { standing: disputed, reading: mode === 'on' ? 'outdated' : { noteKey } };
}

async function admitAsGuest(
  { id, cipherText, leftShareIds = [] }: Item,
  roster: Roster,
  { state, vault, primitives }: Keys,
  { userId, standings, pins, held }: Knowledge,
): Promise<Admission> {
  const known = standings.get(id);
  const me = roster.members.find((member) => member.userId === userId);
  const isSameOwner = known?.roster?.owner.email === roster.owner.email;
  // Taking one of this account's own notes for a share would send its next edit to that "owner".
  const isHijack = held.has(id) && (isGuest(known) ? !isSameOwner : state.isRequired);
  if (!me || isHijack) return { reading: 'tampered' };

  // Once a note has been encrypted, only its owner's signature changes who reads it, or how.
  const sealedSerial = isSameOwner && known.roster?.seal ? known.roster.serial : 0;
  if (roster.serial < sealedSerial) return { reading: 'outdated' };
  if (roster.seal || sealedSerial) {
    const isOwners = isRosterSigned(primitives, id, roster) && !hasChangedKeys(pins, roster.owner);
    if (!isOwners) return { reading: 'tampered' };
  }

  const standing = {
    role: me.permission,
    roster,
    leftShareIds,
    serverSerial: roster.serial,
    isStale: false,
  };
  if (!roster.seal) {
    if (cipherText) return { reading: 'tampered' };
    return { standing: { ...standing, noteKey: null }, reading: 'plain' };
  }
  if (!vault) return { reading: 'locked' };
  // The account's keys may be those on offer, which this device has yet to unlock.
  if (!dequal(me.publicKeys, vault.keyring.publicKeys))
    return { reading: state.offered ? 'locked' : 'other-keys' };
  const noteKey = await openRosterAsMember(vault, id, roster, me);
  if (!noteKey) return { reading: 'tampered' };
  return { standing: { ...standing, noteKey }, reading: { noteKey } };
}
