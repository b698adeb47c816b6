import type { LiveDocument } from './document';

/** Keeps Yjs out of what the command loads first. */
export async function loadLiveDocument(): Promise<typeof LiveDocument> {
  return (await import('./document')).LiveDocument;
}
