import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/services';
import type { Disk } from '../storage/disk';
import { accountSlice } from './account/accountSlice';
import { historySlice } from './history/historySlice';
import { liveReducer } from './live/liveSlice';
import { createNotificationBatching } from './notificationBatching';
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

export function createAppStore(preloadedState: Partial<RootState>, extraArgument: ThunkContext) {
  const batching = createNotificationBatching(extraArgument.services.foreground);
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // The development checks walk the whole state on every action, and it can hold years of sets.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(batching.middleware),
    enhancers: (defaults) => defaults({ autoBatch: batching.autoBatch }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
