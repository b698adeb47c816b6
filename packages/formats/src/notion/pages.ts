import { matchesIn, percentDecoded } from '@shn/markdown/text';
import { escapeInline, indented, link, quoted } from '../markdown/write';
import type { NoteProperties } from '../model';
import { nameOf } from '../paths';
import { timeFromEpoch } from '../times';

export interface Property {
  name: string;
  text: string;
  markdown: string;
}

export interface PageContent {
  title: string;
  properties: Property[];
  body: string;
}

/** `isColumn` says whether the page's database, if it has one, has a column of this name. */
export function parseMarkdownPage(text: string, isColumn: (name: string) => boolean): PageContent {
  const [heading = '', title = ''] = /^\s*#(?: (.*))?(?:\n+|$)/.exec(text) ?? [];
  const rest = text.slice(heading.length);
  const startsProperty = (line: string) => {
    const name = /^(.+?): /.exec(line)?.[1];
    return name !== undefined && isColumn(name.trim());
  };
  const [paragraph = ''] = startsProperty(rest) ? rest.split('\n\n', 1) : [];
  // A value may run over several lines.
  const written: string[] = [];
  for (const line of paragraph.split('\n').filter(Boolean)) {
    written.push(startsProperty(line) ? line : `${written.pop() ?? ''}\n${line}`);
  }
  const properties = written.map((property) => {
    const [, name = '', value = ''] = /^(.+?): ([^]*)/.exec(property) ?? [];
    return { name: name.trim(), text: value.trim(), markdown: indented(cellToMarkdown(value), 2) };
  });
  const body = rest.slice(paragraph.length).replace(/^\n+/, '').trimEnd();
  return { title: title.trim(), properties, body: tidy(body) };
}

const CODE_OR_QUIRK =
  /^ *```[^]*?^ *```|^( *)<aside>\n((?:(?!<aside>)[^])*?)\s*<\/aside>|^( *- \[[ x]\] ) /gm;

/** Callouts become quotes, from the innermost out, and checkboxes lose their second space. */
function tidy(markdown: string): string {
  const tidied = markdown.replace(
    CODE_OR_QUIRK,
    (code, indent?: string, aside?: string, box?: string) => {
      if (aside === undefined) return box ?? code;
      const content = aside.replace(new RegExp(`^${indent ?? ''}`, 'gm'), '');
      return quoted(`[!note]\n${tidy(content)}`).replace(/^/gm, indent ?? '');
    },
  );
  return tidied !== markdown && tidied.includes('</aside>') ? tidy(tidied) : tidied;
}

const RELATION =
  /(?<=^|, )(.{0,500}?) \((\S{0,2000}?[0-9a-f]{32}(?:\.md|\.csv|\.html|\?pvs=\d+)?)\)(?=, |$)/g;
const FILE_PATH = /^[^\s:]+\/([^\s/]+\.\w{2,5})$/;

/** A value is plain text, in which a relation is `Title (path)` and a file is its bare path. */
export function cellToMarkdown(value: string): string {
  const paths = value.trim().split(', ');
  if (paths.every((path) => FILE_PATH.test(path) && /%|^\.\.\//.test(path))) {
    return paths.map((path) => link(percentDecoded(nameOf(path)), path)).join(', ');
  }
  let [markdown, copiedTo] = ['', 0];
  for (const { 0: whole, 1: title = '', 2: path = '', index } of matchesIn(value, RELATION)) {
    markdown += escapeInline(value.slice(copiedTo, index)) + link(title || 'Untitled', path);
    copiedTo = index + whole.length;
  }
  return (markdown + escapeInline(value.slice(copiedTo))).trim();
}

/** The properties that mean something here. All of them also stay in the text. */
export function propertiesOf(properties: Property[]): NoteProperties {
  const valueOf = (name: RegExp) => properties.find((property) => name.test(property.name))?.text;
  return {
    tags: valueOf(/^tags$/i)?.split(',') ?? [],
    createdAt: parseProseTime(valueOf(/^(date )?created( time| at| on)?$/i)),
    updatedAt: parseProseTime(valueOf(/^(last )?(edited|updated|modified)( time| at| on)?$/i)),
  };
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** "March 28, 2020 10:19 AM", which has no zone and so is taken as local time. */
function parseProseTime(text = ''): string | undefined {
  const [, name = '', day, year, hour = '0', minute = '0', half] =
    /^@?([a-z]{3})[a-z]* (\d\d?), (\d{4})(?: (\d\d?):(\d\d)(?:\s([ap])m)?)?/.exec(
      text.toLowerCase(),
    ) ?? [];
  if (!MONTHS.includes(name)) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return timeFromEpoch(
    +new Date(Number(year), MONTHS.indexOf(name), Number(day), hours, Number(minute)),
  );
}
