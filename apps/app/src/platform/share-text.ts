import { shareAsync } from 'expo-sharing';
import { placeFor } from './share-file';
import type { ShareText } from './types';

export const shareText: ShareText = async (text, filename) => {
  const file = placeFor(filename);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain' });
};
