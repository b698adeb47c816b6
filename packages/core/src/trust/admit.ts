import { openEpochs, openRosterAsMember, openRosterAsOwner } from '@shn/crypto';
import type { Item, Roster } from '@shn/protocol';
import { dequal } from 'dequal';
import type { ReadProblem } from '../model';
import { expectsPlain, type Keys } from './keychain';
import { isHijack, isSignedByOwner, type Knowledge } from './knowledge';
import { isBorrowing, lastingEpochs, type Access, type Role } from './access';

/** How an item must be read: like any of this account's `own`, as `plain`, or under this key. */
export type Reading = ReadProblem | 'own' | 'plain' | { spaceKey: string };

export interface Admission {
  /** What to believe from now on, if that has changed. */
  access?: Access;
  reading: Reading;
}

export function isSomeoneElses({ roster }: Item, userId: string | undefined): boolean {
  return roster !== undefined && roster.owner.userId !== userId;
}

/** Decides what to believe of an item's own roster, and so under which key the item must open. */
export async function admit(item: Item, keys: Keys, knowledge: Knowledge): Promise<Admission> {
  const { userId, accesses, rosters } = knowledge;
  const known = rosters.get(item.id);
  if (!item.roster && !known)
    return { reading: isBorrowing(accesses.get(item.id)) ? 'tampered' : 'own' };
  if (item.type !== 'note' && item.type !== 'notebook') return { reading: 'tampered' };
  if (!userId) return { reading: 'locked' };
  if (item.roster && isSomeoneElses(item, userId))
    return admitAsMember(item, item.roster, keys, knowledge);
  if (isBorrowing(accesses.get(item.id))) return { reading: 'tampered' };
  return admitAsOwner(item, keys, known?.role === 'owner' ? known : undefined);
}

/** A member whose rights change is given all of the notebook again, under whichever keys it is. */
const spentEpochsAs = (role: Role, known?: Access) =>
  known?.role === role ? known.spentEpochs : [];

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
  const left = [...(item.leftShareIds ?? []), ...(item.spaceId ? shareIdsOf(shown ?? null) : [])];
  const believing = (roster: Roster | null, spaceKey: string | null, gone: string[]): Access => {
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
    return {
      ...{ spaceId: item.id, role: 'owner', roster, state, serverSerial, leftShareIds: [...ended] },
      ...{
        spaceKey,
        epochs: lastingEpochs(item.type, known),
        spentEpochs: spentEpochsAs('owner', known),
      },
    };
  };
  const disputed = believing(mine, known?.spaceKey ?? null, [
    ...left,
    ...(dropped ?? []).map(({ shareId }) => shareId),
  ]);

  if (!shown) return { access: disputed, reading: 'own' };
  if (!shown.seal) {
    if (item.cipherText && !item.spaceId) return { access: disputed, reading: 'tampered' };
    const isBelieved = !isBehind && expectsPlain(keys) && !(mode === 'on' && mine?.seal);
    return { access: isBelieved ? believing(shown, null, left) : disputed, reading: 'own' };
  }

  if (!vault) return { reading: 'locked' };
  const { keyId } = vault.keyring;
  const isOutdated = isBehind || (mine?.seal?.keyId === keyId && shown.seal.keyId !== keyId);
  const spaceKey = await openRosterAsOwner(vault, item.id, shown);
  if (!spaceKey) {
    if (await vault.findKey(shown.seal.keyId)) return { access: disputed, reading: 'tampered' };
    // The key is a former one. If a member wrote this version, no device of ours can send it again.
    const isGivenUp = isOutdated && mode === 'on' && vault.follows(shown.seal.keyId);
    return { access: disputed, reading: isGivenUp ? 'outdated' : 'unverified' };
  }
  // What is in a notebook may be under the keys of any roster that this account has written.
  const carried = await openEpochs(keys.primitives, item.id, shown, spaceKey);
  const epochs = {
    ...lastingEpochs(item.type, known),
    ...lastingEpochs(item.type, { roster: shown, spaceKey, epochs: carried }),
  };
  if (!isOutdated)
    return { access: { ...believing(shown, spaceKey, left), epochs }, reading: { spaceKey } };
  // Someone whose share has been revoked since holds that key.
  return { access: { ...disputed, epochs }, reading: mode === 'on' ? 'outdated' : { spaceKey } };
}

async function admitAsMember(
  { id, cipherText, leftShareIds = [] }: Item,
  roster: Roster,
  keys: Keys,
  knowledge: Knowledge,
): Promise<Admission> {
  const { state: keyState, vault, primitives } = keys;
  const me = roster.members.find((member) => member.userId === knowledge.userId);
  if (!me || isHijack(id, roster, keys, knowledge)) return { reading: 'tampered' };

  // Once a space has been encrypted, only its owner's signature changes who reads it, or how.
  const ofThisOwner = (access?: Access) =>
    access?.roster?.owner.email === roster.owner.email ? access : undefined;
  const known = ofThisOwner(knowledge.rosters.get(id));
  if (known?.roster?.seal && roster.serial < known.roster.serial) return { reading: 'outdated' };
  const wasSealed = known?.roster?.seal ?? ofThisOwner(knowledge.accesses.get(id))?.roster?.seal;
  if ((roster.seal ?? wasSealed) && !isSignedByOwner(id, roster, keys, knowledge))
    return { reading: 'tampered' };

  const access: Access = {
    ...{ spaceId: id, role: me.permission, roster, state: 'agreed', serverSerial: roster.serial },
    ...{
      spaceKey: null,
      epochs: known?.epochs ?? {},
      spentEpochs: spentEpochsAs(me.permission, known),
    },
    leftShareIds,
  };
  if (!roster.seal) {
    if (cipherText) return { reading: 'tampered' };
    return { access, reading: 'plain' };
  }
  if (!vault) return { reading: 'locked' };
  // The account's keys may be those on offer, which this device has yet to unlock.
  if (!dequal(me.publicKeys, vault.keyring.publicKeys))
    return { reading: keyState.offered ? 'locked' : 'other-keys' };
  const spaceKey = await openRosterAsMember(vault, id, roster, me);
  if (!spaceKey) return { reading: 'tampered' };
  const epochs = { ...access.epochs, ...(await openEpochs(primitives, id, roster, spaceKey)) };
  return { access: { ...access, spaceKey, epochs }, reading: { spaceKey } };
}
