// Android hands an app other apps' files as `content:` addresses, which say nothing of their names.
import { Platform } from 'react-native';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phone';

/** Read now: the log may be written to after a test has ended, when `Platform` cannot be loaded. */
const isAndroid = Platform.OS === 'android';

const PROVIDER = 'content://downloads/document/';

export const isContent = (uri: string): boolean => uri.startsWith('content:');

export function contentUriOf(path: string): string {
  return `${PROVIDER}msf%3A${phone.documents.push(path)}`;
}

/** How this platform names a file that lies outside the app. */
export const outsideUriOf = (path: string): string =>
  isAndroid ? contentUriOf(path) : pathToFileURL(path).href;

/** Where an address leads. Android parses a `file:` one with `java.net.URI`, which is strict. */
export function pathOf(uri: string): string {
  if (isContent(uri)) {
    const path = phone.documents[Number(/%3A(\d+)/.exec(uri)?.[1]) - 1];
    if (!path) throw new Error(`No content provider: ${uri}`);
    return path;
  }
  if (isAndroid && /[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}
