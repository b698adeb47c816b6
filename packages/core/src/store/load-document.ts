import type { LiveDocument } from '../model/document/document';

/** Keeps Yjs out of what the command loads first. */
export async function loadLiveDocument(): Promise<typeof LiveDocument> {
  return (await import('../model/document/document')).LiveDocument;
}
