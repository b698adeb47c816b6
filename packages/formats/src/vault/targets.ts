import { groupBy } from '../collections';
import { folderOf, nameOf, pathKey, resolvePath } from '../paths';

/** Finds what a link points to, by Obsidian's rules. */
export class Targets<Target extends { path: string }> {
  /** By the key of their names, those nearest the root first. */
  private readonly byName: Map<string, Target[]>;
  /** By the key of their paths. Of files whose names differ only in case, the last one. */
  private readonly byPathKey = new Map<string, Target>();
  /** The others of those, by their exact paths. */
  private readonly eclipsed = new Map<string, Target>();

  constructor(targets: Target[]) {
    const sorted = [...targets].sort((a, b) => a.path.length - b.path.length);
    this.byName = groupBy(sorted, ({ path }) => pathKey(nameOf(path)));
    for (const target of targets) {
      const key = pathKey(target.path);
      const alike = this.byPathKey.get(key);
      if (alike && !this.eclipsed.has(alike.path)) this.eclipsed.set(alike.path, alike);
      this.byPathKey.set(key, target);
    }
  }

  /** A Markdown link is relative first, and a wiki link starts at the root first. */
  find(written: string, from: string, style: 'markdown' | 'wiki'): Target | undefined {
    const isRelative = style === 'markdown' || written.startsWith('.');
    const folders = isRelative ? [folderOf(from), ''] : ['', folderOf(from)];
    const spellings = [`${written}.md`, written];
    for (const folder of folders) {
      for (const spelling of spellings) {
        const path = resolvePath(folder, spelling);
        const found = this.eclipsed.get(path) ?? this.byPathKey.get(pathKey(path));
        if (found) return found;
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
