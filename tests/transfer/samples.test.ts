import { decodeHTML } from 'entities';
import { basename } from 'node:path';
import { describe, expect, test } from 'vitest';
import { findTags, renderHtml } from '@shn/markdown';
import { listSamples, readSample as read, SAMPLES } from './sample-notes';
import { contentsOf, exportFrom, file, imported, importInto } from './support';

interface Sample {
  path: string;
  source: string;
  notes: number;
  trashed: number;
  archived: number;
  titles: string[];
  tags: string[];
  attachments: { name: string; sha256: string }[];
  links: number | null;
  extra: {
    databases?: number;
    todos?: number;
    notebooks?: string[];
    linksWithFrontMatter?: number;
    tasks?: number;
  };
}

const samples = listSamples<Sample>();
const lowerCased = (names: string[]) =>
  [...new Set(names.map((name) => name.toLowerCase()))].sort();
const lettersOf = (html: string) =>
  decodeHTML(html.replace(/<[^>]*>/g, '')).replace(/[^\p{L}\p{N}]/gu, '');

describe.skipIf(!SAMPLES).each(samples.length > 0 ? samples : [{ path: 'SHN_SAMPLES' } as Sample])(
  '$path',
  (sample) => {
    const input = () => [file(basename(sample.path), read(sample.path))];

    test('yields all that it holds, once', async () => {
      const { device, summary, notes: all } = await imported(input());
      const notes = all.filter(({ title }) => title !== 'Imported files');
      const { databases = 0, todos, notebooks, linksWithFrontMatter } = sample.extra;

      expect(summary.status).toBe('done');
      // Some Notion samples were stripped of their pictures.
      const mayLack = sample.source === 'notion' ? 'file-missing' : undefined;
      expect(summary.skipped.filter(({ reason }) => reason !== mayLack)).toEqual([]);
      expect(notes).toHaveLength(sample.notes + databases);
      expect(notes.filter(({ deletedAt }) => deletedAt)).toHaveLength(sample.trashed);
      expect(notes.filter(({ place }) => place === 'Google Keep/Archive')).toHaveLength(
        sample.archived,
      );
      if (todos !== undefined) expect(notes.filter(({ isTodo }) => isTodo)).toHaveLength(todos);
      if (notebooks) {
        expect((await device.core.notebooks.list()).map(({ title }) => title).sort()).toEqual(
          notebooks.toSorted(),
        );
      }

      const titles = notes.map(({ title, body }) =>
        title.length === 255 ? /^.{256,}$/m.exec(body)?.[0] : title,
      );
      expect(titles).toEqual(
        expect.arrayContaining(sample.titles.map((title) => title.replace('\n', ' '))),
      );
      // Only Obsidian's own count takes in the `#tags` of the text.
      const inText =
        sample.source === 'obsidian' ? [] : notes.flatMap(({ body }) => findTags(body));
      expect(lowerCased(notes.flatMap(({ tagNames }) => tagNames))).toEqual(
        lowerCased([...sample.tags, ...inText.map(({ name }) => name)]),
      );

      const files = all.flatMap((note) => note.files);
      for (const { name, sha256 } of sample.attachments) {
        expect(files).toContainEqual(
          expect.objectContaining(name ? { filename: name, sha256 } : { sha256 }),
        );
      }
      const links = notes.flatMap(({ id, linkIds }) => linkIds.filter((target) => target !== id));
      expect(links.length).toBeGreaterThanOrEqual(linksWithFrontMatter ?? sample.links ?? 0);

      expect(await importInto(device, input())).toMatchObject({ status: 'done', imported: 0 });
    });

    test.runIf(sample.source === 'evernote')('keeps its prose', async () => {
      const { notes } = await imported(input());
      const shown = notes.map(({ body }) => lettersOf(renderHtml(body))).join('');
      const content = String(read(sample.path)).match(/<en-note[^]*?<\/en-note>/g) ?? [];
      const passages = content.flatMap((enml) => enml.split(/<[^>]*>/));
      const isPlaceholder = (text: string) =>
        /^Content not supported|placeholder for Tasks/.test(text);
      expect(
        passages.filter((text) => !isPlaceholder(text) && !shown.includes(lettersOf(text))),
      ).toEqual([]);
    });

    test.each(['jex', 'markdown'] as const)('survives an export as %s', async (format) => {
      const { device } = await imported(input());
      const copy = await imported([file('export', await exportFrom(device, format))]);
      expect(await contentsOf(copy.device)).toEqual(await contentsOf(device));
    });
  },
);
