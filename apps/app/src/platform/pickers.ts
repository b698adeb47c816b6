import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerResult,
} from 'expo-image-picker';
import { androidSystem } from './android-system';
import { removeIfThere } from './files';
import { fromDocument, fromPhoneFile, fromUri } from './picked-files';
import type { PickedFile, Pickers } from './types';

/** A `file:` address from one of these pickers is a copy that it made, and never removes. */
async function fromPicker(uri: string, name?: string, mime?: string): Promise<PickedFile> {
  return { discard: () => removeIfThere(new File(uri)), ...(await fromUri(uri, name, mime)) };
}

const fromMedia = ({ assets }: ImagePickerResult) =>
  Promise.all(
    (assets ?? []).map(({ uri, fileName, mimeType }) =>
      fromPicker(uri, fileName ?? undefined, mimeType),
    ),
  );

function filesUnder(folder: Directory, path: string): PickedFile[] {
  return folder.list().flatMap((entry) => {
    const inner = `${path}/${entry.name}`;
    return entry instanceof Directory ? filesUnder(entry, inner) : fromPhoneFile(entry, inner);
  });
}

async function fromFolder(folder: Directory): Promise<PickedFile[]> {
  if (!androidSystem) return filesUnder(folder, folder.name);
  const documents = await androidSystem.listDocuments(folder.uri);
  return Promise.all(documents.map((document) => fromDocument(document)));
}

export const pickers: Pickers = {
  async files() {
    // The picker's own copy would be made before a file could be refused as too large.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return Promise.all(
      (assets ?? []).map(({ uri, name, mimeType }) => fromPicker(uri, name, mimeType)),
    );
  },
  folder: () =>
    Directory.pickDirectoryAsync().then(fromFolder, (error: unknown) => {
      // Unlike the other pickers, this one rejects when the user cancels.
      if (/cancel/i.test(String(error))) return [];
      throw error;
    }),
  // The system's own picker needs no permission.
  photos: () =>
    launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      // Else an iPhone hands over HEIC, which most other devices cannot show.
      preferredAssetRepresentationMode: Representation.Compatible,
    }).then(fromMedia),
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return fromMedia(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
};
