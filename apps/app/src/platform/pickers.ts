import type { NewFile } from '@shn/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { readRange } from './files';
import type { Pickers } from './types';

const MEDIA: ImagePickerOptions = { mediaTypes: ['images', 'videos'] };

function fromUri(
  uri: string,
  details: { filename?: string | null; mime?: string; size?: number },
): NewFile {
  const file = new File(uri);
  return {
    ...details,
    filename: details.filename ?? file.name,
    content: (offset, length) => readRange(file, offset, length),
  };
}

function fromMedia({ assets }: ImagePickerResult): NewFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) =>
    fromUri(uri, { filename: fileName, mime: mimeType, size: fileSize }),
  );
}

export const pickers: Pickers = {
  async files() {
    // Read where it lies, so that one that is too large is refused before any copying.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType, size }) =>
      fromUri(uri, { filename: name, mime: mimeType, size }),
    );
  },
  // The system's own picker needs no permission.
  photos: () =>
    launchImageLibraryAsync({ ...MEDIA, allowsMultipleSelection: true }).then(fromMedia),
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return fromMedia(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
};
