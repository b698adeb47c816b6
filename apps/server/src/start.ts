import type { AddressInfo } from 'node:net';
import { hasOperator } from './accounts/users';
import { buildApp, type AppOptions } from './app';
import { openDataFolder } from './data-folder';

export interface ServerOptions extends AppOptions {
  dataFolder: string;
  host: string;
  /** 0 picks a free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  /** The one-time link that creates the operator's account, while there is none. */
  setupUrl: string | null;
  close(): Promise<void>;
}

const REACHED_AS_LOCALHOST = ['127.0.0.1', '0.0.0.0', '::'];

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { dataFolder, host, port } = options;
  const context = await openDataFolder(dataFolder);
  const app = await buildApp(context, options);
  app.addHook('onClose', () => context.db.destroy());
  await app.listen({ host, port });

  const address = app.server.address() as AddressInfo;
  const hostInUrl = host.includes(':') ? `[${host}]` : host;
  const url = `http://${REACHED_AS_LOCALHOST.includes(host) ? 'localhost' : hostInUrl}:${address.port}`;
  return {
    url,
    // Browsers keep the fragment to themselves, so the code reaches no access log.
    setupUrl: (await hasOperator(context.db)) ? null : `${url}/setup#${context.setupCode.issue()}`,
    close: () => app.close(),
  };
}
