import staticFiles from '@fastify/static';
import { parseResourceId } from '@shn/protocol';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { basename, dirname } from 'node:path';
import type { Context } from '../context/context';
import { INERT_FILE_HEADERS } from '../http/inert-file';
import { findPublished, imageTypeOf, type Published } from './published';
import { articleOf } from './render-page';
import { requestPdf } from './render-pdf';
import { renditionPath } from './renditions';

/** The renderer is large, and many servers never need it. */
const loadPages = () => import('./page');
type Pages = Awaited<ReturnType<typeof loadPages>>;

/** What anyone who holds a link may fetch. */
export const publicRoutes: FastifyPluginAsync<Context> = async (app, context) => {
  await app.register(staticFiles, { serve: false, cacheControl: false, contentType: false });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });

  app.get<{ Params: { token: string } }>('/s/:token', async ({ params: { token } }, reply) => {
    const published = await findPublished(context, 'token', token);
    if (!published) return sendMissing(reply);
    if ('snapshot' in published)
      return sendPage(reply, (pages) => pages.encryptedPage(published.snapshot));
    const article = await articleOf(context, published);
    const pdfUrl = context.printer && `${published.token}.pdf`;
    return sendPage(reply, (pages) => pages.plainPage(published.note.title, article, pdfUrl));
  });

  app.get<{ Params: { token: string } }>('/s/:token.pdf', async ({ params }, reply) => {
    const published = await findPublished(context, 'token', params.token);
    if (!published || !('note' in published)) return sendMissing(reply);
    const { token, note } = published;
    const state = context.printer ? await requestPdf(context, published) : 'failed';
    if (state === 'failed') return sendPage(reply.status(503), (it) => it.failedPdfPage(token));
    if (state === 'waiting')
      return sendPage(reply.status(202).header('refresh', 1), (it) => it.awaitedPdfPage(token));
    const path = renditionPath(context, published, 'pdf');
    const name = `${note.title.replace(/[/\\]/g, '-') || 'Untitled'}.pdf`;
    return reply
      .headers({
        'content-type': 'application/pdf',
        'content-disposition': contentDisposition(name),
      })
      .sendFile(basename(path), dirname(path));
  });

  app.get<{ Params: { token: string; id: string } }>(
    '/s/:token/files/:id',
    async ({ params: { token, id } }, reply) => {
      const published = await findPublished(context, 'token', token);
      const { form } = parseResourceId(id);
      const isInItsForm = published && 'snapshot' in published === (form === 'sealed');
      const path = isInItsForm && (await published.pathOf(id));
      if (!path) return sendMissing(reply);
      return reply.headers(headersFor(published, id)).sendFile(id, dirname(path));
    },
  );
};

async function sendPage(reply: FastifyReply, choose: (pages: Pages) => string) {
  const pages = await loadPages();
  return reply.headers(pages.PAGE_HEADERS).send(choose(pages));
}

function sendMissing(reply: FastifyReply) {
  return sendPage(reply.status(404), (pages) => pages.missingPage());
}

/** An image needs its type to be shown. Opened by itself, every file is still a sandboxed download. */
function headersFor(published: Published, id: string) {
  const file = 'note' in published && published.note.files.find((it) => it.id === id);
  if (!file) return INERT_FILE_HEADERS;
  return {
    ...INERT_FILE_HEADERS,
    'content-type': imageTypeOf(file) ?? INERT_FILE_HEADERS['content-type'],
    'content-disposition': contentDisposition(file.filename),
  };
}
