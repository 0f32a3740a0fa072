import type { MatchNotice, Unsubscribe } from '../types';

/** Passes each match to its listeners once, however often `notifyListeners` receives it. */
export function createMatchNotifier() {
  const listeners = new Set<(notice: MatchNotice) => void>();
  const notifiedMatchIds = new Set<string>();

  return {
    addListener(listener: (notice: MatchNotice) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(notice: MatchNotice): void {
      if (!notifiedMatchIds.has(notice.matchId)) {
        notifiedMatchIds.add(notice.matchId);
        listeners.forEach(listener => listener(notice));
      }
    },
  };
}
