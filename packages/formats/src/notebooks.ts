import type { Receiver } from './importer';
import { fingerprint } from './model';

/**
 * Sends the notebooks along a path of folder names, and returns the id of the last. `titleOf`
 * is for sources whose folder names are not the titles.
 */
export function sendNotebookPath(
  receiver: Receiver,
  path: string[],
  titleOf: (name: string) => string = (name) => name,
): string | undefined {
  let parentId: string | undefined;
  for (const name of path) {
    const id = fingerprint('notebook', parentId ?? '', name);
    receiver.notebook({ id, title: titleOf(name), parentId });
    parentId = id;
  }
  return parentId;
}
