import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { issueSetupCode } from './accounts/setup';
import { hasOperator } from './accounts/users';
import { buildApp, type AppOptions } from './app';
import type { Config } from './context/config';
import { closeContext } from './context/context';
import { openDataFolder } from './context/data-folder';
import { findChromium } from './public/chromium';
import { Worker } from './upkeep/worker';

export interface ServerOptions extends AppOptions {
  config: Config;
  dataFolder: string;
  host: string;
  /** 0 picks a free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  /** The one-time link that creates the operator's account, while there is none. */
  setupUrl: string | null;
  /** Finishes the requests and jobs under way, and takes no more. */
  close(): Promise<void>;
}

const REACHED_AS_LOCALHOST = ['127.0.0.1', '0.0.0.0', '::'];
/** Docker kills a container ten seconds after asking it to stop. */
const DRAIN_MS = 8000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, dataFolder, host, port, webFolder } = options;
  const chromium = findChromium(config);
  const printer = chromium && webFolder ? { chromium, webFolder } : undefined;
  const context = { ...(await openDataFolder(dataFolder, config)), printer };
  const app = await buildApp(context, options);
  const worker = new Worker(context);
  const close = async () => {
    await Promise.all([drain(app), worker.stop()]);
    await closeContext(context);
  };
  await app.listen({ host, port }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  worker.start();

  const url = config.SHN_PUBLIC_URL ?? localUrl(host, app.server.address() as AddressInfo);
  const setupCode = (await hasOperator(context.db)) ? null : await issueSetupCode(context.db);
  // Browsers keep the fragment to themselves, so the code reaches no access log.
  return { url, setupUrl: setupCode && `${url}/setup#${setupCode}`, close };
}

function localUrl(host: string, { port }: AddressInfo): string {
  const hostInUrl = host.includes(':') ? `[${host}]` : host;
  return `http://${REACHED_AS_LOCALHOST.includes(host) ? 'localhost' : hostInUrl}:${port}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  const deadline = Date.now() + DRAIN_MS;
  const sweeper = setInterval(() => {
    app.server.closeIdleConnections();
    if (Date.now() < deadline) return;
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, 50);
  await app.close();
  clearInterval(sweeper);
}
