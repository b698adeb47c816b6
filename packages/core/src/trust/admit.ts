import { isRosterSigned, openRosterAsMember, openRosterAsOwner } from '@shn/crypto';
import type { Item, Roster } from '@shn/protocol';
import { dequal } from 'dequal';
import { idsOf, type ReadProblem } from '../model';
import { ALL_ITEMS, among, setOf, type Queries } from '../store';
import { readOwner } from './account';
import { expectsPlain, type Keys } from './keychain';
import { hasChangedKeys, loadPins, type Pins } from './pins';
import { isBorrowing, loadAccesses, type Access } from './rosters';

/** What the device knows that bears on the rosters of some items. */
export interface Knowledge {
  userId: string | undefined;
  accesses: Map<string, Access>;
  pins: Pins;
  /** Those of the shared items that it has a version of. */
  present: Set<string>;
}

export interface Admission {
  /** What to believe from now on, if that has changed. */
  access?: Access;
  /** `own` is like any item of this account's. */
  reading: ReadProblem | 'own' | 'plain' | { noteKey: string };
}

export async function gatherKnowledge(db: Queries, items: Item[]): Promise<Knowledge> {
  // What was fetched while locked may be unlocked after signing out.
  const userId = (await readOwner(db))?.userId ?? undefined;
  const shared = setOf(idsOf(items.filter(({ roster }) => roster)));
  return {
    userId,
    accesses: await loadAccesses(db, idsOf(items)),
    pins: await loadPins(db, userId ?? ''),
    present: new Set(await db.ids(among(shared, ALL_ITEMS))),
  };
}

export function isSomeoneElses({ roster }: Item, userId: string | undefined): boolean {
  return roster !== undefined && roster.owner.userId !== userId;
}

/** Decides what to believe of an item's roster, and so under which key the item must open. */
export async function admit(item: Item, keys: Keys, knowledge: Knowledge): Promise<Admission> {
  const known = knowledge.accesses.get(item.id);
  if (!item.roster && !known) return { reading: 'own' };
  if (item.type !== 'note') return { reading: 'tampered' };
  if (!knowledge.userId) return { reading: 'locked' };
  if (item.roster && isSomeoneElses(item, knowledge.userId))
    return admitAsMember(item, item.roster, keys, knowledge);
  if (isBorrowing(known)) return { reading: 'tampered' };
  return admitAsOwner(item, keys, known?.role === 'owner' ? known : undefined);
}

const shareIdsOf = (roster: Roster | null) => roster?.members.map(({ shareId }) => shareId) ?? [];

/** Where the owner does not believe the server's roster, it is stale: sync replaces it with their own. */
async function admitAsOwner(item: Item, keys: Keys, known?: Access): Promise<Admission> {
  const [shown, mine, { mode, vault }] = [item.roster, known?.roster ?? null, keys];
  const isBehind = (shown?.serial ?? 0) < (mine?.serial ?? 0);
  // Believing that someone has gone is always safe, whoever says so.
  const dropped = mine?.members.filter(
    ({ shareId, permission }) =>
      !isBehind &&
      !shown?.members.some((it) => it.shareId === shareId && it.permission === permission),
  );
  const left = item.leftShareIds ?? [];
  const believing = (roster: Roster | null, noteKey: string | null, gone: string[]): Access => {
    const [before, now] = [shareIdsOf(mine), shareIdsOf(roster)];
    // Serials alone would not do: the server could hide an invitation until after its revocation.
    const ended = new Set([
      ...(known?.leftShareIds ?? []),
      ...before.filter((id) => !now.includes(id)),
      ...gone,
    ]);
    const isAgreed = roster === shown && !now.some((id) => ended.has(id));
    const state = !shown ? (roster ? 'lost' : 'none') : isAgreed ? 'agreed' : 'stale';
    const serverSerial = shown?.serial ?? 0;
    return { role: 'owner', roster, state, noteKey, serverSerial, leftShareIds: [...ended] };
  };
  const disputed = believing(mine, known?.noteKey ?? null, [
    ...left,
    ...(dropped ?? []).map(({ shareId }) => shareId),
  ]);

  if (!shown) return { access: disputed, reading: 'own' };
  if (!shown.seal) {
    if (item.cipherText) return { access: disputed, reading: 'tampered' };
    const isBelieved = !isBehind && expectsPlain(keys) && !(mode === 'on' && mine?.seal);
    return { access: isBelieved ? believing(shown, null, left) : disputed, reading: 'own' };
  }

  if (!vault) return { reading: 'locked' };
  const { keyId } = vault.keyring;
  const isOutdated = isBehind || (mine?.seal?.keyId === keyId && shown.seal.keyId !== keyId);
  const noteKey = await openRosterAsOwner(vault, item.id, shown);
  if (!noteKey) {
    if (await vault.findKey(shown.seal.keyId)) return { access: disputed, reading: 'tampered' };
    // The key is a former one. If a member wrote this version, no device of ours can send it again.
    const isGivenUp = isOutdated && mode === 'on' && vault.follows(shown.seal.keyId);
    return { access: disputed, reading: isGivenUp ? 'outdated' : 'unverified' };
  }
  if (!isOutdated) return { access: believing(shown, noteKey, left), reading: { noteKey } };
  // Someone whose share has been revoked since holds that key.
  return { access: disputed, reading: mode === 'on' ? 'outdated' : { noteKey } };
}

async function admitAsMember(
  { id, cipherText, leftShareIds = [] }: Item,
  roster: Roster,
  { state: keyState, vault, primitives }: Keys,
  { userId, accesses, pins, present }: Knowledge,
): Promise<Admission> {
  const known = accesses.get(id);
  const me = roster.members.find((member) => member.userId === userId);
  const isSameOwner = known?.roster?.owner.email === roster.owner.email;
  // Taking one of this account's own notes for a share would send its next edit to that "owner".
  const isHijack = present.has(id) && (isBorrowing(known) ? !isSameOwner : keyState.isRequired);
  if (!me || isHijack) return { reading: 'tampered' };

  // Once a note has been encrypted, only its owner's signature changes who reads it, or how.
  const sealedSerial = isSameOwner && known.roster?.seal ? known.roster.serial : 0;
  if (roster.serial < sealedSerial) return { reading: 'outdated' };
  if (roster.seal || sealedSerial) {
    const isOwners = isRosterSigned(primitives, id, roster) && !hasChangedKeys(pins, roster.owner);
    if (!isOwners) return { reading: 'tampered' };
  }

  const state = 'agreed' as const;
  const access = { role: me.permission, roster, state, leftShareIds, serverSerial: roster.serial };
  if (!roster.seal) {
    if (cipherText) return { reading: 'tampered' };
    return { access: { ...access, noteKey: null }, reading: 'plain' };
  }
  if (!vault) return { reading: 'locked' };
  // The account's keys may be those on offer, which this device has yet to unlock.
  if (!dequal(me.publicKeys, vault.keyring.publicKeys))
    return { reading: keyState.offered ? 'locked' : 'other-keys' };
  const noteKey = await openRosterAsMember(vault, id, roster, me);
  if (!noteKey) return { reading: 'tampered' };
  return { access: { ...access, noteKey }, reading: { noteKey } };
}
