// `npm run dev`: runs the server, the mail catcher, the push gateway, the preview and Metro.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer as createViteServer } from 'vite';
import { createProxy, createViteConfig } from '../preview/viteConfig';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS } from '../seed/testLogins';
import { buildApiServer, startApiServer } from './apiServer';
import { createDatabaseIfMissing, getDatabaseName } from './database';
import { LOOPBACK_HOST } from './listen';
import { startMailCatcher } from './mailCatcher';
import { checkPortIsFree, checkPrerequisites } from './prerequisites';
import { startPushGateway } from './pushGateway';
import { settings } from './settings';

const { databaseUrl, apiPort, metroPort, previewPort, pushGatewayPort } = settings;
const host = settings.host || LOOPBACK_HOST;

// The database outlives a clone of the repository, so the files that it references must too.
const mediaDirectory =
  settings.mediaDirectory ||
  path.join(homedir(), '.roundmate', getDatabaseName(databaseUrl), 'media');

const childTerminators: (() => Promise<unknown>)[] = [];
let isStopping = false;

async function stopStack(failure?: string): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (failure) {
    console.error(failure);
  }
  await Promise.all(childTerminators.map(terminateChild => terminateChild()));
  process.exit(failure ? 1 : 0);
}

function startMetro(): void {
  const metroArguments = ['start', '--no-interactive', '--host', host, '--port', `${metroPort}`];
  const metro = spawn('react-native', metroArguments, { stdio: ['ignore', 'inherit', 'inherit'] });
  const exit = once(metro, 'exit');
  childTerminators.push(() => (metro.kill() ? exit : Promise.resolve()));
  void exit.then(() => stopStack('Metro exited.'));
}

async function startBackend() {
  const mailCatcher = await startMailCatcher(({ to, subject, text }) =>
    console.log(`[mail] To ${to}: ${subject}\n\n${text}`),
  );
  const pushGateway = await startPushGateway({
    host,
    port: pushGatewayPort,
    onPush: ({ message }) => console.log(`[push] ${message}`),
  });
  const apiServer = await startApiServer({
    address: `${host}:${apiPort}`,
    databaseUrl,
    mediaDirectory,
    smtpUrl: mailCatcher.url,
    pushGatewayUrl: pushGateway.url,
    onLogLine: line => /"level":"(DEBUG|INFO)"/.test(line) || console.log(`[server] ${line}`),
  });
  childTerminators.push(() => apiServer.stop('SIGTERM'));
  void apiServer.exit.then(() => stopStack('The server exited.'));
  return { apiUrl: apiServer.url, pushGatewayUrl: pushGateway.url };
}

async function startPreview(apiUrl: string, pushGatewayUrl: string): Promise<void> {
  const viteServer = await createViteServer({
    ...createViteConfig('development'),
    server: { host, port: previewPort, proxy: createProxy(apiUrl, pushGatewayUrl) },
  });
  await viteServer.listen();
}

function printSummary(hasMetro: boolean): void {
  const lines = [
    `Preview  http://${host}:${previewPort}`,
    `API      http://${host}:${apiPort}`,
    ...(hasMetro ? [`Metro    http://${host}:${metroPort}`] : []),
    '',
    'Test logins',
    ...TEST_LOGINS.map(({ kind, email, password }) => `${kind.padEnd(10)} ${email}  ${password}`),
    '',
    'Mails and pushes are printed here. Ctrl-C stops everything.',
  ];
  console.log(
    `\nRoundmate is running.\n\n${lines.map(line => `  ${line}`.trimEnd()).join('\n')}\n`,
  );
}

async function startStack(): Promise<void> {
  const hasMetro = !parseArgs({ options: { 'no-metro': { type: 'boolean' } } }).values['no-metro'];

  await checkPrerequisites();
  await checkPortIsFree('API_PORT', host, apiPort);
  await checkPortIsFree('PREVIEW_PORT', host, previewPort);
  await checkPortIsFree('PUSH_GATEWAY_PORT', host, pushGatewayPort);
  if (hasMetro) {
    await checkPortIsFree('METRO_PORT', host, metroPort);
    startMetro();
  }

  console.log('Building the server…');
  buildApiServer();
  await createDatabaseIfMissing(databaseUrl);
  const { apiUrl, pushGatewayUrl } = await startBackend();

  console.log('Seeding the sample data, if it is missing…');
  await seedDatabase({ apiUrl, databaseUrl });
  await startPreview(apiUrl, pushGatewayUrl);
  printSummary(hasMetro);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopStack());
}
startStack().catch((error: Error) => stopStack(error.message));
