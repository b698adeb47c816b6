import { fingerprintOf, type Primitives } from '@shn/crypto';
import type { Permission, Person } from '@shn/protocol';
import type { Queries } from '../store/sql';
import { isGuest, loadStanding, membersOf } from './standing';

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
  const found = await loadStanding(db, noteId);
  const standing = found?.role === 'revoked' ? undefined : found;
  const isEncrypted = !!standing?.roster?.seal;
  const contactOf = ({ email, publicKeys }: Person): Contact => ({
    email,
    fingerprint: isEncrypted && publicKeys ? fingerprintOf(primitives, publicKeys) : null,
  });
  return {
    role: standing?.role === 'edit' || standing?.role === 'read' ? standing.role : 'owner',
    owner: isGuest(standing) && standing?.roster ? contactOf(standing.roster.owner) : null,
    members: membersOf(standing).map((it) => ({ ...contactOf(it), permission: it.permission })),
    isEncrypted,
  };
}
