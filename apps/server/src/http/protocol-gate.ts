import { findOutdated, PROTOCOL, PROTOCOL_HEADER } from '@shn/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MESSAGES = {
  'app-outdated':
    'This app is older than its server, and must be updated. Your notes are safe on this device.',
  'server-outdated': 'The server is older than this app, and must be updated',
};

/** Turns away the apps of other protocols before anything is read or written. Scripts name none, and pass. */
export function requireSameProtocol(scope: FastifyInstance): void {
  scope.addHook('onRequest', (request, _reply, done) => {
    const named = request.headers[PROTOCOL_HEADER];
    const outdated = named !== undefined && findOutdated(Number(named), PROTOCOL);
    if (outdated) throw new ApiError(outdated, MESSAGES[outdated]);
    // With this code alone, 1.4.0 shows the server's own words.
    if (named === undefined && startsSyncOfFirstProtocol(request))
      throw new ApiError('invalid-request', MESSAGES['app-outdated']);
    done();
  });
}

/** Each sync of 1.4.0 starts with `scale=1`, which a script has no reason to say. It sends no item before that. */
function startsSyncOfFirstProtocol({ routeOptions, query }: FastifyRequest): boolean {
  return routeOptions.url === '/api/items/delta' && (query as { scale?: unknown }).scale === '1';
}
