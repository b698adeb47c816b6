// Three devices and a server, as plain values, share one note. Only the planner is the product's.
import { freeze } from 'immer';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LiveDocument } from '../../packages/core/src/model/document/document';
import type { NotePayload, Pending, Version } from '../../packages/core/src/model';
import type { Action } from '../../packages/core/src/model/plan/actions';
import { plan } from '../../packages/core/src/model/plan/plan';
import { runs } from '../parsers/support';
import { note, NOW, onTheWire, PLAIN, TOOLS, version, writeId } from './planner/values';

type Note = Version<'note'>;
const asBase = ({ lineage, payload }: Version) => ({ writeId: lineage[0], payload });

class Device {
  pending: Pending | undefined;
  copies = new Map<string, string>();
  private wasSent = false;
  private writes = 0;

  constructor(
    private readonly writer: number,
    public mine: Note,
    private readonly mergesLines: boolean,
  ) {}

  write(payload: NotePayload | null): void {
    const hasLeft = !this.pending || this.wasSent;
    const bases = [...(this.pending?.bases ?? []), ...(hasLeft ? [asBase(this.mine)] : [])];
    this.setMine(payload, [this.mine], bases);
  }

  plan(theirs: Note): Action[] {
    const local = freeze({ version: this.mine, pending: this.pending }, true);
    const incoming = freeze({ item: onTheWire(theirs), version: theirs, isBorrowed: false }, true);
    return plan(local, incoming, PLAIN, { ...TOOLS, mergesLines: this.mergesLines });
  }

  takeIn(theirs: Note): void {
    for (const action of this.plan(theirs)) {
      if (action.kind === 'copy') this.copies.set(action.copyId, action.note.body);
      else if (action.kind === 'merge')
        this.setMine(action.payload as NotePayload, [theirs, this.mine], [asBase(theirs)]);
      else if (action.kind === 'resend')
        this.pending = { bases: [asBase(theirs), ...action.laterBases], isHeld: false };
      else if (action.kind !== 'end-links') [this.mine, this.pending] = [theirs, undefined];
    }
  }

  /** Call just after `takeIn`. The answer is lost: the device learns of its write from the next pull. */
  send(): Note {
    this.wasSent = true;
    return this.mine;
  }

  private setMine(payload: NotePayload | null, parents: Version[], bases: Pending['bases']) {
    this.mine = version(writeId(this.writer, ++this.writes), payload, ...parents);
    [this.pending, this.wasSent] = [{ bases, isHeld: false }, false];
  }
}

const STEPS = [
  'type',
  'type',
  'rename',
  'schedule',
  'trash',
  'restore',
  'delete',
  'pull',
  'sync',
  'sync',
] as const;
const stories = fc.record({
  kind: fc.constantFrom('private', 'merging lines', 'with a document'),
  steps: fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...STEPS), fc.boolean()), {
    minLength: 5,
    maxLength: 30,
  }),
});
type Story = typeof stories extends fc.Arbitrary<infer Value> ? Value : never;

/** `onPull` runs before each pull. Returns the devices once they have settled, and the words to keep. */
function play({ kind, steps }: Story, onPull?: (device: Device, theirs: Note) => void) {
  const live = { id: 'document', state: LiveDocument.of('start', 'salt').encode() };
  let server = version(writeId(9, 1), note('start', kind === 'with a document' ? { live } : {}));
  const devices = [1, 2, 3].map((writer) => new Device(writer, server, kind === 'merging lines'));
  const saved = new Set<string>();
  const sync = (device: Device, sends = true) => {
    onPull?.(device, server);
    device.takeIn(server);
    if (sends && device.pending) server = device.send();
  };

  for (const [index, [who, step, atTop]] of steps.entries()) {
    const [device, word] = [devices[who] as Device, `w${index}.`];
    const current = device.mine.payload;
    if (step === 'pull' || step === 'sync') sync(device, step === 'sync');
    else if (step === 'type') {
      const old = current ?? note('');
      const body = atTop ? `${word}\n${old.body}` : `${old.body}\n${word}`;
      const edited = old.live && { live: LiveDocument.afterEdit(old.live, old.body, body) };
      device.write({ ...old, ...edited, body, deletedAt: null });
      saved.add(word);
    } else if (current && step === 'delete') {
      for (const line of current.body.split('\n')) saved.delete(line);
      device.write(null);
    } else if (current) {
      const changes = {
        rename: { title: word },
        schedule: { dueAt: word },
        trash: { deletedAt: NOW },
      };
      device.write({
        ...current,
        ...(step === 'restore' || step === 'delete' ? { deletedAt: null } : changes[step]),
      });
    }
  }
  for (let round = 0; round < 3; round++) for (const device of devices) sync(device);
  return { devices, server, saved };
}

const holds = (law: (story: Story) => void) => fc.assert(fc.property(stories, law), runs(300));

describe('the planner', () => {
  test('depends on its arguments alone, and changes none of them', () =>
    holds(
      (story) =>
        void play(story, (device, theirs) =>
          expect(device.plan(theirs)).toEqual(device.plan(theirs)),
        ),
    ));

  test('is idempotent: a version that comes twice changes nothing the second time', () =>
    holds((story) => {
      play(story, (device, theirs) => {
        device.takeIn(theirs);
        const once = structuredClone(device);
        device.takeIn(theirs);
        expect(structuredClone(device)).toEqual(once);
      });
    }));

  test('converges: every device ends with the server’s version, and nothing to send', () =>
    holds((story) => {
      const { devices, server } = play(story);
      for (const { mine, pending } of devices) expect([mine, pending]).toEqual([server, undefined]);
    }));

  test('loses no text: each word that nobody deleted is in the note or in a copy', () =>
    holds((story) => {
      const { devices, server, saved } = play(story);
      const texts = [
        server.payload?.body,
        ...devices.flatMap(({ copies }) => [...copies.values()]),
      ];
      expect([...saved].filter((word) => !texts.some((text) => text?.includes(word)))).toEqual([]);
    }));
});
