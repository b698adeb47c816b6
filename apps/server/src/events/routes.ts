import { eventsHelloSchema, SOCKET_UNAUTHORIZED } from '@shn/protocol';
import type { ServerEvent } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import { findCaller } from '../accounts/sessions';
import type { Context } from '../context/context';
import { keepAlive, receiveHello } from './sockets';

export function eventRoutes(app: FastifyInstance, context: Context): void {
  app.get('/events', { websocket: true }, async (socket) => {
    const token = (await receiveHello(socket, eventsHelloSchema))?.token;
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

    keepAlive(context, socket, token, 'alive' satisfies ServerEvent);
    socket.on('close', unsubscribe);
    send('changed');
  });
}
