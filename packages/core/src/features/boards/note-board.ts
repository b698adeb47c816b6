import { findLinks, snippetOf } from '@shn/markdown/text';
import { checkName, CoreError, isRealDay, nameKey } from '../../model';
import { CARD_MARKER, outlineOf, type ColumnSpan, type Outline } from '../../model/board-outline';
import { editItems, loadPayload, setOf, sql, type Store } from '../../store';
import { noteTitled } from '../notes/titles';
import { required, withId, type Board, type Card, type CardPlace, type Column } from './board';

const oneLine = (text: string) => text.replace(/[\r\n]+/g, ' ').trim();
const cardsOf = ({ columns }: Outline) => columns.flatMap(({ cards }) => cards);

/** A board whose columns are a note's headings. Each change touches only the lines that it is about. */
export class NoteBoard implements Board {
  constructor(
    private readonly store: Store,
    private readonly id: string,
  ) {}

  columns(): Promise<Column[]> {
    return this.store.read(async (db) => {
      const { body = '' } = (await loadPayload(db, 'note', this.id)) ?? {};
      const { ids, titles } = findLinks(body);
      const linked = await db.all<{ name: string; id: string }>(sql`
        SELECT id AS name, id FROM notes WHERE id IN ${setOf(ids)} AND +state = 'live'
        UNION ALL SELECT title_key, ${noteTitled(sql`notes.title_key`, sql`${this.id}`)} FROM notes
        WHERE title_key IN ${setOf(titles.map(nameKey))} AND +state = 'live' GROUP BY title_key`);
      const notes = new Map(linked.map(({ name, id }) => [name, id]));

      const lines = body.split('\n');
      return outlineOf(lines).columns.map((column) => ({
        id: column.id,
        title: column.text,
        cards: column.cards.map(({ id, text, isDone, from, to }) => {
          const links = findLinks(text);
          const noteId = notes.get(nameKey(links.titles[0] ?? links.ids[0] ?? '')) ?? null;
          const details = snippetOf(lines.slice(from + 1, to).join('\n'));
          return { id, ...titleAndDay(text), details, noteId, isDone };
        }),
      }));
    });
  }

  addCard(columnId: string, text: string): Promise<void> {
    return this.edit((lines, { columns }) => {
      if (!text.trim()) throw new CoreError('empty-name');
      lines.splice(endOfCards(lines, withId(columns, columnId)), 0, `- [ ] ${oneLine(text)}`);
    });
  }

  async moveCard(cardId: string, { columnId, beforeId }: CardPlace): Promise<null> {
    await this.edit((lines, outline) => {
      const { from, to } = withId(cardsOf(outline), cardId);
      const column = withId(outline.columns, columnId);
      const at = beforeId ? withId(column.cards, beforeId).from : endOfCards(lines, column);
      const moved = lines.splice(from, to - from);
      lines.splice(at > from ? at - moved.length : at, 0, ...moved);
    });
    return null;
  }

  /** The Markdown of the card's first line, for `editCard`. */
  static textOf(cardId: string): string {
    return cardId.replace(/^\d+ /, '');
  }

  editCard(cardId: string, text: string): Promise<void> {
    return this.editMarkedLine(cardId, (marker) => marker + oneLine(text));
  }

  tickCard(cardId: string, isDone: boolean): Promise<void> {
    return this.editMarkedLine(
      cardId,
      (marker, text) => marker.replace(/\[.\]/, isDone ? '[x]' : '[ ]') + text,
    );
  }

  async removeCard(cardId: string): Promise<null> {
    await this.edit((lines, outline) => {
      const { from, to } = withId(cardsOf(outline), cardId);
      lines.splice(from, to - from);
    });
    return null;
  }

  addColumn(title: string): Promise<void> {
    return this.edit((lines, { columns, hashes, end }) => {
      const at = columns.at(-1)?.to ?? end;
      lines.splice(at, 0, ...(at > 0 ? [''] : []), `${hashes} ${checkName(oneLine(title))}`);
    });
  }

  async renameColumn(columnId: string, title: string): Promise<null> {
    await this.edit((lines, { columns, hashes }) => {
      lines[withId(columns, columnId).from] = `${hashes} ${checkName(oneLine(title))}`;
    });
    return null;
  }

  removeColumn(columnId: string): Promise<void> {
    return this.edit((lines, { columns }) => {
      const { from } = withId(columns, columnId);
      lines.splice(from, lines[from + 1] === '' ? 2 : 1);
    });
  }

  moveColumn(columnId: string, by: -1 | 1): Promise<void> {
    return this.edit((lines, { columns }) => {
      const index = columns.indexOf(withId(columns, columnId)) + Math.min(by, 0);
      const [left, right] = [required(columns[index]), required(columns[index + 1])];
      const swapped = [right, { from: left.to, to: right.from }, left].flatMap(({ from, to }) =>
        lines.slice(from, to),
      );
      for (const [offset, line] of swapped.entries()) lines[left.from + offset] = line;
    });
  }

  private editMarkedLine(cardId: string, write: (marker: string, text: string) => string) {
    return this.edit((lines, outline) => {
      const { from, text } = withId(cardsOf(outline), cardId);
      lines[from] = write(CARD_MARKER.exec(lines[from] ?? '')?.[0] ?? '', text);
    });
  }

  private edit(change: (lines: string[], outline: Outline) => void): Promise<void> {
    return this.store.write((tx) =>
      editItems(tx, 'note', [this.id], (note) => {
        const lines = note.body.split('\n');
        change(lines, outlineOf(lines));
        const body = lines.join('\n');
        if (body !== note.body) Object.assign(note, { body, updatedAt: tx.now });
      }),
    );
  }
}

function titleAndDay(text: string): Pick<Card, 'title' | 'day'> {
  const [mark = '', day = ''] = /@\{(\d{4}-\d\d-\d\d)\}/.exec(text) ?? [];
  if (!mark || !isRealDay(day)) return { title: snippetOf(text) };
  return { title: snippetOf(text.replace(mark, '')), day };
}

/** The line at which a column's next card goes. The blank line under a bare heading stays above it. */
function endOfCards(lines: string[], { cards, from, to }: ColumnSpan): number {
  const isBare = to === from + 1 && lines[to] === '' && to + 1 < lines.length;
  return cards.at(-1)?.to ?? (isBare ? to + 1 : to);
}
