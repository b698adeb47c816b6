import type * as Server from '@shn/server';
import type { Command } from 'commander';
import { existsSync } from 'node:fs';
import { dataOption } from '../server';

/** What a command under `shn admin` is given: the server's code, and its opened data. */
export interface Admin {
  server: typeof Server;
  context: Server.Context;
  args: [string, string | undefined];
  options: { admin?: boolean; json?: boolean; yes?: boolean };
}

/** Only these may start a server's state. For the rest, a missing one is a mistyped `--data`. */
const MAY_CREATE = ['add-user', 'restore'];

type Action = (admin: Admin) => Promise<unknown>;

export function adderTo(
  group: Command,
): (usage: string, description: string, action: Action) => Command {
  return (usage, description, action) => {
    const command = group.command(usage).description(description).addOption(dataOption);
    return command.action(() => run(command, action));
  };
}

async function run(command: Command, action: Action): Promise<void> {
  const server = await import('@shn/server');
  const { data, ...options } = command.opts<Admin['options'] & { data: string }>();
  const config = server.readConfig(process.env);
  const isThere = existsSync(config.SHN_DATABASE_URL ? data : server.sqliteFileIn(data));
  if (!isThere && !MAY_CREATE.includes(command.name())) {
    throw new Error(`There is no server data in ${data}`);
  }
  const context = await server.openDataFolder(data, config);
  try {
    await action({ server, context, options, args: command.args as Admin['args'] });
  } finally {
    await server.closeContext(context);
  }
}
