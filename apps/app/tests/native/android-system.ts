import { readdirSync, statSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import { Platform } from 'react-native';
import type { AndroidSystem, Document } from '../../src/platform/android-system';
import { contentUriOf, pathOf } from './documents';
import { phone } from './phone';

function describe(path: string, name: string): Document {
  const { size, mtimeMs: lastModified } = statSync(path);
  const uri = contentUriOf(path);
  return phone.providerKnowsSizes ? { uri, name, size, lastModified } : { uri, name, size: null };
}

const onAndroid: AndroidSystem = {
  packageName: 'org.selfhostednotes.app',
  canScheduleExactAlarms: () => phone.allowsExactAlarms,
  describeDocument: (uri) => Promise.resolve(describe(pathOf(uri), basename(pathOf(uri)))),
  listDocuments(tree) {
    const root = pathOf(tree);
    const paths = readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name));
    return Promise.resolve(paths.map((path) => describe(path, relative(dirname(root), path))));
  },
  copyDocument(from, to) {
    phone.copiedDocuments.push(basename(pathOf(from)));
    return copyFile(pathOf(from), pathOf(to));
  },
};

export const androidSystem = Platform.OS === 'android' ? onAndroid : null;
