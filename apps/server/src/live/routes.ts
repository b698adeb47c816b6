import { idParamsSchema, LIVE_FRAME, liveHelloSchema } from '@shn/protocol';
import { SOCKET_FORBIDDEN, SOCKET_OUTDATED, SOCKET_OVER_LIMIT } from '@shn/protocol';
import { SOCKET_UNAUTHORIZED } from '@shn/protocol';
import { findCaller } from '../accounts/sessions';
import { GAP_TOPIC } from '../context/bus';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { keepAlive, receiveHello } from '../events/sockets';
import type { Api } from '../http/api';
import { rosterOf, rosterTopic } from '../shares/members';
import { findAccess } from '../tables/items';
import { readUser } from '../tables/users';
import { Rooms } from './rooms';

export function liveRoutes(app: Api, context: Context): void {
  const { bus, changes, db } = context;
  const rooms = new Rooms(bus);
  const options = { websocket: true, schema: { params: idParamsSchema } } as const;

  app.get('/live/:id', options, async (socket, request) => {
    const noteId = request.params.id;
    const isOpen = () => socket.readyState === socket.OPEN;
    const hello = await receiveHello(socket, liveHelloSchema);
    const caller = hello && (await findCaller(context, hello.token));
    if (!caller) socket.close(SOCKET_UNAUTHORIZED);
    if (!caller || !isOpen()) return;

    // Before the rights are read, so that no revocation can fall between the two.
    const spaceId = hello.spaceId ?? noteId;
    const evict = () => socket.close(SOCKET_OUTDATED);
    const stops = [
      ...[...new Set([noteId, spaceId])].map((id) => bus.subscribe(rosterTopic(id), evict)),
      bus.subscribe(GAP_TOPIC, evict),
      changes.onRevocation(caller, () => socket.close(SOCKET_UNAUTHORIZED)),
    ];
    socket.on('close', () => stops.forEach((stop) => stop()));

    const visitor = await findVisitor(db, caller.userId, noteId);
    if (!isOpen()) return;
    if (!visitor) socket.close(SOCKET_FORBIDDEN);
    else if (visitor.spaceId !== spaceId || visitor.serial !== hello.rosterSerial) evict();
    else if (!rooms.enter(visitor.ownerId, noteId, { ...visitor, socket }))
      socket.close(SOCKET_OVER_LIMIT);
    else {
      keepAlive(context, socket, hello.token, LIVE_FRAME.ready);
      socket.send(LIVE_FRAME.ready);
    }
  });
}

async function findVisitor(db: Db, userId: string, noteId: string) {
  const row = await findAccess(db, userId, noteId);
  const space = row?.space_id ? await findAccess(db, userId, row.space_id) : row;
  const roster = space && rosterOf(space);
  if (!row || !roster) return null;
  const { email } = await readUser(db, userId);
  return {
    ownerId: row.owner_id,
    email,
    spaceId: space.id,
    serial: roster.serial,
    mayEdit: row.role !== 'read',
  };
}
