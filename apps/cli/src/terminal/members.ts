import type { NoteSharing } from '@shn/core';
import { plainLine, print } from './output';

export function printMembers({ owner, members }: NoteSharing): void {
  const people = owner ? [{ ...owner, permission: 'owner' }, ...members] : members;
  for (const { email, permission, fingerprint } of people)
    print([plainLine(email), permission, fingerprint].filter(Boolean).join('\t'));
}

/** A handler for the failure of an invitation. */
export async function adviseOnKeys(error: unknown): Promise<never> {
  if (!(await import('@shn/core')).hasCode(error, 'recipient-key-changed')) throw error;
  throw new Error(`${error.message}, then run: shn trust EMAIL FINGERPRINT`);
}
