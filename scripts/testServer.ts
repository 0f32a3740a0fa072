// Runs the Go tests on the PostgreSQL and Redis servers that `npm run dev` uses.
import { spawnSync } from 'node:child_process';
import { replaceDatabaseName } from '../dev/stack/database';
import { settings } from '../dev/stack/settings';

const { status, error } = spawnSync(
  'go',
  ['test', '-race', '-count=1', './...', ...process.argv.slice(2)],
  {
    cwd: 'server',
    stdio: 'inherit',
    env: {
      TEST_DATABASE_URL: replaceDatabaseName(settings.databaseUrl, 'postgres'),
      TEST_REDIS_URL: settings.redisUrl,
      ...process.env,
    },
  },
);

if (error) {
  throw error;
}
process.exitCode = status ?? 1;
