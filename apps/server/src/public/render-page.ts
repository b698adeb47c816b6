import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import type { Context } from '../context/context';
import type { JobHandler } from '../jobs/queue';
import { findPublished, type PublishedPlain } from './published';
import { keepRendition, renditionPath } from './renditions';

/** The note as HTML. A reader who comes before the job has run waits for no queue. */
export async function articleOf(context: Context, published: PublishedPlain): Promise<string> {
  const path = renditionPath(context, published, 'html');
  const kept = await readFile(path, 'utf8').catch(() => null);
  if (kept !== null) return kept;
  const html = (await import('./article')).renderArticle(published.token, published.note);
  await keepRendition(path, html).catch((err: unknown) => {
    context.log.warn({ err }, 'A public page could not be kept');
  });
  return html;
}

/** Its payload is a link's id, never its token. */
export const renderPage: JobHandler = async (context, payload) => {
  const published = await findPublished(context, 'id', z.string().parse(payload));
  if (published && 'note' in published) await articleOf(context, published);
};
