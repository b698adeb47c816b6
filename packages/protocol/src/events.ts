import * as z from 'zod';

/** The first frame from the device. The token travels here so that it stays out of URLs and logs. */
export const eventsHelloSchema = z.object({ token: z.string().max(200) });

/**
 * What the server sends on `WS /api/events`. `changed` also follows the hello, for whatever was
 * missed while disconnected; `alive` lets a device notice a connection that died silently.
 */
export type ServerEvent = 'changed' | 'alive';

export const HEARTBEAT_MS = 30_000;
export const SOCKET_UNAUTHORIZED = 4401;
