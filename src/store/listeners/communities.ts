import { isAnyOf } from '@reduxjs/toolkit';
import { isRefusal } from '../../api/failure';
import { joinCommunity, leaveCommunity, loadCommunities } from '../communitiesSlice';
import type { StartListening } from './listen';

export function addCommunityListeners(startListening: StartListening): void {
  // A list that is still loading may have been computed before the change, so it is superseded.
  startListening({
    matcher: isAnyOf(joinCommunity.fulfilled, leaveCommunity.fulfilled),
    effect: (_action, { dispatch, getState }) => {
      if (getState().communities.load.status === 'loading') {
        void dispatch(loadCommunities({ isBlocking: false }));
      }
    },
  });

  // The membership can come from an attempt whose response was lost, or from another device.
  startListening({
    actionCreator: joinCommunity.rejected,
    effect: ({ error }, { dispatch }) => {
      if (isRefusal(error, 'already_joined')) {
        void dispatch(loadCommunities({ isBlocking: false }));
      }
    },
  });
}
