import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the PostgreSQL server of `databaseUrl`, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    async stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, 'close');
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
