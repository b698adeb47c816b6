// What crosses between the app and the DOM of the editor, the slides and the drawing canvas. On a
// phone that DOM is a web view: all of this is plain data, and a handle's calls return nothing.
import type { NewFile } from '@shn/core';
import type {
  Attachment,
  BodyOffer,
  Drawing,
  DrawingHost,
  DrawingOptions,
  Editor,
  EditorHost,
  EditorOptions,
  GraphHost,
  GraphOptions,
  LiveNews,
  Position,
  Slides,
  SlidesHost,
  SlidesOptions,
  ViewerHost,
  ViewerOptions,
} from '@shn/editor/contract';
import type { PastSteps } from '@shn/editor/trail';
import type { Ref } from 'react';

export type EditorHandle = Omit<
  Editor,
  'configure' | 'offer' | 'resume' | 'printable' | 'destroy'
> & {
  /** Answered through `onPrintable`. */
  preparePrint(title: string): void;
};
export type SlidesHandle = Omit<Slides, 'destroy'>;
export type DrawingHandle = Omit<Drawing, 'destroy'>;

export const HANDLE_METHODS = [
  'focus',
  'blur',
  'run',
  'receive',
  'insertAttachments',
  'replaceAttachment',
  'refresh',
  'reveal',
  'preparePrint',
  'requestClose',
] as const satisfies (keyof (EditorHandle & SlidesHandle & DrawingHandle))[];

interface Page<Kind, Options, Handle> {
  page: Kind;
  options: Options;
  /** Asked each time the page starts: a phone may end a web view, and another takes its place. */
  load(): Promise<string>;
  /** `ref` has a new page's handle. Calls to an earlier page may have been lost with it. */
  onStart?: () => void;
  ref?: Ref<Handle>;
}

export interface EditorPageProps extends Page<'editor', EditorOptions, EditorHandle>, EditorHost {
  offer: BodyOffer | null;
  /** Fixed for the life of the page. It then starts from `loadLive`, and not from `load`. */
  isLive: boolean;
  loadLive(): Promise<LiveNews & { update: string }>;
  /** What was done in the note's earlier editors, for Undo. */
  loadPast(): Promise<PastSteps | null>;
  /** A heading to scroll to on opening. */
  heading?: string;
  /** Failing that, where the note was left. */
  position?: Position;
  onPrintable(result: { html: string } | { failure: string }): void;
}
export type SlidesPageProps = Page<'slides', SlidesOptions, SlidesHandle> & SlidesHost;
export type DrawingPageProps = Page<'drawing', DrawingOptions, DrawingHandle> & DrawingHost;
export type GraphPageProps = Page<'graph', GraphOptions, unknown> & GraphHost;
export type ViewerPageProps = Page<'viewer', ViewerOptions, unknown> & ViewerHost;

/** As the DOM side takes them. */
export type PageProps =
  EditorPageProps | SlidesPageProps | DrawingPageProps | GraphPageProps | ViewerPageProps;

/** As the app gives them. A browser's `File` cannot leave a web view, so each surface adapts it. */
export type SurfaceProps =
  | (Omit<EditorPageProps, 'attachFile'> & {
      attach: (file: NewFile) => Promise<Attachment | null>;
    })
  | SlidesPageProps
  | DrawingPageProps
  | GraphPageProps
  | ViewerPageProps;

/** How a phone pulls a pasted file out of its web view, one part at a time. */
export interface FileRelay {
  onFile: (id: number, file: Omit<NewFile, 'content'>) => Promise<Attachment | null>;
  /** Answers `sendPart`, with null if the file cannot be read. */
  onPart: (id: number, base64: string | null) => void;
}
export interface FileRelayHandle {
  sendPart(id: number, offset: number, length: number): void;
}
