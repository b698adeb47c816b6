import { JsonCipher } from '@shn/crypto';
import { LIVE_FRAME, LIVE_LIMITS } from '@shn/protocol';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import type { Ports, Stop } from '../../model';
import type { Http } from '../../sync/server/http';
import { keepSocketOpen } from '../../sync/server/socket';

/** Two Yjs relative positions in base64. */
const cursorSchema = z.object({ anchor: z.string().max(200), head: z.string().max(200) });
export type Cursor = z.infer<typeof cursorSchema>;

const editSchema = z.object({
  documentId: z.string(),
  update: z.string(),
  /** Text that the receiver must have for the update to make sense. Null if it is the whole document. */
  footing: z.array(z.string()).max(2).nullable(),
});
const presenceSchema = z.object({
  documentId: z.string(),
  cursor: cursorSchema.nullable(),
  /** Asks for the whole document, from those whose copy has another fingerprint than this. */
  fingerprint: z.string().optional(),
  /** Asks everyone to present themselves in turn. */
  isNew: z.boolean().optional(),
});
export type Presence = z.infer<typeof presenceSchema>;
type Edit = z.infer<typeof editSchema>;

export interface Room {
  noteId: string;
  /** The note itself, or the shared notebook that it is in. */
  spaceId: string;
  rosterSerial: number;
  /** Null for a plain note. */
  spaceKey: string | null;
}

export interface ChannelListener {
  onJoined(): void;
  onLost(): void;
  onEdit(peerId: string, edit: Edit): void;
  onPresence(peer: { id: string; email: string }, presence: Presence): void;
  onLeft(peerId: string): void;
}

type Kind = typeof LIVE_FRAME.edit | typeof LIVE_FRAME.presence;

/** Messages to and from the others in a room, in order, and sealed if the note is. */
export class Channel {
  private readonly sending = new Mutex();
  private readonly receiving = new Mutex();
  private readonly cipher: Promise<JsonCipher> | null;
  private readonly closeSocket: Stop;
  /** Null while not in the room. What is said meanwhile is dropped, and made up for on joining. */
  private sendFrame: ((frame: string) => void) | null = null;
  private isClosed = false;

  constructor(
    private readonly ports: Ports,
    findServer: () => Promise<Http>,
    private readonly room: Room,
    private readonly listener: ChannelListener,
  ) {
    this.cipher = room.spaceKey === null ? null : JsonCipher.of(ports.crypto, room.spaceKey);
    this.closeSocket = keepSocketOpen(ports, {
      findServer,
      path: `/live/${room.noteId}`,
      hello: { spaceId: room.spaceId, rosterSerial: room.rosterSerial },
      onFrame: (frame, send) => {
        if (frame !== LIVE_FRAME.ready) this.inTurn(() => this.receive(frame));
        else if (!this.sendFrame) {
          this.sendFrame = send;
          listener.onJoined();
        }
      },
      onLost: () => {
        this.sendFrame = null;
        this.inTurn(() => listener.onLost());
      },
    });
  }

  sendEdit(edit: Edit): void {
    this.send(LIVE_FRAME.edit, edit);
  }

  sendPresence(presence: Presence): void {
    this.send(LIVE_FRAME.presence, presence);
  }

  close(): void {
    this.isClosed = true;
    this.closeSocket();
  }

  private send(kind: Kind, message: object): void {
    const send = async () => {
      const cipher = await this.cipher;
      const payload = cipher
        ? await cipher.seal(['live', this.room.noteId, kind], message)
        : JSON.stringify(message);
      if (payload.length < LIVE_LIMITS.frameBytes) this.sendFrame?.(kind + payload);
    };
    // Whatever fails to leave here goes by ordinary sync.
    if (this.sendFrame)
      this.sending.runExclusive(send).catch(this.ports.log.failed('sending a live edit'));
  }

  /** A frame that makes no sense is dropped, like one that was never sent. */
  private inTurn(work: () => Promise<void> | void): void {
    this.receiving.runExclusive(work).catch(this.ports.log.failed('receiving a live edit'));
  }

  private async receive(frame: string): Promise<void> {
    const [head = '', kind, id = '', email = ''] = /^(.)(\S+) (\S+) /.exec(frame) ?? [];
    if (kind === LIVE_FRAME.left) {
      this.listener.onLeft(id);
      return;
    }
    const [cipher, payload] = [await this.cipher, frame.slice(head.length)];
    const message: unknown = cipher
      ? await cipher.open(['live', this.room.noteId, kind], payload)
      : JSON.parse(payload);
    if (this.isClosed) return;
    if (kind === LIVE_FRAME.edit) this.listener.onEdit(id, editSchema.parse(message));
    else this.listener.onPresence({ id, email }, presenceSchema.parse(message));
  }
}
