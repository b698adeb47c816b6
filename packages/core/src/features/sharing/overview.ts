import { fingerprintOf, type Primitives } from '@shn/crypto';
import type { Permission, Person } from '@shn/protocol';
import { idsOf } from '../../model';
import { among, itemsIn, loadPayload, setOf, sql, type Queries } from '../../store';
import { unansweredShares } from '../../sync/state/invitations';
import {
  isBorrowing,
  ITEMS_UNDER_FORMER_KEYS,
  LENT_SPACES,
  loadAccess,
  loadRosters,
  membersOf,
} from '../../trust';
import { gatherContents } from '../notebooks/contents';
import { loadLiveTree } from '../notebooks/tree';

export interface Contact {
  email: string;
  /** On an encrypted note, for comparing with the one in that person's Encryption settings. */
  fingerprint: string | null;
}

/** Who can see a note or a notebook, as far as this device knows. */
export interface NoteSharing {
  role: 'owner' | Permission;
  /** Null if the note is this account's own. */
  owner: Contact | null;
  /** Only a notebook's owner is told who has yet to accept it. */
  members: (Contact & { permission: Permission; isWaiting?: true })[];
  isEncrypted: boolean;
  /** The shared notebook that it is in, and whose members it has. */
  within: { id: string; title: string } | null;
  /** Of a notebook's items, how many are under its newest key. Null when all are. */
  reencrypting: { done: number; total: number } | null;
}

export async function describeSharing(
  db: Queries,
  primitives: Primitives,
  id: string,
): Promise<NoteSharing> {
  const found = await loadAccess(db, id);
  const access = found?.role === 'revoked' ? undefined : found;
  const isEncrypted = !!access?.roster?.seal;
  const contactOf = ({ email, publicKeys }: Person): Contact => ({
    email,
    fingerprint: isEncrypted && publicKeys ? fingerprintOf(primitives, publicKeys) : null,
  });
  const waiting = (access?.role === 'owner' && (await unansweredShares.get(db))) || [];
  const spaceId = access?.spaceId ?? id;
  const outer = spaceId === id ? undefined : await loadPayload(db, 'notebook', spaceId);
  return {
    within: outer ? { id: spaceId, title: outer.title } : null,
    reencrypting: isEncrypted && access.role === 'owner' ? await readProgress(db, spaceId) : null,
    role: access?.role === 'edit' || access?.role === 'read' ? access.role : 'owner',
    owner: isBorrowing(access) && access?.roster ? contactOf(access.roster.owner) : null,
    members: membersOf(access).map((it) => ({
      ...contactOf(it),
      permission: it.permission,
      ...(waiting.includes(it.shareId) && { isWaiting: true as const }),
    })),
    isEncrypted,
  };
}

async function readProgress(db: Queries, spaceId: string): Promise<NoteSharing['reencrypting']> {
  const left = await db.count(
    sql`SELECT count(*) FROM ${ITEMS_UNDER_FORMER_KEYS} WHERE spaceId = ${spaceId}`,
  );
  if (left === 0) return null;
  const total = await db.size(itemsIn(setOf([spaceId])));
  return { done: total - left, total };
}

/** A note or notebook that has members of its own. */
export interface SharedThing {
  id: string;
  title: string;
  kind: 'note' | 'notebook';
  members: string[];
}

/** What would give up its own members for the notebook's, if that were shared. */
export async function listSharedWithin(db: Queries, notebookId: string): Promise<SharedThing[]> {
  const { noteIds, notebookIds } = await gatherContents(db, await loadLiveTree(db), {
    notebookIds: [notebookId],
  });
  const inside = among(
    LENT_SPACES,
    setOf([...noteIds, ...notebookIds.filter((id) => id !== notebookId)]),
  );
  const things = await db.all<Omit<SharedThing, 'members'>>(sql`
    SELECT id, title, 'notebook' AS kind FROM notebooks WHERE id IN ${inside}
    UNION ALL SELECT id, title, 'note' FROM notes WHERE id IN ${inside} AND +state = 'live' ORDER BY title`);
  const rosters = await loadRosters(db, idsOf(things));
  return things.map((it) => ({
    ...it,
    members: membersOf(rosters.get(it.id)).map(({ email }) => email),
  }));
}
