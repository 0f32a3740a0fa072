import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { ClientFrame, Media, MessageAck, ServerFrame } from '../../src/api/generated/schema';

/** Calls the public API from Node. Every call rejects unless the server accepts it. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    private readonly accessToken?: string,
  ) {}

  async request<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...this.getAuthorization(),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  /** Returns the media URL. */
  async uploadImage(image: Buffer): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(image)]));
    return (await this.request<Media>('POST', '/media', body)).url;
  }

  /** Resolves once the server has committed the message. */
  async sendMessage(matchId: string, text: string): Promise<MessageAck> {
    const socket = new WebSocket(`${this.apiUrl}/ws`, { headers: this.getAuthorization() });
    await once(socket, 'open');
    const request: ClientFrame = {
      type: 'message.send',
      data: { matchId, text, clientId: randomUUID() },
    };
    socket.send(JSON.stringify(request));
    try {
      for await (const [payload] of on(socket, 'message', { close: ['close'] })) {
        const frame = JSON.parse(String(payload)) as ServerFrame;
        if (frame.type === 'message.ack') {
          return frame.data;
        }
        if (frame.type === 'message.rejected') {
          throw new Error(`message.send was rejected with ${frame.data.code}`);
        }
      }
      throw new Error('The socket closed before message.ack');
    } finally {
      socket.close();
    }
  }

  private getAuthorization(): Record<string, string> {
    return this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : {};
  }
}
