import { CoreError } from '../../model';
import type { Reach } from '../tags/in-text';
import type { TagRename } from '../tags/renaming';
import type { Undo } from '../tags/tags';

/** A board's columns are the tags of a group, or the headings of a note. */
export type BoardRef = { kind: 'tags'; group: string } | { kind: 'note'; id: string };

export interface Card {
  id: string;
  /** As plain text. */
  title: string;
  /** The start of what is indented under it in a note, which moves and goes with it. */
  details?: string;
  /** YYYY-MM-DD, if its line has a date as Obsidian's Kanban writes them. */
  day?: string;
  /** The note that it is, or that it links to. */
  noteId: string | null;
  /** Null if it has no checkbox. */
  isDone: boolean | null;
}

export interface Column {
  id: string;
  title: string;
  cards: Card[];
}

/** Where a card goes: before another, or with none named, at the column's end. */
export interface CardPlace {
  columnId: string;
  beforeId: string | null;
}

/** What both kinds of board can do. A card or column that has gone gives `board-changed`. */
export interface Board {
  columns(): Promise<Column[]>;
  addCard(columnId: string, text: string): Promise<void>;
  /** This and `removeCard` answer with the way back if they edited a `#tag` in the card's text. */
  moveCard(cardId: string, to: CardPlace): Promise<Undo | null>;
  tickCard(cardId: string, isDone: boolean): Promise<void>;
  /** A note's line is deleted; a tagged note only loses its tag. */
  removeCard(cardId: string): Promise<Undo | null>;
  addColumn(title: string): Promise<void>;
  /** A tag that takes another's name merges with it. Two headings of one name stay two columns. */
  renameColumn(columnId: string, title: string, reach?: Reach): Promise<TagRename | null>;
  /** Takes away no more than the heading, or the tag's place in the group. */
  removeColumn(columnId: string): Promise<void>;
  /** Swaps it with its neighbour. */
  moveColumn(columnId: string, by: -1 | 1): Promise<void>;
}

export function required<Part>(part: Part | undefined): Part {
  if (part === undefined) throw new CoreError('board-changed');
  return part;
}

export function withId<Part extends { id: string }>(parts: Part[], id: string): Part {
  return required(parts.find((part) => part.id === id));
}
