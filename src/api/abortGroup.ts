import type { GenericAbortSignal } from 'axios';
import { ApiError } from './failure';

export type AbortableOperation<Result> = (signal: AbortSignal) => Promise<Result>;

/** A set of running operations that can be aborted together. */
export function createAbortGroup() {
  const abortFunctions = new Set<(error: Error) => void>();

  return {
    /** Runs `operation`. An abort rejects at once, even if `operation` ignores its signal. */
    async run<Result>(operation: AbortableOperation<Result>, callerSignal?: GenericAbortSignal) {
      const controller = new AbortController();
      let abort: (error: Error) => void = () => {};
      const abortion = new Promise<never>((_, reject) => {
        abort = error => {
          reject(error);
          controller.abort();
        };
      });
      const cancel = () => abort(new ApiError({ kind: 'cancelled' }));

      abortFunctions.add(abort);
      callerSignal?.addEventListener?.('abort', cancel);
      try {
        return await Promise.race([abortion, operation(controller.signal)]);
      } finally {
        abortFunctions.delete(abort);
        callerSignal?.removeEventListener?.('abort', cancel);
      }
    },

    abortAll(error: Error) {
      abortFunctions.forEach(abort => abort(error));
    },
  };
}
