import type { LiveDocument } from '@shn/core/live-document';

/**
 * Metro puts this in place of the core's own loader. Yjs comes with the editor, since Metro would
 * load whatever two chunks share before the first screen.
 */
export async function loadLiveDocument(): Promise<typeof LiveDocument> {
  return (await import('../editor/page/Page')).LiveDocument;
}
