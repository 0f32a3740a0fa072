import { existsSync } from 'node:fs';
import path from 'node:path';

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
  apiPort: Number(process.env.API_PORT || 8080),
  metroPort: Number(process.env.METRO_PORT || 8081),
  pushGatewayPort: Number(process.env.PUSH_GATEWAY_PORT || 8088),
  previewPort: Number(process.env.PREVIEW_PORT || 5173),
};
