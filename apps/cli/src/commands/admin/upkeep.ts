import { Argument, type Command } from 'commander';
import { megabytes, print, printRow } from '../../terminal/output';
import { adderTo, type Admin } from './admin-command';
import { describeRestore } from './restore-report';

export function addUpkeepCommands(group: Command): void {
  const add = adderTo(group);
  add('jobs', 'show background jobs, their failures, and nightly backups', listJobs).option(
    '--json',
    'as JSON',
  );
  add('run', 'queue a nightly job for the server to run now', ({ server, context, args: [kind] }) =>
    server.enqueue(context, { kind }),
  ).addArgument(new Argument('<job>').choices(['purge-trash', 'purge-files']));
  add(
    'backup <file>',
    'write a consistent copy of the database and files',
    ({ server, context, args }) => server.writeBackup(context, args[0]),
  );
  add(
    'restore <file>',
    "put the server's notes back to a backup's",
    async ({ server, context, args }) =>
      print(describeRestore(await server.restoreBackup(context, args[0]))),
  );
  add(
    'move-to-mariadb',
    'copy the SQLite database to SHN_DATABASE_URL',
    async ({ server, context }) => {
      const file = await server.moveToMariaDb(context);
      print(`Copied. Start the server with SHN_DATABASE_URL set, and then delete ${file}`);
    },
  );
}

async function listJobs({ server, context, options }: Admin): Promise<void> {
  const upkeep = await server.readUpkeep(context);
  if (options.json) {
    print(JSON.stringify(upkeep));
    return;
  }
  for (const { kind, isRunning, lastDoneAt, nextRunAt, failures } of upkeep.jobs) {
    printRow(
      kind,
      isRunning && 'running',
      `done ${lastDoneAt ?? 'never'}`,
      nextRunAt && `next ${nextRunAt}`,
    );
    for (const { at, error } of failures) printRow(kind, `failed ${at}`, error);
  }
  for (const { name, bytes } of upkeep.backups?.files ?? []) printRow(name, megabytes(bytes));
}
