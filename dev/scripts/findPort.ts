import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

const DEFAULT_PORT = 8081;
const ANY_FREE_PORT = 0;

/** Resolves to the port that was bound, and rejects when `port` is in use. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** `requestedPort` must be free, and "0" picks any free port. Without it the default is preferred. */
export async function findPort(requestedPort: string | undefined): Promise<number> {
  if (!requestedPort) return probePort(DEFAULT_PORT).catch(() => probePort(ANY_FREE_PORT));
  return probePort(Number(requestedPort)).catch((error: Error) => {
    throw new Error(`PORT ${requestedPort} cannot be used: ${error.message}`);
  });
}
