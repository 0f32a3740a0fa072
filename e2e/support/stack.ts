import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { preview } from 'vite';
import { createProxy } from '../../dev/preview/viteConfig';
import { startApiServer } from '../../dev/stack/apiServer';
import { getDatabaseName, queryDatabase } from '../../dev/stack/database';
import { LOOPBACK_HOST } from '../../dev/stack/listen';
import { startMailCatcher, type Mail } from '../../dev/stack/mailCatcher';
import { startPushGateway, type PushNotification } from '../../dev/stack/pushGateway';
import { connectToRedis } from '../../dev/stack/redis';
import { settings } from '../../dev/stack/settings';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The server puts its database's name into each of its Redis keys. */
async function deleteRedisKeys(databaseUrl: string): Promise<void> {
  const redis = await connectToRedis(settings.redisUrl);
  const pattern = `*${getDatabaseName(databaseUrl)}*`;
  for await (const keys of redis.scanIterator({ MATCH: pattern, COUNT: 1000 })) {
    await Promise.all(keys.map(key => redis.del(key)));
  }
  await redis.close();
}

async function startPreview(apiUrl: string, pushGatewayUrl: string) {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
    preview: { host: LOOPBACK_HOST, port: 0, proxy: createProxy(apiUrl, pushGatewayUrl) },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}

/** Starts the processes of one test on free ports. `stop` empties the database for the next test. */
export async function startStack(databaseUrl: string, environment: Record<string, string>) {
  const mails: Mail[] = [];
  const pushes: PushNotification[] = [];
  const logLines: string[] = [];
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'roundmate-media-'));

  const mailCatcher = await startMailCatcher(mail => mails.push(mail));
  const pushGateway = await startPushGateway({
    host: LOOPBACK_HOST,
    port: 0,
    onPush: notification => pushes.push(notification),
  });
  const apiServer = await startApiServer({
    address: `${LOOPBACK_HOST}:0`,
    databaseUrl,
    mediaDirectory,
    smtpUrl: mailCatcher.url,
    pushGatewayUrl: pushGateway.url,
    environment,
    onLogLine: line => logLines.push(line),
  });
  const previewServer = await startPreview(apiServer.url, pushGateway.url);

  return {
    apiUrl: apiServer.url,
    previewUrl: previewServer.url,
    databaseUrl,
    mediaDirectory,
    mails,
    pushes,
    logLines,
    async stop(): Promise<void> {
      await apiServer.stop('SIGKILL');
      await previewServer.stop();
      pushGateway.stop();
      mailCatcher.stop();
      await queryDatabase(databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
      await deleteRedisKeys(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
