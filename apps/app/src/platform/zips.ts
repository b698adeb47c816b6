import { entryOf, FormatError, type Entry, type Zips } from '@shn/core/transfer';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { fileAt, writeFile } from './files';
import { fromPhoneFile } from './picked-files';

const pathOf = ({ uri }: File | Directory) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));

/** Where an entry is unpacked to. Android's library also takes `\` for the end of a folder's name. */
const unpackedPath = (path: string) =>
  Platform.OS === 'android' ? path.replaceAll('\\', '/') : path;

function copyTo(file: File, entry: Entry): Promise<void> {
  return writeFile(file, async (sink) => {
    for await (const chunk of entry.chunks()) await sink(chunk);
  });
}

/** The native library works on whole files and folders, so everything passes through `scratch`. */
export function nativeZips(scratch: Directory): Zips {
  let count = 0;
  const newPlaces = () => ({
    archive: new File(scratch, `${++count}.zip`),
    folder: new Directory(scratch, `${count}`),
  });

  return {
    async open(input) {
      const { archive, folder } = newPlaces();
      const damaged = (cause: unknown) => {
        throw new FormatError('cut-off', input.path, { cause });
      };
      await copyTo(archive, entryOf(input));
      const listed = await listContents(pathOf(archive)).catch(damaged);
      if (listed.some(({ isEncrypted }) => isEncrypted))
        throw new FormatError('password-protected');

      // Nothing is unpacked until the caller has judged the listed paths and sizes.
      let unpacking: Promise<unknown> | undefined;
      return listed
        .filter(({ isDirectory }) => !isDirectory)
        .map(({ path, size }) => ({
          path,
          size,
          async *chunks() {
            await (unpacking ??= unzip(pathOf(archive), pathOf(folder)).catch(damaged));
            const unpacked = fromPhoneFile(fileAt(folder, unpackedPath(path)));
            // Limits were judged by the declared size, to which the native code does not keep.
            if (unpacked.size !== size) throw new FormatError('cut-off', path);
            yield* entryOf(unpacked).chunks();
          },
        }));
    },

    async write(entries, sink) {
      const { archive, folder } = newPlaces();
      folder.create();
      for await (const entry of entries) await copyTo(fileAt(folder, entry.path), entry);
      await zip(pathOf(folder), pathOf(archive));
      for await (const chunk of entryOf(fromPhoneFile(archive)).chunks()) await sink(chunk);
    },
  };
}
