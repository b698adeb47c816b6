// What crosses between the app and the editor's page. On a phone that page is a web view, so all
// of it is plain data, and nothing comes back from the page except through the host's functions.
import type { BodyOffer, Editor, EditorHost, EditorOptions } from '@shn/editor/contract';
import type { Ref } from 'react';

export type EditorHandle = Omit<Editor, 'configure' | 'offer' | 'destroy'>;

export interface SurfaceHost extends EditorHost {
  /** Asked each time the page starts: a phone may end a web view and load it again. */
  loadBody(): Promise<string>;
}

export interface SurfaceProps extends SurfaceHost {
  options: EditorOptions;
  offer: BodyOffer | null;
  ref?: Ref<EditorHandle>;
}
