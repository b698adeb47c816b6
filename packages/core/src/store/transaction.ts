import { extendLineage, type WriteId } from '@shn/protocol';
import { placeOf, type Content, type GiveWay, type Ports, type Version } from '../model';
import { Queries } from './sql';

/** What a listener may care about: a type of item, or a part of the device's own state. */
export const TOPICS = [
  'note',
  'filing',
  'notebook',
  'tag',
  'search',
  'sync',
  'settings',
  'account',
  'files',
  'encryption',
  'people',
  'history',
] as const;
export type Topic = (typeof TOPICS)[number];

/** What one commit changed. */
export interface Change {
  topics: Set<Topic>;
  itemIds: Set<string>;
  /** Whether it left something new to send. */
  isLocal: boolean;
}

/** By id, the versions that a write replaces. */
export type Before = ReadonlyMap<string, Version>;

/** What the layers above add to a write of items. The store runs each list in order. */
export interface Hooks {
  /** Each may refuse or complete the edits made on this device, before they are stored. */
  editRules: ((tx: Transaction, edits: Content[], before: Before) => Promise<Content[]>)[];
  /** Each brings tables of its own into line with stored items, wherever those were made. */
  projections: ((tx: Transaction, items: Content[], before: Before) => Promise<void>)[];
}

export class Transaction extends Queries {
  readonly change: Change = { topics: new Set(), itemIds: new Set(), isLocal: false };
  readonly time: Date;
  /** `time` as it is stored. */
  readonly now: string;
  readonly newId: () => string;
  readonly giveWay: GiveWay;

  constructor(
    ports: Pick<Ports, 'database' | 'clock' | 'randomUuid' | 'giveWay'>,
    readonly hooks: Hooks,
    private readonly nextWriteId: () => WriteId,
  ) {
    super(ports.database);
    this.time = ports.clock.now();
    this.now = this.time.toISOString();
    this.newId = ports.randomUuid;
    this.giveWay = ports.giveWay;
  }

  /** A version made now from `parents`, to be sent on top of the first one's revision. */
  newVersion({ id, type, payload }: Content, parents: Version[]): Version {
    const tombstone = type === 'note' && payload && parents.find((parent) => !parent.payload);
    return {
      id,
      type,
      payload: tombstone ? { ...payload, revivedAfter: tombstone.lineage[0] } : payload,
      lineage: extendLineage(this.nextWriteId(), ...parents.map(({ lineage }) => lineage)),
      generation: Math.max(0, ...parents.map(({ generation }) => generation)) + 1,
      revision: parents[0]?.revision ?? 0,
      storedAt: parents[0]?.storedAt ?? null,
      keyId: parents[0]?.keyId ?? null,
      noteKey: parents[0]?.noteKey ?? null,
      spaceId: (payload ? placeOf(payload)?.spaceId : parents[0]?.spaceId) ?? null,
      epoch: parents[0]?.epoch ?? null,
      isMadeHere: true,
      writtenAt: this.now,
    } as Version;
  }

  /** Listeners hear of it after the commit. */
  announce(topic: Topic): void {
    this.change.topics.add(topic);
  }
}
