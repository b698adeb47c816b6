import type { Network, Socket, Stop } from '@shn/core';
import { WebSocket } from 'ws';

/** Stands between a device and its server: `deliver` is the round trip, to delay, repeat or skip. */
export type Interceptor = (request: Request, deliver: () => Promise<Response>) => Promise<Response>;

export const loseRequest: Interceptor = () => Promise.reject(new TypeError('Request lost'));
export const loseAnswer: Interceptor = async (_request, deliver) => {
  await deliver();
  throw new TypeError('Answer lost');
};

/** The server itself answers with these fields in place of the true ones. */
export const changeAnswer =
  (fields: object): Interceptor =>
  async (_request, deliver) => {
    const answer = await deliver();
    return Response.json({ ...((await answer.json()) as object), ...fields }, answer);
  };

/** What gateways, captive portals and sign-in proxies say in the server's place. */
export const PROXY_ANSWERS: Record<string, () => Response> = {
  'a page': () => new Response('<h1>Welcome</h1>', { headers: { 'content-type': 'text/html' } }),
  'no content': () => new Response(null, { status: 204 }),
  'a sign-in page': () => new Response('<h1>Sign in</h1>', { status: 401 }),
  'a refusal like ours': () =>
    Response.json({ error: 'unauthorized', message: '' }, { status: 401 }),
  'a miss like ours': () => Response.json({ error: 'not-found', message: '' }, { status: 404 }),
};

/** A link that a test can cut, watch and tamper with. It carries sockets once given `socketUrl`. */
export class TestNetwork implements Network {
  /** Each request so far, as `METHOD /path`. */
  readonly requests: string[] = [];
  interceptor: Interceptor | null = null;
  link: 'wifi' | 'cellular' = 'wifi';
  /** Where the server listens. */
  socketUrl: string | null = null;
  /** Each frame that the device has sent. */
  readonly frames: string[] = [];
  private readonly sockets: WebSocket[] = [];
  private online = true;
  private readonly listeners = new Set<() => void>();

  constructor(public server: { fetch: typeof fetch } | null) {}

  readonly isOnline = (): Promise<boolean> => Promise.resolve(this.online);

  readonly isCellular = (): Promise<boolean> => Promise.resolve(this.link === 'cellular');

  setOnline(online: boolean): void {
    this.online = online;
    if (online) for (const listener of this.listeners) listener();
    else for (const socket of this.sockets.splice(0)) socket.terminate();
  }

  onReconnect(listener: () => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Applies `interceptor` to the next request whose path ends with `path`. */
  once(path: string, interceptor: Interceptor): void {
    this.interceptor = (request, deliver) => {
      if (!new URL(request.url).pathname.endsWith(path)) return deliver();
      this.interceptor = null;
      return interceptor(request, deliver);
    };
  }

  readonly fetch: typeof fetch = (input, init) => {
    const { server } = this;
    const request = new Request(input, init);
    this.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    if (!this.online || !server) return Promise.reject(new TypeError('No route to the server'));
    const deliver = () => server.fetch(input, { ...init, signal: null });
    return Promise.race([
      this.interceptor ? this.interceptor(request, deliver) : deliver(),
      new Promise<never>((_resolve, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
    ]);
  };

  openSocket(url: string): Socket {
    if (!this.socketUrl || !this.online)
      return { send: () => undefined, close: () => undefined, addEventListener: () => undefined };
    const socket = new WebSocket(this.socketUrl + new URL(url).pathname);
    this.sockets.push(socket);
    return {
      send: (frame) => {
        this.frames.push(frame);
        socket.send(frame);
      },
      close: () => socket.close(),
      addEventListener: socket.addEventListener.bind(socket),
    };
  }
}
