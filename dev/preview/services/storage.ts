import type { Session } from '../../../src/api/generated/schema';
import type { KeyValueStorage, TokenStore } from '../../../src/services/types';
import { SESSION_STORAGE_KEY } from '../conventions';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore: TokenStore = {
  async loadSession() {
    return JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY) ?? 'null') as Session | null;
  },
  saveSession: session => storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
  clearSession: () => storage.removeItem(SESSION_STORAGE_KEY),
};
