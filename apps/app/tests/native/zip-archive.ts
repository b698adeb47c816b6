import { unzipSync, zipSync } from 'fflate';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { Platform } from 'react-native';

const filesIn = async (archive: string) =>
  Object.entries(unzipSync(new Uint8Array(await readFile(archive))));

export async function listContents(archive: string): Promise<object[]> {
  const listed: object[] = [];
  unzipSync(new Uint8Array(await readFile(archive)), {
    filter({ name: path, originalSize: size }) {
      listed.push({ path, size, isDirectory: path.endsWith('/'), isEncrypted: false });
      return false;
    },
  });
  return listed;
}

export async function unzip(archive: string, folder: string): Promise<void> {
  for (const [name, bytes] of await filesIn(archive)) {
    const path = Platform.OS === 'android' ? name.replaceAll('\\', '/') : name;
    await mkdir(dirname(join(folder, path)), { recursive: true });
    if (!path.endsWith('/')) await writeFile(join(folder, path), bytes);
  }
}

export async function zip(folder: string, archive: string): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) files[relative(folder, path)] = new Uint8Array(await readFile(path));
  }
  await writeFile(archive, zipSync(files));
}
