import type { Core } from '@shn/core';
import { plainLine } from './output';

const LOSSES = { read: 'You can now only read', revoked: 'You no longer have access to' };

/** Tells once of each share that has ended, or become one for reading. */
export async function reportLostAccess(sharing: Core['sharing']): Promise<void> {
  const lost = await sharing.listLost();
  for (const { title, role } of lost) console.error(`shn: ${LOSSES[role]} "${plainLine(title)}"`);
  await sharing.dismissLost(lost.map(({ id }) => id));
}
