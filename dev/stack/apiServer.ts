import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_DIRECTORY, settings } from './settings';

const SERVER_BINARY = path.join(PROJECT_DIRECTORY, '.data/bin/server');

type Options = {
  /** `host:port`. Port 0 selects a free port. */
  address: string;
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  pushGatewayUrl: string;
  /** Further settings of the server. */
  environment?: Record<string, string>;
  onLogLine(line: string): void;
};

/** `go run` does not pass SIGTERM on to the server, so the stack runs a built binary. */
export function buildApiServer(): void {
  execFileSync('go', ['build', '-o', SERVER_BINARY, './cmd/server'], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}

/** Starts the built server, and resolves once it has migrated the database and is listening. */
export async function startApiServer(options: Options) {
  const child = spawn(SERVER_BINARY, {
    env: {
      JWT_SECRET: 'development-secret-that-no-deployment-uses',
      MAIL_FROM: 'Roundmate <no-reply@roundmate.example>',
      AUTH_RATE_LIMIT_PER_MINUTE: '100000',
      ...process.env,
      // The server logs its bound address at this level.
      LOG_LEVEL: 'info',
      HTTP_ADDR: options.address,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: settings.redisUrl,
      MEDIA_DIR: options.mediaDirectory,
      SMTP_URL: options.smtpUrl,
      PUSH_GATEWAY_URL: options.pushGatewayUrl,
      ...options.environment,
    },
  });
  const exit = once(child, 'close');

  const address = await new Promise<string>((resolve, reject) => {
    let lastLine = '';
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        lastLine = line;
        options.onLogLine(line);
        const boundAddress = /"variable":"HTTP_ADDR","address":"(.+?)"/.exec(line)?.[1];
        if (boundAddress) {
          resolve(boundAddress);
        }
      });
    }
    exit.then(() => reject(new Error(`The server exited at start: ${lastLine}`)), reject);
  });

  return {
    url: `http://${address}`,
    exit,
    async stop(signal: NodeJS.Signals): Promise<void> {
      child.kill(signal);
      await exit;
    },
  };
}
