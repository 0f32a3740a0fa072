import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/stack/database';
import { PROJECT_DIRECTORY, settings } from '../../dev/stack/settings';
import type { Language } from '../../src/api/generated/schema';
import { i18n } from '../../src/i18n';
import { findSupportedLanguage } from '../../src/services/native/language';
import { Backend } from './Backend';
import { Device } from './Device';
import { captureScreenshot } from './screenshot';
import { startStack, type Stack } from './stack';

type TestFixtures = {
  /** Further settings of the server, for `test.use`. */
  serverEnvironment: Record<string, string>;
  stack: Stack;
  backend: Backend;
  /** The device of `page`. */
  device: Device;
  createDevice(): Promise<Device>;
  language: Language;
  t: TFunction;
  /** Writes screenshots/<project>/<name>.png. */
  capture(name: string): Promise<void>;
};

type WorkerFixtures = {
  databaseUrl: string;
};

/** DROP DATABASE waits for a checkpoint of the whole PostgreSQL server. */
const DATABASE_TIMEOUT_MS = 180_000;

async function finishDevice({ page, pageErrors }: Device): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(pageErrors, 'uncaught page errors').toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  databaseUrl: [
    async ({}, use) => {
      const databaseName = `roundmate_e2e_${randomBytes(6).toString('hex')}`;
      const databaseUrl = replaceDatabaseName(settings.databaseUrl, databaseName);
      await createDatabaseIfMissing(databaseUrl);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker', timeout: DATABASE_TIMEOUT_MS },
  ],

  serverEnvironment: [{}, { option: true }],

  // Discovery ranks every profile in the database, so each test starts with an empty one.
  // As an automatic fixture, the stack starts before `page` and stops after it.
  stack: [
    async ({ databaseUrl, serverEnvironment }, use, testInfo) => {
      const stack = await startStack(databaseUrl, serverEnvironment);
      await use(stack);
      await stack.stop();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), stack.logLines.join('\n'));
      }
    },
    { auto: true },
  ],

  language: ({ locale }, use) => use(findSupportedLanguage(locale ? [locale] : [])),

  t: ({ language }, use) => use(i18n.getFixedT(language)),

  backend: ({ stack, language }, use) => use(new Backend(stack, language)),

  device: async ({ page, stack }, use) => {
    const device = new Device(page, stack.previewUrl);
    await use(device);
    await finishDevice(device);
  },

  createDevice: async ({ browser, stack }, use) => {
    const devices = new Map<BrowserContext, Device>();
    await use(async () => {
      const context = await browser.newContext();
      const device = new Device(await context.newPage(), stack.previewUrl);
      devices.set(context, device);
      return device;
    });
    for (const [context, device] of devices) {
      await finishDevice(device).finally(() => context.close());
    }
  },

  capture: ({ page }, use, { project }) =>
    use(name =>
      captureScreenshot(
        page,
        path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      ),
    ),
});

export { expect };
