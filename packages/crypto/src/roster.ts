import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { LIMITS, type Member, type Person, type Roster } from '@shn/protocol';
import { openBox, sealBox, toJsonBytes, type Label } from './box';
import { hpkeOpen, hpkeSeal } from './hpke';
import { JsonCipher } from './json-cipher';
import { KEY_BYTES, type Primitives } from './primitives';
import type { Vault } from './vault';

/** A roster, and its space's key in base64 if it has one. */
export interface KeyedRoster {
  roster: Roster;
  spaceKey: string | null;
}

type Seal = NonNullable<Roster['seal']>;

const EPOCH_DIGITS = 16;

/** The name of a space's key, which is in base64. */
export function epochOf(spaceKey: string): string {
  return bytesToHex(sha256(toJsonBytes(['epoch', spaceKey]))).slice(0, EPOCH_DIGITS);
}

function labelOf(spaceId: string, roster: Roster, seal?: Omit<Seal, 'ownerKey'>): Label {
  const { serial, owner, members } = roster;
  const person = ({ userId, email, publicKeys }: Person) => [
    ...[userId, email],
    ...[publicKeys?.encryption ?? null, publicKeys?.signing ?? null],
  ];
  const member = (it: Member) => [...person(it), it.shareId, it.permission, it.wrappedKey ?? null];
  const keys = seal?.epoch || seal?.formerKeys ? [seal.epoch, seal.formerKeys] : [];
  const people = [person(owner), members.map(member)];
  return ['roster', spaceId, serial, seal?.keyId ?? null, ...people, ...keys];
}

const infoOf = (spaceId: string, { serial }: Roster) => toJsonBytes(['note-key', spaceId, serial]);

/**
 * Gives a key to the space's owner and these members, all of whom must have public keys. It is a new
 * one unless `present` is given.
 */
export async function sealRoster(
  vault: Vault,
  spaceId: string,
  draft: Roster,
  { present, former }: { present?: string | null; former: string[] },
): Promise<KeyedRoster> {
  const { primitives, master, keyring } = vault;
  const key = present ? primitives.fromBase64(present) : primitives.randomBytes(KEY_BYTES);
  const spaceKey = primitives.toBase64(key);
  const wrapFor = async (member: Member): Promise<Member> => {
    const recipient = primitives.fromBase64(member.publicKeys?.encryption ?? '');
    const wrapped = await hpkeSeal(primitives, recipient, infoOf(spaceId, draft), key);
    return { ...member, wrappedKey: primitives.toBase64(wrapped) };
  };
  const owner = { ...draft.owner, publicKeys: keyring.publicKeys };
  const roster = { ...draft, owner, members: await Promise.all(draft.members.map(wrapFor)) };

  const earlier = former.filter((it) => it !== spaceKey).slice(-LIMITS.formerKeys);
  const cipher = await JsonCipher.of(primitives, spaceKey);
  const formerKeys = await cipher.seal(['former-keys', spaceId], earlier);
  const seal = { keyId: keyring.keyId, epoch: epochOf(spaceKey), formerKeys };
  const ownerKey = await sealBox(primitives, master, labelOf(spaceId, roster, seal), key);
  return {
    roster: signRoster(vault, spaceId, { ...roster, seal: { ...seal, ownerKey } }),
    spaceKey,
  };
}

/** By epoch, the key that opened a roster and the former ones that it carries, oldest first. */
export async function openEpochs(
  primitives: Primitives,
  spaceId: string,
  { seal }: Roster,
  spaceKey: string,
): Promise<Record<string, string>> {
  const cipher = await JsonCipher.of(primitives, spaceKey);
  const former = await cipher.open(['former-keys', spaceId], seal?.formerKeys ?? '');
  const keys = [...(Array.isArray(former) ? former.map(String) : []), spaceKey];
  return Object.fromEntries(keys.map((key) => [epochOf(key), key]));
}

function sign({ primitives, privateKeys }: Vault, label: Label): string {
  const signature = ed25519.sign(toJsonBytes(label), primitives.fromBase64(privateKeys.signing));
  return primitives.toBase64(new Uint8Array(signature));
}

function verify(primitives: Primitives, label: Label, signature = '', signingKey = ''): boolean {
  try {
    return ed25519.verify(
      primitives.fromBase64(signature),
      toJsonBytes(label),
      primitives.fromBase64(signingKey),
    );
  } catch {
    return false;
  }
}

export function signRoster(vault: Vault, spaceId: string, draft: Roster): Roster {
  const { publicKeys } = vault.keyring;
  const { serial, seal } = draft;
  const roster = { ...draft, owner: { ...draft.owner, publicKeys } };
  const plainAt = seal
    ? undefined
    : { serial, publicKeys, signature: sign(vault, ['plain', spaceId, serial]) };
  return {
    ...roster,
    signature: sign(vault, labelOf(spaceId, roster, seal)),
    ...(plainAt && { plainAt }),
  };
}

/** Whether the keys that it names as its owner's have signed it. Whose they are is another question. */
export function isRosterSigned(primitives: Primitives, spaceId: string, roster: Roster): boolean {
  const { signature, owner, seal } = roster;
  return verify(primitives, labelOf(spaceId, roster, seal), signature, owner.publicKeys?.signing);
}

/** The same for its `plainAt`. */
export function isPlainnessSigned(
  primitives: Primitives,
  spaceId: string,
  { serial, publicKeys, signature }: NonNullable<Roster['plainAt']>,
): boolean {
  return verify(primitives, ['plain', spaceId, serial], signature, publicKeys.signing);
}

/** The space's key. Getting it proves that a holder of the master key wrote this very roster. */
export async function openRosterAsOwner(
  vault: Vault,
  spaceId: string,
  roster: Roster,
): Promise<string | null> {
  const { seal } = roster;
  const master = seal && (await vault.findKey(seal.keyId));
  if (!master) return null;
  const label = labelOf(spaceId, roster, seal);
  const key = await openBox(vault.primitives, master, label, seal.ownerKey);
  return key && vault.primitives.toBase64(key);
}

/** The space's key, or null if it was not wrapped for this account. */
export async function openRosterAsMember(
  { primitives, privateKeys }: Vault,
  spaceId: string,
  roster: Roster,
  { wrappedKey = '' }: Member,
): Promise<string | null> {
  try {
    const privateKey = primitives.fromBase64(privateKeys.encryption);
    const sealed = primitives.fromBase64(wrappedKey);
    return primitives.toBase64(
      await hpkeOpen(primitives, privateKey, infoOf(spaceId, roster), sealed),
    );
  } catch {
    return null;
  }
}
