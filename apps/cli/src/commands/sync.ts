import type { Core } from '@shn/core';
import { Option, type Command } from 'commander';
import { withProfile } from '../profile';
import { HOLDS, listWarnings, reportKeyNotices } from '../terminal/encryption-report';
import { reportKeptNotes } from '../terminal/kept-notes';
import { reportLostAccess } from '../terminal/lost-access';
import { showSyncProgress } from '../terminal/sync-progress';

interface SyncOptions {
  acceptDeletes?: true;
  keepNotes?: true;
}

export function addSyncCommands(program: Command): void {
  program
    .command('sync')
    .description('sync until nothing is pending, attachments included')
    .addOption(
      new Option('--accept-deletes', 'go along if most notes were deleted elsewhere').conflicts(
        'keepNotes',
      ),
    )
    .option('--keep-notes', 'put those notes back on the server instead')
    .action((options: SyncOptions) =>
      withProfile(program, (core) => syncEverything(core, options)),
    );
}

async function syncEverything(
  core: Core,
  { acceptDeletes, keepNotes }: SyncOptions,
): Promise<void> {
  const { sync, attachments, encryption, sharing, invitations } = core;
  showSyncProgress(core);
  if (acceptDeletes ?? keepNotes) {
    await sync.now();
    await sync.decideDeletions(acceptDeletes ? 'accept' : 'keep');
  }
  // A file that the server refuses fails every sync, and must not hide what the notes' part found.
  await sync.withFiles().finally(async () => {
    for (const warning of listWarnings(await encryption.status())) console.error(`shn: ${warning}`);
    await reportKeyNotices(encryption);
    await reportLostAccess(sharing);
    const waiting = (await invitations.list()).length;
    if (waiting > 0) console.error(`shn: Invitations to answer (${waiting}); run: shn invitations`);
  });

  const { pending, pendingFiles, heldDeletions, awaitingOwners, problems } = await sync.standing();
  const stepped = [
    ...problems.map(
      ({ id, problem, owner }) => `${id} (${problem}${owner ? `, in a note of ${owner}` : ''})`,
    ),
    ...(await attachments.listProblems()).map(({ id, state }) => `${id} (${state})`),
  ].join(', ');
  const unsent = pending + pendingFiles - awaitingOwners;
  const hold = HOLDS[(await encryption.status()).mode];
  await reportKeptNotes(sharing);
  if (awaitingOwners > 0)
    console.error(
      `shn: The server was restored; shared notes wait for their owners to sync (${awaitingOwners})`,
    );
  if (hold && unsent > 0) throw new Error(hold);
  if (hold) console.error(`shn: ${hold}`);
  if (heldDeletions > 0) {
    throw new Error(
      `Notes deleted for good elsewhere are still here (${heldDeletions}); sync with --accept-deletes to delete them, or --keep-notes to put them back`,
    );
  }
  if (unsent > 0) throw new Error(`Still pending: ${stepped || `${unsent} changes`}`);
  if (stepped) console.error(`shn: Synced, but set aside: ${stepped}`);
}
