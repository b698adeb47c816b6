// Paths inside an export: relative, with `/` between their parts.

export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
export const folderOf = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')));
export const partsOf = (path: string): string[] => path.split('/').filter(Boolean);
export const withoutExtension = (path: string): string => path.replace(/(?<=[^/])\.[^./]+$/, '');
export const stemOf = (path: string): string => withoutExtension(nameOf(path));

/** What editors, version control and sync tools keep for themselves, without the leading dot. */
const CLUTTER = [
  ...['obsidian[\\w-]*', 'trash', 'self-hosted-notes', 'smart-env', 'makemd', 'space', 'foam'],
  ...['git', 'gitignore', 'gitattributes', 'gitmodules', 'gitkeep', 'github', 'hg', 'svn'],
  ...['vscode', 'idea', 'editorconfig', 'stfolder', 'stignore', 'stversions', 'dropbox(\\.cache)?'],
  ...['Trashes', 'Trash-\\d+', 'Spotlight-V100', 'fseventsd', 'localized', 'directory', 'nomedia'],
];
const CLUTTER_PATH = new RegExp(`(^|/)\\.(${CLUTTER.join('|')})(/|$)`);

/** Any other name that starts with a dot, such as `.NET tips.md`, is the user's. */
export const isClutter = (path: string): boolean => CLUTTER_PATH.test(path);

/** In lower case, without the dot. */
export function extensionOf(path: string): string {
  return path.slice(withoutExtension(path).length + 1).toLowerCase();
}

/** Equal for names that Windows or macOS would take for the same. */
export function pathKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Where `target` leads from `folder`. A leading slash starts at the root. */
export function resolvePath(folder: string, target: string): string {
  const parts = target.startsWith('/') ? [] : partsOf(folder);
  for (const part of partsOf(target)) {
    if (part === '..') parts.pop();
    else if (part !== '.') parts.push(part);
  }
  return parts.join('/');
}

export function relativePath(folder: string, target: string): string {
  const [from, to] = [partsOf(folder), partsOf(target)];
  const shared = sharedLength(from, to);
  return [...from.slice(shared).map(() => '..'), ...to.slice(shared)].join('/');
}

/** The deepest folder that holds all of these paths. */
export function commonFolder(paths: string[]): string {
  let common = partsOf(folderOf(paths[0] ?? ''));
  for (const path of paths) common = common.slice(0, sharedLength(common, partsOf(folderOf(path))));
  return common.join('/');
}

function sharedLength(a: string[], b: string[]): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Escapes only what would end or change a Markdown link, so that other scripts stay readable. */
export function percentEncoded(path: string): string {
  return path.replace(/[\s%#?&<>()[\]"'`\\|]/g, (character) =>
    character < '\x80'
      ? `%${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`
      : encodeURIComponent(character),
  );
}
