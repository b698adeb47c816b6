import { canBeInText, findTags } from '@shn/markdown/text';
import { checkName, CoreError, filingIdOf, idsOf, nameKey, noteIdOf } from '../../model';
import { editFilings, editItems, fieldOf, loadPayload, setOf, sql } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import type { Queries, Store, Transaction } from '../../store';
import { isFromText } from '../../store/tag-ids';
import { BORROWED_ITEMS } from '../../trust';
import { createNote } from '../notes/create';
import { rewriteInText, type Reach, type Reversal } from '../tags/in-text';
import { renameTag, type TagRename } from '../tags/renaming';
import { DISTINCT_TAGS, editTag, ensureTags } from '../tags/tag-items';
import type { Undo } from '../tags/tags';
import { completeTodo } from '../todos/todos';
import { required, withId, type Board, type Card, type CardPlace, type Column } from './board';

interface CardRow {
  id: string;
  title: string;
  tagKey: string;
  isDone: number | null;
  ranks: string | null;
  createdAt: string;
}

type RankedColumn = Omit<Column, 'cards'> & { cards: (Card & { rank: number })[] };

/** The room left between two cards, so that a move changes only the card that moved. */
const RANK_STEP = 2 ** 20;

/** A board whose columns are the tags of one group, and whose cards are the notes that have them. */
export class TagBoard implements Board {
  constructor(
    private readonly store: Store,
    private readonly group: string,
  ) {}

  columns(): Promise<Column[]> {
    return this.store.read((db) => this.load(db));
  }

  addCard(columnId: string, text: string): Promise<void> {
    return this.store.write(async (tx) => {
      const id = await createNote(tx, { title: checkName(text) });
      await this.place(tx, id, { columnId, beforeId: null });
    });
  }

  moveCard(cardId: string, to: CardPlace): Promise<Undo | null> {
    return this.changeCard(cardId, (tx) => this.place(tx, cardId, to));
  }

  tickCard(cardId: string, isDone: boolean): Promise<void> {
    return this.store.write(async (tx) => {
      if (isDone) await completeTodo(tx, cardId);
      else await editItems(tx, 'note', [cardId], (note) => (note.todoDone = false));
    });
  }

  removeCard(cardId: string): Promise<Undo | null> {
    return this.changeCard(cardId, (tx) => this.retag(tx, cardId, null));
  }

  addColumn(title: string): Promise<void> {
    return this.store.write(async (tx) => {
      const others = idsOf(await this.loadTags(tx));
      const id = required((await ensureTags(tx, [title]))[0]);
      await this.takeIn(tx, id);
      await arrangeTags(tx, [...new Set([...others, id])]);
    });
  }

  renameColumn(columnId: string, title: string, reach?: Reach): Promise<TagRename> {
    return this.store.write(async (tx) => {
      const columns = await this.loadTags(tx);
      withId(columns, columnId);
      const renamed = await renameTag(this.store, tx, columnId, title, reach);
      const { id } = renamed;
      // A merged tag takes the other's group, but the column must not leave the board with its cards.
      if (!(await this.loadTags(tx)).some((column) => column.id === id)) {
        await this.takeIn(tx, id);
        await arrangeTags(tx, idsOf(columns));
      }
      return renamed;
    });
  }

  removeColumn(columnId: string): Promise<void> {
    return this.store.write((tx) => editTag(tx, columnId, (tag) => (tag.group = null)));
  }

  moveColumn(columnId: string, by: -1 | 1): Promise<void> {
    return this.store.write(async (tx) => {
      const ids = idsOf(await this.loadTags(tx));
      const index = ids.indexOf(columnId);
      [ids[index], ids[index + by]] = [required(ids[index + by]), required(ids[index])];
      await arrangeTags(tx, ids);
    });
  }

  private changeCard(
    id: string,
    change: (tx: Transaction) => Promise<Reversal | null>,
  ): Promise<Undo | null> {
    return this.store.write(async (tx) => {
      const before = await loadPayload(tx, 'filing', filingIdOf(id));
      const reverse = await change(tx);
      if (!reverse) return null;
      return () =>
        this.store.write(async (later) => {
          const ofGroup = await this.loadTwinIds(later);
          const filed = before?.tagIds.filter((tagId) => ofGroup.includes(tagId)) ?? [];
          await editFilings(later, [id], (filing) => {
            filing.tagIds = [...filing.tagIds.filter((it) => !ofGroup.includes(it)), ...filed];
            filing.boardRanks = before?.boardRanks ?? {};
          });
          await reverse(later);
        });
    });
  }

  private async loadTwinIds(db: Queries): Promise<string[]> {
    const keys = (await this.loadTags(db)).map(({ key }) => key);
    return db.column(sql`SELECT id FROM tags WHERE key IN ${setOf(keys)}`);
  }

  private takeIn(tx: Transaction, tagId: string): Promise<void> {
    return editTag(tx, tagId, (tag) => {
      // Taking the tag would take a column, with its cards, from another board.
      if (tag.group && tag.group !== this.group) throw new CoreError('tag-in-other-group');
      tag.group = this.group;
    });
  }

  private loadTags(db: Queries): Promise<{ id: string; title: string; key: string }[]> {
    return db.all(sql`
      SELECT id, title, key FROM ${DISTINCT_TAGS} AS tag
      WHERE tag_group = ${this.group} ORDER BY ${fieldOf(sql`tag.id`, 'position')} NULLS LAST, key`);
  }

  private async load(db: Queries): Promise<RankedColumn[]> {
    const tags = await this.loadTags(db);
    // What other people write in their notes puts no card here.
    const rows = await db.all<CardRow>(sql`
      SELECT notes.id, ${NOTE_NAME} AS title, key AS tagKey, iif(is_todo, todo_done, NULL) AS isDone,
        ${fieldOf(sql`'filing-' || notes.id`, 'boardRanks')} AS ranks, created_at AS createdAt
      FROM tags CROSS JOIN note_tags ON tag_id = tags.id CROSS JOIN notes ON row = note_row
      WHERE key IN ${setOf(tags.map(({ key }) => key))} AND state = 'live' AND NOT archived
        AND NOT (${isFromText(sql`+tag_id`)} AND notes.id IN ${BORROWED_ITEMS})
      ORDER BY notes.id`);

    // A note with several of the tags stands under the first.
    const shown = new Set<string>();
    return tags.map(({ id, title, key }) => {
      const own = rows.filter(
        (row) => row.tagKey === key && !shown.has(row.id) && shown.add(row.id),
      );
      const cards = own.map((row) => ({
        ...{ id: row.id, title: row.title, noteId: row.id },
        isDone: row.isDone === null ? null : !!row.isDone,
        // Notes that were never placed keep the order in which they were written.
        rank: this.rankIn(row.ranks) ?? Date.parse(row.createdAt),
      }));
      return { id, title, cards: cards.sort((a, b) => a.rank - b.rank) };
    });
  }

  private rankIn(json: string | null): number | undefined {
    const ranks = JSON.parse(json ?? '{}') as Record<string, number>;
    return new Map(Object.entries(ranks)).get(nameKey(this.group));
  }

  private async place(tx: Transaction, cardId: string, { columnId, beforeId }: CardPlace) {
    const others = withId(await this.load(tx), columnId).cards.filter(({ id }) => id !== cardId);
    const index = beforeId ? others.indexOf(withId(others, beforeId)) : others.length;
    const high = others[index]?.rank ?? (others.at(-1)?.rank ?? 0) + 2 * RANK_STEP;
    const low = others[index - 1]?.rank ?? high - 2 * RANK_STEP;
    const middle = (low + high) / 2;

    const order = idsOf(others);
    order.splice(index, 0, cardId);
    const hasRoom = low < middle && middle < high;
    const ranks = new Map(
      hasRoom ? [[cardId, middle]] : order.map((id, at) => [id, at * RANK_STEP]),
    );
    const reverse = await this.retag(tx, cardId, columnId);
    await editFilings(tx, [...ranks.keys()], (filing, filingId) => {
      const rank = required(ranks.get(noteIdOf(filingId)));
      filing.boardRanks = { ...filing.boardRanks, [nameKey(this.group)]: rank };
    });
    return reverse;
  }

  /** Leaves a note with one column's tag, or none. It is written in the text if a former one was. */
  private async retag(
    tx: Transaction,
    noteId: string,
    columnId: string | null,
  ): Promise<Reversal | null> {
    const [columns, ofGroup] = [await this.loadTags(tx), await this.loadTwinIds(tx)];
    const column = columns.find(({ id }) => id === columnId);
    const note = !(await tx.has(BORROWED_ITEMS, noteId)) && (await loadPayload(tx, 'note', noteId));
    const written = new Set(note ? findTags(note.body).map(({ name }) => nameKey(name)) : []);
    const former = columns.filter((it) => it !== column && written.has(it.key)).map((it) => it.key);

    let isWritten = !!column && written.has(column.key);
    const { reverse } = await rewriteInText(tx, former.length > 0 ? [noteId] : [], (name) => {
      if (!former.includes(nameKey(name))) return name;
      if (!column || isWritten || !canBeInText(column.title)) return null;
      isWritten = true;
      return column.title;
    });
    await editFilings(tx, [noteId], (filing) => {
      const filed = column && !isWritten ? [column.id] : [];
      filing.tagIds = [...filing.tagIds.filter((id) => !ofGroup.includes(id)), ...filed];
    });
    return former.length > 0 ? reverse : null;
  }
}

async function arrangeTags(tx: Transaction, ids: string[]): Promise<void> {
  for (const [position, id] of ids.entries())
    await editTag(tx, id, (tag) => (tag.position = position));
}
