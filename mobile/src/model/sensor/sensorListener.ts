import type {
  ListenerEffectAPI,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {Services} from '@bhunadi/mobile/src/services/Services';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

type Dispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type StartListening = TypedStartListening<RootState, Dispatch, Services>;
export type ListenerApi = ListenerEffectAPI<RootState, Dispatch, Services>;

/** Returns a listener predicate that matches each action that changes the selected value. */
export const createChangePredicate =
  (selectValue: (state: RootState) => unknown) =>
  (
    _action: UnknownAction,
    state: RootState,
    previousState: RootState,
  ): boolean =>
    selectValue(state) !== selectValue(previousState);
