import type { Bytes } from '@shn/crypto';
import { deltaSchema, errorBodySchema, pingSchema, SERVER_HEADER } from '@shn/protocol';
import { findOutdated, PROTOCOL, PROTOCOL_HEADER } from '@shn/protocol';
import type { ZodType } from 'zod';
import { CoreError, type CoreErrorCode, type Ports } from '../../model';
import { explainNoAnswer } from './no-answer';

const TIMEOUT_MS = 15_000;
/** A large request gets the time that it needs on a slow link, on top of the timeout. */
const SLOW_LINK_BYTES_PER_MS = 32;
/** Once an answer has begun, the time allowed for the rest of it. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

const PASSED_ON: CoreErrorCode[] = [
  'unauthorized',
  'wrong-credentials',
  'code-required',
  'wrong-code',
  'account-disabled',
  'last-operator',
  'quota-exceeded',
  'forbidden',
  'not-found',
  'cursor-unknown',
  'email-taken',
  'offset-mismatch',
  'keys-changed',
];
/** These count from a proxy too: its limits bind like the server's, and believing them loses nothing. */
const BY_STATUS: Record<number, CoreErrorCode> = {
  413: 'too-large',
  429: 'rate-limited',
};

/** What signing in and syncing start with. Without the header, they come from an older server. */
const FIRST_ANSWERS: ZodType[] = [pingSchema, deltaSchema.pick({ cursor: true, serverTime: true })];

export interface Request {
  method?: string;
  /** Parameters that are undefined are left out. */
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  json?: object;
  bytes?: Bytes;
  /** The answer is JSON, unless this is set. */
  expectsBytes?: boolean;
  /** A part of a file gets the plain timeout for all of it: its arrival is the sign of progress. */
  isFilePart?: boolean;
  /** For work that takes the server longer the more it holds. */
  timeoutMs?: number;
}

/** The cause of a `CoreError` that came as an HTTP status, which the log records. */
class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly status: number,
    /** Whether the notes server answered, and not a proxy or another site. */
    readonly isOurs: boolean,
  ) {
    super(`HTTP ${status}`);
  }
}

/** Calls one server, and turns every way that can fail into a `CoreError`. Never retries. */
export class Http {
  constructor(
    private readonly ports: Pick<Ports, 'network' | 'clock'>,
    readonly url: string,
    readonly token?: string,
  ) {}

  async json<Answer>(
    path: string,
    schema: ZodType<Answer>,
    request: Request = {},
  ): Promise<Answer> {
    const body = await this.send(path, request);
    // JSON that does not parse comes as its text.
    if (typeof body === 'string' && /^[[{]/.test(body)) throw cutShort();
    return validated(schema, body);
  }

  post<Answer>(path: string, schema: ZodType<Answer>, json?: object): Promise<Answer> {
    return this.json(path, schema, { method: 'POST', json });
  }

  /** The bytes of a file from `start` up to, but without, `end`. */
  async range(path: string, start: number, end: number): Promise<Bytes> {
    const headers = { range: `bytes=${start}-${end - 1}` };
    const answer = await this.send(path, {
      headers,
      expectsBytes: true,
      isFilePart: true,
    }).catch((error: unknown) => {
      // The refusal came as bytes too, so only its status has been read.
      const { cause } = error as CoreError;
      const isGone = cause instanceof Refusal && cause.status === 404 && cause.isOurs;
      throw isGone ? new CoreError('not-found', { cause }) : error;
    });
    const bytes = new Uint8Array(answer as ArrayBuffer);
    if (bytes.length < end - start) throw cutShort();
    return bytes;
  }

  async send(path: string, request: Request): Promise<unknown> {
    const { method, query, headers, json, bytes, isFilePart, timeoutMs = TIMEOUT_MS } = request;
    const { network, clock } = this.ports;
    const body = json && JSON.stringify(json);
    const controller = new AbortController();
    const giveUpAfter = (milliseconds: number) =>
      clock.after(milliseconds, () => controller.abort());
    let stopWaiting = giveUpAfter(
      timeoutMs + Math.floor((body?.length ?? 0) / SLOW_LINK_BYTES_PER_MS),
    );

    try {
      const response = await network.fetch(`${this.url}/api${path}${queryString(query)}`, {
        method,
        body: body ?? bytes,
        headers: {
          [PROTOCOL_HEADER]: String(PROTOCOL),
          ...(this.token && { authorization: `Bearer ${this.token}` }),
          ...(body && { 'content-type': 'application/json', accept: 'application/json' }),
          ...(bytes && { 'content-type': 'application/octet-stream' }),
          ...headers,
        },
        signal: controller.signal,
      });
      if (!isFilePart) {
        stopWaiting();
        stopWaiting = giveUpAfter(DOWNLOAD_TIMEOUT_MS);
      }
      const answer = request.expectsBytes
        ? await response.arrayBuffer()
        : jsonOrText(await response.text());
      if (controller.signal.aborted) throw cutShort();

      const { status } = response;
      const isOurs = response.headers.has(SERVER_HEADER);
      const spoken = Number(response.headers.get(PROTOCOL_HEADER) ?? 1);
      const outdated = isOurs && findOutdated(PROTOCOL, spoken);
      if (outdated) throw new CoreError(outdated);
      if (status >= 400) throw explainRefusal(new Refusal(status, isOurs), answer);
      if (isOurs) return answer;
      const isOlder = FIRST_ANSWERS.some((schema) => schema.safeParse(answer).success);
      throw isOlder ? new CoreError('server-outdated') : answeredByAnother(status);
    } catch (error) {
      if (controller.signal.aborted) throw new CoreError('timeout');
      throw error instanceof CoreError ? error : explainNoAnswer(error);
    } finally {
      stopWaiting();
    }
  }
}

/** An answer, or a part of one, that is as the protocol has it. */
export function validated<Answer>(schema: ZodType<Answer>, value: unknown): Answer {
  const answer = schema.safeParse(value);
  if (answer.success) return answer.data;
  throw new CoreError('not-a-notes-server', { cause: answer.error });
}

/** Where a connection ends early or is aborted, Android's `fetch` gives what had come as the whole body. */
function cutShort(): CoreError {
  return new CoreError('unreachable', { detail: 'its answer was cut short' });
}

function queryString(query: Request['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function jsonOrText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function explainRefusal(cause: Refusal, answer: unknown): CoreError {
  const { status, isOurs } = cause;
  const body = isOurs ? errorBodySchema.safeParse(answer).data : undefined;
  const code = PASSED_ON.find((known) => known === body?.error) ?? BY_STATUS[status];
  if (code) return new CoreError(code, { cause });
  if (body?.error === 'invalid-request') {
    return new CoreError(body.error, { cause, detail: body.message });
  }
  if (!isOurs && status < 500) return answeredByAnother(status, cause);
  return new CoreError('server-error', { cause, detail: body?.message ?? `HTTP ${status}` });
}

function answeredByAnother(status: number, cause?: unknown): CoreError {
  return new CoreError('not-a-notes-server', { cause, detail: `HTTP ${status}` });
}
