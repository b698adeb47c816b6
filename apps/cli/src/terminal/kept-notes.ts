import type { Core } from '@shn/core';
import { plainLine } from './output';

const REASONS = {
  ended: 'You can no longer edit',
  deleted: 'The owner has deleted',
  conflict: 'There was a conflict in',
};

/** Tells of each kept note once, and of one that is withheld for as long as it is. */
export async function reportKeptNotes(sharing: Core['sharing']): Promise<void> {
  for (const { id, title, reason, isWithheld } of await sharing.listKept()) {
    console.error(
      `shn: ${REASONS[reason]} the shared note "${plainLine(title)}"; your changes are kept in a note of your own, ${id}`,
    );
    if (isWithheld)
      console.error(
        `shn: It was encrypted, so it stays on this device until you run \`shn encryption enable\` or \`shn send-plain ${id}\``,
      );
    await sharing.dismissKept(id);
  }
}
