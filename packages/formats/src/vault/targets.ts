import { groupBy } from '../collections';
import { folderOf, nameOf, pathKey, resolvePath } from '../paths';

/** Finds what a link points to, by Obsidian's rules. */
export class Targets<Target extends { path: string }> {
  /** By the key of their names, those nearest the root first. */
  private readonly byName: Map<string, Target[]>;
  /** By the key of their paths. A key is shared by files whose names differ only in case. */
  private readonly byPath: Map<string, Target[]>;

  constructor(targets: Target[]) {
    const sorted = [...targets].sort((a, b) => a.path.length - b.path.length);
    this.byPath = groupBy(targets, ({ path }) => pathKey(path));
    this.byName = groupBy(sorted, ({ path }) => pathKey(nameOf(path)));
  }

  /** A Markdown link is relative first, and a wiki link starts at the root first. */
  find(written: string, from: string, style: 'markdown' | 'wiki'): Target | undefined {
    const isRelative = style === 'markdown' || written.startsWith('.');
    const folders = isRelative ? [folderOf(from), ''] : ['', folderOf(from)];
    const spellings = [`${written}.md`, written];
    for (const folder of folders) {
      for (const spelling of spellings) {
        const path = resolvePath(folder, spelling);
        const alike = this.byPath.get(pathKey(path));
        if (alike) return alike.find((target) => target.path === path) ?? alike.at(-1);
      }
    }
    return spellings.map((spelling) => this.bySuffix(pathKey(spelling))).find(Boolean);
  }

  private bySuffix(suffix: string): Target | undefined {
    return this.byName
      .get(nameOf(suffix))
      ?.find(({ path }) => pathKey(path).endsWith(`/${suffix}`));
  }
}
