import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import type { Context } from '../context/context';
import { enqueue, forgetIfDone, hasFailed, type JobHandler } from '../jobs/queue';
import { printToPdf, type Site } from './chromium';
import { findPublished, imageTypeOf, type PublishedPlain } from './published';
import { articleOf } from './render-page';
import { keepRendition, pruneRenditions, renditionName, renditionPath } from './renditions';

const WAIT = { tries: 40, milliseconds: 200 };
const SCRIPTS = ['/reader.js', '/vendor/mermaid.js'];

/** Has the PDF made, unless it is there, and waits a little for it. */
export async function requestPdf(
  context: Context,
  published: PublishedPlain,
): Promise<'ready' | 'waiting' | 'failed'> {
  const { db } = context;
  const isReady = () => existsSync(renditionPath(context, published, 'pdf'));
  if (isReady()) return 'ready';
  const id = `render-pdf:${renditionName(published)}`;
  // If this job has run before, its PDF has since been removed to make room.
  await forgetIfDone(db, id);
  await enqueue(context, { kind: 'render-pdf', id, payload: published.linkId });

  for (let tried = 0; tried < WAIT.tries; tried++) {
    await setTimeout(WAIT.milliseconds);
    if (isReady()) return 'ready';
    if (await hasFailed(db, id)) return 'failed';
  }
  return 'waiting';
}

/** Its payload is a link's id. */
export const renderPdf: JobHandler = async (context, payload) => {
  const published = await findPublished(context, 'id', z.string().parse(payload));
  if (!published || !('note' in published)) return;
  if (!context.printer) throw new Error('This server has no Chromium');
  const path = renditionPath(context, published, 'pdf');
  if (existsSync(path)) return;
  const { chromium, webFolder } = context.printer;
  const site = siteOf(context, published, webFolder);
  await keepRendition(path, await printToPdf(chromium, site, '/s/note'));
  // The link may have ended meanwhile.
  await pruneRenditions(context);
};

/** The note's page, its images, and the scripts that draw its diagrams. */
function siteOf(context: Context, published: PublishedPlain, webFolder: string): Site {
  const { token, note, pathOf } = published;
  const locate = async (path: string) => {
    if (SCRIPTS.includes(path)) return { file: join(webFolder, path), type: 'text/javascript' };
    const image = note.files.find(({ id }) => path === `/s/${token}/files/${id}`);
    const [type, file] = image ? [imageTypeOf(image), await pathOf(image.id)] : [];
    return type && file ? { file, type } : undefined;
  };

  return async (path, response) => {
    if (path === '/s/note') {
      const { PAGE_HEADERS, paperPage } = await import('./page');
      const html = paperPage(note.title, await articleOf(context, published), token);
      response.writeHead(200, PAGE_HEADERS).end(html);
      return;
    }
    const found = await locate(path);
    if (!found) response.writeHead(404).end();
    else
      await pipeline(createReadStream(found.file), response.setHeader('content-type', found.type));
  };
}
