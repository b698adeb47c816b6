import { detached, fromPlainText, mapIds, skipped } from '@shn/formats';
import type { PlainNote, PlainTag } from '@shn/formats';
import { findTags } from '@shn/markdown/text';
import {
  filingIdOf,
  mapInTurns,
  nameKey,
  PAYLOAD_VERSION,
  payloadSchemas,
  shortenTitle,
  withUnixLineEnds,
  type Content,
  type FilingPayload,
  type NotePayload,
} from '../../model';
import { batchScale, editItems, inBatches, putItems, type Transaction } from '../../store';
import { saveSearch } from '../search/search';
import { ensureTags } from '../tags/tag-items';
import type { TransferContext } from './context';
import { FileWriter, type FileJob } from './file-writer';
import type { Identities } from './identities';
import type { NotebookPlacer } from './notebook-placer';

/** Large enough to be quick, and small enough that screens get their turn at the database. */
const BATCH = { notes: 1000, characters: 3_000_000 };

interface Job extends FileJob {
  now: string;
  /** The id for a note that has never been here. */
  idOf(sourceId: string): string;
}

interface Pending {
  id: string;
  note: PlainNote;
  notebookId: string | null;
  tags: string[];
}

const tagNameOf = (title: string) => shortenTitle(title.trim()).trim();

/** Exports list a note's `#tags` among its others, but the text alone keeps those. */
function tagsToFile({ tags = [], body }: PlainNote): string[] {
  if (tags.length === 0) return [];
  const inText = new Set(findTags(body).map(({ name }) => nameKey(name)));
  return tags.map(tagNameOf).filter((name) => name && !inText.has(nameKey(name)));
}

/** Stores an import's notes in batches, each of which lands whole. */
export class NoteWriter {
  imported = 0;
  private pending: Pending[] = [];
  private pendingCharacters = 0;
  private pendingTags: PlainTag[] = [];
  private readonly files: FileWriter;

  constructor(
    private readonly context: TransferContext,
    private readonly identities: Identities,
    private readonly notebooks: NotebookPlacer,
    private readonly job: Job,
  ) {
    this.files = new FileWriter(context, job);
  }

  addTag(tag: PlainTag): void {
    if (tag.title.trim()) this.pendingTags.push({ ...tag, title: tagNameOf(tag.title) });
  }

  async add(note: PlainNote): Promise<void> {
    const id = this.idFor(note.id);
    if (this.identities.present.has(id)) {
      this.notebooks.passOver(note.notebookId);
      this.job.skip(skipped(note.title, 'already-imported'));
      return;
    }
    this.identities.present.add(id);
    for (const target of note.links ?? []) this.idFor(target);
    for (const file of note.files ?? []) await this.files.add(file);

    this.pending.push({
      id,
      note,
      notebookId: this.notebooks.place(note.notebookId),
      tags: tagsToFile(note),
    });
    this.pendingCharacters += note.body.length;
    const scale = batchScale(2 * this.imported);
    if (
      this.pending.length >= BATCH.notes * scale ||
      this.pendingCharacters >= BATCH.characters * scale
    )
      await this.flush();
  }

  async flush(): Promise<void> {
    const [pending, declaredTags] = [this.pending, this.pendingTags];
    [this.pending, this.pendingTags, this.pendingCharacters] = [[], [], 0];
    await this.files.flush();
    await this.context.store.write(async (tx) => {
      for (const { title, query } of declaredTags) if (query) await saveSearch(tx, title, query);
      const tagIdOf = await putTags(
        tx,
        declaredTags.filter(({ query }) => !query),
        pending.flatMap(({ tags }) => tags),
      );
      await putItems(tx, this.notebooks.takeCreated());
      for (const part of inBatches(pending, BATCH.notes)) {
        const items = await mapInTurns(tx.giveWay, part, (one) => this.itemsOf(one, tagIdOf));
        await putItems(tx, items.flat());
      }
    });
    this.imported += pending.length;
  }

  private itemsOf(
    { id, note, notebookId, tags }: Pending,
    tagIdOf: (name: string) => string,
  ): Content[] {
    const filing: FilingPayload = {
      v: PAYLOAD_VERSION,
      sourceId: note.id,
      notebookId,
      tagIds: [...new Set(tags.map(tagIdOf))],
      pinned: note.pinned ?? false,
      reminderAt: note.reminderAt ?? null,
      ...(note.archived && { archived: true }),
      ...(note.boardRanks && { boardRanks: note.boardRanks }),
    };
    return [
      { id: filingIdOf(id), type: 'filing', payload: filing },
      { id, type: 'note', payload: this.payloadOf(note) },
    ];
  }

  /** A note that was deleted for good gets its old id back, so that links to it work again. */
  private idFor(sourceId: string): string {
    const id = this.identities.inward.get(sourceId) ?? this.job.idOf(sourceId);
    // The id may be a slice of a note's text, which this map would then keep to the end.
    this.identities.inward.set(detached(sourceId), id);
    return id;
  }

  private payloadOf(note: PlainNote): NotePayload {
    const { isTodo, todoDone, dueAt, recurrence, dailyDate, createdAt, updatedAt } = note;
    const { now } = this.job;
    const files = [...new Set(note.files?.flatMap(({ id }) => this.files.find(id) ?? []))];
    const body = mapIds(
      withUnixLineEnds(note.body),
      (id) => this.files.find(id)?.id ?? this.identities.inward.get(id),
    );
    const fitted = fitTitle(note.title.replace(/[\r\n]+/g, ' '), body);
    return payloadSchemas.note.parse({
      title: fitted.title,
      body: fitted.body,
      isTodo,
      todoDone,
      dueAt,
      recurrence,
      dailyDate,
      files,
      createdAt: createdAt ?? updatedAt ?? now,
      updatedAt: updatedAt ?? createdAt ?? now,
      // With its original time of deletion, it could be purged at once.
      deletedAt: note.trashed ? now : null,
    });
  }
}

/** A title past the limit is shortened, and kept whole at the top of the body. */
function fitTitle(title: string, body: string): { title: string; body: string } {
  if (shortenTitle(title) === title) return { title, body };
  const start = /^---\n[^]*?\n---\n/.exec(body)?.[0].length ?? 0;
  return {
    title: `${shortenTitle(title, 1)}…`,
    body: `${body.slice(0, start)}${fromPlainText(title)}\n\n${body.slice(start)}`,
  };
}

/** Returns the way to find each tag's id. A tag that has a group here keeps it. */
async function putTags(
  tx: Transaction,
  declared: PlainTag[],
  used: string[],
): Promise<(name: string) => string> {
  const names = [...declared.map(({ title }) => title), ...used];
  const keys = [...new Set(names.map(nameKey))];
  const ids = await ensureTags(tx, names);
  const idsByKey = new Map(keys.map((key, index) => [key, ids[index]]));
  const idOf = (name: string) => idsByKey.get(nameKey(name)) as string;

  const groups = new Map(
    declared.flatMap(({ title, group, position }) =>
      group ? [[idOf(title), { group, position }]] : [],
    ),
  );
  await editItems(
    tx,
    'tag',
    [...groups.keys()],
    (tag, id) => tag.group ?? Object.assign(tag, groups.get(id)),
  );
  return idOf;
}
