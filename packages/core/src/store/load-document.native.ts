import { LiveDocument } from '../model/document/document';

/** A phone's bundle is one file, with nothing to load later. */
export function loadLiveDocument(): Promise<typeof LiveDocument> {
  return Promise.resolve(LiveDocument);
}
