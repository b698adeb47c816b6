import { utf8ToBytes } from '@noble/hashes/utils.js';
import { pathKey, resolvePath } from '../paths';

/** Far below the 255 of file systems, since Windows limits whole paths too. */
const MAX_STEM_BYTES = 120;
/** What Windows forbids, what Obsidian cannot link to, and controls, which could disguise a name. */
// eslint-disable-next-line no-control-regex
const UNSAFE = /[<>:"/\\|?*#^[\]\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED = /^(?=(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]|conin\$|conout\$) *(\.|$)|__MACOSX$)/i;

function safeStem(title: string): string {
  let stem = '';
  for (const character of title
    .normalize('NFC')
    .replace(UNSAFE, '_')
    .replace(/^[\s.]+/, '')) {
    if (stem.length > MAX_STEM_BYTES / 4 && utf8ToBytes(stem + character).length > MAX_STEM_BYTES)
      break;
    stem += character;
  }
  return stem.replace(/[\s.]+$/, '').replace(RESERVED, '_') || 'Untitled';
}

/** Hands out paths that are valid and distinct on Windows, macOS and Linux. */
export class FileNames {
  /** For each path in use, the number that its next namesake tries first. */
  private readonly nextNumber = new Map<string, number>();

  /** `extension` comes with its dot. */
  claim(folder: string, title: string, extension = ''): string {
    const stem = resolvePath(folder, safeStem(title));
    // Upper case first folds ß and ς, as macOS does.
    const keyOf = (path: string) => pathKey(path.toUpperCase());
    let path = stem + extension;
    const wanted = keyOf(path);
    let number = this.nextNumber.get(wanted) ?? 2;
    while (this.nextNumber.has(keyOf(path))) path = `${stem} (${number++})${extension}`;
    this.nextNumber.set(keyOf(path), 2).set(wanted, number);
    return path;
  }
}
