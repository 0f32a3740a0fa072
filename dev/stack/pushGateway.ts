import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import { startListening } from './listen';

/** One entry of a gorush request. */
export type PushNotification = {
  tokens: string[];
  platform: number;
  title?: string;
  message: string;
  data: { type: 'match' | 'message'; matchId: string; partnerName: string };
};

type Options = {
  host: string;
  port: number;
  onPush(notification: PushNotification): void;
};

/**
 * Starts a push gateway that accepts gorush's `POST /api/push`. A device receives its notifications
 * on the WebSocket `/devices/<token>`. Like APNs and FCM, the gateway stores them until it connects.
 */
export async function startPushGateway({ host, port, onPush }: Options) {
  const socketsByToken = new Map<string, WebSocket>();
  const undeliveredByToken = new Map<string, PushNotification[]>();

  function deliverNotifications(token: string, newNotifications: PushNotification[]): void {
    const notifications = [...(undeliveredByToken.get(token) ?? []), ...newNotifications];
    const socket = socketsByToken.get(token);
    if (socket && socket.readyState === socket.OPEN) {
      undeliveredByToken.delete(token);
      notifications.forEach(notification => socket.send(JSON.stringify(notification)));
    } else {
      undeliveredByToken.set(token, notifications);
    }
  }

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      response.writeHead(404).end();
      return;
    }
    try {
      const { notifications } = (await json(request)) as { notifications: PushNotification[] };
      for (const notification of notifications) {
        onPush(notification);
        notification.tokens.forEach(token => deliverNotifications(token, [notification]));
      }
      const counts = notifications.flatMap(notification => notification.tokens).length;
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify({ success: 'ok', counts, logs: [] }));
    } catch (error) {
      response.writeHead(400).end(String(error));
    }
  });

  const address = await startListening(server, host, port);

  const socketServer = new WebSocketServer({ server }).on('connection', (socket, request) => {
    const token = (request.url ?? '').replace('/devices/', '');
    socketsByToken.set(token, socket);
    deliverNotifications(token, []);
  });

  return {
    url: `http://${address}`,
    stop(): void {
      socketServer.clients.forEach(socket => socket.terminate());
      server.close().closeAllConnections();
    },
  };
}
