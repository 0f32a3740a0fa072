import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SESSION = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

function createStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
}

let storage;

beforeEach(async () => {
  const itemsByService = new Map();
  getGenericPassword.mockImplementation(
    async ({ service }) => itemsByService.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({ service }) => itemsByService.delete(service));
  setGenericPassword.mockImplementation(async (username, password, { service }) =>
    itemsByService.set(service, { username, password }),
  );

  storage = createStorage();
  const firstRunStore = createTokenStore(storage);
  await firstRunStore.loadSession();
  await firstRunStore.saveSession(SESSION);
});

test('loads the session after a restart', async () => {
  expect(await createTokenStore(storage).loadSession()).toEqual(SESSION);
});

test('has no session after clearSession', async () => {
  const tokenStore = createTokenStore(storage);

  await tokenStore.clearSession();

  expect(await tokenStore.loadSession()).toBeNull();
});

test('discards the session of a previous installation', async () => {
  expect(await createTokenStore(createStorage()).loadSession()).toBeNull();
});

test('has no session when the item cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  expect(await createTokenStore(storage).loadSession()).toBeNull();
});

test('keeps the session out of device backups', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
});
