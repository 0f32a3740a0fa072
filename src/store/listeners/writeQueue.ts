import { isAnyOf } from '@reduxjs/toolkit';
import { getBackoffDelayMs } from '../../utils/backoff';
import { connectivityChanged, foregroundChanged } from '../deviceSlice';
import { sessionStarted, socketOpened } from '../events';
import { sendQueuedWrite, writeQueued } from '../writeQueueSlice';
import type { StartListening } from './listen';

/** Sends the queued writes one at a time and in order, and retries the first with backoff. */
export function addWriteQueueListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      writeQueued,
      sendQueuedWrite.fulfilled,
      sendQueuedWrite.rejected,
      sessionStarted,
      connectivityChanged,
      foregroundChanged,
      socketOpened,
    ),
    effect: async (action, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      if (sendQueuedWrite.rejected.match(action)) {
        await delay(getBackoffDelayMs(getState().writeQueue.failureCount));
      }
      const [write] = getState().writeQueue.writes;
      if (write) {
        void dispatch(sendQueuedWrite(write));
      }
    },
  });
}
