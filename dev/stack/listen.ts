import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` and returns its `host:port`. Port 0 selects a free port. */
export async function startListening(server: Server, host: string, port: number): Promise<string> {
  await once(server.listen(port, host), 'listening');
  return `${host}:${(server.address() as AddressInfo).port}`;
}
