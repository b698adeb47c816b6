import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface PushService {
  port: number;
  endpoint: string;
  connections: number;
  received: IncomingHttpHeaders[];
  /** What it answers with. */
  status: number;
}

/** Stands in for a browser maker's push service, on loopback. */
export async function startPushService(): Promise<PushService> {
  const server = createServer(({ headers }, response) => {
    service.received.push(headers);
    response.writeHead(service.status).end();
  });
  await once(
    server
      .on('connection', () => service.connections++)
      .listen(0, '127.0.0.1')
      .unref(),
    'listening',
  );
  const { port } = server.address() as AddressInfo;
  const endpoint = `http://127.0.0.1:${port}/device`;
  const service: PushService = { port, endpoint, connections: 0, received: [], status: 201 };
  return service;
}
