import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface HttpServer {
  port: number;
  url: string;
  stop(): Promise<void>;
}

/** Port 0 takes any free port. Rejects when the address cannot be bound. */
export async function startHttpServer(
  listener: RequestListener,
  { host = '127.0.0.1', port: requestedPort = 0 } = {},
): Promise<HttpServer> {
  const server = createServer(listener).listen(requestedPort, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${host}:${port}`,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
