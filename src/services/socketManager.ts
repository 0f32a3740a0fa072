import type { ClientFrame, ServerFrame } from '../api/generated/schema';
import { getBackoffDelayMs } from '../utils/backoff';
import { openSocketClient, type SocketClient } from './socketClient';
import type { Services } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** A connection that lasts this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;

type Dependencies = {
  services: Pick<Services, 'config' | 'openSocket'>;
  getAccessToken(): string | null;
  refreshTokens(rejectedAccessToken: string): Promise<void>;
  /** Makes an HTTP call, which refreshes an expired access token. */
  verifySession(): Promise<unknown>;
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
};

/** Keeps one socket open while it is enabled, and reconnects with jittered backoff. */
export function createSocketManager(dependencies: Dependencies) {
  const { services, getAccessToken, refreshTokens, verifySession, onOpen, onFrame } = dependencies;
  let isEnabled = false;
  let client: SocketClient | null = null;
  let openedAt: number | null = null;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect() {
    const accessToken = getAccessToken();
    if (!isEnabled || client !== null || accessToken === null) {
      return;
    }
    client = openSocketClient(services, accessToken, {
      onOpen() {
        openedAt = Date.now();
        onOpen();
      },
      onFrame,
      onClose({ code, wasOpen }) {
        const isStable = openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS;
        failureCount = isStable ? 1 : failureCount + 1;
        client = null;
        openedAt = null;
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          reconnectAfter(refreshTokens(accessToken), isStable);
        } else if (wasOpen) {
          scheduleReconnect();
        } else {
          // A WebSocket does not report the status of a failed handshake, which may be a 401.
          reconnectAfter(verifySession(), false);
        }
      },
    });
  }

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (isEnabled) {
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    }
  }

  function reconnectAfter(tokenCheck: Promise<unknown>, isImmediate: boolean) {
    tokenCheck.then(isImmediate ? connect : scheduleReconnect, scheduleReconnect);
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    client?.close();
    client = null;
    openedAt = null;
  }

  return {
    setEnabled(value: boolean) {
      if (value !== isEnabled) {
        isEnabled = value;
        failureCount = 0;
        disconnect();
        connect();
      }
    },

    /** Returns false, and sends nothing, unless the socket is open. */
    sendFrame: (frame: ClientFrame) => client?.sendFrame(frame) ?? false,

    /**
     * Replaces a socket that has been open since `timestamp` without answering. A connection can
     * die without a close event, for example in a tunnel.
     */
    replaceSocketOpenSince(timestamp: number) {
      if (openedAt !== null && openedAt <= timestamp) {
        disconnect();
        connect();
      }
    },
  };
}

export type SocketManager = ReturnType<typeof createSocketManager>;
