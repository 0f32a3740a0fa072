import type { ApiFailure } from '../api/failure';

/** The progress of the latest request for some data. Earlier requests no longer count. */
export type LoadState =
  | { status: 'idle' | 'loaded' }
  | { status: 'loading'; requestId: string }
  | { status: 'failed'; failure: ApiFailure };

/** What a screen shows. Cached content is `ready`, whatever became of the latest request. */
export type ContentStatus = 'loading' | 'ready' | 'empty' | 'failed' | 'offline';

export type LoadOptions = { isBlocking: boolean };

type Loadable = { load: LoadState };
type ThunkEvent = { meta: { requestId: string } };

export const idleLoad: LoadState = { status: 'idle' };

function isLatestRequest({ load }: Loadable, action: ThunkEvent): boolean {
  return load.status === 'loading' && load.requestId === action.meta.requestId;
}

export function startLoad(state: Loadable, action: ThunkEvent): void {
  state.load = { status: 'loading', requestId: action.meta.requestId };
}

/** Returns false when a later request has superseded this one, whose result is then stale. */
export function finishLoad(state: Loadable, action: ThunkEvent): boolean {
  if (!isLatestRequest(state, action)) {
    return false;
  }
  state.load = { status: 'loaded' };
  return true;
}

export function failLoad(state: Loadable, action: ThunkEvent & { error: ApiFailure }): void {
  if (isLatestRequest(state, action)) {
    state.load = { status: 'failed', failure: action.error };
  }
}

export function getContentStatus(content: {
  hasItems: boolean;
  /** The server has confirmed that there is nothing more. */
  isComplete: boolean;
  load: LoadState;
  isOnline: boolean;
}): ContentStatus {
  if (content.hasItems) {
    return 'ready';
  }
  if (!content.isOnline) {
    return 'offline';
  }
  if (content.load.status === 'failed') {
    return content.load.failure.kind === 'offline' ? 'offline' : 'failed';
  }
  return content.isComplete ? 'empty' : 'loading';
}
