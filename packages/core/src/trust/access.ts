import type { Member, Permission, Roster } from '@shn/protocol';

// A space is a note or a notebook that has a roster, with whatever is in that notebook. While an item
// is in a shared notebook, any roster of its own lies dormant.

/** `revoked` is someone else's item that this account has lost or left. */
export type Role = 'owner' | Permission | 'revoked';

export type Rights = Exclude<Role, 'revoked'>;

/** How the server's roster compares with the one that this device believes. */
export type RosterState =
  | 'agreed'
  /** The owner does not believe the server's, or it names a former member or a former key. */
  | 'stale'
  /** The server was restored or replaced, and has shown none since. */
  | 'lost'
  /** Neither has one. */
  | 'none';

/** This account's access to a space. */
export interface Access {
  /** The note or notebook that has the roster. */
  spaceId: string;
  role: Role;
  /** The newest roster that this device believes, if it believes any. */
  roster: Roster | null;
  state: RosterState;
  /** In base64, if the roster is sealed. */
  spaceKey: string | null;
  /** By epoch, every key of the space that this device has known. */
  epochs: Record<string, string>;
  /** Former keys of a notebook. A whole pull has ended since, so nothing new may come under them. */
  spentEpochs: string[];
  /** Shares that have ended. An owner's device remembers each for good, whatever roster names it. */
  leftShareIds: string[];
  /** The serial of the roster that the server shows, believed or not. A write must quote it. */
  serverSerial: number;
}

export const isBorrowing = (access?: Access): boolean =>
  access?.role === 'edit' || access?.role === 'read';

export const mayWrite = (access?: Access): boolean =>
  !access || access.role === 'owner' || access.role === 'edit';

/** This account's space may be sent only together with a new roster. */
export const needsReissue = (access?: Access): boolean =>
  access?.role === 'owner' && (access.state === 'stale' || access.state === 'lost');

export function membersOf(access?: Access): Member[] {
  return access?.roster?.members.filter((it) => !access.leftShareIds.includes(it.shareId)) ?? [];
}

/** The keys that a space's next roster carries on. That of a note without members guards its private life. */
export function lastingEpochs(
  type: string,
  access?: Pick<Access, 'roster' | 'spaceKey' | 'epochs'>,
): Access['epochs'] {
  const isPrivate = type === 'note' && access?.roster?.members.length === 0;
  const epochs = Object.entries(access?.epochs ?? {});
  return Object.fromEntries(epochs.filter(([, key]) => !isPrivate || key !== access.spaceKey));
}
