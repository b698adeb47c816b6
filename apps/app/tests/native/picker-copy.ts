import { linkSync, mkdtempSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { phone } from './phone';

/** A picker's copy for the app, which stays in the cache until the app removes it. */
export function pickerCopyOf(path: string, name: string = basename(path)): string {
  const copy = join(mkdtempSync(join(phone.cache, 'picker-')), name);
  linkSync(path, copy);
  return pathToFileURL(copy).href;
}
