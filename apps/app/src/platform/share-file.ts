import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import sanitize from 'sanitize-filename';

/** Offers a copy of `source` to other apps, under a name that means something to the user. */
export async function shareFile(source: File, name: string, mimeType: string): Promise<void> {
  // The other app may read it long after the sheet closes, so a copy stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, sanitize(name) || source.name);
  await source.copy(copy);
  await shareAsync(copy.uri, { mimeType });
}
