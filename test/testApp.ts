import axios from 'axios';
import type { ServerFrame } from '../src/api/generated/schema';
import type { Services } from '../src/services/types';
import { createAppStore } from '../src/store';
import { createFakeBackend, type FakeBackend } from './fakeBackend';
import {
  createFakeConnectivity,
  createFakeServices,
  createFakeStorage,
  createFakeTokenStore,
  type FakeServices,
} from './fakeServices';
import { buildSession } from './fixtures';

const { setImmediate: setRealImmediate } = jest.requireActual('timers');

/** Longer than the throttle of redux-remember. */
export const PERSISTENCE_DELAY_MS = 250;

export type TestAppOptions = {
  backend?: FakeBackend;
  services?: Partial<Services>;
  /** Defaults to true. */
  isSignedIn?: boolean;
};

/** Lets every settled promise run its handlers. It works with fake timers too. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setRealImmediate(resolve));
}

const runningApps: FakeServices[] = [];

// A store has no end, so it is taken offline, which stops its socket and its retries.
afterEach(() =>
  runningApps.splice(0).forEach(({ connectivity }) => connectivity.setOnline?.(false)),
);

/** Starts the real store on fake services, and waits for its first requests to be answered. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { backend = createFakeBackend(), isSignedIn = true } = options;
  const services = createFakeServices(options.services);
  if (isSignedIn && options.services?.tokenStore === undefined) {
    await services.tokenStore.saveSession(buildSession());
  }
  axios.defaults.adapter = backend.adapter;
  const store = createAppStore(services);
  runningApps.push(services);
  await flushPromises();
  return { store, services, backend };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Advances the fake timers, and lets the promises between them settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

export async function setOnline({ services }: TestApp, isOnline: boolean): Promise<void> {
  services.connectivity.setOnline(isOnline);
  await flushPromises();
}

export function sendServerFrame({ services }: TestApp, type: ServerFrame['type'], data: object) {
  services.socketServer.sendFrame({ type, data } as ServerFrame);
}

/** Kills `app` once it has persisted its state, and starts another from it. Needs fake timers. */
export async function restartApp(
  app: TestApp,
  { isOnline = true, backend = app.backend } = {},
): Promise<TestApp> {
  await advanceTime(PERSISTENCE_DELAY_MS);
  const storage = createFakeStorage(app.services.storage.items);
  const tokenStore = createFakeTokenStore(await app.services.tokenStore.loadSession());
  await setOnline(app, false);
  const connectivity = createFakeConnectivity(isOnline);
  return createTestApp({ backend, services: { storage, tokenStore, connectivity } });
}
