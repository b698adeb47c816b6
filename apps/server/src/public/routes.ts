import staticFiles from '@fastify/static';
import { parseResourceId } from '@shn/protocol';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { resolve } from 'node:path';
import type { Context } from '../context';
import { FileStore } from '../resources/file-store';
import { INERT_FILE_HEADERS } from '../resources/routes';
import { findPublished, type Published } from './published';

const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "connect-src 'self'",
  "style-src 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The renderer is large, and many servers never need it. */
const loadPages = () => import('./page');

/** What anyone who holds a link may fetch. */
export const publicRoutes: FastifyPluginAsync<Context> = async (app, context) => {
  await app.register(staticFiles, { serve: false, cacheControl: false, contentType: false });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });
  const sendPage = (reply: FastifyReply, html: string) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', PAGE_POLICY)
      .send(html);
  const sendMissing = async (reply: FastifyReply) =>
    sendPage(reply.status(404), (await loadPages()).missingPage());
  // A link that many people open at once is rendered once.
  let latest = { key: '', html: '' };

  app.get<{ Params: { token: string } }>('/s/:token', async ({ params: { token } }, reply) => {
    const published = await findPublished(context, token);
    if (!published) return sendMissing(reply);
    const { plainPage, encryptedPage } = await loadPages();
    if ('snapshot' in published) return sendPage(reply, encryptedPage(published.snapshot));
    const key = token + published.version;
    if (latest.key !== key) latest = { key, html: plainPage(token, published.note) };
    return sendPage(reply, latest.html);
  });

  app.get<{ Params: { token: string; id: string } }>(
    '/s/:token/files/:id',
    async ({ params: { token, id } }, reply) => {
      const published = await findPublished(context, token);
      const { fileId, form } = parseResourceId(id);
      const isInItsForm = published && 'snapshot' in published === (form === 'sealed');
      const holder = isInItsForm && (await published.findHolder(fileId));
      const files = holder && new FileStore(context.filesFolder, holder);
      if (!files || !(await files.state(id)).complete) return sendMissing(reply);
      return reply.headers(headersFor(published, id)).sendFile(id, resolve(files.folder));
    },
  );
};

/** An image needs its type to be shown. Opened by itself, every file is still a sandboxed download. */
function headersFor(published: Published, id: string) {
  const file = 'note' in published && published.note.files.find((it) => it.id === id);
  if (!file) return INERT_FILE_HEADERS;
  return {
    ...INERT_FILE_HEADERS,
    ...(/^image\/[\w.+-]+$/.test(file.mime) && { 'content-type': file.mime }),
    'content-disposition': contentDisposition(file.filename),
  };
}
