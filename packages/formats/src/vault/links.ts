import { percentDecoded } from '@shn/markdown/text';
import { isImage } from '../files';
import { labelOf, parseLocalUrl, rewriteLinks, type WikiLink } from '../markdown/links';
import { anchorTo, destination, escapeInline } from '../markdown/write';
import type { PlainFile, PlainNote } from '../model';
import { pathKey } from '../paths';
import { Targets } from './targets';

export interface LinkableNote {
  path: string;
  id: string;
  title: string;
  /** Whether this app exported it, so that its wiki links name titles already. */
  isOwn: boolean;
  trashed: boolean;
}

type Target = LinkableNote | { path: string; file: PlainFile };

/** Turns links between paths into links by title, where that is unambiguous, or else by id. */
export class VaultLinks {
  private readonly targets: Targets<Target>;
  /** How many notes outside Trash have each title, by its key. */
  private readonly titleCounts = new Map<string, number>();

  constructor(notes: LinkableNote[], files: Map<string, PlainFile>) {
    this.targets = new Targets<Target>([
      ...notes,
      ...[...files].map(([path, file]) => ({ path, file })),
    ]);
    for (const { title } of notes.filter(({ trashed }) => !trashed)) {
      const key = pathKey(title.trim());
      this.titleCounts.set(key, (this.titleCounts.get(key) ?? 0) + 1);
    }
  }

  resolve(
    from: LinkableNote,
    markdown: string,
  ): Required<Pick<PlainNote, 'body' | 'links' | 'files'>> {
    const [links, files] = [new Set<string>(), new Set<PlainFile>()];
    const urlOf = (target: Target) => {
      if ('file' in target) files.add(target.file);
      else links.add(target.id);
      return `:/${'file' in target ? target.file.id : target.id}`;
    };

    const body = rewriteLinks(markdown, {
      url: (url) => {
        const local = parseLocalUrl(url);
        if (!local) return undefined;
        const target = this.targets.find(local.path, from.path, 'markdown');
        if (target) return urlOf(target) + local.anchor.replaceAll(' ', '%20');
        // A `#` or `%` may be part of a name that was never escaped.
        const literal = [percentDecoded(url), url]
          .map((path) => this.targets.find(path, from.path, 'markdown'))
          .find(Boolean);
        return literal && urlOf(literal);
      },
      wikiLink: (link) => {
        if (!link.target || (from.isOwn && this.titleCounts.has(pathKey(link.target))))
          return undefined;
        const target = this.targets.find(link.target, from.path, 'wiki');
        if (!target) return undefined;
        if ('file' in target) return fileLink(link, target.file, urlOf(target));
        if (target.trashed) return undefined;
        return (
          this.byTitleLink(link, target, from) ??
          `[${labelOf(link)}](${urlOf(target)}${anchorTo(link.anchor)})`
        );
      },
    });
    return { body, links: [...links], files: [...files] };
  }

  private byTitleLink(
    link: WikiLink,
    { title }: LinkableNote,
    from: LinkableNote,
  ): string | undefined {
    const isUnique = from.isOwn || this.titleCounts.get(pathKey(title.trim())) === 1;
    if (!isUnique || !/^[^[\]|#\n]{1,255}$/.test(title)) return undefined;
    if (pathKey(link.target) === pathKey(title)) return link.source;
    return `${link.isEmbed ? '!' : ''}[[${title}${link.anchor}${link.label}]]`;
  }
}

function fileLink(link: WikiLink, file: PlainFile, url: string): string {
  // A label of digits is the width to show a picture at, and stays after the name.
  const isSize = /^\\?\|\s*\d+(x\d+)?\s*$/.test(link.label);
  const label = link.label && !isSize ? labelOf(link) : escapeInline(file.name) + link.label;
  return `${link.isEmbed && isImage(file) ? '!' : ''}[${label}](${url}${destination(link.anchor)})`;
}
