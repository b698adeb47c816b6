import { fingerprintOf, type Primitives } from '@shn/crypto';
import type { Permission, Person } from '@shn/protocol';
import type { Queries } from '../../store';
import { isBorrowing, loadAccess, membersOf } from '../../trust';

export interface Contact {
  email: string;
  /** On an encrypted note, for comparing with the one in that person's Encryption settings. */
  fingerprint: string | null;
}

/** Who can see a note, as far as this device knows. */
export interface NoteSharing {
  role: 'owner' | Permission;
  /** Null if the note is this account's own. */
  owner: Contact | null;
  members: (Contact & { permission: Permission })[];
  isEncrypted: boolean;
}

export async function describeSharing(
  db: Queries,
  primitives: Primitives,
  noteId: string,
): Promise<NoteSharing> {
  const found = await loadAccess(db, noteId);
  const access = found?.role === 'revoked' ? undefined : found;
  const isEncrypted = !!access?.roster?.seal;
  const contactOf = ({ email, publicKeys }: Person): Contact => ({
    email,
    fingerprint: isEncrypted && publicKeys ? fingerprintOf(primitives, publicKeys) : null,
  });
  return {
    role: access?.role === 'edit' || access?.role === 'read' ? access.role : 'owner',
    owner: isBorrowing(access) && access?.roster ? contactOf(access.roster.owner) : null,
    members: membersOf(access).map((it) => ({ ...contactOf(it), permission: it.permission })),
    isEncrypted,
  };
}
