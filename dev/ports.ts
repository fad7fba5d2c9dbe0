import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds and releases `port`, and returns the port that was bound. */
async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort('127.0.0.1', 0);
}

export async function assertPortsFree(
  host: string,
  ports: number[],
): Promise<void> {
  for (const port of ports) {
    await probePort(host, port).catch(error => {
      const reason =
        error.code === 'EADDRINUSE' ? 'it is already in use' : error.message;
      throw new Error(
        `Cannot listen on ${host} port ${port}: ${reason}.\n` +
          `Stop the program that uses it, or set PORT to the first of ${ports.length} free ports.`,
      );
    });
  }
}
