import type { ListenerEffectAPI, TypedStartListening } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { AppDispatch, StoreDependencies } from '../thunks';

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

/** Runs `effect` whenever the result of `selector` changes. */
export function listenToChange<Value>(
  startListening: StartListening,
  selector: (state: RootState) => Value,
  effect: (value: Value, listenerApi: ListenerApi) => void,
): void {
  startListening({
    predicate: (_action, state, previousState) => selector(state) !== selector(previousState),
    effect: (_action, listenerApi) => effect(selector(listenerApi.getState()), listenerApi),
  });
}

/** Reports whether the app is on screen with a network, so that it should be up to date. */
export function selectIsActive({ device }: RootState): boolean {
  return device.isOnline && device.isInForeground;
}
