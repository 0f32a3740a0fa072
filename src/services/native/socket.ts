import { ABNORMAL_CLOSE_CODE } from '../socketClient';
import type { SocketConnection, SocketListeners } from '../types';

export function bindSocket(socket: WebSocket, listeners: SocketListeners): SocketConnection {
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event => listeners.onClose(event.code ?? ABNORMAL_CLOSE_CODE);
  return { send: text => socket.send(text), close: () => socket.close() };
}
