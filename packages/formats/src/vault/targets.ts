import { groupBy } from '../collections';
import { folderOf, nameOf, pathKey, resolvePath } from '../paths';

/** Finds what a link points to, by Obsidian's rules. */
export class Targets<Target extends { path: string }> {
  private readonly byPath: Map<string, Target>;
  private readonly byName: Map<string, { key: string; target: Target }[]>;

  constructor(targets: Target[]) {
    const keyed = targets.map((target) => ({ key: pathKey(target.path), target }));
    // The second spelling tells apart files whose names differ only in case.
    this.byPath = new Map([
      ...keyed.map(({ key, target }) => [key, target] as const),
      ...targets.map((target) => [`/${target.path}`, target] as const),
    ]);
    keyed.sort((a, b) => a.key.length - b.key.length);
    this.byName = groupBy(keyed, ({ key }) => nameOf(key));
  }

  /** A Markdown link is relative first, and a wiki link starts at the root first. */
  find(written: string, from: string, style: 'markdown' | 'wiki'): Target | undefined {
    const isRelative = style === 'markdown' || written.startsWith('.');
    const folders = isRelative ? [folderOf(from), ''] : ['', folderOf(from)];
    const spellings = [`${written}.md`, written];
    for (const folder of folders) {
      for (const spelling of spellings) {
        const path = resolvePath(folder, spelling);
        const target = this.byPath.get(`/${path}`) ?? this.byPath.get(pathKey(path));
        if (target) return target;
      }
    }
    return spellings.map((spelling) => this.bySuffix(pathKey(spelling))).find(Boolean);
  }

  private bySuffix(suffix: string): Target | undefined {
    return this.byName.get(nameOf(suffix))?.find(({ key }) => key.endsWith(`/${suffix}`))?.target;
  }
}
