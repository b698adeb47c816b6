import { Directory, Paths, type File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import sanitize from 'sanitize-filename';
import { androidSystem } from './android-system';
import { fileAt, removeIfThere } from './files';
import { log } from './log';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** A name that any file system takes. The ending goes first, so that a long name is cut elsewhere. */
function safeName(name: string): string {
  const ending = /\.[a-z\d]{1,16}$/i.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - ending.length);
  return (sanitize(ending + stem).slice(ending.length) || 'file') + ending;
}

/** The other app may read it long after it was offered, so a copy stays until the next one. */
export function placeFor(name: string): File {
  const folder = new Directory(Paths.cache, 'shared');
  removeIfThere(folder);
  folder.create();
  return fileAt(folder, safeName(name));
}

async function copyNamed(source: File, name: string): Promise<File> {
  const copy = placeFor(name);
  await source.copy(copy);
  return copy;
}

/** Offers a copy of `source` to other apps, under a name that means something to the user. */
export async function shareFile(source: File, name: string, mimeType: string): Promise<void> {
  await shareAsync((await copyNamed(source, name)).uri, { mimeType });
}

/** Shows a copy of `source` in another app. The share sheet of iOS lists viewers; Android's does not. */
export async function viewFile(source: File, name: string, mimeType: string): Promise<void> {
  if (!androidSystem) return shareFile(source, name, mimeType);
  const { contentUri: data, uri } = await copyNamed(source, name);
  const intent = { data, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // With no viewer for its type, the file can still be saved or sent.
  await startActivityAsync('android.intent.action.VIEW', intent).catch((error: unknown) => {
    log.failed('opening a viewer')(error);
    return shareAsync(uri, { mimeType });
  });
}
