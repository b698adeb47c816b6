import { ed25519 } from '@noble/curves/ed25519.js';
import type { Member, Person, Roster } from '@shn/protocol';
import { openBox, sealBox, toJsonBytes, type Label } from './box';
import { hpkeOpen, hpkeSeal } from './hpke';
import { KEY_BYTES, type Primitives } from './primitives';
import type { Vault } from './vault';

/** A roster, and the note's key in base64 if it has one. */
export interface KeyedRoster {
  roster: Roster;
  noteKey: string | null;
}

function labelOf(noteId: string, { serial, owner, members }: Roster, keyId?: string): Label {
  const person = ({ userId, email, publicKeys }: Person) => [
    ...[userId, email],
    ...[publicKeys?.encryption ?? null, publicKeys?.signing ?? null],
  ];
  const member = (it: Member) => [...person(it), it.shareId, it.permission, it.wrappedKey ?? null];
  return ['roster', noteId, serial, keyId ?? null, person(owner), members.map(member)];
}

const infoOf = (noteId: string, { serial }: Roster) => toJsonBytes(['note-key', noteId, serial]);

/** Gives the note a new key, for its owner and these members, all of whom must have public keys. */
export async function sealRoster(
  vault: Vault,
  noteId: string,
  draft: Roster,
): Promise<KeyedRoster> {
  const { primitives, master, keyring } = vault;
  const key = primitives.randomBytes(KEY_BYTES);
  const wrapFor = async (member: Member): Promise<Member> => {
    const recipient = primitives.fromBase64(member.publicKeys?.encryption ?? '');
    const wrapped = await hpkeSeal(primitives, recipient, infoOf(noteId, draft), key);
    return { ...member, wrappedKey: primitives.toBase64(wrapped) };
  };
  const owner = { ...draft.owner, publicKeys: keyring.publicKeys };
  const roster = { ...draft, owner, members: await Promise.all(draft.members.map(wrapFor)) };
  const { keyId } = keyring;
  const ownerKey = await sealBox(primitives, master, labelOf(noteId, roster, keyId), key);
  return {
    roster: signRoster(vault, noteId, { ...roster, seal: { keyId, ownerKey } }),
    noteKey: primitives.toBase64(key),
  };
}

export function signRoster(vault: Vault, noteId: string, draft: Roster): Roster {
  const { primitives, keyring, privateKeys } = vault;
  const roster = { ...draft, owner: { ...draft.owner, publicKeys: keyring.publicKeys } };
  const message = toJsonBytes(labelOf(noteId, roster, roster.seal?.keyId));
  const signature = ed25519.sign(message, primitives.fromBase64(privateKeys.signing));
  return { ...roster, signature: primitives.toBase64(new Uint8Array(signature)) };
}

/** Whether the keys that it names as its owner's have signed it. Whose they are is another question. */
export function isRosterSigned(primitives: Primitives, noteId: string, roster: Roster): boolean {
  const { signature = '', owner, seal } = roster;
  try {
    return ed25519.verify(
      primitives.fromBase64(signature),
      toJsonBytes(labelOf(noteId, roster, seal?.keyId)),
      primitives.fromBase64(owner.publicKeys?.signing ?? ''),
    );
  } catch {
    return false;
  }
}

/** The note's key. Getting it proves that a holder of the master key wrote this very roster. */
export async function openRosterAsOwner(
  vault: Vault,
  noteId: string,
  roster: Roster,
): Promise<string | null> {
  const { seal } = roster;
  const master = seal && (await vault.findKey(seal.keyId));
  if (!master) return null;
  const label = labelOf(noteId, roster, seal.keyId);
  const key = await openBox(vault.primitives, master, label, seal.ownerKey);
  return key && vault.primitives.toBase64(key);
}

/** The note's key, or null if it was not wrapped for this account. */
export async function openRosterAsMember(
  { primitives, privateKeys }: Vault,
  noteId: string,
  roster: Roster,
  { wrappedKey = '' }: Member,
): Promise<string | null> {
  try {
    const privateKey = primitives.fromBase64(privateKeys.encryption);
    const sealed = primitives.fromBase64(wrappedKey);
    return primitives.toBase64(
      await hpkeOpen(primitives, privateKey, infoOf(noteId, roster), sealed),
    );
  } catch {
    return null;
  }
}
