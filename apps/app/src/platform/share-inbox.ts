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

const isText = ({ shareType }: Payload) => shareType === 'text' || shareType === 'url';

export const shareInbox: ShareInbox = {
  async read() {
    const given = getSharedPayloads();
    // Only resolving gives Android's files their names, but it would also call a link's host.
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
