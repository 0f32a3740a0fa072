export { isRefusal, toApiFailure, type ApiFailure } from '../api/failure';
export {
  changePassword,
  confirmEmailVerification,
  loadAccount,
  registerPush,
  requestEmailVerification,
  selectAccount,
  selectAreNotificationsEnabled,
  selectPushPermission,
  setNotificationsEnabled,
} from './accountSlice';
export {
  announcementDismissed,
  selectCelebratedMatch,
  selectMatchNotice,
} from './announcementsSlice';
export { chatDraftChanged, selectChatDraft } from './chatDraftsSlice';
export {
  chatClosed,
  chatOpened,
  loadOlderMessages,
  selectChatStatus,
  selectHistory,
  selectOlderMessagesStatus,
} from './chatsSlice';
export {
  joinCommunity,
  leaveCommunity,
  loadCommunities,
  selectCommunities,
  selectCommunitiesStatus,
} from './communitiesSlice';
export { createAppStore, type AppStore } from './createAppStore';
export {
  likeNoticeSeen,
  openDeck,
  selectCanUndoPass,
  selectDeckCards,
  selectDeckStatus,
  selectHasSeenLikeNotice,
} from './deckSlice';
export {
  cancelBlockingCalls,
  languagePreferenceChanged,
  retryBlockingCalls,
  selectIsInForeground,
  selectIsOnline,
  selectLanguage,
  selectLanguagePreference,
  selectWaitingPhase,
  type LanguagePreference,
} from './deviceSlice';
export { emptyFilter, saveFilter, selectActiveFilterCount, selectFilter } from './filterSlice';
export { useAppDispatch, useAppSelector, useAppStore } from './hooks';
export {
  loadInboundLikes,
  loadMoreInboundLikes,
  selectInboundLikeCount,
  selectInboundLikes,
  selectInboundLikesStatus,
} from './inboundLikesSlice';
export type { ContentStatus } from './loadState';
export {
  selectFoundMatches,
  selectIsServerSearchNeeded,
  selectListedMatches,
  selectMatch,
  selectMatchBadgeCount,
  selectMatchEnd,
  selectMatchesStatus,
  selectSearchStatus,
} from './matchSelectors';
export { loadMatches, loadMoreMatches, searchMatches, searchMoreMatches } from './matchThunks';
export { getContiguousEnd, hasOlderMessages } from './messageHistory';
export {
  markMessagesRead,
  messageQueued,
  messageRetried,
  selectLastUnsentMessage,
  selectUnsentMessages,
  type UnsentMessage,
} from './outboxSlice';
export {
  checkImageRemoved,
  deleteImage,
  loadOwnProfile,
  saveProfile,
  selectIsPaused,
  selectOwnProfile,
  setPaused,
  toProfileInput,
  uploadImage,
} from './ownProfileSlice';
export {
  profileDraftChanged,
  profileDraftStarted,
  selectProfileDraft,
  type DraftCity,
  type DraftImage,
  type ProfileDraft,
  type ProfileFormValues,
  type ProfileStep,
} from './profileDraftSlice';
export {
  blockProfile,
  markMatchSeen,
  reportProfile,
  swipeProfile,
  undoLastPass,
  unmatch,
} from './queuedActions';
export {
  confirmPasswordReset,
  deleteAccount,
  logIn,
  logOut,
  requestPasswordReset,
  selectAppPhase,
  selectHasSessionExpired,
  signUp,
} from './sessionSlice';
export type { AppThunk } from './thunks';
export {
  loadProfile,
  openProfile,
  selectProfileStatus,
  selectSuggestion,
} from './viewedProfilesSlice';
export { selectQueuedSwipeCount, selectUnsentWriteCount } from './writeQueueSlice';
