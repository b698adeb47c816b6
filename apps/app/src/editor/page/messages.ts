// What the app and a page in a web view say to each other, in order, as JSON.
//
// Expo's own bridge is not used. It sends every prop again on each render, and its first props go
// through a template literal in react-native-webview, where a quote in a note's title stops the
// page from starting and `${…}` is run.
import type { TextUpdate } from '@shn/editor/text-changes';

export type ToPage =
  /** Only those that have changed. A function stays in the app, and the page calls it by name. */
  | { kind: 'props'; changed: { name: string; value?: unknown; isFunction?: true }[] }
  | { kind: 'call'; method: string; args: unknown[] }
  | { kind: 'answer'; id: number; result?: unknown; failure?: string }
  | { kind: 'out-of-step'; textVersion: number };

export type ToApp =
  /** The page listens from here on. Whatever was sent to it before is lost. */
  | { kind: 'listening' }
  /** The page shows its content, and takes calls. */
  | { kind: 'ready' }
  /** `textVersion` lets the app notice that it has missed the last change. */
  | { kind: 'call'; id: number; name: string; args: unknown[]; textVersion: number }
  /** With `offerId`, the change is the taking of that offer. */
  | { kind: 'text'; update: TextUpdate; offerId?: number }
  /** The page has put its cursor in the text, and needs the keyboard. */
  | { kind: 'focused' };

/** The global function by which a page takes messages. */
export const INBOX = 'receiveFromApp';

export const scriptFor = (message: ToPage): string =>
  `window.${INBOX}?.(${JSON.stringify(message)});true`;

/** Expo reads every message first, and passes on those of a `type` that it does not know. */
export const encodeForApp = (data: ToApp): string => JSON.stringify({ type: 'page', data });

/** Null for one of Expo's own messages. */
export function decodeFromPage(message: string): ToApp | null {
  const { type, data } = JSON.parse(message) as { type: string; data: ToApp };
  return type === 'page' ? data : null;
}
