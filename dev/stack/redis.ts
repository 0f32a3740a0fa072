import { createClient } from '@redis/client';

export function connectToRedis(redisUrl: string) {
  return (
    createClient({ url: redisUrl, socket: { reconnectStrategy: false } })
      // Every error also rejects the pending call. Without a listener it would end the process.
      .on('error', () => {})
      .connect()
  );
}
