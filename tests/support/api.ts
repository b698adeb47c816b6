import type { Item, Session } from '@shn/protocol';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { equal } from 'node:assert/strict';
import { EMAIL, PASSWORD } from './account';
import type { TestServer } from './server';

export type Api = (
  method: InjectOptions['method'],
  path: string,
  body?: InjectOptions['body'],
  headers?: Record<string, string>,
) => Promise<LightMyRequestResponse>;

/** Calls the API as a script would. */
export function anonymousApi(server: TestServer, token?: string): Api {
  return (method, path, body, headers) =>
    server.app.inject({
      method,
      url: `/api${path}`,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
}

export async function newToken(server: TestServer, email: string = EMAIL): Promise<string> {
  const answer = await anonymousApi(server)('POST', '/sessions', { email, password: PASSWORD });
  return answer.json<Session>().token;
}

export async function signedInApi(server: TestServer, email?: string): Promise<Api> {
  return anonymousApi(server, await newToken(server, email));
}

/** Changes some of a plain note's fields and keeps the rest, as a script would. */
export async function rewriteByScript(
  server: TestServer,
  id: string,
  fields: object,
): Promise<void> {
  const api = await signedInApi(server);
  const { type, revision, updatedAt, fileIds, content } = (
    await api('GET', `/items/${id}`)
  ).json<Item>();
  const write = {
    type,
    revision,
    updatedAt,
    fileIds,
    content: { ...(content as object), ...fields },
  };
  equal((await api('PUT', `/items/${id}`, write)).statusCode, 200);
}

/** A valid body for `PUT /api/items/:id`. */
export function itemWrite(fields: object = {}): object {
  const content = { title: 'From a script', body: '' };
  return { type: 'note', revision: 0, updatedAt: '2027-03-02T09:14:00Z', content, ...fields };
}
