import type { SocketConnection, SocketListeners } from '../types';

/** RFC 6455: the connection ended without a close frame. */
const ABNORMAL_CLOSURE = 1006;

export function bindSocket(socket: WebSocket, listeners: SocketListeners): SocketConnection {
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event => listeners.onClose(event.code ?? ABNORMAL_CLOSURE);
  return { send: text => socket.send(text), close: () => socket.close() };
}
