import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_PORTS } from '../defaultPorts';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const ENV_FILE = path.join(PROJECT_DIRECTORY, '.env');

if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

/** The environment's settings, then those of .env, then the defaults that .env.example lists. */
export const settings = {
  databaseUrl:
    process.env.DATABASE_URL ||
    'postgres://postgres:postgres@127.0.0.1:5432/roundmate_dev?sslmode=disable',
  redisUrl: process.env.REDIS_URL || 'redis://127.0.0.1:6379',
  mediaDirectory: process.env.MEDIA_DIR,
  host: process.env.DEV_HOST,
  chromiumPath: process.env.CHROMIUM_PATH,
  apiPort: Number(process.env.API_PORT || DEFAULT_PORTS.api),
  metroPort: Number(process.env.METRO_PORT || DEFAULT_PORTS.metro),
  pushGatewayPort: Number(process.env.PUSH_GATEWAY_PORT || DEFAULT_PORTS.pushGateway),
  previewPort: Number(process.env.PREVIEW_PORT || DEFAULT_PORTS.preview),
};
