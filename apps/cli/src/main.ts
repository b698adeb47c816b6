#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import { addAccountCommands } from './commands/admin/accounts';
import { addUpkeepCommands } from './commands/admin/upkeep';
import { addAttachCommand } from './commands/attach';
import { addEncryptionCommands } from './commands/encryption';
import { addHistoryCommand } from './commands/history';
import { addInvitationCommands } from './commands/invitations';
import { addLogCommand } from './commands/log';
import { addLoginCommands } from './commands/login';
import { addNoteCommands } from './commands/notes';
import { addSearchCommand } from './commands/search';
import { addServerCommands } from './commands/server';
import { addShareCommands } from './commands/share';
import { addNotebookShareCommands } from './commands/share-notebook';
import { addSyncCommands } from './commands/sync';
import { addTransferCommands } from './commands/transfer';
import { addTrashCommands } from './commands/trash';
import { profileOption } from './profile';
import { describeFailure } from './terminal/failure';

const program = new Command('shn')
  .description('Self Hosted Notes: the server, and a full client for scripts and the terminal')
  .version(manifest.version)
  .addOption(profileOption)
  .showSuggestionAfterError(false);

addServerCommands(program.commandsGroup('Server:'));
const admin = program
  .command('admin')
  .description('manage the server, whether or not it is running');
addAccountCommands(admin);
addUpkeepCommands(admin);
addLoginCommands(program.commandsGroup('Sync:'));
addSyncCommands(program);
addEncryptionCommands(program);
addNoteCommands(program.commandsGroup('Notes:'));
addSearchCommand(program);
addAttachCommand(program);
addHistoryCommand(program);
addTrashCommands(program);
addShareCommands(program.commandsGroup('Sharing:'));
addNotebookShareCommands(program);
addInvitationCommands(program);
addTransferCommands(program.commandsGroup('Import and export:'));
addLogCommand(program.commandsGroup('Troubleshooting:'));

// `shn ls | head` closes the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`shn: ${describeFailure(error)}`);
  process.exitCode = 1;
}
