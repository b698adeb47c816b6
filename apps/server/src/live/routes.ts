import { idParamsSchema, LIVE_FRAME, liveHelloSchema } from '@shn/protocol';
import { SOCKET_FORBIDDEN, SOCKET_OUTDATED, SOCKET_OVER_LIMIT } from '@shn/protocol';
import { SOCKET_UNAUTHORIZED } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { findCaller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { GAP_TOPIC } from '../events/bus';
import { keepAlive, receiveHello } from '../events/sockets';
import { itemsVisibleTo } from '../items/access';
import { rosterOf, rosterTopic } from '../shares/members';
import { Rooms } from './rooms';

export function liveRoutes(scope: FastifyInstance, context: Context): void {
  const { bus, changes, db } = context;
  const rooms = new Rooms(bus);
  const options = { websocket: true, schema: { params: idParamsSchema } } as const;

  scope.withTypeProvider<ZodTypeProvider>().get('/live/:id', options, async (socket, request) => {
    const noteId = request.params.id;
    const isOpen = () => socket.readyState === socket.OPEN;
    const hello = await receiveHello(socket, liveHelloSchema);
    const caller = hello && (await findCaller(context, hello.token));
    if (!caller) socket.close(SOCKET_UNAUTHORIZED);
    if (!caller || !isOpen()) return;

    // Before the rights are read, so that no revocation can fall between the two.
    const evict = () => socket.close(SOCKET_OUTDATED);
    const stops = [
      bus.subscribe(rosterTopic(noteId), evict),
      bus.subscribe(GAP_TOPIC, evict),
      changes.onRevocation(caller, () => socket.close(SOCKET_UNAUTHORIZED)),
    ];
    socket.on('close', () => stops.forEach((stop) => stop()));

    const seat = await findSeat(db, caller.userId, noteId);
    if (!isOpen()) return;
    if (!seat) socket.close(SOCKET_FORBIDDEN);
    else if (seat.serial !== hello.rosterSerial) evict();
    else if (!rooms.enter(seat.ownerId, noteId, { ...seat, socket }))
      socket.close(SOCKET_OVER_LIMIT);
    else {
      keepAlive(context, socket, hello.token, LIVE_FRAME.ready);
      socket.send(LIVE_FRAME.ready);
    }
  });
}

async function findSeat(db: Db, userId: string, noteId: string) {
  const row = await itemsVisibleTo(db, userId)
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['items.owner_id', 'roster', 'memberships.role', 'email'])
    .where('item_id', '=', noteId)
    .executeTakeFirst();
  const roster = row && rosterOf(row);
  if (!roster) return null;
  const { owner_id: ownerId, email, role } = row;
  return { ownerId, email, serial: roster.serial, mayEdit: role !== 'read' };
}
