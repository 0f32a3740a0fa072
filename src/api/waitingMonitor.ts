import type { GenericAbortSignal } from 'axios';
import { createAbortGroup, type AbortableOperation } from './abortGroup';
import { ApiError } from './failure';

export const WAITING_DELAY_MS = 2_000;
export const STALLED_DELAY_MS = 15_000;

/** `waiting` shows the waiting dialog, and `stalled` adds Retry and Cancel to it. */
export type WaitingPhase = 'hidden' | 'waiting' | 'stalled';

const PHASES_BY_PRIORITY: WaitingPhase[] = ['stalled', 'waiting'];

class RetryRequest extends Error {}

/** Tracks the blocking calls and reports the phase of the slowest one. */
export function createWaitingMonitor(onPhaseChange: (phase: WaitingPhase) => void) {
  const attempts = createAbortGroup();
  const phasesByCall = new Map<symbol, WaitingPhase>();
  let reportedPhase: WaitingPhase = 'hidden';

  function reportPhase() {
    const callPhases = [...phasesByCall.values()];
    const phase = PHASES_BY_PRIORITY.find(value => callPhases.includes(value)) ?? 'hidden';
    if (phase !== reportedPhase) {
      reportedPhase = phase;
      onPhaseChange(phase);
    }
  }

  function setCallPhase(call: symbol, phase: WaitingPhase) {
    phasesByCall.set(call, phase);
    reportPhase();
  }

  return {
    async track<Result>(operation: AbortableOperation<Result>, callerSignal?: GenericAbortSignal) {
      const call = Symbol('blocking call');
      try {
        for (;;) {
          const timers = [
            setTimeout(() => setCallPhase(call, 'waiting'), WAITING_DELAY_MS),
            setTimeout(() => setCallPhase(call, 'stalled'), STALLED_DELAY_MS),
          ];
          try {
            return await attempts.run(operation, callerSignal);
          } catch (error) {
            if (!(error instanceof RetryRequest)) {
              throw error;
            }
            setCallPhase(call, 'waiting');
          } finally {
            timers.forEach(timer => clearTimeout(timer));
          }
        }
      } finally {
        phasesByCall.delete(call);
        reportPhase();
      }
    },

    /** Aborts every blocking call and sends it again. Its caller keeps waiting. */
    retryCalls: () => attempts.abortAll(new RetryRequest()),

    cancelCalls: () => attempts.abortAll(new ApiError({ kind: 'cancelled' })),
  };
}

export type WaitingMonitor = ReturnType<typeof createWaitingMonitor>;
