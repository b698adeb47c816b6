import staticFiles from '@fastify/static';
import { WEB_APP_POLICY } from '@shn/protocol';
import type { FastifyPluginAsync } from 'fastify';
import { sendNotFound } from '../http/error-handler';

/** These carry a hash of their content in their names. */
const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the web app, which the build has already compressed. */
export const webAppRoutes: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  app.addHook('onSend', async (request, reply) => {
    const isImmutable = reply.statusCode < 400 && HASHED_FILE.test(request.url.split('?')[0] ?? '');
    reply.headers({
      // Workers take their policy from their own response, so every file carries it.
      'content-security-policy': `${WEB_APP_POLICY}; frame-ancestors 'none'`,
      'cache-control': isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
    });
  });
  await app.register(staticFiles, { root: folder, preCompressed: true, cacheControl: false });

  // Every screen's address is a single word, which lets one build run under any sub-path.
  // `/metrics` is none, even while that is off: a scraper must not be given the app.
  app.get<{ Params: { screen: string } }>('/:screen(^[a-z-]+$)', (request, reply) =>
    request.params.screen === 'metrics'
      ? sendNotFound(request, reply)
      : reply.sendFile('index.html'),
  );
};
