import swagger from '@fastify/swagger';
import * as protocol from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** Kept apart from the routes, which would otherwise check every answer before sending it. */
const ANSWERS: Record<string, ZodType> = {
  'GET /api/ping': protocol.pingSchema,
  'POST /api/sessions': protocol.sessionSchema,
  'GET /api/account': protocol.accountSchema,
  'POST /api/account/totp/offer': protocol.totpOfferSchema,
  'PUT /api/account/totp': protocol.recoveryCodesSchema,
  'GET /api/admin/accounts': protocol.accountListSchema,
  'GET /api/admin/upkeep': protocol.upkeepSchema,
  'GET /api/push/key': protocol.pushKeySchema,
  'GET /api/items/delta': protocol.deltaSchema,
  'POST /api/items/batch': protocol.batchResultSchema,
  'GET /api/items/:id': protocol.itemSchema,
  'PUT /api/items/:id': protocol.writeResultSchema,
  'POST /api/history': protocol.versionResultsSchema,
  'POST /api/history/read': protocol.versionPageSchema,
  'GET /api/history/unconverted': protocol.versionPageSchema,
  'GET /api/keyring': protocol.keyringAnswerSchema,
  'PUT /api/keyring': protocol.keyringResultSchema,
  'GET /api/shares': protocol.shareSchema.or(protocol.linkSchema).array(),
  'POST /api/people/find': protocol.foundPersonSchema,
  'PUT /api/resources/:id': protocol.uploadStateSchema,
  'GET /api/resources/:id/upload': protocol.uploadStateSchema,
  'POST /api/resources/states': protocol.uploadStatesSchema,
};

/** Describes the routes registered after it, from the schemas that check their requests. */
export async function openApiRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Self Hosted Notes', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { url, route, schema } = input;
      const answer = ANSWERS[`${String(route.method)} ${url}`];
      const response = { ...(answer && { 200: answer }), default: protocol.errorBodySchema };
      const hide = !url.startsWith('/api/') || route.websocket;
      return jsonSchemaTransform({ ...input, schema: { ...schema, response, hide } });
    },
  });
  // The address is relative to the document, so that it holds under any sub-path.
  app.get('/api/openapi.json', () => ({ ...app.swagger(), servers: [{ url: '..' }] }));
}
