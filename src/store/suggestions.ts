import type { Suggestion } from '../api/generated/schema';
import type { RootState } from './rootReducer';

export function findSuggestion(suggestions: Suggestion[], profileId: string) {
  return suggestions.find(({ profile }) => profile.id === profileId);
}

export function omitSuggestion(suggestions: Suggestion[], profileId: string) {
  return suggestions.filter(({ profile }) => profile.id !== profileId);
}

export function appendNewSuggestions(suggestions: Suggestion[], additions: Suggestion[]) {
  const profileIds = new Set(suggestions.map(({ profile }) => profile.id));
  return [...suggestions, ...additions.filter(({ profile }) => !profileIds.has(profile.id))];
}

/** The server may have computed `suggestions` before it received the member's latest writes. */
export function omitAnsweredSuggestions(state: RootState, suggestions: Suggestion[]) {
  return suggestions.filter(({ profile }) => !state.writeQueue.answeredProfileIds[profile.id]);
}
