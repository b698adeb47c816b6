import type { WebSocket } from '@fastify/websocket';
import { LIVE_FRAME, LIVE_LIMITS, SOCKET_OVER_LIMIT } from '@shn/protocol';
import { randomBytes } from 'node:crypto';
import type { Bus } from '../context/bus';

export interface Visitor {
  socket: WebSocket;
  email: string;
  mayEdit: boolean;
}

interface Room {
  /** By the id that the others know each one by. */
  sockets: Map<string, WebSocket>;
  close: () => void;
}

const ID_LENGTH = 12;

/** Passes frames between those who have a note open, on any replica. It stores none and reads none. */
export class Rooms {
  #rooms = new Map<string, Room>();

  constructor(private readonly bus: Bus) {}

  /** Returns false if the room is full. */
  enter(ownerId: string, noteId: string, { socket, email, mayEdit }: Visitor): boolean {
    const topic = `live:${ownerId}:${noteId}`;
    const room = this.#rooms.get(topic) ?? this.#open(topic);
    if (room.sockets.size >= LIVE_LIMITS.socketsPerNote) return false;
    const id = randomBytes(ID_LENGTH / 2).toString('hex');
    const say = (kind: string, payload = '') =>
      this.bus.publish(topic, `${kind}${id} ${email} ${payload}`);
    const isWithinRate = rateLimit();
    room.sockets.set(id, socket);

    socket.on('message', (data: Buffer) => {
      // A socket that is being closed can still deliver frames.
      if (socket.readyState !== socket.OPEN) return;
      const kind = data.toString('latin1', 0, 1);
      if (!isWithinRate(data.length)) socket.close(SOCKET_OVER_LIMIT);
      else if (kind === LIVE_FRAME.presence || (kind === LIVE_FRAME.edit && mayEdit))
        say(kind, data.toString('utf8', 1));
    });
    socket.on('close', () => {
      room.sockets.delete(id);
      if (room.sockets.size === 0) room.close();
      say(LIVE_FRAME.left);
    });
    return true;
  }

  #open(topic: string): Room {
    const sockets = new Map<string, WebSocket>();
    const unsubscribe = this.bus.subscribe(topic, (frame) => {
      const [sender, bytes] = [frame.slice(1, 1 + ID_LENGTH), Buffer.from(frame)];
      for (const [id, socket] of sockets) {
        if (socket.bufferedAmount > LIVE_LIMITS.backlogBytes) socket.terminate();
        else if (id !== sender && socket.readyState === socket.OPEN)
          socket.send(bytes, { binary: false });
      }
    });
    const close = () => {
      unsubscribe();
      this.#rooms.delete(topic);
    };
    const room = { sockets, close };
    this.#rooms.set(topic, room);
    return room;
  }
}

function rateLimit(): (bytes: number) => boolean {
  const { period } = LIVE_LIMITS;
  let used = { since: -Infinity, frames: 0, bytes: 0 };
  return (bytes) => {
    const now = performance.now();
    if (now - used.since > period.ms) used = { since: now, frames: 0, bytes: 0 };
    used.bytes += bytes;
    return ++used.frames <= period.frames && used.bytes <= period.bytes;
  };
}
