import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, SOCKET_UNAUTHORIZED } from '@shn/protocol';
import { once } from 'node:events';
import type { ZodType } from 'zod';
import { findCaller } from '../accounts/sessions';
import type { Context } from '../context/context';

const HELLO_DEADLINE_MS = 10_000;

/** The first frame; null if that is late or malformed. */
export async function receiveHello<Hello>(
  socket: WebSocket,
  schema: ZodType<Hello>,
): Promise<Hello | null> {
  try {
    const signal = AbortSignal.timeout(HELLO_DEADLINE_MS);
    const [frame] = (await once(socket, 'message', { signal })) as [Buffer];
    return schema.parse(JSON.parse(frame.toString()));
  } catch {
    return null;
  }
}

/** Sends `signOfLife` now and then, and ends a connection that has died silently or lost its session. */
export function keepAlive(
  context: Context,
  socket: WebSocket,
  token: string,
  signOfLife: string,
): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const heartbeat = setInterval(() => {
    if (!answered) socket.terminate();
    answered = false;
    socket.ping();
    socket.send(signOfLife);
    // `shn admin` signs devices out from another process, which only Redis would tell of.
    findCaller(context, token).then(
      (still) => still ?? socket.close(SOCKET_UNAUTHORIZED),
      (err: unknown) => context.log.warn({ err }, 'A session could not be checked'),
    );
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(heartbeat));
}
