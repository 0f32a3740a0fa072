import {
  createAsyncThunk,
  type GetThunkAPI,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api/createApi';
import { ApiError, isApiFailure, toApiFailure, type ApiFailure } from '../api/failure';
import type { SocketManager } from '../services/socketManager';
import type { PushService, Services } from '../services/types';
import type { RootState } from './rootReducer';

/** The extra argument of thunks and listeners. */
export type StoreDependencies = {
  api: Api;
  services: Services;
  socket: SocketManager;
  push: PushService;
};

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

type ApiThunkConfig = {
  state: RootState;
  dispatch: AppDispatch;
  extra: StoreDependencies;
  rejectValue: ApiFailure;
  serializedErrorType: ApiFailure;
};

/**
 * Creates an async thunk whose `unwrap()` rejects with an `ApiFailure`, which is also the `error`
 * of its rejected action. It does nothing when `condition` returns false.
 */
export function createApiThunk<Result, Argument = void>(
  type: string,
  run: (argument: Argument, thunkApi: GetThunkAPI<ApiThunkConfig>) => Promise<Result>,
  condition: (state: RootState, argument: Argument) => boolean = () => true,
) {
  return createAsyncThunk<Result, Argument, ApiThunkConfig>(
    type,
    async (argument, thunkApi) => {
      try {
        return await run(argument, thunkApi);
      } catch (error) {
        if (error instanceof Error && !(error instanceof ApiError)) {
          thunkApi.extra.services.crashReporter.recordError(error);
        }
        throw toApiFailure(error);
      }
    },
    {
      condition: (argument, { getState }) => condition(getState(), argument),
      // Redux Toolkit's own errors, for `abort()` and for `condition`, have no `kind`.
      serializeError: error => (isApiFailure(error) ? error : { kind: 'cancelled' }),
    },
  );
}
