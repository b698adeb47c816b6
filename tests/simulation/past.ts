import type { NotePayload } from '@shn/core';
import type { Lineage } from '@shn/protocol';

/** A version of a note, as a device's database stores it. Null stands for none, or a tombstone. */
export interface Stored {
  email: string;
  noteId: string;
  lineage: Lineage;
  after: NotePayload | null;
  /** What it replaces there. */
  before: { lineage: Lineage; payload: NotePayload | null } | null;
}

interface Write {
  /** Itself, and every write that it was made with knowledge of. */
  seen: Set<string>;
  editsText: boolean;
  revivedAfter: string | undefined;
  /** It brought the note back from that tombstone, and did not just inherit the field. */
  revives: boolean;
}

/** Every write of one note, on whichever device, and which of them knew of which. */
export class Past {
  private readonly writes = new Map<string, Write>();

  get length(): number {
    return this.writes.size;
  }

  orderOf(writeId: string): number | undefined {
    return this.writes.has(writeId) ? [...this.writes.keys()].indexOf(writeId) : undefined;
  }

  add({ lineage: [writeId, ...named], before, after }: Stored): void {
    const merged = named.filter((id) => !before?.lineage.includes(id));
    const parents = [...merged, ...(before?.lineage.slice(0, 1) ?? [])];
    const old = before?.payload;
    const revivedAfter = after?.revivedAfter;
    this.writes.set(writeId, {
      revivedAfter,
      revives:
        !!revivedAfter && parents.every((id) => this.writes.get(id)?.revivedAfter !== revivedAfter),
      seen: new Set([writeId, ...parents.flatMap((id) => [...(this.writes.get(id)?.seen ?? [])])]),
      editsText: merged.length === 0 && (old?.title !== after?.title || old?.body !== after?.body),
    });
  }

  /** Whether this version holds a change that another change was made without, and lacks that one. */
  hasRival(writeId: string, kind: 'text' | 'revival' | 'any'): boolean {
    const mine = this.writes.get(writeId)?.seen ?? new Set();
    const changes = [...this.writes].filter(
      ([, { editsText, revives }]) => ({ text: editsText, revival: revives, any: true })[kind],
    );
    return changes.some(
      ([id, { seen }]) => !mine.has(id) && changes.some(([own]) => mine.has(own) && !seen.has(own)),
    );
  }
}
