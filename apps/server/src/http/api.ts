import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

/** A part of the server on which a route's Zod schemas give its request its types. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];
