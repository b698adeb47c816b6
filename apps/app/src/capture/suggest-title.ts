import type { Received } from '../platform/types';

const LONGEST = 80;

/** The sender's own title, or the first line, or the first file's name; a link goes by its host. */
export function suggestTitle({ title, texts, files }: Received): string {
  const given = [title, ...texts, files[0]?.filename].find((text) => text?.trim()) ?? '';
  const [line = ''] = given.trim().split(/[\r\n]/, 1);
  const host = /^https?:\/\/(?:www\.)?([^/\s]+)\S*$/.exec(line)?.[1];
  return Array.from((host ?? line).slice(0, 2 * LONGEST))
    .slice(0, LONGEST)
    .join('');
}
