const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles up to 30 s, and its
 * upper half is random, so that clients that failed together do not retry together.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs / 2) * (1 + Math.random());
}
