import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';

import type {Services} from '@bhunadi/mobile/src/services/Services';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
