import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import { bindSocket } from '../src/services/native/socket';
import type { Services } from '../src/services/types';

/** Compiling the server with a cold Go cache takes most of it. */
export const STAND_IN_START_TIMEOUT_MS = 300_000;

/** Builds and starts the Go stand-in server on a free port. */
export async function startStandInServer() {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'roundmate-standin-'));
  const executable = path.join(buildDirectory, 'standin');
  const serverDirectory = path.join(__dirname, '../server');
  execFileSync('go', ['build', '-o', executable, './dev/standin'], { cwd: serverDirectory });

  const server = spawn(executable, {
    env: { HTTP_ADDR: '127.0.0.1:0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [firstLine] = await once(createInterface({ input: server.stdout }), 'line');

  return {
    apiUrl: String(firstLine).replace('listening on ', ''),
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(buildDirectory, { recursive: true });
    },
  };
}

/** Like React Native's WebSocket, that of `ws` can set the Authorization header. */
export const openNodeSocket: Services['openSocket'] = (url, accessToken, listeners) => {
  const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${accessToken}` } });
  // `ws` throws a connection error that has no listener. The close event follows it.
  socket.on('error', () => {});
  return bindSocket(socket, listeners);
};
