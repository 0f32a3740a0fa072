import { execFile } from 'node:child_process';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { queryMaintenanceDatabase } from './database';
import { startListening } from './listen';
import { connectToRedis } from './redis';
import { settings } from './settings';

/** Runs `probe`, and turns its failure into one line with the problem, the cause and the fix. */
async function checkPrerequisite(problem: string, fix: string, probe: () => Promise<unknown>) {
  try {
    await probe();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`${problem} (${message.split('\n')[0] || code}). ${fix}.`);
  }
}

export async function checkPrerequisites(): Promise<void> {
  await checkPrerequisite('Go is not installed', 'Install it from https://go.dev/dl', () =>
    promisify(execFile)('go', ['version']),
  );
  await checkPrerequisite(
    'Cannot connect to PostgreSQL',
    'Start PostgreSQL, or set DATABASE_URL in .env',
    () => queryMaintenanceDatabase(settings.databaseUrl, 'SELECT'),
  );
  await checkPrerequisite(
    'Cannot connect to Redis',
    'Start Redis, or set REDIS_URL in .env',
    async () => (await connectToRedis(settings.redisUrl)).close(),
  );
}

export function checkPortIsFree(settingName: string, host: string, port: number): Promise<void> {
  return checkPrerequisite(
    `Cannot listen on port ${port}`,
    `Stop the process that uses it, or set ${settingName} in .env`,
    async () => {
      const server = createServer();
      await startListening(server, host, port);
      await promisify(server.close.bind(server))();
    },
  );
}
