import * as z from 'zod';
import { labelOf, rewriteLinks } from '../markdown/links';
import { anchorTo } from '../markdown/write';
import { fingerprint, type PlainNotebook } from '../model';

const optionalText = z.string().optional();

/** What Joplin has no field for. It travels in `application_data`, which Joplin keeps. */
const extrasSchema = z.object({
  selfHostedNotes: z.object({
    recurrence: optionalText,
    reminderAt: optionalText,
    dailyDate: optionalText,
    pinned: z.boolean().optional(),
    archived: z.boolean().optional(),
    boardRanks: z.record(z.string(), z.number()).optional(),
    /** Files that a note holds but does not link to. */
    files: z.array(z.string()).optional(),
    /** On a tag. */
    group: optionalText,
    position: z.number().optional(),
    query: optionalText,
  }),
});
export type Extras = z.infer<typeof extrasSchema>['selfHostedNotes'];

export function printExtras(extras: Extras): string {
  return JSON.stringify({ selfHostedNotes: extras });
}

/** Undefined for an item that some other app wrote. */
export function parseExtras(json: string | undefined): Extras | undefined {
  if (!json?.startsWith('{"selfHostedNotes"')) return undefined;
  return extrasSchema.safeParse(JSON.parse(json)).data?.selfHostedNotes;
}

/** Joplin knows no wiki links. Each becomes a link by id, whose tooltip holds what was written. */
export function withoutWikiLinks(
  body: string,
  idOf: (title: string) => string | undefined,
): string {
  if (!body.includes('[[')) return body;
  return rewriteLinks(body, {
    wikiLink(link) {
      const id =
        link.source.includes('"') || link.source.includes('\\]') ? undefined : idOf(link.target);
      return id && `[${labelOf(link)}](:/${id}${anchorTo(link.anchor)} "${link.source}")`;
    },
  });
}

export function withWikiLinks(body: string): string {
  return body.replace(/\[[^[\]\n]*\]\(:\/[0-9a-f]{32}\S* "(!?\[\[[^[\]"\n]+\]\])"\)/g, '$1');
}

/** Joplin needs a notebook for every note. This one is dropped again on the way back. */
export const UNFILED_NOTEBOOK: PlainNotebook = { id: fingerprint('unfiled'), title: 'Notes' };
