import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { readRange } from './files';
import type { PickedFile, Pickers } from './types';

export function fromPhoneFile(file: File, path: string = file.name, mime?: string): PickedFile {
  const read = (offset: number, length: number) => readRange(file, offset, length);
  const { size, lastModified } = file;
  const modifiedAt = lastModified || undefined;
  return { path, filename: path, mime, size, modifiedAt, read, content: read };
}

function filesUnder(folder: Directory, path: string): PickedFile[] {
  return folder.list().flatMap((entry) => {
    const inner = `${path}/${entry.name}`;
    return entry instanceof Directory ? filesUnder(entry, inner) : fromPhoneFile(entry, inner);
  });
}

function fromMedia({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    fromPhoneFile(new File(uri), fileName ?? undefined, mimeType),
  );
}

export const pickers: Pickers = {
  async files() {
    // Read where it lies, so that one that is too large is refused before any copying.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType }) =>
      fromPhoneFile(new File(uri), name, mimeType),
    );
  },
  folder: () =>
    Directory.pickDirectoryAsync().then(
      (folder) => filesUnder(folder, folder.name),
      (error: unknown) => {
        // Unlike the other pickers, this one rejects when the user cancels.
        if (/cancel/i.test(String(error))) return [];
        throw error;
      },
    ),
  // The system's own picker needs no permission.
  photos: () =>
    launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
    }).then(fromMedia),
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return fromMedia(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
};
