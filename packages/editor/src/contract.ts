// On a phone the editor runs in a web view, so options and events are plain data, and every
// question to the host is asynchronous.

export type EditorMode = 'edit' | 'preview' | 'split';

/** CSS colours. */
export interface EditorPalette {
  isDark: boolean;
  page: string;
  /** Code blocks, table headings and other set-off areas. */
  inset: string;
  text: string;
  muted: string;
  line: string;
  accent: string;
  accentWash: string;
  danger: string;
}

export interface EditorOptions {
  mode: EditorMode;
  readOnly: boolean;
  palette: EditorPalette;
  /** In pixels; the app scales it with the system's text size. */
  fontSize: number;
  /** The text column's greatest width and the space beside it, so the app can line its title up. */
  measure: number;
  gutter: number;
  labels: EditorLabels;
}

/** Every word that the editor shows, already translated. */
export interface EditorLabels {
  body: string;
  preview: string;
  placeholder: string;
}

/** A newer body from elsewhere. It applies only while the editor holds exactly `replaces`. */
export interface BodyOffer {
  id: number;
  replaces: string;
  body: string;
}

export type LinkTarget =
  | { kind: 'id'; id: string; heading?: string }
  | { kind: 'title'; title: string; heading?: string }
  | { kind: 'url'; url: string };

/** `onChange` and `onFollow` are called in the order in which things happened. */
export interface EditorHost {
  onChange(body: string): void;
  /** The editor took an offer. That is not reported as a change, and cannot be undone. */
  onFollow(offerId: number): void;
  openLink(target: LinkTarget): void;
}

export interface Editor {
  configure(options: EditorOptions): void;
  /** Waits out IME composition, and is ignored if the user has typed meanwhile. */
  offer(offer: BodyOffer): void;
  focus(): void;
  destroy(): void;
}
