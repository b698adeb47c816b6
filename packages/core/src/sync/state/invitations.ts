import type { WireInvitation } from '@shn/protocol';
import { dequal } from 'dequal';
import { DeviceValue, type Queries, type Store } from '../../store';
import { loadRosters, membersOf, type Keys } from '../../trust';
import { openItems } from '../../trust/open';
import { takeInNames } from './names';

/** What another person wants to share, and the server holds back until this account accepts it. */
export interface Invitation {
  id: string;
  from: string;
  /** The notebook's. Null for notes, and while this device cannot open it. */
  title: string | null;
  /** Null for a notebook. */
  noteCount: number | null;
}

/** `wasAccepted` is for a share that this device has held, and that a restored server asks about anew. */
type Stored = Invitation & { wasAccepted: boolean; notebookId?: string };

const invitations = new DeviceValue<Stored[]>('invitations');

export async function listInvitations(db: Queries): Promise<Stored[]> {
  return (await invitations.get(db)) ?? [];
}

export async function takeInInvitations(
  store: Store,
  shown: WireInvitation[] = [],
  keys: Keys,
): Promise<void> {
  const known = await store.read(listInvitations);
  const next: Stored[] = [];
  for (const invitation of shown) {
    const opened = known.find(({ id, title }) => id === invitation.id && title !== null);
    next.push(opened ?? (await open(store, invitation, keys)));
  }
  if (dequal(next, known)) return;
  await store.write(async (tx) => {
    await invitations.set(tx, next);
    await takeInNames(
      tx,
      shown.map(({ from, name }) => ({ email: from, name })),
    );
    tx.announce('sync');
  });
}

async function open(store: Store, invitation: WireInvitation, keys: Keys): Promise<Stored> {
  const { id, from, item, noteCount = null } = invitation;
  if (!item) return { id, from, title: null, noteCount, wasAccepted: false };
  const [{ version } = {}] = await openItems(store, [item], keys);
  const isOpen = typeof version === 'object' && version.type === 'notebook';
  const former = await store.read((db) => loadRosters(db, [item.id]));
  const wasAccepted = membersOf(former.get(item.id)).some(({ shareId }) => shareId === id);
  return {
    id,
    from,
    title: (isOpen && version.payload?.title) || null,
    noteCount,
    wasAccepted,
    notebookId: item.id,
  };
}

/** The shares of this account's notebooks that their members have yet to accept. */
export const unansweredShares = new DeviceValue<string[]>('unansweredShares');
