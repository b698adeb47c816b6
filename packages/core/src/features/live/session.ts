import { dequal } from 'dequal';
import { createNanoEvents } from 'nanoevents';
import type { Ports, Stop } from '../../model';
import type { Store } from '../../store';
import type { Session } from '../../sync/server/session';
import { loadNames } from '../../sync/state/names';
import { loadAccess, mayWrite, needsReissue, type Keychain } from '../../trust';
import type { NoteDraft } from '../notes/draft';
import { isTyped, type OpenDocument } from '../notes/open-document';
import { Channel, type ChannelListener, type Cursor, type Presence, type Room } from './channel';
import { footingOf, hasFooting } from './crossing';

/** The fingerprint of no copy, so that everyone answers it. */
const NO_COPY = '-';

/** Another device that has the note open. */
export interface Peer {
  id: string;
  email: string;
  /** Their display name, if they have one. */
  name?: string;
  cursor: Cursor | null;
}

export interface LiveParts {
  store: Store;
  session: Session;
  keychain: Keychain;
  ports: Ports;
}

/** Null unless the draft's note has a document. The caller must leave the session. */
export async function joinLive(parts: LiveParts, draft: NoteDraft): Promise<LiveSession | null> {
  const document = await draft.openDocument();
  return document && new LiveSession(parts, draft.getState().noteId, document);
}

/**
 * Joins an open note's document to its editor, and to the others who have it open. It only makes
 * edits arrive sooner: the draft saves them, and sync carries them, whether or not it is connected.
 */
export class LiveSession {
  private readonly events = createNanoEvents<{ peers: () => void }>();
  private readonly stops: Stop[];
  private peers: Peer[] = [];
  private names = new Map<string, string>();
  /** The peers whose edits crossed this device's, and wait until their whole document comes. */
  private readonly awaited = new Set<string>();
  private cursor: Cursor | null = null;
  private room: (Room & { mayEdit: boolean }) | null = null;
  private channel: Channel | null = null;
  private hasLeft = false;

  constructor(
    private readonly parts: LiveParts,
    private readonly noteId: string,
    private readonly document: OpenDocument,
  ) {
    this.stops = [
      document.onUpdate(({ update, origin, before, after }) => {
        if (isTyped(origin)) this.sendEdit(update, footingOf(before, after));
        else if (origin === 'mend') this.sendDocument();
        // A document that is too large for a frame comes by sync.
        else if (origin === 'store') this.awaited.clear();
      }),
      parts.store.onChange(({ itemIds, topics }) => {
        if (topics.has('people')) this.readNames();
        if (topics.has('account')) this.findRoom({ rejoins: true });
        else if (itemIds.has(noteId) || topics.has('encryption')) this.findRoom();
      }),
      parts.ports.network.onReconnect(() => this.findRoom({ rejoins: true })),
    ];
    this.readNames();
    this.findRoom();
  }

  get documentId(): string {
    return this.document.id;
  }

  readonly getPeers = (): Peer[] => this.peers;
  readonly subscribe = (listener: () => void): Stop => this.events.on('peers', listener);

  /** The whole document, as an update for the editor's copy. */
  encode(): string {
    return this.document.content.encode();
  }

  /** Takes an update from the editor's copy. */
  type(update: string): void {
    this.document.apply(update, 'editor');
  }

  /** Hears of each update that the editor's copy lacks. */
  onUpdate(listener: (update: string) => void): Stop {
    return this.document.onUpdate(({ update, origin }) => {
      if (origin !== 'editor') listener(update);
    });
  }

  moveCursor(cursor: Cursor | null): void {
    if (dequal(cursor, this.cursor)) return;
    this.cursor = cursor;
    this.present();
  }

  leave(): void {
    this.hasLeft = true;
    for (const stop of this.stops) stop();
    this.channel?.close();
    // The document still has company, which keeps its draft from compacting it under them.
    this.peers = [];
    this.events.emit('peers');
  }

  private readNames(): void {
    const { store } = this.parts;
    const show = (names: Map<string, string>) => {
      this.names = names;
      if (!this.hasLeft && this.peers.length > 0) this.setPeers(this.peers);
    };
    store.read(loadNames).then(show, store.log.failed('reading names'));
  }

  /** Each roster has a room and a key of its own. */
  private findRoom({ rejoins = false } = {}): void {
    const { store, session, keychain, ports } = this.parts;
    const find = async () => {
      const { outgoing } = await keychain.current();
      const access = await store.read((db) => loadAccess(db, this.noteId));
      if (!outgoing || !access?.roster || access.role === 'revoked') return null;
      const { role, roster, spaceId, spaceKey } = access;
      // An owner says nothing under a roster that it is about to replace.
      const isInOldForm = role === 'owner' && (roster.seal?.keyId ?? null) !== outgoing.keyId;
      if (needsReissue(access) || isInOldForm) return null;
      const mayEdit = mayWrite(access);
      return { noteId: this.noteId, spaceId, rosterSerial: roster.serial, spaceKey, mayEdit };
    };
    const enter = (room: typeof this.room) => {
      if (this.hasLeft || (!rejoins && dequal(room, this.room))) return;
      this.channel?.close();
      this.room = room;
      this.channel = room && new Channel(ports, () => session.authorised(), room, this.listener);
      this.setPeers([]);
    };
    find().then(enter, () => enter(null));
  }

  private readonly listener: ChannelListener = {
    onJoined: () => this.present({ fingerprint: this.document.content.fingerprint, isNew: true }),
    onLost: () => this.setPeers([]),
    onLeft: (id) => this.setPeers(this.peers.filter((peer) => peer.id !== id)),
    onEdit: (peerId, { documentId, update, footing }) => {
      if (documentId !== this.documentId) return;
      if (footing === null) {
        this.awaited.delete(peerId);
        this.document.mergePeer(update);
      } else if (this.awaited.has(peerId)) return;
      else if (hasFooting(this.document.body, footing)) this.document.apply(update, 'peer');
      else {
        this.awaited.add(peerId);
        this.present({ fingerprint: NO_COPY });
      }
    },
    onPresence: (sender, { documentId, cursor, fingerprint, isNew }) => {
      if (documentId !== this.documentId) return;
      const peer = { ...sender, cursor };
      const isKnown = this.peers.some(({ id }) => id === peer.id);
      this.setPeers(
        isKnown ? this.peers.map((it) => (it.id === peer.id ? peer : it)) : [...this.peers, peer],
      );
      if (!fingerprint) return;
      const own = this.document.content.fingerprint;
      if (fingerprint !== own) this.sendDocument();
      if (isNew) this.present({ fingerprint: own });
    },
  };

  private sendEdit(update: string, footing: string[] | null): void {
    if (this.room?.mayEdit)
      this.channel?.sendEdit({ documentId: this.documentId, update, footing });
  }

  private sendDocument(): void {
    this.sendEdit(this.encode(), null);
  }

  private present(asks: Pick<Presence, 'fingerprint' | 'isNew'> = {}): void {
    this.channel?.sendPresence({ documentId: this.documentId, cursor: this.cursor, ...asks });
  }

  private setPeers(peers: Peer[]): void {
    this.peers = peers.map((peer) => ({ ...peer, name: this.names.get(peer.email) }));
    this.document.hasCompany = peers.length > 0;
    for (const id of this.awaited) if (!peers.some((it) => it.id === id)) this.awaited.delete(id);
    this.events.emit('peers');
  }
}
