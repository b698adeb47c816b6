// On a phone the editor runs in a web view, so options and events are plain data, and every
// question to the host is asynchronous.

import type { Palette } from '@shn/markdown/palette';
import type { SearchTerm } from '@shn/markdown/text';
import type { EditorLabels } from './labels';

export { coloursOf, DARK_PALETTE, LIGHT_PALETTE } from '@shn/markdown/palette';
export { ENGLISH_LABELS, type EditorLabels } from './labels';

export type EditorMode = 'edit' | 'preview' | 'split';

/** What the editor, the slides and the drawing canvas all need. */
export interface Appearance {
  palette: Palette;
  /** In pixels; the app scales it with the system's text size. */
  fontSize: number;
  labels: EditorLabels;
}

export interface ContentOptions extends Appearance {
  /** The folder that the build copied KaTeX, Mermaid and PDF.js to, ending in a slash. */
  vendorUrl: string;
}

export interface EditorOptions extends ContentOptions {
  mode: EditorMode;
  readOnly: boolean;
  /** Markdown as typed, in a fixed-width font, with nothing rendered in place. */
  plainSource: boolean;
  spellCheck: boolean;
  /** Ticked items are shown below their list, and not in their places. The text is the same. */
  foldsTicked?: boolean;
  /** A CSS `font-family` for the note's text, in place of the system's sans. */
  typeface?: string;
  /** The text column's greatest width and the space beside it, so the app can line its title up. */
  measure: number;
  gutter: number;
  /** What the note was found by. It opens at the first of them, and all are marked. */
  searchTerms?: SearchTerm[];
  /** Of what the app shows above the text, if it wants `onScrolledAway`. */
  headingHeight?: number;
}

/** A newer body from elsewhere. It applies only while the editor holds exactly `replaces`. */
export interface BodyOffer {
  id: number;
  replaces: string;
  body: string;
}

/** A note or an attachment, as `[name](:/id)` or `[[Title]]` names it. An empty title is the note's own. */
export type ItemTarget =
  { kind: 'id'; id: string; heading?: string } | { kind: 'title'; title: string; heading?: string };

export type LinkTarget = ItemTarget | { kind: 'url'; url: string } | { kind: 'tag'; name: string };

export interface Attachment {
  id: string;
  name: string;
  mime: string;
}

export type FileState =
  /** The page must be able to show `url`, and to read it with XMLHttpRequest. */
  | { state: 'ready'; url: string }
  /** `progress` runs from 0 to 1. */
  | { state: 'downloading'; progress: number }
  /** The server refused it. The device that attached it still has a `url`. */
  | { state: 'too-large'; url?: string }
  | { state: 'missing' };

/** `size` is as the reader should see it, such as "2.5 MB". */
export type LinkedFile = { kind: 'file'; size: string } & Attachment & FileState;

export interface LinkedNote {
  kind: 'note';
  id: string;
  title: string;
  body: string;
  isReadOnly?: boolean;
}

export type LinkedItem = LinkedNote | LinkedFile;

/** What showing a note takes. */
export interface ContentHost {
  /** Asked once for each target, and again after `refresh`. */
  resolve(target: ItemTarget): Promise<LinkedItem | null>;
  openLink(target: LinkTarget): void;
}

export interface Overview {
  /** `position` is for `Editor.reveal`. */
  headings: { level: number; text: string; position: number }[];
  words: number;
}

/** Where someone is in a note, in characters: their selection, and what is at the top of the view. */
export interface Position {
  anchor: number;
  head: number;
  top: number;
}

/** The kind of block that the cursor is in. `code` is any whose text is not Markdown, and `field` is in a form. */
export type TypingPlace = 'text' | 'list' | 'table' | 'code' | 'field';

/** Two Yjs relative positions in base64. */
export interface LiveCursor {
  anchor: string;
  head: string;
}

export interface LivePeer {
  email: string;
  name?: string;
  cursor: LiveCursor | null;
}

/** For a live note: a Yjs update in base64, everyone else who is in it, or both. */
export interface LiveNews {
  update?: string;
  peers?: LivePeer[];
}

/** In a live note these are called in place of `onChange`. */
export interface LiveHost {
  onLiveUpdate(update: string): void;
  onCursor(cursor: LiveCursor | null): void;
}

/** The edit that gives a block its `^name`: `insert` goes in at `at`, where the text ends in `after`. */
export interface BlockNaming {
  at: number;
  after: string;
  insert: string;
}

/** What completing a link or a tag takes. A query may be empty, and the best answer comes first. */
export interface SuggestingHost {
  /** `alias` is the name that a note was found by, if that is not its title. */
  findNotes(query: string): Promise<{ id: string; title: string; alias?: string }[]>;
  /** Leaves out those that only this note's text has. */
  findTags(query: string): Promise<string[]>;
  /** A link to a block of another note has been made. A host that cannot tells the user why. */
  nameBlock(noteId: string, naming: BlockNaming): Promise<void>;
}

/** `onChange` and `onFollow` are called in the order in which things happened. */
export interface EditorHost extends ContentHost, LiveHost, SuggestingHost {
  onChange(body: string): void;
  /** The editor took an offer. That is not reported as a change, and cannot be undone. */
  onFollow(offerId: number, body: string): void;
  /** Called after opening, and whenever typing pauses. */
  onOverview(overview: Overview): void;
  /** True once the text has scrolled past `headingHeight`, and false when it is back at its start. */
  onScrolledAway(isAway: boolean): void;
  onPosition(position: Position): void;
  /** Null once the text has lost the focus. */
  onTypingPlace(place: TypingPlace | null): void;
  createNote(title: string): Promise<void>;
  /** Stores a pasted or dropped file. A host that cannot tells the user why, and answers null. */
  attachFile(file: File): Promise<Attachment | null>;
  /** The user has chosen this from the `/` menu. */
  insert(insertion: HostInsertion): void;
  /** The user has chosen another value for `foldsTicked`. */
  setFoldsTicked(foldsTicked: boolean): void;
  /** Open the canvas on `svg`, and hand what it saves to `Editor.replaceAttachment`. */
  editDrawing(drawing: { id: string; svg: string }): void;
  /** Open the viewer on this, over the whole screen. */
  view(viewed: Viewed): void;
}

/** What only the app can make. It hands the result to `Editor.insertAttachments`. */
export type HostInsertion = 'attachment' | 'drawing';

export type EditorCommand =
  | 'bold'
  | 'italic'
  | 'strikethrough'
  | 'highlight'
  | 'heading'
  | 'list'
  | 'numberedList'
  | 'task'
  | 'quote'
  | 'indent'
  | 'outdent'
  | 'moveItemUp'
  | 'moveItemDown'
  | 'uncheckAll'
  | 'clearTicked'
  | 'table'
  | 'code'
  | 'formula'
  | 'diagram'
  | 'link'
  | 'noteLink'
  /** Adds a field to the front matter, or starts it. */
  | 'field'
  | 'undo'
  | 'redo'
  | 'find';

/** `Mod` is Cmd on Apple's devices and Ctrl elsewhere. */
export const EDITOR_SHORTCUTS = {
  'Mod-b': 'bold',
  'Mod-i': 'italic',
  'Mod-Shift-x': 'strikethrough',
  'Mod-Shift-h': 'highlight',
  'Mod-Shift-1': 'heading',
  'Mod-Shift-7': 'numberedList',
  'Mod-Shift-8': 'list',
  'Mod-Shift-9': 'task',
  'Mod-Shift-.': 'quote',
  'Mod-Shift-c': 'code',
  'Mod-Shift-k': 'link',
  'Mod-Shift-l': 'noteLink',
  Tab: 'indent',
  'Shift-Tab': 'outdent',
} as const satisfies Record<string, EditorCommand>;

export interface Editor {
  configure(options: EditorOptions): void;
  /** Waits out IME composition, and is ignored if the user has typed meanwhile. */
  offer(offer: BodyOffer): void;
  /** Takes the place of `offer` in a live note, and also waits out composition. */
  receive(news: LiveNews): void;
  /** Does nothing in Preview. In a read-only note only `find` works. */
  run(command: EditorCommand): void;
  /** Links stored files at the cursor. */
  insertAttachments(attachments: Attachment[]): void;
  replaceAttachment(oldId: string, attachment: Attachment): void;
  /** The host's answer for this note or file has changed. */
  refresh(id: string): void;
  /** Scrolls to a position from the overview, or to a heading named by a link. */
  reveal(place: number | string): void;
  /** Goes back to a position that `onPosition` gave, as far as the text still reaches. */
  resume(position: Position): void;
  /** The note as a page that needs no other file, in light colours, for printing. */
  printable(title: string): Promise<string>;
  /** Unless it is told a place, the cursor stays where it was. */
  focus(at?: 'end'): void;
  /** Puts a phone's keyboard away. */
  blur(): void;
  destroy(): void;
}

export interface SlidesOptions extends ContentOptions {
  /** The index of the slide to open at. */
  firstSlide?: number;
}

export interface SlidesHost extends ContentHost {
  onSlide(index: number): void;
  close(): void;
}

export interface Slides {
  refresh(id: string): void;
  destroy(): void;
}

/** A picture or a PDF. One from another site has no `id`, and cannot be saved. */
export interface Viewed {
  kind: 'picture' | 'pdf';
  url: string;
  name: string;
  id?: string;
}

export interface ViewerOptions extends ContentOptions {
  viewed: Viewed;
}

export interface ViewerHost extends Pick<ContentHost, 'openLink'> {
  close(): void;
}

export interface Viewer {
  destroy(): void;
}

export interface DrawingOptions extends Appearance {
  /** The drawing to open is one from `onDrawn`, so Done stores it and Cancel asks first. */
  isUnsaved?: boolean;
}

export interface DrawingHost {
  /** The unfinished drawing, soon after each change. Null once every change has been undone. */
  onDrawn(svg: string | null): void;
  /** Store it as a new attachment, then close. If this rejects, the canvas says so and stays. */
  save(file: { name: string; mime: string; svg: string }): Promise<void>;
  close(): void;
}

export interface Drawing {
  /** For Back: closes, after asking if there are changes to lose. */
  requestClose(): void;
  destroy(): void;
}

export interface GraphOptions {
  palette: Palette;
  /** `group` is an index into `colours`; a note without one is grey. */
  nodes: { id: string; title: string; group: number }[];
  /** Pairs of indexes into `nodes`. */
  edges: [number, number][];
  colours: string[];
  /** The note that a local graph is about. */
  centreId?: string;
  /** What a screen reader says of the canvas. */
  label: string;
}

export interface GraphHost {
  openNote(id: string): void;
}

export interface Graph {
  configure(options: GraphOptions): void;
  destroy(): void;
}
