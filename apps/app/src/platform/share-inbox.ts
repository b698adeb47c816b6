import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import type { SharePayload } from 'expo-sharing';
import { fromPhoneFile } from './pickers';
import type { ShareInbox } from './types';

type Payload = SharePayload & { contentUri?: string | null; originalName?: string | null };

/** Android also calls a file text if its type starts with `text/`, and gives its address as the value. */
const isText = ({ shareType, value }: Payload) =>
  shareType === 'url' || (shareType === 'text' && !/^(content|file):\/\/\S+$/.test(value));

export const shareInbox: ShareInbox = {
  async read() {
    const given = getSharedPayloads();
    // Only resolving makes Android's files readable, but it would also call a link's host.
    const payloads: Payload[] = given.some(isText) ? given : await getResolvedSharedPayloadsAsync();
    return {
      texts: payloads.filter(isText).map(({ value }) => value),
      files: payloads
        .filter((payload) => !isText(payload))
        .map(({ value, contentUri, originalName, mimeType }) =>
          fromPhoneFile(new File(contentUri ?? value), originalName ?? undefined, mimeType),
        ),
    };
  },
  clear: () => Promise.resolve().then(clearSharedPayloads),
};
