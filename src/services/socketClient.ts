import type { ClientFrame, ServerFrame } from '../api/generated/schema';
import type { Services } from './types';

export const HANDSHAKE_TIMEOUT_MS = 10_000;

/** RFC 6455: the connection ended without a close frame. */
export const ABNORMAL_CLOSE_CODE = 1006;

export type SocketClientListeners = {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Not called after `close()`. `wasOpen` is false when the handshake failed. */
  onClose(event: { code: number; wasOpen: boolean }): void;
};

export type SocketClient = {
  /** Returns false, and sends nothing, unless the socket is open. */
  sendFrame(frame: ClientFrame): boolean;
  close(): void;
};

/** Opens one WebSocket connection that exchanges typed frames. It does not reconnect. */
export function openSocketClient(
  { config, openSocket }: Pick<Services, 'config' | 'openSocket'>,
  accessToken: string,
  listeners: SocketClientListeners,
): SocketClient {
  let status: 'connecting' | 'open' | 'closed' = 'connecting';

  const handshakeTimer = setTimeout(() => {
    handleClose(ABNORMAL_CLOSE_CODE);
    connection.close();
  }, HANDSHAKE_TIMEOUT_MS);

  function setStatus(nextStatus: 'open' | 'closed') {
    status = nextStatus;
    clearTimeout(handshakeTimer);
  }

  function handleClose(code: number) {
    if (status !== 'closed') {
      const wasOpen = status === 'open';
      setStatus('closed');
      listeners.onClose({ code, wasOpen });
    }
  }

  const connection = openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/ws`, accessToken, {
    onOpen() {
      if (status === 'connecting') {
        setStatus('open');
        listeners.onOpen();
      }
    },
    onMessage(text) {
      if (status === 'open') {
        listeners.onFrame(JSON.parse(text) as ServerFrame);
      }
    },
    onClose: handleClose,
  });

  return {
    sendFrame(frame) {
      if (status === 'open') {
        connection.send(JSON.stringify(frame));
      }
      return status === 'open';
    },
    close() {
      setStatus('closed');
      connection.close();
    },
  };
}
