import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { fromUri } from './picked-files';
import type { ShareInbox } from './types';

/** Android also calls a file text if its type starts with `text/`, and gives its address as the value. */
const isText = ({ shareType, value }: SharePayload) =>
  shareType === 'url' || (shareType === 'text' && !/^(content|file):\/\/\S+$/.test(value));

export const shareInbox: ShareInbox = {
  async read() {
    // Having the module resolve them would call a link's host, and copy files of any size.
    const payloads = getSharedPayloads();
    const files = payloads.filter((payload) => !isText(payload));
    return {
      texts: payloads.filter(isText).map(({ value }) => value),
      files: await Promise.all(
        files.map(({ value, mimeType }) => fromUri(value, undefined, mimeType)),
      ),
    };
  },
  clear: () => Promise.resolve().then(clearSharedPayloads),
};
