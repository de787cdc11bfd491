import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  SHOULD_AUTOBATCH,
  isAction,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/services';
import type { Disk } from '../storage/disk';
import { accountSlice } from './account/accountSlice';
import { historySlice } from './history/historySlice';
import { liveReducer } from './live/liveSlice';
import { importsSlice } from './queue/importsSlice';
import { queueSlice } from './queue/queueSlice';
import { recordsSlice } from './records/recordsSlice';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineReducers({
  account: accountSlice.reducer,
  live: liveReducer,
  history: historySlice.reducer,
  records: recordsSlice.reducer,
  queue: queueSlice.reducer,
  imports: importsSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkContext {
  services: Services;
  api: ApiClient;
  read: Disk['read'];
  /** Resolves once the present state has been written to the device, with whether that worked. */
  saved: () => Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

/** Checking a set dispatches up to five actions. Batching runs every subscribed selector once instead of five times. */
const markForBatching: Middleware = () => (next) => (action) =>
  next(isAction(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action);

export const createAppStore = (preloadedState: Partial<RootState>, extraArgument: ThunkContext) =>
  configureStore({
    reducer: rootReducer,
    preloadedState,
    // The development checks walk the whole state on every action, and it can hold years of sets.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(markForBatching),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

export type AppStore = ReturnType<typeof createAppStore>;
