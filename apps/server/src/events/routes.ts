import type { WebSocket } from '@fastify/websocket';
import { eventsHelloSchema, HEARTBEAT_MS, SOCKET_UNAUTHORIZED } from '@shn/protocol';
import type { ServerEvent } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { findCaller } from '../accounts/sessions';
import type { Context } from '../context';

const HELLO_DEADLINE_MS = 10_000;

export function eventRoutes(app: FastifyInstance, context: Context): void {
  app.get('/events', { websocket: true }, async (socket, { log }) => {
    const token = await receiveToken(socket);
    const caller = token && (await findCaller(context, token));
    if (socket.readyState !== socket.OPEN) return;
    if (!caller) {
      socket.close(SOCKET_UNAUTHORIZED);
      return;
    }

    const send = (event: ServerEvent) => socket.send(event);
    const unsubscribe = context.changes.subscribe(caller, {
      changed: () => send('changed'),
      revoked: () => socket.close(SOCKET_UNAUTHORIZED),
    });

    let answered = true;
    socket.on('pong', () => (answered = true));
    const heartbeat = setInterval(() => {
      if (!answered) socket.terminate();
      answered = false;
      socket.ping();
      send('alive');
      // `shn admin` signs devices out from another process, which only Redis would tell of.
      findCaller(context, token).then(
        (still) => still ?? socket.close(SOCKET_UNAUTHORIZED),
        (err: unknown) => log.warn({ err }, 'A session could not be checked'),
      );
    }, HEARTBEAT_MS);

    socket.on('close', () => {
      unsubscribe();
      clearInterval(heartbeat);
    });
    send('changed');
  });
}

/** The token in the first frame; null if that is late or malformed. */
async function receiveToken(socket: WebSocket): Promise<string | null> {
  try {
    const signal = AbortSignal.timeout(HELLO_DEADLINE_MS);
    const [frame] = (await once(socket, 'message', { signal })) as [Buffer];
    return eventsHelloSchema.parse(JSON.parse(frame.toString())).token;
  } catch {
    return null;
  }
}
