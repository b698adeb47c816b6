import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { findSession, updateSession } from '../accounts/sessions';
import type { Context } from '../context/context';
import { lookUpPublic, mayBePublic, privateAddressError } from './addresses';
import { authorise } from './vapid';

export interface PushJob {
  sessionId: string;
  at: string;
}

/** A reminder that would come later than this is dropped; the app lists it as overdue. */
const WORTH_SECONDS = 3600;
const TIMEOUT_MS = 5000;
const SUBSCRIPTION_ENDED = [404, 410];

/** Wakes one device, with an empty message. Redirects are not followed. */
export async function sendPush(context: Context, payload: unknown): Promise<void> {
  const { db, now, config } = context;
  const { sessionId, at } = payload as PushJob;
  const session = await findSession(db, sessionId);
  if (!session?.push_endpoint || now().getTime() - Date.parse(at) > WORTH_SECONDS * 1000) return;

  const url = new URL(session.push_endpoint);
  if (!config.SHN_PUSH_ALLOW_PRIVATE && !mayBePublic(url)) throw privateAddressError();
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: { authorization: await authorise(context, url), ttl: WORTH_SECONDS, urgency: 'high' },
    lookup: config.SHN_PUSH_ALLOW_PRIVATE ? undefined : lookUpPublic,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    agent: false,
  });
  const [response] = (await once(request.end(), 'response')) as [IncomingMessage];
  const { statusCode = 0 } = response.destroy();

  if (SUBSCRIPTION_ENDED.includes(statusCode)) {
    const subscribed = { id: sessionId, push_endpoint: session.push_endpoint };
    await updateSession(db, subscribed, { push_endpoint: null });
  } else if (statusCode >= 300) throw new Error(`${url.host} answered a push with ${statusCode}`);
}
