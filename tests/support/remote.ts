import type { Delta, Item, Session } from '@shn/protocol';
import { WebSocket } from 'ws';
import { EMAIL, PASSWORD } from './account';

/** A script's session with a running server. */
export class Remote {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  static async signIn(url: string, email: string = EMAIL): Promise<Remote> {
    const answer = await new Remote(url).send('POST', '/sessions', { email, password: PASSWORD });
    return new Remote(url, ((await answer.json()) as Session).token);
  }

  send(method: string, path: string, body?: object): Promise<Response> {
    return fetch(`${this.url}/api${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
    });
  }

  async readAll(): Promise<Item[]> {
    const items: Item[] = [];
    for (let page = { cursor: '', hasMore: true }; page.hasMore;) {
      const delta = (await (
        await this.send('GET', `/items/delta?cursor=${page.cursor}`)
      ).json()) as Delta;
      items.push(...delta.items);
      page = delta;
    }
    return items;
  }

  /** Resolves once the server has accepted the socket. */
  listen(): Promise<WebSocket> {
    return new Promise((resolve, reject) => {
      const socket = new WebSocket(`${this.url}/api/events`);
      socket.on('open', () => socket.send(JSON.stringify({ token: this.token })));
      socket.on('error', reject).once('message', () => resolve(socket));
    });
  }
}
