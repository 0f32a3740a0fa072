import type { ClientFrame, ServerFrame, Session } from '../src/api/generated/schema';
import type {
  PushDependencies,
  PushService,
  Services,
  SocketListeners,
} from '../src/services/types';

export function createFakeStorage(initialItems: Iterable<[string, string]> = []) {
  const items = new Map(initialItems);
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
  };
}

export function createFakeTokenStore(initialSession: Session | null = null) {
  let storedSession = initialSession;
  return {
    loadSession: async () => storedSession,
    async saveSession(session: Session) {
      storedSession = session;
    },
    async clearSession() {
      storedSession = null;
    },
  };
}

export function createFakeConnectivity(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** The server's end of the sockets. It accepts each one unless `isAccepting` is false. */
export function createFakeSocketServer() {
  let listeners: SocketListeners | null = null;
  const server = {
    isAccepting: true,
    /** The access token of each connection attempt. */
    accessTokens: [] as string[],
    receivedFrames: [] as ClientFrame[],
    isConnected: () => listeners !== null,
    sendFrame: (frame: ServerFrame) => listeners?.onMessage(JSON.stringify(frame)),
    close(code: number) {
      const closedListeners = listeners;
      listeners = null;
      closedListeners?.onClose(code);
    },
    openSocket(_url: string, accessToken: string, socketListeners: SocketListeners) {
      server.accessTokens.push(accessToken);
      listeners = socketListeners;
      void Promise.resolve().then(() =>
        server.isAccepting ? socketListeners.onOpen() : server.close(1006),
      );
      return {
        send: (text: string) => {
          server.receivedFrames.push(JSON.parse(text));
        },
        close() {
          listeners = listeners === socketListeners ? null : listeners;
        },
      };
    },
  };
  return server;
}

/** Raises a notice for each `match.new` frame, as the release implementation does. */
function createFakePush() {
  const push = {
    register: jest.fn<ReturnType<PushService['register']>, []>(async () => 'granted'),
    unregister: jest.fn(async () => {}),
  };
  const createPushService = ({ subscribeToNewMatches }: PushDependencies): PushService => ({
    ...push,
    onMatch: listener =>
      subscribeToNewMatches(match =>
        listener({ matchId: match.id, partnerName: match.partner.name }),
      ),
  });
  return { push, createPushService };
}

function createDefaultServices() {
  const socketServer = createFakeSocketServer();
  return {
    config: {
      apiUrl: 'http://api.test',
      appVersion: '1.0.0',
      operator: {
        name: 'Example GmbH',
        address: 'Examplestraße 1, Berlin',
        supportEmail: 'support@example.com',
      },
    },
    tokenStore: createFakeTokenStore(),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    images: {
      pickImages: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      compressImage: jest.fn(async image => ({ status: 'compressed' as const, image })),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    location: { getCoarseLocation: jest.fn().mockResolvedValue({ status: 'unavailable' }) },
    haptics: { playThreshold: jest.fn(), playSuccess: jest.fn() },
    system: {
      getDeviceLanguage: jest.fn().mockReturnValue('en'),
      openSettings: jest.fn(async () => {}),
      hideSplash: jest.fn(async () => {}),
    },
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    ...createFakePush(),
    socketServer,
    openSocket: socketServer.openSocket,
  };
}

/** `Services`, with the controls `connectivity.setOnline`, `socketServer` and `push`. */
export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  return Object.assign(createDefaultServices(), overrides);
}
