import type { Entry } from './archives/entries';
import type { Spool } from './archives/spool';
import { detached } from './collections';
import type { PlainNote, PlainNotebook, PlainTag } from './model';
import { skippedBecause, type Skipped } from './problems';

/** Where an importer sends what it reads. */
export interface Receiver {
  /** Comes before the notes that are in it. */
  notebook(notebook: PlainNotebook): void;
  /** Only needed for a tag that has a group, or that no note may carry. */
  tag(tag: PlainTag): void;
  /** The note's files can be read until this resolves. */
  note(note: PlainNote): Promise<void>;
  skip(skipped: Skipped): void;
  /** From 0 to 1. */
  progress(fraction: number): void;
  /** Await it between small steps. It lets the screen have a turn, and rejects once cancelled. */
  giveWay: () => Promise<void>;
  newSpool(): Spool;
}

export interface Importer {
  /** `entries` holds no wrapping folder and no litter of an operating system. */
  recognises(entries: Entry[]): Promise<boolean>;
  /** Called once. It may change `entries` and what is in it, which spares copies of a long list. */
  read(entries: Entry[], receiver: Receiver): Promise<void>;
}

/** Reads one item. If that fails, the item is listed as skipped and the import goes on. */
export async function attempt<Result>(
  receiver: Receiver,
  item: string,
  read: () => Promise<Result> | Result,
): Promise<Result | undefined> {
  try {
    return await read();
  } catch (error) {
    receiver.skip(skippedBecause(item, error));
    return undefined;
  }
}

/** The share of the progress bar that goes to reading, where all is read before any is stored. */
const READING_SHARE = 0.3;

/** Parses each entry, leaving out those that fail or yield nothing. */
export async function readEach<Item>(
  entries: Entry[],
  receiver: Receiver,
  parse: (entry: Entry) => Promise<Item | undefined>,
): Promise<Item[]> {
  const items = new Map<Entry, Item | undefined>();
  for (const entry of [...entries].sort((a, b) => (a.position ?? 0) - (b.position ?? 0))) {
    receiver.progress((items.size / entries.length) * READING_SHARE);
    await receiver.giveWay();
    items.set(entry, await attempt(receiver, entry.path, () => parse(entry)));
  }
  return entries.flatMap((entry) => items.get(entry) ?? []);
}

/** An export with no more text than this stays in memory, and a larger one is read twice. */
const KEPT_BYTES = 48 * 1024 * 1024;

export interface Outlined<Item, Outline> {
  entry: Entry;
  outline: Outline;
  /** The whole item, unless it must be read again. */
  kept: Item | undefined;
}

/**
 * Like `readEach`, for exports that may be too large for memory and whose notes refer to each
 * other: only an outline of each item is sure to be kept. It must survive JSON. An item with no
 * outline is left out.
 */
export function outlineEach<Item, Outline>(
  entries: Entry[],
  receiver: Receiver,
  parse: (entry: Entry) => Promise<Item>,
  outlineOf: (item: Item) => Outline | undefined,
): Promise<Outlined<Item, Outline>[]> {
  const fits = entries.reduce((sum, { size }) => sum + size, 0) <= KEPT_BYTES;
  return readEach(entries, receiver, async (entry) => {
    const item = await parse(entry);
    const outline = outlineOf(item);
    if (!outline) return undefined;
    return { entry, outline: fits ? outline : detached(outline), kept: fits ? item : undefined };
  });
}

/** Turns what was read into notes, and sends them. */
export async function sendEach<Item extends { entry: Entry }>(
  items: Item[],
  receiver: Receiver,
  toNote: (item: Item) => PlainNote | Promise<PlainNote>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    receiver.progress(READING_SHARE + (index / items.length) * (1 - READING_SHARE));
    await receiver.giveWay();
    const note = await attempt(receiver, item.entry.path, () => toNote(item));
    if (note) await receiver.note(note);
  }
}
