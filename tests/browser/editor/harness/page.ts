// Runs in the browser: mounts the editor's parts over a host that records what it is told.
import {
  createDrawing,
  createEditor,
  createSlides,
  createViewer,
  type Editor,
  type EditorHost,
  type EditorOptions,
  ENGLISH_LABELS,
  LIGHT_PALETTE,
  type LinkedItem,
  type LinkTarget,
  type Overview,
  type Viewed,
} from '@shn/editor';
import { printHtml } from '@shn/editor/print';
import { findAliases } from '@shn/markdown/text';

const stage = document.body;

class Harness {
  options: EditorOptions = {
    mode: 'edit',
    readOnly: false,
    plainSource: false,
    spellCheck: true,
    palette: LIGHT_PALETTE,
    fontSize: 16,
    measure: 700,
    gutter: 20,
    vendorUrl: '/vendor/',
    labels: ENGLISH_LABELS,
  };
  editor!: Editor;
  body = '';
  items: LinkedItem[] = [];
  tags = ['shopping', 'shop/tools', 'travel'];
  opened: LinkTarget[] = [];
  inserted: string[] = [];
  followed: number[] = [];
  liveUpdates: string[] = [];
  overview: Overview | undefined;
  isDiskFull = false;
  /** Storing a file waits for this. */
  storing = Promise.resolve();
  readonly printHtml = printHtml;

  private readonly host: EditorHost = {
    onChange: (body) => (this.body = body),
    onFollow: (id) => this.followed.push(id),
    onLiveUpdate: (update) => this.liveUpdates.push(update),
    onCursor: () => undefined,
    onScrolledAway: () => undefined,
    onPosition: () => undefined,
    onTypingPlace: () => undefined,
    onOverview: (overview) => (this.overview = overview),
    openLink: (target) => this.opened.push(target),
    resolve: (target) =>
      Promise.resolve(
        this.items.find((item) =>
          target.kind === 'id'
            ? item.id === target.id
            : item.kind === 'note' && item.title === target.title,
        ) ?? null,
      ),
    findNotes: (query) =>
      Promise.resolve(
        this.items
          .filter((item) => item.kind === 'note')
          .flatMap((note) =>
            [undefined, ...findAliases(note.body)].map((alias) => ({ ...note, alias })),
          )
          .filter(({ title, alias }) =>
            (alias ?? title).toLowerCase().includes(query.toLowerCase()),
          ),
      ),
    findTags: (query) => Promise.resolve(this.tags.filter((name) => name.includes(query))),
    nameBlock: (id, { at, insert }) => {
      const note = this.items.find((item) => item.id === id);
      if (note?.kind === 'note') note.body = note.body.slice(0, at) + insert + note.body.slice(at);
      return Promise.resolve();
    },
    createNote: (title) => {
      this.items.push({ kind: 'note', id: `n${this.items.length}`, title, body: '' });
      return Promise.resolve();
    },
    attachFile: (file) => this.storing.then(() => this.store(file)),
    insert: (insertion) => this.inserted.push(insertion),
    setFoldsTicked: (foldsTicked) => this.configure({ foldsTicked }),
    editDrawing: ({ id, svg }) => this.draw(svg, id),
    view: (viewed) => this.view(viewed),
  };

  store(file: File, id = `f${this.items.length}`) {
    const attachment = { id, name: file.name, mime: file.type };
    this.items = this.items.filter((item) => item.id !== id);
    this.items.push({
      kind: 'file',
      ...attachment,
      size: `${file.size} B`,
      state: 'ready',
      url: URL.createObjectURL(file),
    });
    return attachment;
  }

  open(body: string, options: Partial<EditorOptions>): void {
    this.body = body;
    this.options = { ...this.options, ...options };
    this.editor = createEditor(stage, body, this.options, this.host);
  }

  openLive(liveState: string): void {
    this.editor = createEditor(stage, { liveState }, this.options, this.host);
  }

  configure(options: Partial<EditorOptions>): void {
    this.options = { ...this.options, ...options };
    this.editor.configure(this.options);
  }

  present(): void {
    const modal = openModal();
    const slides = createSlides(modal, this.body, this.options, {
      ...this.host,
      onSlide: () => undefined,
      close: () => this.close(slides, modal),
    });
  }

  view(viewed: Viewed): void {
    const modal = Object.assign(openModal(), { role: 'dialog' });
    const viewer = createViewer(
      modal,
      { ...this.options, viewed },
      { ...this.host, close: () => this.close(viewer, modal) },
    );
  }

  draw(svg: string | null, replaces?: string): void {
    const modal = openModal();
    const drawing = createDrawing(modal, svg, this.options, {
      onDrawn: () => undefined,
      close: () => this.close(drawing, modal),
      save: ({ name, mime, svg }) => {
        if (this.isDiskFull) return Promise.reject(new Error('The disk is full'));
        const attachment = this.store(new File([svg], name, { type: mime }));
        if (replaces) this.editor.replaceAttachment(replaces, attachment);
        else this.editor.insertAttachments([attachment]);
        this.close(drawing, modal);
        return Promise.resolve();
      },
    });
  }

  private close(part: { destroy(): void }, modal: HTMLElement): void {
    part.destroy();
    modal.remove();
  }
}

function openModal(): HTMLElement {
  const modal = stage.appendChild(document.createElement('div'));
  modal.style.cssText = 'position: fixed; inset: 0; z-index: 2';
  return modal;
}

declare global {
  var harness: Harness;
}
globalThis.harness = new Harness();
