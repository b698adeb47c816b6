import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import {
  LIMITS,
  LIVE_LIMITS,
  PROTOCOL,
  PROTOCOL_HEADER,
  SERVER_HEADER,
  type Ping,
} from '@shn/protocol';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../package.json' with { type: 'json' };
import { requireSession } from './accounts/authenticate';
import { signInRoutes } from './accounts/routes';
import { securityRoutes } from './accounts/security-routes';
import { adminRoutes } from './admin/routes';
import type { Context } from './context/context';
import { encryptionRoutes } from './encryption/routes';
import { eventRoutes } from './events/routes';
import { historyRoutes } from './history/routes';
import type { Api } from './http/api';
import { sendError, sendNotFound } from './http/error-handler';
import { openApiRoutes } from './http/openapi';
import { requireSameProtocol } from './http/protocol-gate';
import { itemRoutes } from './items/routes';
import { liveRoutes } from './live/routes';
import { healthRoutes } from './monitoring/health';
import { logRequests } from './monitoring/log-requests';
import { peopleRoutes } from './people/routes';
import { publicRoutes } from './public/routes';
import { pushRoutes } from './push/routes';
import { resourceRoutes } from './resources/routes';
import { shareRoutes } from './shares/routes';
import { webAppRoutes } from './web/routes';

export interface AppOptions {
  /** The built web app. Without it, only the API is served. */
  webFolder?: string;
}

export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
  const { SHN_TRUST_PROXY, SHN_METRICS_TOKEN } = context.config;
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: SHN_TRUST_PROXY,
    bodyLimit: LIMITS.requestBytes,
  });
  logRequests(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      [SERVER_HEADER]: manifest.version,
      [PROTOCOL_HEADER]: PROTOCOL,
    });
  });
  // Any origin may ask: requests prove themselves with a token, never with a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_HEADER, PROTOCOL_HEADER],
    maxAge: 86_400,
  });
  await app.register(websocket, { options: { maxPayload: LIVE_LIMITS.frameBytes } });

  healthRoutes(app, context);
  if (SHN_METRICS_TOKEN) {
    (await import('./monitoring/metrics')).metricsRoutes(app, context, SHN_METRICS_TOKEN);
  }
  await openApiRoutes(app);
  await app.register(api(context), { prefix: '/api' });
  await app.register(publicRoutes, context);
  if (options.webFolder) await app.register(webAppRoutes, { folder: options.webFolder });
  return app;
}

function api(context: Context) {
  return async (open: Api) => {
    open.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    requireSameProtocol(open);
    open.get('/ping', (): Ping => ({ status: 'ok', version: manifest.version }));
    signInRoutes(open, context);
    eventRoutes(open, context);
    liveRoutes(open, context);

    await open.register(async (signedIn: Api) => {
      requireSession(signedIn, context);
      securityRoutes(signedIn, context);
      peopleRoutes(signedIn, context);
      pushRoutes(signedIn, context);
      await signedIn.register(adminRoutes, context);
      encryptionRoutes(signedIn, context);
      historyRoutes(signedIn, context);
      shareRoutes(signedIn, context);
      await signedIn.register(itemRoutes, context);
      await signedIn.register(resourceRoutes, context);
    });
  };
}
