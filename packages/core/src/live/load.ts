import type { LiveDocument } from './document';

/** Keeps Yjs out of what the web app and the command load first. */
export async function loadLiveDocument(): Promise<typeof LiveDocument> {
  return (await import('./document')).LiveDocument;
}
