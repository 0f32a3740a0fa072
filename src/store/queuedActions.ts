import type { BlockInput, ReportInput, SwipeInput } from '../api/generated/schema';
import { matchEnded, matchUpdated, passUndone, profileHidden, profileSwiped } from './events';
import { getMatchId } from './matchRules';
import { selectMatch } from './matchSelectors';
import { selectUserId } from './sessionSlice';
import type { AppThunk } from './thunks';
import { retainProfile } from './viewedProfilesSlice';
import { writeQueued, type Write } from './writeQueueSlice';

// Each of these changes the state at once, and queues the write that tells the server.

export function swipeProfile({ toId, decision }: SwipeInput): AppThunk {
  return (dispatch, getState) => {
    if (!getState().writeQueue.answeredProfileIds[toId]) {
      if (decision === 'like') {
        // The match sheet and the chat show it.
        dispatch(retainProfile(toId));
      }
      dispatch(profileSwiped({ toId, decision }));
      dispatch(writeQueued({ type: 'swipe', profileId: toId, decision }));
    }
  };
}

export function undoLastPass(): AppThunk {
  return (dispatch, getState) => {
    const profileId = getState().deck.passedCards[0]?.profile.id;
    if (profileId !== undefined) {
      dispatch(passUndone(profileId));
      dispatch(writeQueued({ type: 'undoPass', profileId }));
    }
  };
}

function hideProfile(write: Write): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(profileHidden(write.profileId));
      dispatch(matchEnded({ matchId: getMatchId(userId, write.profileId), isLocal: true }));
      dispatch(writeQueued(write));
    }
  };
}

export function reportProfile({ targetId, reason, note }: ReportInput): AppThunk {
  return hideProfile({ type: 'report', profileId: targetId, reason, note });
}

export function blockProfile({ targetId }: BlockInput): AppThunk {
  return hideProfile({ type: 'block', profileId: targetId });
}

export function unmatch(matchId: string): AppThunk {
  return (dispatch, getState) => {
    const match = selectMatch(getState(), matchId);
    if (match) {
      dispatch(hideProfile({ type: 'unmatch', profileId: match.partner.id, matchId }));
    }
  };
}

export function markMatchSeen(matchId: string): AppThunk {
  return (dispatch, getState) => {
    const match = selectMatch(getState(), matchId);
    if (match && !match.isSeen) {
      dispatch(matchUpdated({ ...match, isSeen: true }));
      dispatch(writeQueued({ type: 'markMatchSeen', profileId: match.partner.id, matchId }));
    }
  };
}
