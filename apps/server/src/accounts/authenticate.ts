import type { FastifyInstance } from 'fastify';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { findCaller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route under `requireSession`. */
    caller: Caller;
  }
}

/** Refuses requests to `scope` that lack a valid token, before their bodies are read. */
export function requireSession(scope: FastifyInstance, context: Context): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(context, token));
    if (!caller) throw new ApiError('unauthorized', 'Sign in first');
    request.caller = caller;
  });
}
