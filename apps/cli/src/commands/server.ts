import { Option, type Command } from 'commander';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DATA_HOME } from '../profile';
import { parsePort } from '../terminal/arguments';
import { print } from '../terminal/output';

/** The build puts the web app beside the command, into whose main file this one is bundled. */
const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));

export const dataOption = new Option(
  '--data <dir>',
  "the folder that holds all of the server's state",
)
  .env('SHN_DATA')
  .default(join(DATA_HOME, 'server'));

export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('run the sync server and the web app')
    .addOption(dataOption)
    .addOption(
      new Option('--host <host>', 'address to listen on').env('SHN_HOST').default('127.0.0.1'),
    )
    .addOption(
      new Option('--port <number>', 'port to listen on')
        .env('SHN_PORT')
        .default(8484)
        .argParser(parsePort),
    )
    .action(async ({ data, host, port }: { data: string; host: string; port: number }) => {
      const { readConfig, startServer } = await import('@shn/server');
      const server = await startServer({
        dataFolder: data,
        host,
        port,
        config: readConfig(process.env),
        webFolder: WEB_FOLDER,
      });
      const stop = () => {
        // A second signal ends the process at once.
        process.off('SIGINT', stop).off('SIGTERM', stop);
        void server.close();
      };
      process.on('SIGINT', stop).on('SIGTERM', stop);

      const invitation =
        server.setupUrl && `Create your account with this one-time link: ${server.setupUrl}`;
      const lines = [
        `Self Hosted Notes is running at ${server.url}`,
        `Its data is in ${data}`,
        invitation,
      ];
      print(lines.filter(Boolean).join('\n'));
    });
}
